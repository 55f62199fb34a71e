import { parseTable } from './parseTable';

const CLOTH_ROWS = parseTable(`
  name                     | texture | print       | palette
  Sage washed linen        | linen   | solid       | #92a98d
  Honey gingham            | plain   | gingham     | #faf2dc #cf9c35
  Rust dot viscose         | plain   | dots        | #b8563a #f8ecd8
  Breton jersey            | knit    | stripes     | #f5f0e3 #22335a
  Plum needlecord          | cord    | solid       | #7d4062
  Forest tartan            | twill   | tartan      | #35705a #15233f #e2c65f #bd4a3e
  Indigo denim             | twill   | solid       | #35558a
  Meadow floral lawn       | plain   | floral      | #f8f1e2 #7f9c72 #dd8794 #8ba6cf #e5b54c
  Terracotta double gauze  | linen   | solid       | #c97b58
  Midnight daisy crêpe     | brushed | floral      | #1f2a4a #5f8872 #f7f3e8 #cfd9ee #e8b73e
  Oatmeal herringbone      | brushed | herringbone | #ddd0b8 #94806a
  Blush silk satin         | satin   | solid       | #e6b0ab
  Sky ticking stripe       | twill   | ticking     | #f5f2e9 #5d8ab8
  Lemon sprig poplin       | plain   | leaves      | #f5df85 #66905c #fffbea
  Teal fern viscose        | plain   | leaves      | #1d5d62 #a9d3c0 #e9dcb0
  Natural cotton canvas    | linen   | solid       | #dfd0b2
  Cherry gingham           | plain   | gingham     | #fcf7f0 #c22f3a
  Ochre jumbo cord         | cord    | solid       | #cf9632
  Grey marl sweatshirting  | knit    | solid       | #b0b2b5
  Charcoal rib             | cord    | solid       | #53565c
  Lavender lyocell twill   | twill   | solid       | #a79bc8
  Cranberry check flannel  | twill   | tartan      | #b02f3c #261c24 #f0e2cc #d99a4a
  Navy pin dot poplin      | plain   | dots        | #25355c #f6f3ea
  Olive cotton drill       | twill   | solid       | #6f7442
  Coral stripe jersey      | knit    | stripes     | #fbf5ec #ec7f6e
  Cornflower chambray      | linen   | solid       | #82a2cd
  Rose garden sateen       | satin   | floral      | #27493b #7fa878 #ee9fae #d65f76 #f7e3b0
  Ivory handkerchief linen | linen   | solid       | #efe8d8
  Indigo block print       | linen   | leaves      | #2c4678 #eee9dc #9db5d6
  Copper cupro lining      | satin   | solid       | #b06a3c
  Moss boiled wool         | brushed | solid       | #667a45
  Black ponte              | knit    | solid       | #2c2c31
  Calico for toiles        | plain   | solid       | #e9dec6
  Vintage marigold print   | linen   | floral      | #6a4027 #a59a45 #f09a2c #f3cf6b #fff1d0
  Duck egg spot cotton     | plain   | dots        | #9fc8c3 #fffdf6
`);

/** Fabric name → how it is drawn, if it has a photo. `palette` starts with the background color. */
export const CLOTHS = Object.fromEntries(
  CLOTH_ROWS.map(({ name, texture, print, palette }) => [
    name,
    { texture, print, palette: palette.split(' ') },
  ]),
);

/** Fabric name → the zoom factor of each photo, for fabrics with several photos. */
export const PHOTO_ZOOM_FACTORS = {
  'Sage washed linen': [1, 2.2, 0.7],
  'Forest tartan': [1, 2],
};
