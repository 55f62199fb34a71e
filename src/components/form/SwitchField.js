import { Switch } from 'react-native-paper';

import { ListRow } from '../display/ListRow';
import { useFormField } from './useFormField';

export function SwitchField({ name, label, hint }) {
  const { value, onChange } = useFormField(name);

  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={<Switch aria-label={label} value={value} onValueChange={onChange} />}
    />
  );
}
