/**
 * A field that a column can be read into. `aliases` are the base names of its usual headers, best
 * first. `<length>`, `<pieces>`, `<gsm>` and `<ounces>` stand for a unit that the header must have.
 *
 * @typedef {{ label: string, aliases: string[] }} ImportField
 * @typedef {'fabric' | 'notion' | 'pattern'} ImportKind
 */

function defineField(label, ...aliasLists) {
  return { label, aliases: aliasLists.flatMap((aliasList) => aliasList.split(', ')) };
}

const NOTES_FIELD = defineField('Notes', 'notes, note, comments, comment, remarks, description');
const PURCHASED_LENGTH_ALIASES = '<length>, bought <length>, purchased <length>, total <length>';
const AMOUNT_ALIASES = [
  'amount bought, amount purchased, purchased amount, quantity bought, quantity purchased',
  'purchased quantity, qty bought, qty purchased, purchased qty, quantity, qty, amount',
].join(', ');

const ITEM_FIELDS = {
  remaining: defineField(
    'Remaining',
    'remaining, left, in stock, stock, on hand, available, remaining stock, remaining length',
    'length remaining, length left, remaining amount, amount remaining, amount left',
    'remaining quantity, quantity remaining, quantity left, remaining qty, qty left, qty on hand',
  ),
  unit: defineField('Unit', 'unit, units, uom, unit of measure, length unit, measure'),
  unitPrice: defineField(
    'Unit price',
    'price per, cost per, unit price, unit cost, price per unit, cost per unit, price each',
    'cost each, each, per, price <length>, cost <length>',
  ),
  totalPrice: defineField(
    'Total paid',
    'total cost, total price, total paid, total spent, amount paid, paid, spent, total',
  ),
  price: defineField('Price', 'price, cost, price paid, purchase price'),
  currency: defineField('Currency', 'currency'),
  purchaseDate: defineField(
    'Purchase date',
    'purchase date, date purchased, date bought, date of purchase, bought on, purchased on',
    'date acquired, order date, date, purchased, bought, acquired, when',
  ),
  shop: defineField(
    'Shop',
    'shop, store, shop name, store name, supplier, vendor, seller, retailer, bought from',
    'bought at, purchased from, purchased at, where bought, where purchased, source',
  ),
  articleNo: defineField(
    'Article number',
    'article number, article no, art no, article, sku, item number, item no, item code',
    'product code, product number, code, reference, ref, barcode',
  ),
  colors: defineField(
    'Colours',
    'colours, colors, colour, color, colour s, color s, main colour, main color',
  ),
  storagePlace: defineField(
    'Storage place',
    'storage place, storage, storage location, location, stored, kept, place, box, bin, shelf',
  ),
  lowThreshold: defineField(
    'Low-stock level',
    'low stock level, low stock threshold, low threshold, low stock, threshold, minimum, min',
    'min stock, minimum stock, reorder level, reorder at',
  ),
  excludedFromSpending: defineField(
    'Already in my stash',
    'already in my stash, excluded from spending',
  ),
  notes: NOTES_FIELD,
};

/** Kind → field name → ImportField. Where fields share an alias, the earlier one has priority. */
export const IMPORT_FIELDS = {
  fabric: {
    name: defineField(
      'Name',
      'name, fabric name, item name, product name, title, fabric, item, product, description',
      'fabric description, material',
    ),
    quantity: defineField(
      'Length bought',
      'length bought, length purchased, purchased length, original length, total length, length',
      PURCHASED_LENGTH_ALIASES,
      AMOUNT_ALIASES,
      'bought, purchased',
    ),
    materialType: defineField(
      'Material type',
      'material type, fabric type, type, category, weave, material, fabric',
    ),
    composition: defineField(
      'Composition',
      'composition, fibre content, fiber content, fabric content, content, fibres, fibers',
      'fibre, fiber, material',
    ),
    widthCm: defineField('Width', 'width, fabric width, wide'),
    weightGsm: defineField('Weight', '<gsm>, weight, fabric weight, <ounces>'),
    stretchPercent: defineField('Stretch', 'stretch, stretch percent'),
    prewashed: defineField('Prewashed', 'prewashed, pre washed, washed, prewash, preshrunk'),
    ...ITEM_FIELDS,
  },
  notion: {
    name: defineField(
      'Name',
      'name, notion name, item name, product name, title, notion, item, product, description',
    ),
    quantity: defineField(
      'Amount bought',
      AMOUNT_ALIASES,
      'count, how many, <pieces>, bought <pieces>, purchased <pieces>, total <pieces>',
      PURCHASED_LENGTH_ALIASES,
      'length bought, bought, purchased, length',
    ),
    category: defineField('Category', 'category, notion category, notion type, type, kind'),
    sizeLabel: defineField('Size', 'size, size label, diameter, length, width'),
    ...ITEM_FIELDS,
  },
  pattern: {
    name: defineField(
      'Name',
      'name, pattern name, pattern, title, design, description, pattern number, pattern no',
    ),
    source: defineField(
      'Source',
      'source, designer, pattern designer, pattern company, company, brand, publisher, maker',
      'magazine, book',
    ),
    sizes: defineField('Sizes', 'sizes, size, size s, size range, sizes covered, sizes included'),
    notes: NOTES_FIELD,
  },
};

export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);
