import { FormProvider } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useSingleSubmit } from '../../hooks/useValidatedForm';
import { spacing } from '../../theme/layout';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

/**
 * A short form in a sheet. It calls `onSave(fields)` with the parsed fields, then `onClose`.
 * `destructiveAction` is an optional `{ label, onPress }` beside the save button.
 */
export function FormSheet({
  form,
  title,
  saveLabel,
  onSave,
  onClose,
  destructiveAction,
  children,
}) {
  const { submitForm } = useSingleSubmit(form);

  function saveAndClose(fields) {
    onSave(fields);
    onClose();
  }

  function submitSheet() {
    // With the keyboard open, a field with an error could be out of view.
    Keyboard.dismiss();
    return submitForm(saveAndClose);
  }

  const footer = (
    <View style={styles.actions}>
      {destructiveAction && (
        <Button variant="destructive" {...destructiveAction} style={styles.destructiveButton} />
      )}
      <Button label={saveLabel} onPress={submitSheet} style={styles.saveButton} />
    </View>
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  destructiveButton: { flex: 1 },
  saveButton: { flex: 2 },
});
