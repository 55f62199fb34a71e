import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';

/** The frame that text inputs and picker buttons share. */
export const useInputFrameStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.error },
}));
