const sharedColors = {
  onPrimary: '#FFFFFF',
  successFill: '#476B51',
  errorFill: '#B0413E',
  scrim: 'rgba(0, 0, 0, 0.45)',
  photoScrim: 'rgba(0, 0, 0, 0.22)',
  viewerBackground: '#000000',
  onViewer: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F9F8EF',
  surface: '#FFFFFF',
  inputFill: '#F5F4EC',
  outline: '#E4E2D6',
  text: '#33373D',
  textSecondary: '#64686F',
  primary: '#696A8F',
  primaryText: '#5B5C82',
  primaryContainer: '#EEEDF4',
  primaryMuted: '#BBBBCD',
  meterFill: '#696A8F',
  meterTrack: '#EEEDF4',
  success: '#476B51',
  successContainer: '#E7F0E8',
  warning: '#855F10',
  warningContainer: '#FBF3E0',
  error: '#B0413E',
  errorContainer: '#FBE9E7',
};

export const darkColors = {
  ...sharedColors,
  background: '#18191A',
  surface: '#242526',
  inputFill: '#303132',
  outline: '#393A3B',
  text: '#E4E6EB',
  textSecondary: '#B0B3B8',
  primary: '#6B6593',
  primaryText: '#B4B1D6',
  primaryContainer: '#2F2E3D',
  primaryMuted: '#55527A',
  meterFill: '#9A96C4',
  meterTrack: '#393A3B',
  success: '#8FC09B',
  successContainer: '#24332A',
  warning: '#E3C07A',
  warningContainer: '#3A3120',
  error: '#F09A97',
  errorContainer: '#3D2625',
};

/** The color names that a badge, notice or icon of each tone uses. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'inputFill' },
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

/** The colors of empty-state drawings, the same in light and dark. */
export const illustrationColors = {
  cream: '#F6EEDA',
  honey: '#D1A54E',
  rust: '#B4573F',
  sage: '#8FA58B',
  teal: '#40706A',
  denim: '#43608A',
  plum: '#7A4160',
  wood: '#C9A877',
  shade: 'rgba(0, 0, 0, 0.16)',
};

/** The swatch for each value of an item's `colors`. */
export const swatchColors = {
  white: '#FFFFFF',
  cream: '#F1E6CB',
  yellow: '#EDC84B',
  orange: '#DD8140',
  red: '#B93A35',
  pink: '#E8A3B4',
  purple: '#7C4F8E',
  blue: '#5C8CC4',
  navy: '#27365C',
  teal: '#347C7A',
  green: '#6C9562',
  brown: '#7B5539',
  grey: '#8E9196',
  black: '#151515',
  gold: '#C29B3C',
  silver: '#C8CBD0',
};
