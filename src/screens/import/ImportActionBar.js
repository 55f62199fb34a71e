import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { formatCount } from '../../domain/text';

/** Returns why `plan` cannot be imported, or `null`. */
function getDisabledLabel({ mappingError, openQuestionCount, newRows }) {
  if (mappingError) {
    return 'Match the columns first';
  }
  if (openQuestionCount > 0) {
    return `Answer ${formatCount(openQuestionCount, 'question')} first`;
  }
  return newRows.length === 0 ? 'Nothing new to import' : null;
}

export function ImportActionBar({ plan, kind, onImport }) {
  const disabledLabel = getDisabledLabel(plan);

  return (
    <ActionBar>
      <Button
        label={disabledLabel ?? `Import ${formatCount(plan.newRows.length, kind)}`}
        disabled={disabledLabel !== null}
        onPress={onImport}
        style={styles.button}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
