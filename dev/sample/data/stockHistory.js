import { parseTable } from './parseTable';

export const SHOP_NAMES = [
  'Bobbin & Bolt',
  'Mill End',
  'Saturday market',
  'Selvedge Lane',
  'The Cloth Loft',
  'Thimble Yard',
];

/** The rows at 0 days put spending in the current year, even on 1 January. */
export const RESTOCK_ROWS = parseTable(`
  name                  | quantity | unitPrice | shop           | daysAgo
  Natural cotton canvas | 3        | 10.6      | Mill End       | 0
  Fusible interfacing   | 2        | 4.8       | Mill End       | 0
  Navy thread           | 2        | 2.8       | Mill End       | 0
  Indigo denim          | 1.5      | 17        | The Cloth Loft | 36
  Pearl shirt buttons   | 12       | 0.4       | Selvedge Lane  | 188
  Calico for toiles     | 5        | 3.9       | Mill End       | 290
`);

export const ADJUSTMENT_ROWS = parseTable(`
  name                   | quantity | reason             | daysAgo | notes
  Sage washed linen      | -0.2     | shrinkage          | 16      |
  Knit elastic 25 mm     | -4       | usedWithoutProject | 30      | New waistbands for old pyjamas
  Indigo denim           | -0.15    | shrinkage          | 70      |
  Jersey needles         | -7       | usedWithoutProject | 104     |
  Calico for toiles      | -8.5     | usedWithoutProject | 150     | Toiles for the jacket and trousers
  Cherry gingham         | -0.4     | usedUp             | 205     |
  Vintage marigold print | 0.1      | remeasured         | 310     |
  Duck egg spot cotton   | -1.2     | givenAway          | 400     | Taken to the fabric swap
  Moss boiled wool       | -0.2     | scrapped           | 660     | Moth holes along the fold
`);

/** Every purchase from `shop` on that day shares the receipt. */
export const RECEIPT_ROWS = parseTable(`
  shop          | daysAgo
  Mill End      | 0
  Mill End      | 21
  Selvedge Lane | 52
  Thimble Yard  | 60
`);
