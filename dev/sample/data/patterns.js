import { parseTable } from './parseTable';

export const PATTERN_ROWS = parseTable(`
  name               | source             | sizes               | garment  | color   | daysAgo | notes
  Marlow dress       | Larkfield Patterns | 8,10,12,14,16,18    | dress    | #b4573f | 600     | Lengthen the bodice by 2 cm.
  Moor cape          | North Fold         | s,m,l               | cape     | #40706a | 55      |
  Orchard pinafore   | Larkfield Patterns | 8,10,12,14,16       | pinafore | #7a4160 | 330     |
  Harbour tote       | Tack & Tally       | s,m,l               | tote     | #43608a | 650     | Interface the base twice.
  Estuary wrap skirt | North Fold         | 8,10,12,14,16,18,20 | skirt    | #7d9879 | 270     |
  Quayside tee       | Tack & Tally       | xs,s,m,l,xl         | tee      | #d9776a | 525     | Cut the neckband at 85% of the opening.
  Fieldwork shirt    | North Fold         | xs,s,m,l,xl,xxl     | shirt    | #5f87b5 | 615     |
  Allotment jacket   | North Fold         | s,m,l,xl            | jacket   | #6f7442 | 700     | Roomy: go down a size.
  Towpath trousers   | Larkfield Patterns | 10,12,14,16         | trousers | #c28f35 | 415     |
  Pantry apron       | Self-drafted       | one size            | pinafore | #696a8f | 295     |
`);
