import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { useFormScreen } from './useFormScreen';

/**
 * Binds a control to the form field `name`. Attach `containerRef` to its outer View: a failed save
 * scrolls to the first invalid field.
 */
export function useFormField(name) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const formScreen = useFormScreen();
  const containerRef = useRef(null);

  // React Hook Form calls `focus` on the first field that has an error.
  useImperativeHandle(ref, () => ({ focus: () => formScreen?.scrollToView(containerRef.current) }));

  return { value, onChange, error: fieldState.error?.message, containerRef };
}
