import { createThemedStyles } from '../../../theme/createThemedStyles';

/** Returns the styles that dim a used-up item. Text changes color, because opacity would cost contrast. */
export function useUsedUpStyles(isUsedUp) {
  const styles = useStyles();
  return isUsedUp ? styles : {};
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.background },
  photo: { opacity: 0.45 },
  text: { color: colors.textSecondary },
}));
