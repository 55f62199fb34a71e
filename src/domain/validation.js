import { formatLimit, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from './limits';

/**
 * @typedef {{ value: * } | { error: string }} ParseResult `error` is shown to the owner.
 * @typedef {{ fields: object } | { errors: Record<string, string> }} FormResult
 */

/**
 * @param {Record<string, ParseResult>} resultsByField
 * @returns {FormResult}
 */
export function combineParseResults(resultsByField) {
  const fields = {};
  const errors = {};
  for (const [fieldName, result] of Object.entries(resultsByField)) {
    if (result.error) {
      errors[fieldName] = result.error;
    } else {
      fields[fieldName] = result.value;
    }
  }
  return Object.keys(errors).length > 0 ? { errors } : { fields };
}

/** Returns the trimmed `text`, or `null` when it is blank. `maxLength` counts code points. */
export function parseOptionalText(text, maxLength = MAX_TEXT_LENGTH) {
  const value = (text ?? '').trim();
  if (value.length > maxLength && [...value].length > maxLength) {
    return { error: `Use ${formatLimit(maxLength)} characters or fewer` };
  }
  return { value: value || null };
}

export function parseName(text) {
  const result = parseOptionalText(text, MAX_NAME_LENGTH);
  return result.value === null ? { error: 'Enter a name' } : result;
}

export function parseNotes(text) {
  return parseOptionalText(text, MAX_NOTES_LENGTH);
}
