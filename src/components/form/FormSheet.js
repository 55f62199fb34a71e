import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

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

  const footer = (
    <View style={styles.actions}>
      {destructiveAction && (
        <Button variant="destructive" {...destructiveAction} style={styles.destructiveButton} />
      )}
      <Button
        label={saveLabel}
        onPress={() => submitForm(saveAndClose)}
        style={styles.saveButton}
      />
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
