import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { UseItemSheet } from '../../materials/UseItemSheet';
import { AdjustmentSheet } from './AdjustmentSheet';

export function StockActionBar({ stockItem }) {
  const navigation = useNavigation();
  const adjustmentSheet = useDisclosure();
  const usageSheet = useDisclosure();
  const openRestockForm = () =>
    navigation.navigate('RestockForm', { kind: stockItem.kind, itemId: stockItem.id });

  return (
    <ActionBar>
      <Button
        variant="secondary"
        label="Adjust"
        onPress={adjustmentSheet.open}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label="Bought more"
        onPress={openRestockForm}
        style={styles.wideButton}
      />
      <Button label="Use" onPress={usageSheet.open} style={styles.button} />
      {adjustmentSheet.isOpen && (
        <AdjustmentSheet stockItem={stockItem} onClose={adjustmentSheet.close} />
      )}
      {usageSheet.isOpen && <UseItemSheet stockItem={stockItem} onClose={usageSheet.close} />}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 2 },
  wideButton: { flex: 3.2 },
});
