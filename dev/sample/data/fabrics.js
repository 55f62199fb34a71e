import { parseTable } from './parseTable';

export const FABRIC_ROWS = parseTable(`
  name                     | articleNo | quantity | unitPrice | lowThreshold | shop            | daysAgo | storagePlace    | materialType    | widthCm | weightGsm | colors           | composition
  Sage washed linen        | LN-2041   | 4        | 18.9      | 0.5          | Mill End        | 21      | Shelf 2         | Woven           | 140     | 190       | green            | 55 linen 45 cotton
  Honey gingham            | GH-118    | 2.5      | 11.5      | 0.5          | Mill End        | 21      | Shelf 1         | Woven           | 145     | 120       | yellow cream     | 100 cotton
  Rust dot viscose         | VS-7730   | 6        | 14        | 0.5          | Mill End        | 21      | Blue box        | Woven           | 140     | 115       | orange cream     | 70 viscose 30 linen
  Breton jersey            | JR-052    | 1.5      | 16.4      | 0.3          | The Cloth Loft  | 36      | Shelf 1         | Jersey          | 160     | 220       | navy cream       | 95 cotton 5 elastane
  Plum needlecord          | CD-960    | 3        | 13.2      | 0.5          | Bobbin & Bolt   | 44      | Chest           | Corduroy        | 145     | 210       | purple           | 100 cotton
  Forest tartan            | WL-4410   | 4.6      | 32        | 0.5          | Selvedge Lane   | 52      | Chest           | Coating         | 150     | 420       | green navy       | 80 wool 20 nylon
  Indigo denim             | DN-1200   | 3        | 17        | 0.5          | The Cloth Loft  | 73      | Shelf 3         | Denim           | 150     | 340       | blue             | 100 cotton
  Meadow floral lawn       | LW-3086   | 3        | 19.5      | 0.5          | Selvedge Lane   | 95      | Blue box        | Woven           | 137     | 80        | cream pink green | 100 cotton
  Terracotta double gauze  | DG-215    | 2.5      | 12.8      | 0.5          | Mill End        | 118     | Shelf 2         | Woven           | 135     | 125       | orange           | 100 cotton
  Midnight daisy crêpe     | CR-5521   | 3.5      | 15.6      | 0.5          | The Cloth Loft  | 139     | Blue box        | Woven           | 140     | 135       | navy white       | 100 viscose
  Oatmeal herringbone      | WL-4275   | 2.2      | 28.5      | 0.5          | Selvedge Lane   | 160     | Chest           | Coating         | 150     | 380       | cream brown      | 70 wool 30 polyester
  Blush silk satin         | ST-880    | 1.5      | 34        | 0.3          | Selvedge Lane   | 188     | Blue box        | Satin           | 114     | 70        | pink             | 100 silk
  Sky ticking stripe       | TK-301    | 3        | 12.4      | 0.5          | Mill End        | 214     | Shelf 3         | Canvas          | 140     | 260       | blue white       | 100 cotton
  Lemon sprig poplin       | PP-642    | 2.5      | 10.9      | 0.5          | Bobbin & Bolt   | 236     | Shelf 1         | Quilting cotton | 112     | 130       | yellow green     | 100 cotton
  Teal fern viscose        | VS-7412   | 4        | 14.5      | 0.5          | The Cloth Loft  | 262     | Blue box        | Woven           | 140     | 120       | teal             | 100 viscose
  Natural cotton canvas    | CV-100    | 5        | 9.8       | 1            | Mill End        | 290     | Shelf 3         | Canvas          | 150     | 320       | cream            | 100 cotton
  Cherry gingham           | GH-104    | 2        | 11.5      | 0.3          | Mill End        | 290     | Shelf 1         | Woven           | 145     | 120       | red white        | 100 cotton
  Ochre jumbo cord         | CD-915    | 2.5      | 18.2      | 0.5          | Bobbin & Bolt   | 322     | Chest           | Corduroy        | 145     | 330       | gold             | 100 cotton
  Grey marl sweatshirting  | SW-270    | 3        | 15.9      | 0.5          | The Cloth Loft  | 348     | Shelf 4         | Sweatshirting   | 165     | 300       | grey             | 80 cotton 20 polyester
  Charcoal rib             | RB-271    | 1        | 9.5       | 0.2          | The Cloth Loft  | 348     | Shelf 4         | Rib knit        | 90      | 280       | grey             | 95 cotton 5 elastane
  Lavender lyocell twill   | TW-6108   | 2.8      | 19.8      | 0.5          | Selvedge Lane   | 381     | Shelf 2         | Woven           | 145     | 195       | purple           | 100 lyocell
  Cranberry check flannel  | FL-733    | 4        | 13.6      | 0.5          | Bobbin & Bolt   | 410     | Shelf 4         | Woven           | 145     | 170       | red black        | 100 cotton
  Fusible interfacing      | IF-020    | 4        | 4.5       | 1            | Thimble Yard    | 436     | Drawer 4        | Interfacing     | 90      | 40        | white            | 100 polyester
  Navy pin dot poplin      | PP-610    | 2.5      | 10.9      | 0.5          | Mill End        | 462     | Shelf 1         | Quilting cotton | 112     | 130       | navy white       | 100 cotton
  Olive cotton drill       | TW-5530   | 3.5      | 14.2      | 0.5          | The Cloth Loft  | 493     | Shelf 3         | Woven           | 150     | 280       | green            | 100 cotton
  Coral stripe jersey      | JR-067    | 1.4      | 15.2      | 0.3          | The Cloth Loft  | 521     | Shelf 4         | Jersey          | 160     | 200       | pink white       | 95 cotton 5 elastane
  Cornflower chambray      | CH-412    | 3.5      | 13.9      | 0.5          | Mill End        | 552     | Shelf 2         | Woven           | 145     | 140       | blue             | 100 cotton
  Rose garden sateen       | SA-2290   | 3        | 17.5      | 0.3          | Selvedge Lane   | 584     | Blue box        | Satin           | 140     | 160       | green pink       | 97 cotton 3 elastane
  Ivory handkerchief linen | LN-2003   | 3        | 21        | 0.5          | Selvedge Lane   | 611     | Shelf 2         | Woven           | 140     | 110       | white            | 100 linen
  Indigo block print       |           | 2.5      | 8         | 0.5          | Saturday market | 640     | Shelf 1         | Woven           | 110     |           | blue white       | 100 cotton
  Copper cupro lining      | LI-118    | 3        | 11.5      | 0.5          | Mill End        | 668     | Drawer 4        | Lining          | 140     | 75        | brown            | 100 cupro
  Moss boiled wool         | WL-3902   | 1.8      | 29        | 0.3          | Bobbin & Bolt   | 697     | Chest           | Coating         | 140     | 390       | green            | 100 wool
  Black ponte              | JR-900    | 2        | 16.8      | 0.5          | The Cloth Loft  | 715     | Shelf 4         | Jersey          | 150     | 320       | black            | 65 viscose 30 nylon 5 elastane
  Calico for toiles        | CA-001    | 10       | 3.9       | 2            | Mill End        | 728     | Under the table | Woven           | 160     | 140       | cream            | 100 cotton
  Vintage marigold print   |           | 2.7      | 0         | 0            |                 | 730     | Chest           | Woven           | 90      |           | orange brown     |
  Duck egg spot cotton     |           | 1.2      | 7.5       | 0            | Saturday market | 730     | Shelf 1         | Quilting cotton | 112     |           | teal white       | 100 cotton
`);

/** Fabric name → the record fields that only a few fabrics have. */
export const EXTRA_FABRIC_FIELDS = {
  'Sage washed linen': {
    prewashed: true,
    notes: 'Softens with every wash. Frays quickly, so overlock the edges first.',
  },
  'Honey gingham': { prewashed: true },
  'Breton jersey': { prewashed: true, stretchPercent: 40, notes: 'Allow extra to match stripes.' },
  'Plum needlecord': { notes: 'Has a nap: cut every piece the same way up.' },
  'Forest tartan': { notes: 'Dry clean only. The check repeats every 12 cm.' },
  'Indigo denim': { prewashed: true, notes: 'The dye still runs. Wash on its own.' },
  'Meadow floral lawn': { prewashed: true },
  'Grey marl sweatshirting': { prewashed: true, stretchPercent: 15 },
  'Charcoal rib': { stretchPercent: 80 },
  'Coral stripe jersey': { stretchPercent: 45 },
  'Cornflower chambray': { prewashed: true },
  'Black ponte': { stretchPercent: 30 },
  'Vintage marigold print': { excludedFromSpending: true, notes: 'From a fabric swap.' },
  'Duck egg spot cotton': { excludedFromSpending: true },
};
