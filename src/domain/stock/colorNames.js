/** The values of an item's `colors`, with their labels. */
export const COLOR_LABELS = {
  white: 'White',
  cream: 'Cream',
  yellow: 'Yellow',
  orange: 'Orange',
  red: 'Red',
  pink: 'Pink',
  purple: 'Purple',
  blue: 'Blue',
  navy: 'Navy',
  teal: 'Teal',
  green: 'Green',
  brown: 'Brown',
  grey: 'Grey',
  black: 'Black',
  gold: 'Gold',
  silver: 'Silver',
};

export function formatColors(colors) {
  return colors.map((color) => COLOR_LABELS[color] ?? color).join(', ');
}
