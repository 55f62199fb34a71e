import { parseLineCell } from '../cells/textCells';

// The cells of all other fields can move into the notes.
const REQUIRED_FIELD_NAMES = ['name', 'quantity', 'notes'];

/**
 * Passes `values`, with the row's name and notes, to a form's parser. A value that is `undefined`
 * or that the form rejects falls back to `defaultValues`, and a rejected one moves into the notes.
 *
 * @returns {{ fields: object } | { errors: string[] }}
 */
export function parseWithForm(rowReader, { values, defaultValues, parseValues }) {
  const name = rowReader.readCell('name', parseLineCell);
  if (name.error) {
    return { errors: [rowReader.formatProblem('name', name.error)] };
  }
  const formValues = { ...defaultValues, name: name.value ?? '', notes: rowReader.composeNotes() };
  for (const fieldName of Object.keys(values)) {
    formValues[fieldName] = values[fieldName] ?? defaultValues[fieldName];
  }
  const firstResult = parseValues(formValues);
  if (firstResult.fields) {
    return firstResult;
  }

  for (const [fieldName, error] of Object.entries(firstResult.errors)) {
    if (!REQUIRED_FIELD_NAMES.includes(fieldName)) {
      rowReader.moveToNotes(fieldName, error);
      formValues[fieldName] = defaultValues[fieldName];
    }
  }
  const { fields, errors } = parseValues({ ...formValues, notes: rowReader.composeNotes() });
  return fields
    ? { fields }
    : {
        errors: Object.entries(errors).map(([fieldName, error]) =>
          rowReader.formatProblem(fieldName, error),
        ),
      };
}
