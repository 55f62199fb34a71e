export const SHADE_NAMES =
  'Sage Honey Rust Plum Forest Indigo Blush Ochre Teal Ivory Charcoal Coral Moss Écru Cherry Sky'.split(
    ' ',
  );
export const PRINT_NAMES =
  'washed striped floral checked spotted plain brushed printed vintage textured'.split(' ');
export const CLOTH_NAMES =
  'linen poplin viscose jersey needlecord denim lawn crêpe twill flannel satin canvas'.split(' ');
export const GARMENT_NAMES = 'dress skirt shirt trousers jacket tote apron pinafore tee cape'.split(
  ' ',
);
export const PATTERN_NAMES =
  'Harbour Orchard Moor Estuary Quayside Towpath Meadow Coppice Headland Lantern'.split(' ');
export const PATTERN_SOURCES = ['Larkfield Patterns', 'North Fold', 'Tack & Tally', null];
export const STORAGE_NAMES = ['Shelf', 'Box', 'Drawer', 'Tin'];

export const SIZE_RANGES = [
  ['6', '8', '10', '12', '14', '16'],
  ['14', '16', '18', '20', '22'],
  ['xs', 's', 'm', 'l', 'xl'],
  ['one size'],
];

export const NOTION_TYPES = [
  { noun: 'buttons', category: 'Buttons', unit: 'pieces' },
  { noun: 'zip', category: 'Zips', unit: 'pieces' },
  { noun: 'thread', category: 'Thread', unit: 'pieces' },
  { noun: 'snaps', category: 'Fasteners', unit: 'pieces' },
  { noun: 'elastic', category: 'Elastic', unit: 'metres' },
  { noun: 'ribbon', category: 'Ribbons and trims', unit: 'metres' },
  { noun: 'bias binding', category: 'Bias binding', unit: 'metres' },
];

export const NOTES = [
  'Press on the wrong side, with a cloth.',
  'Check the measurements again before cutting.',
  'Goes well with the navy buttons in the top tin.',
];
