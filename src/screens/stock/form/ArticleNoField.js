import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components/display/Notice';
import { TextField } from '../../../components/form/TextField';
import { findByArticleNo } from '../../../domain/stock/stockSearch';
import { selectStockItems } from '../../../store/stock/stockSelectors';
import { spacing } from '../../../theme/layout';
import { ScanButton } from '../ScanButton';

/** With `onRestock(stockItem)`, it points out an item that already has the article number. */
export function ArticleNoField({ kind, onRestock }) {
  const { setValue } = useFormContext();
  const articleNo = useWatch({ name: 'articleNo' });
  const existingItem = useSelector(
    (state) => onRestock && findByArticleNo(selectStockItems(state, kind), articleNo),
  );

  return (
    <>
      <TextField
        name="articleNo"
        label="Article number"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <ScanButton
            onScan={(code) => setValue('articleNo', code, { shouldDirty: true })}
            style={styles.scanButton}
          />
        }
      />
      {existingItem && (
        <Notice
          message={`${existingItem.name} is already in your stash with this number.`}
          action={{ label: 'Bought more', onPress: () => onRestock(existingItem) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scanButton: { marginRight: -spacing.md },
});
