import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { RECORD_ICONS } from '../../components/icons/recordIcons';
import { SectionCard } from '../../components/layout/SectionCard';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectOpenShoppingItemsByProjectId } from '../../store/shopping/shoppingSelectors';
import { markBoughtWithUndo } from '../../store/shopping/shoppingThunks';
import { spacing } from '../../theme/layout';
import { ShoppingItemRow } from './ShoppingItemRow';
import { ShoppingItemSheet } from './ShoppingItemSheet';
import { UnstockedItemsNotice } from './UnstockedItemsNotice';

export function NeedToBuyCard({ projectId }) {
  const dispatch = useDispatch();
  const openItems = useSelector(selectOpenShoppingItemsByProjectId).get(projectId) ?? [];
  const addSheet = useDisclosure();
  const [editedItem, setEditedItem] = useState(null);

  return (
    <SectionCard
      icon={RECORD_ICONS.shoppingItem}
      title="Need to buy"
      action={{ label: 'Add item', onPress: addSheet.open }}
    >
      {openItems.length === 0 && (
        <AppText color="textSecondary">Nothing to buy for this project.</AppText>
      )}
      {openItems.map((shoppingItem) => (
        <ShoppingItemRow
          key={shoppingItem.id}
          shoppingItem={shoppingItem}
          onToggle={() => dispatch(markBoughtWithUndo(shoppingItem))}
          onPress={() => setEditedItem(shoppingItem)}
          style={styles.row}
        />
      ))}
      <UnstockedItemsNotice projectId={projectId} />
      {addSheet.isOpen && (
        <ShoppingItemSheet initialFields={{ projectId }} onClose={addSheet.close} />
      )}
      {editedItem && (
        <ShoppingItemSheet shoppingItem={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // The tick target is larger than its circle, which lines up with the card's icon.
  row: { marginLeft: -spacing.sm, marginVertical: -spacing.xs },
});
