import { parseOptionalText } from '../validation';
import { createItemValues, parseItemValues } from './itemForm';

/** `notion` may be a partial record, but must have a `purchaseDate`. */
export function createNotionValues(notion) {
  return {
    ...createItemValues({ unit: 'pieces', ...notion }),
    categoryId: notion.categoryId ?? null,
    sizeLabel: notion.sizeLabel ?? '',
  };
}

/** @returns {import('../validation').FormResult} */
export function parseNotionValues(values, settings) {
  return parseItemValues('notion', values, settings, {
    categoryId: { value: values.categoryId },
    sizeLabel: parseOptionalText(values.sizeLabel),
  });
}
