import { useSelector } from 'react-redux';

import { calculateLineAmount } from '../../../domain/money';
import { PROJECT_STATUS_LABELS } from '../../../domain/projects/statusLabels';
import { ADJUSTMENT_REASON_LABELS } from '../../../domain/stock/adjustmentReasons';
import { getStockFields } from '../../../domain/stock/itemFields';
import { formatCount, joinDetails } from '../../../domain/text';
import { useFormatSettings, useFormatters } from '../../../hooks/useFormatters';
import { selectDirectoryEntryName } from '../../../store/directories/directorySelectors';
import { selectRecord } from '../../../store/records/recordSelectors';

function getPurchaseTitle({ type, record }, shopName) {
  if (record.excludedFromSpending) {
    return 'Already in my stash';
  }
  const action = type === 'restock' ? 'Bought more' : 'Bought';
  return shopName ? `${action} at ${shopName}` : action;
}

/** Returns the `{ title, subtitle }` of a HistoryLine. */
export function useHistoryLineText(line) {
  const { type, record, date, quantity } = line;
  const { currencyDecimals } = useFormatSettings();
  const { formatDate, formatMoney } = useFormatters();
  const project = useSelector((state) => selectRecord(state, 'project', record.projectId));
  const shopName = useSelector((state) => selectDirectoryEntryName(state, record.shopId));
  const dateText = formatDate(date);

  if (type === 'materialUse') {
    return {
      title: project.name,
      subtitle: joinDetails([PROJECT_STATUS_LABELS[project.status], dateText]),
    };
  }
  if (type === 'stockAdjustment') {
    return {
      title: ADJUSTMENT_REASON_LABELS[record.reason] ?? 'Adjusted',
      subtitle: joinDetails([dateText, record.notes]),
    };
  }
  const total = calculateLineAmount(quantity, getStockFields(record).unitPrice, currencyDecimals);
  const receiptCount = record.receiptPhotoIds?.length ?? 0;
  return {
    title: getPurchaseTitle(line, shopName),
    subtitle: joinDetails([
      dateText,
      formatMoney(total),
      receiptCount > 0 && formatCount(receiptCount, 'receipt'),
    ]),
  };
}
