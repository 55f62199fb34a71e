import DateTimePicker from '@react-native-community/datetimepicker';
import { setHours } from 'date-fns/setHours';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { toCalendarDate, toLocalDate } from '../domain/calendarDate';

// The picker keeps the time of day, and daylight saving skips midnight in some time zones.
const NOON_HOUR = 12;

/** The native calendar. `value` and the argument of `onChange` are `YYYY-MM-DD` strings. */
export function DatePicker({ label, value, onChange }) {
  const { colors, dark } = useTheme();

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      value={setHours(toLocalDate(value), NOON_HOUR)}
      onValueChange={(event, date) => onChange(toCalendarDate(date))}
      accentColor={colors.primaryText}
      themeVariant={dark ? 'dark' : 'light'}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  // The picker sets its own width, which can exceed that of a sheet on a narrow phone.
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
