export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { field: 10, card: 14, sheet: 20, pill: 999 };

export const MIN_TOUCH_TARGET = 44;

/** Caps the width of forms and details on an iPad. */
export const MAX_CONTENT_WIDTH = 680;

export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

/** The `contentContainerStyle` of a scrolling screen. */
export const screenContent = {
  ...contentColumn,
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.xl,
};
