import { useState } from 'react';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/display/EmptyState';
import { BasketIllustration } from '../../components/illustrations/BasketIllustration';
import { HeaderItems } from '../../components/layout/HeaderItems';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { useCollapsingTitle } from '../../hooks/useCollapsingTitle';
import { usePullToSync } from '../../hooks/usePullToSync';
import { selectShoppingList } from '../../store/shopping/shoppingSelectors';
import { BoughtItemsNotice } from './BoughtItemsNotice';
import { RunningLowCard } from './RunningLowCard';
import { ShareListButton } from './ShareListButton';
import { ShoppingGroupList } from './ShoppingGroupList';
import { ShoppingItemSheet } from './ShoppingItemSheet';
import { TotalToPayCard } from './TotalToPayCard';

export function ShoppingListScreen() {
  const { groups, total, openCount, boughtCount } = useSelector(selectShoppingList);
  const titleProps = useCollapsingTitle('Shopping');
  const refreshProps = usePullToSync();
  const [newItemFields, setNewItemFields] = useState(null);
  const [editedItem, setEditedItem] = useState(null);
  const openAddSheet = () => setNewItemFields({});

  return (
    <>
      <HeaderItems
        right={
          <>
            {openCount > 0 && <ShareListButton />}
            <IconButton icon="plus" label="New shopping item" size={28} onPress={openAddSheet} />
          </>
        }
      />
      <ShoppingGroupList
        {...titleProps}
        {...refreshProps}
        groups={groups}
        onEdit={setEditedItem}
        ListHeaderComponent={
          <>
            <ScreenTitle title="Shopping" />
            {groups.length > 0 && <TotalToPayCard total={total} openCount={openCount} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<BasketIllustration />}
            title="Nothing to buy"
            message="List what your projects need, then tick it off in the shop."
            action={{ label: 'Add item', icon: 'plus', onPress: openAddSheet }}
          />
        }
        ListFooterComponent={
          <>
            {boughtCount > 0 && <BoughtItemsNotice boughtCount={boughtCount} />}
            <RunningLowCard onAdd={setNewItemFields} />
          </>
        }
      />
      {newItemFields && (
        <ShoppingItemSheet initialFields={newItemFields} onClose={() => setNewItemFields(null)} />
      )}
      {editedItem && (
        <ShoppingItemSheet shoppingItem={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </>
  );
}
