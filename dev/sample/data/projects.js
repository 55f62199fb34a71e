import { parseTable } from './parseTable';

/**
 * Want-to-sew projects are in queue order. The project finished 0 days ago puts revenue in the
 * current year, even on 1 January.
 */
export const PROJECT_ROWS = parseTable(`
  name                   | status     | pattern            | size     | daysAgo | finishDaysAgo | salePrice | notes
  Tea dress              | want       | Marlow dress       | 12       | 14      |               |           | Midi length, with the flutter sleeve.
  Winter cape            | want       | Moor cape          | m        | 12      |               |           |
  Pinafore               | want       | Orchard pinafore   | 10       | 8       |               |           |
  Pyjama shorts          | want       |                    |          | 3       |               |           |
  Wrap skirt             | inProgress | Estuary wrap skirt | 12       | 5       |               |           | Let it hang overnight before hemming.
  Breton top             | inProgress | Quayside tee       | m        | 11      |               |           |
  Meadow blouse          | inProgress | Fieldwork shirt    | s        | 28      |               |           |
  Market tote            | completed  | Harbour tote       | l        | 9       | 0             | 50        |
  Gingham sundress       | completed  | Marlow dress       | 12       | 18      | 4             |           | Added side pockets.
  Everyday overshirt     | completed  | Allotment jacket   | m        | 57      | 41            |           |
  Gauze lounge trousers  | completed  | Towpath trousers   | 12       | 80      | 72            |           |
  Daisy party dress      | completed  | Marlow dress       | 14       | 132     | 112           | 120       | A commission for a wedding guest.
  Beach bag              | completed  | Harbour tote       | l        | 196     | 190           | 45        |
  Picnic apron           | completed  | Pantry apron       | one size | 222     | 218           | 35        |
  Fern midi skirt        | completed  | Estuary wrap skirt | 12       | 250     | 239           |           |
  Ochre cord pinafore    | completed  | Orchard pinafore   | 10       | 312     | 296           | 85        |
  Marl boxy top          | completed  | Quayside tee       | l        | 340     | 333           |           |
  Flannel pyjama bottoms | completed  | Towpath trousers   | 14       | 402     | 392           |           |
  Olive chore jacket     | completed  | Allotment jacket   | l        | 480     | 451           | 30        | Sold below cost: the sleeves came up short.
  Coral summer tee       | completed  | Quayside tee       | m        | 515     | 511           |           |
  Chambray shirt         | completed  | Fieldwork shirt    | m        | 546     | 528           | 70        |
  Rose garden dress      | completed  | Marlow dress       | 12       | 578     | 560           |           |
`);

/** Project name → item name → quantity. A finished project is drawn in its first fabric. */
export const PROJECT_MATERIALS = {
  'Tea dress': { 'Rust dot viscose': '3' },
  'Winter cape': { 'Forest tartan': '2' },
  Pinafore: { 'Plum needlecord': '0.75' },
  'Pyjama shorts': {},
  'Wrap skirt': { 'Sage washed linen': '2', 'Sage thread': '1', 'Corozo buttons': '2' },
  'Breton top': { 'Breton jersey': '1.7' },
  'Meadow blouse': { 'Meadow floral lawn': '1.6', 'Pearl shirt buttons': '8' },
  'Market tote': { 'Indigo denim': '0.8', 'Cotton webbing': '2', 'Brass snaps': '2' },
  'Gingham sundress': { 'Honey gingham': '2.1', 'Corozo buttons': '12' },
  'Everyday overshirt': { 'Indigo denim': '2', 'Brass snaps': '6', 'Gold topstitch thread': '1' },
  'Gauze lounge trousers': { 'Terracotta double gauze': '1.8', 'Knit elastic 25 mm': '1.5' },
  'Daisy party dress': { 'Midnight daisy crêpe': '2.6', 'Navy thread': '1' },
  'Beach bag': { 'Sky ticking stripe': '1', 'Natural cotton canvas': '1', 'Silver D-rings': '4' },
  'Picnic apron': { 'Cherry gingham': '1.6', 'Cotton twill tape': '2.5' },
  'Fern midi skirt': { 'Teal fern viscose': '2.2', 'Fusible interfacing': '0.3' },
  'Ochre cord pinafore': { 'Ochre jumbo cord': '1.7', 'Mustard bias binding': '6.5' },
  'Marl boxy top': { 'Grey marl sweatshirting': '1.6', 'Charcoal rib': '0.4' },
  'Flannel pyjama bottoms': { 'Cranberry check flannel': '2.3', 'Cherry buttons': '2' },
  'Olive chore jacket': { 'Olive cotton drill': '2.6', 'Open-ended zip, olive': '1' },
  'Coral summer tee': { 'Coral stripe jersey': '1.4' },
  'Chambray shirt': { 'Cornflower chambray': '2.2', 'Pearl shirt buttons': '11' },
  'Rose garden dress': { 'Rose garden sateen': '2.8', 'Dress zip, cream': '1', 'Rose thread': '1' },
};
