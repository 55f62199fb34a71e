export const SERIF_FONT_FAMILY = 'Gelasio_600SemiBold';

// Gelasio's default old-style digits make a 0 look like the letter o.
const serif = { fontFamily: SERIF_FONT_FAMILY, fontVariant: ['lining-nums'] };

export const typography = {
  largeTitle: { ...serif, fontSize: 32, lineHeight: 40 },
  title: { ...serif, fontSize: 26, lineHeight: 33 },
  headline: { ...serif, fontSize: 22, lineHeight: 28 },
  groupTitle: { ...serif, fontSize: 18, lineHeight: 24 },
  headerAction: { fontSize: 17, lineHeight: 22 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

/** Limits on Dynamic Type. Titles and bar items grow less than body text, as in iOS itself. */
export const MAX_FONT_SCALES = { text: 2, title: 1.4, bar: 1.2 };
