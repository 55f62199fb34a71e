import { calculateAxisMaximum } from './chartScale';

test.each([
  { values: ['0', '0'], expected: 10 },
  { values: ['0.95'], expected: 10 },
  { values: ['42', '185.5'], expected: 200 },
  { values: ['200'], expected: 200 },
  { values: ['200.01'], expected: 300 },
  { values: ['96500'], expected: 100_000 },
])('scales the axis for $values to $expected', ({ values, expected }) => {
  expect(calculateAxisMaximum(values)).toBe(expected);
});
