import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConfirmation } from '../../hooks/useConfirmation';
import { useSingleSubmit } from '../../hooks/useValidatedForm';
import { screenContent } from '../../theme/layout';
import { Button } from '../controls/Button';
import { KeyboardDismissButton } from '../controls/KeyboardDismissButton';
import { ActionBar } from '../layout/ActionBar';
import { FormHeader } from './FormHeader';
import { FormScreenContext } from './useFormScreen';

// Keeps the focused field, and the error or fraction keys under it, above the ActionBar.
const KEYBOARD_CLEARANCE = 150;
// Keeps the section title above an invalid field in view.
const ERROR_SCROLL_MARGIN = 72;

/**
 * The frame of a modal form. `onSave(fields)` receives the parsed fields and must close or remount
 * the screen, or return `false` to keep editing. `secondaryAction` is `{ label, onSave }`.
 */
export function FormScreen({ form, title, saveLabel, onSave, secondaryAction, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { confirmDiscard } = useConfirmation();
  const { submitForm, isSubmittedRef } = useSingleSubmit(form);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const pendingTasksRef = useRef([]);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isSubmittedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const formScreen = useMemo(
    () => ({
      trackPendingTask: (task) => pendingTasksRef.current.push(task),
      scrollToView: (view) =>
        view?.measureLayout(contentRef.current, (x, y) =>
          scrollViewRef.current.scrollTo({ y: Math.max(0, y - ERROR_SCROLL_MARGIN) }),
        ),
    }),
    [],
  );

  async function saveForm(onValid) {
    await Promise.all(pendingTasksRef.current);
    await submitForm(onValid);
  }

  return (
    <FormProvider {...form}>
      <FormHeader title={title} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} style={screenContent}>
          <FormScreenContext value={formScreen}>{children}</FormScreenContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar>
          {secondaryAction && (
            <Button
              variant="secondary"
              label={secondaryAction.label}
              onPress={() => saveForm(secondaryAction.onSave)}
              style={styles.button}
            />
          )}
          <Button label={saveLabel} onPress={() => saveForm(onSave)} style={styles.button} />
          <KeyboardDismissButton />
        </ActionBar>
      </KeyboardStickyView>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
