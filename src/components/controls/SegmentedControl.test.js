import { render, screen } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

test.each([
  ['Cheapest', 1],
  ['In progress', 2],
])('shrinks the label "%s" to fit a line count of %d', (label, expectedLineCount) => {
  render(<SegmentedControl label="Sort by" options={[{ value: 'option', label }]} />);

  expect(screen.getByText(label)).toHaveProp('adjustsFontSizeToFit', true);
  expect(screen.getByText(label)).toHaveProp('numberOfLines', expectedLineCount);
});
