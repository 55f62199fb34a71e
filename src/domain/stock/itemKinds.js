/** What differs between the two kinds of stock item, apart from their own fields. */
export const ITEM_KINDS = {
  fabric: { pluralLabel: 'Fabrics', typeLabel: 'Material type', typeDirectory: 'materialType' },
  notion: { pluralLabel: 'Notions', typeLabel: 'Category', typeDirectory: 'notionCategory' },
};

/** Returns the id of a fabric's material type or of a notion's category. */
export function getTypeEntryId(item) {
  return item.materialTypeId ?? item.categoryId;
}
