import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/layout';

/** Replaces the library's background, which VoiceOver reads as an adjustable "Bottom Sheet". */
export function SheetBackground({ style }) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
