import { View } from 'react-native';

import { Icon } from '../components/icons/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/layout';

export const TAB_ICON_SIZE = { width: 54, height: 30 };

export function TabIcon({ name, isFocused }) {
  const styles = useStyles();

  return (
    <View style={[styles.container, isFocused && styles.focusedContainer]}>
      <Icon name={name} size={24} color={isFocused ? 'primaryText' : 'textSecondary'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    ...TAB_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  focusedContainer: { backgroundColor: colors.primaryContainer },
}));
