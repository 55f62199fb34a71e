import { combineParseResults, parseName } from '../../domain/validation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

/** Asks for one name and passes it to `onSave`. `parseText` replaces the default name rule. */
export function NameSheet({ initialName = '', parseText = parseName, onSave, ...sheetProps }) {
  const form = useValidatedForm({
    defaultValues: { name: initialName },
    parseValues: (values) => combineParseResults({ name: parseText(values.name) }),
  });

  return (
    <FormSheet form={form} onSave={({ name }) => onSave(name)} {...sheetProps}>
      <TextField name="name" label="Name" autoFocus />
    </FormSheet>
  );
}
