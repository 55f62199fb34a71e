import { TextInput } from 'react-native';

export function FakeDatePicker({ value, onChange }) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onChange} />;
}
