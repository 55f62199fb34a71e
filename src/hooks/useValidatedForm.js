import { useRef } from 'react';
import { set, useForm } from 'react-hook-form';

import { useFormatSettings } from './useFormatters';

function resolveValues(values, { parseValues, settings }) {
  const { fields, errors } = parseValues(values, settings);
  const fieldErrors = {};
  for (const [fieldPath, message] of Object.entries(errors ?? {})) {
    set(fieldErrors, fieldPath, { type: 'validate', message });
  }
  return { values: fields ?? {}, errors: fieldErrors };
}

/**
 * A React Hook Form that is validated by a domain parser.
 *
 * @param {object} options
 * @param {(values: object, settings: object) => import('../domain/validation').FormResult} options.parseValues
 *   Receives the form values and the FormatSettings. Its error keys are form field names.
 */
export function useValidatedForm({ defaultValues, parseValues }) {
  const settings = useFormatSettings();
  return useForm({ defaultValues, context: { parseValues, settings }, resolver: resolveValues });
}

/**
 * Returns `submitForm(onValid)`, which validates `form` and calls `onValid(fields)` at most once,
 * so that a double tap saves once. `onValid` returns `false` to allow another submission.
 */
export function useSingleSubmit(form) {
  const isSubmittedRef = useRef(false);

  async function submitForm(onValid) {
    await form.handleSubmit(async (fields) => {
      if (isSubmittedRef.current) {
        return;
      }
      isSubmittedRef.current = true;
      isSubmittedRef.current = (await onValid(fields)) !== false;
    })();
  }

  return { submitForm, isSubmittedRef };
}
