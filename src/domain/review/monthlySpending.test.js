import { findPeakMonth, sortPurchasesByDate, summarizeSpending } from './monthlySpending';

const PURCHASES = [
  { date: '2024-12-31', totalPrice: '7' },
  { date: '2024-03-31', totalPrice: '0.2' },
  { date: '2024-03-01', totalPrice: '0.1' },
];

test('totals each month, with 0 for a month without purchases', () => {
  const monthTotals = summarizeSpending(PURCHASES).months.map(({ total }) => total);

  expect(monthTotals).toEqual(['0', '0', '0.3', '0', '0', '0', '0', '0', '0', '0', '0', '7']);
});

test('totals the year', () => {
  expect(summarizeSpending(PURCHASES).total).toBe('7.3');
});

test('finds the peak month by numeric value', () => {
  const { months } = summarizeSpending([...PURCHASES, { date: '2024-06-01', totalPrice: '10' }]);

  expect(findPeakMonth(months).name).toBe('June');
});

test('sorts purchases from the earliest', () => {
  const dates = sortPurchasesByDate(PURCHASES).map(({ date }) => date);

  expect(dates).toEqual(['2024-03-01', '2024-03-31', '2024-12-31']);
});
