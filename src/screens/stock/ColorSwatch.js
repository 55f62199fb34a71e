import { View } from 'react-native';

import { swatchColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/layout';

export function ColorSwatch({ color, size }) {
  const styles = useStyles();

  return (
    <View
      style={[styles.swatch, { width: size, height: size, backgroundColor: swatchColors[color] }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.outline },
}));
