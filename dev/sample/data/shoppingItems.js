import { parseTable } from './parseTable';

export const SHOPPING_ROWS = parseTable(`
  name           | kind   | amount | unit   | estUnitPrice | shop           | project     | daysAgo | boughtDaysAgo
  Shell buttons  | notion | 8      | pieces | 0.6          | Mill End       | Tea dress   | 13      |
  Cotton lawn    | fabric | 1.5    | metres | 8            | The Cloth Loft | Tea dress   | 12      | 1
  Cupro lining   | fabric | 2      | metres | 11.5         | Mill End       | Winter cape | 11      |
  Horn toggles   | notion | 3      | pieces | 2            |                | Winter cape | 10      |
  Collar canvas  | fabric | 0.5    | metres | 8            |                | Winter cape | 9       | 1
  Tailor’s chalk | notion | 3      | pieces | 1.5          |                |             | 6       |
  Brass snaps    | notion | 10     | pieces | 1.1          | Thimble Yard   |             | 2       |
`);
