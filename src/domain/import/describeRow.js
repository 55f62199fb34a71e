import { formatCalendarDate } from '../calendarDate';
import { formatFibreShare } from '../composition';
import { isPositive } from '../decimal';
import { formatSize } from '../sizes';
import { getStockFields } from '../stock/itemFields';
import { joinDetails } from '../text';

function describeItem(
  { fields, directoryNames, remaining },
  { formatQuantity, formatUnitPrice, formatWidth },
) {
  const { unit, quantity, unitPrice } = getStockFields(fields);
  const purchaseDate = fields.purchaseDate && formatCalendarDate(fields.purchaseDate);
  return {
    summary: joinDetails([
      formatQuantity(quantity, unit),
      remaining && remaining !== quantity && `${formatQuantity(remaining, unit)} left`,
      isPositive(unitPrice) && formatUnitPrice(unitPrice, unit),
    ]),
    details: joinDetails([
      directoryNames.materialType ?? directoryNames.notionCategory,
      fields.composition?.map(formatFibreShare).join(', '),
      fields.widthCm && `${formatWidth(fields.widthCm)} wide`,
      fields.sizeLabel,
      directoryNames.shop,
      fields.excludedFromSpending ? 'Already in my stash' : purchaseDate,
    ]),
  };
}

/**
 * Returns the `{ summary, details }` lines that show how a row was read. Either may be empty.
 *
 * @param {import('./readRows').ImportRow} row
 */
export function describeRow(row, kind, formatters) {
  if (!row.fields) {
    return { summary: '', details: '' };
  }
  return kind === 'pattern'
    ? { summary: row.fields.source ?? '', details: row.fields.sizes.map(formatSize).join(', ') }
    : describeItem(row, formatters);
}
