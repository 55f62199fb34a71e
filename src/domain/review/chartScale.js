import { Big } from 'big.js';

// From 10 upwards, half of a number with one significant digit is a whole amount.
const MIN_AXIS_MAXIMUM = 10;

/** Returns the largest of the decimal strings `values`, rounded up to one significant digit. */
export function calculateAxisMaximum(values) {
  const largestValue = Math.max(MIN_AXIS_MAXIMUM, ...values.map(Number));
  return Big(largestValue).prec(1, Big.roundUp).toNumber();
}
