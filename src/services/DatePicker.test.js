/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../theme/themes';
import { DatePicker } from './DatePicker';

function renderNativePicker({ value = '2024-01-01', onChange }) {
  render(
    <ThemeProvider theme={darkTheme}>
      <DatePicker label="Purchase date" value={value} onChange={onChange} />
    </ThemeProvider>,
  );
  return screen.getByLabelText('Purchase date');
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => global.setTimeZone(timeZone));

  test('opens an inline calendar at local noon of the date', () => {
    const picker = renderNativePicker({ value: '2024-01-01' });

    expect(picker).toHaveProp('displayIOS', 'inline');
    expect(picker).toHaveProp('date', new Date(2024, 0, 1, 12).getTime());
  });

  test.each(['00:00', '23:59'])('reports the local calendar date of a choice at %s', (time) => {
    const onChange = jest.fn();
    const timestamp = new Date(`2023-12-31T${time}`).getTime();

    fireEvent(renderNativePicker({ onChange }), 'change', { nativeEvent: { timestamp } });

    expect(onChange).toHaveBeenCalledWith('2023-12-31');
  });
});

test("follows the app's theme", () => {
  expect(renderNativePicker({})).toHaveProp('themeVariant', 'dark');
});
