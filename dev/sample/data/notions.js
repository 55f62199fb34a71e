import { parseTable } from './parseTable';

/** A notion without a `shape` has no photo. */
export const NOTION_ROWS = parseTable(`
  name                  | articleNo | quantity | unit   | unitPrice | lowThreshold | shop            | daysAgo | storagePlace | category          | sizeLabel | colors          | shape   | palette
  Brass snaps           | SN-15     | 12       | pieces | 1.1       | 5            | Thimble Yard    | 60      | Tin 3        | Fasteners         | 15 mm     | gold            | snaps   | #d2a743
  Cotton webbing        | WB-30     | 10       | metres | 2.1       | 2            | Thimble Yard    | 60      | Drawer 1     | Ribbons and trims | 30 mm     | cream brown     | tape    | #cdb07c #7c4530
  Corozo buttons        | BT-211    | 50       | pieces | 0.45      | 8            | Thimble Yard    | 60      | Tin 1        | Buttons           | 18 mm     | teal            | buttons | #3f7d75
  Knit elastic 25 mm    | EL-25     | 10       | metres | 0.9       | 2            | Bobbin & Bolt   | 82      | Drawer 2     | Elastic           | 25 mm     | white           | tape    | #fbfaf5 #f1eee6
  Ivory thread          | TH-800    | 5        | pieces | 2.8       | 1            | Bobbin & Bolt   | 82      | Tin 2        | Thread            | 200 m     | cream           | spool   | #f3ead2
  Sage thread           | TH-821    | 3        | pieces | 2.8       | 1            | Mill End        | 118     | Tin 2        | Thread            | 200 m     | green           | spool   | #8aa585
  Invisible zip, rust   | ZP-2256   | 3        | pieces | 2.4       | 1            | Mill End        | 118     | Drawer 3     | Zips              | 56 cm     | orange          | zip     | #b8563a #d98a6c
  Velvet ribbon         | RN-416    | 4        | metres | 1.9       | 0.5          | Selvedge Lane   | 160     | Drawer 1     | Ribbons and trims | 16 mm     | purple          | tape    | #6e2f55 #853d68
  Glass-head pins       | PN-100    | 100      | pieces | 0.045     | 20           | Thimble Yard    | 201     | Pin dish     | Needles and pins  | 30 mm     | red yellow blue | pins    | #d2473f #e9b93c #3f79b8 #4f9a6b
  Coconut buttons       | BT-340    | 20       | pieces | 0.35      | 4            | Saturday market | 245     | Tin 1        | Buttons           | 20 mm     | brown           | buttons | #8a5c3a
  Mustard bias binding  | BB-018    | 8        | metres | 0.8       | 2            | Bobbin & Bolt   | 322     | Drawer 1     | Bias binding      | 18 mm     | yellow          | tape    | #d9a531 #e3b54a
  Brass jeans zip       | ZP-1018   | 4        | pieces | 1.95      | 1            | Bobbin & Bolt   | 322     | Drawer 3     | Zips              | 18 cm     | navy gold       | zip     | #2b3d66 #dcb455
  Silver D-rings        | DR-30     | 12       | pieces | 0.55      | 4            | Thimble Yard    | 365     | Tin 3        | Fasteners         | 30 mm     | silver          | rings   | #aeb4bb
  Jersey needles        | ND-7511   | 10       | pieces | 0.85      | 3            | Thimble Yard    | 365     | Tin 2        | Needles and pins  | 75/11     | silver          |         |
  Cherry buttons        | BT-152    | 16       | pieces | 0.3       | 4            | Thimble Yard    | 436     | Tin 1        | Buttons           | 12 mm     | red             | buttons | #c23a42
  Navy thread           | TH-339    | 4        | pieces | 2.6       | 1            | Thimble Yard    | 436     | Tin 2        | Thread            | 200 m     | navy            | spool   | #2c3f6e
  Open-ended zip, olive | ZP-3065   | 1        | pieces | 4.6       | 0            | The Cloth Loft  | 493     | Drawer 3     | Zips              | 65 cm     | green           | zip     | #6f7442 #c5c8cc
  Striped grosgrain     | RN-225    | 5        | metres | 1.3       | 1            | Saturday market | 530     | Drawer 1     | Ribbons and trims | 25 mm     | navy white      | tape    | #2a3c68 #f5f1e6
  Pearl shirt buttons   | BT-011    | 36       | pieces | 0.4       | 8            | Selvedge Lane   | 611     | Tin 1        | Buttons           | 11 mm     | white           | buttons | #f4efe8
  Rose thread           | TH-473    | 2        | pieces | 2.6       | 0            | Selvedge Lane   | 611     | Tin 2        | Thread            | 200 m     | pink            | spool   | #dd8798
  Dress zip, cream      | ZP-2140   | 4        | pieces | 1.8       | 1            | Mill End        | 668     | Drawer 3     | Zips              | 40 cm     | cream           | zip     | #f4ead2 #b9bcc2
  Copper rivets         | RV-09     | 24       | pieces | 0.2       | 6            | Thimble Yard    | 690     | Tin 3        | Fasteners         | 9 mm      | brown           | snaps   | #bf7648
  Cotton twill tape     | TP-012    | 15       | metres | 0.5       | 2            | Thimble Yard    | 690     | Drawer 1     | Ribbons and trims | 12 mm     | cream red       | tape    | #f3ead6 #bd4a42
  Gold topstitch thread | TH-968    | 3        | pieces | 3.2       | 1            | Thimble Yard    | 690     | Tin 2        | Thread            | 30 m      | gold            | spool   | #d69a2e
`);
