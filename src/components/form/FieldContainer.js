import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { FieldError } from './FieldError';

/** Puts `label` above a control, and its `error` or `hint` below. The control has its own accessibility label. */
export function FieldContainer({ ref, label, isRequired, hint, error, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <AppText variant="label" aria-hidden>
        {isRequired ? `${label} *` : label}
      </AppText>
      {children}
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
