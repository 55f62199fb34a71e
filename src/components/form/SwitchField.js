import { Switch } from 'react-native-paper';

import { ListRow } from '../display/ListRow';
import { useFormField } from './useFormField';

export function SwitchField({ name, label, hint }) {
  const { value, onChange } = useFormField(name);

  return (
    <ListRow
      title={label}
      subtitle={hint}
      // On iOS, Switch ignores `aria-label`.
      trailing={<Switch accessibilityLabel={label} value={value} onValueChange={onChange} />}
    />
  );
}
