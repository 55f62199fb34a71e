import { format } from 'date-fns/format';

import { sumDecimals } from '../decimal';
import { compareStrings } from '../ordering';

/**
 * @typedef {object} MonthSpending
 * @property {number} index 0 for January.
 * @property {string} name
 * @property {import('./purchases').Purchase[]} purchases Unsorted.
 * @property {string} total
 */

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => format(new Date(2000, index), 'MMMM'));

function getMonthIndex(calendarDate) {
  return Number(calendarDate.slice(5, 7)) - 1;
}

/**
 * Sums the `purchases` of one year. A month without any has a total of 0.
 *
 * @returns {{ months: MonthSpending[], total: string }}
 */
export function summarizeSpending(purchases) {
  const purchasesByMonth = MONTH_NAMES.map(() => []);
  for (const purchase of purchases) {
    purchasesByMonth[getMonthIndex(purchase.date)].push(purchase);
  }
  const months = purchasesByMonth.map((monthPurchases, index) => ({
    index,
    name: MONTH_NAMES[index],
    purchases: monthPurchases,
    total: sumDecimals(monthPurchases.map(({ totalPrice }) => totalPrice)),
  }));
  return { months, total: sumDecimals(months.map(({ total }) => total)) };
}

/** Returns the month with the highest total, or the earliest of those that tie. */
export function findPeakMonth(months) {
  return months.reduce((peak, month) => (Number(month.total) > Number(peak.total) ? month : peak));
}

export function sortPurchasesByDate(purchases) {
  return [...purchases].sort((first, second) => compareStrings(first.date, second.date));
}
