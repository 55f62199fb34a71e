import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/display/EmptyState';

const EMPTY_STATUS_TEXTS = {
  lowStock: {
    title: 'Nothing is running low',
    message: 'Anything at or below its low-stock level shows up here.',
  },
  usedUp: {
    title: 'Nothing is used up',
    message: 'Anything with none left on the shelf shows up here.',
  },
};

/** `emptyStash` holds the illustration and message for a stash without any item of `kind`. */
export function StockEmptyState({ kind, query, emptyStash, onCreate }) {
  const navigation = useNavigation();
  const showAllAction = {
    label: `Show all ${kind}s`,
    variant: 'secondary',
    onPress: query.resetQuery,
  };

  if (query.allItems.length === 0) {
    return (
      <EmptyState
        {...emptyStash}
        title={`No ${kind}s yet`}
        action={{ label: `Add ${kind}`, icon: 'plus', onPress: () => onCreate() }}
        secondaryAction={{
          label: 'Import a spreadsheet',
          onPress: () => navigation.navigate('Import', { kind }),
        }}
      />
    );
  }
  if (query.itemsByStatus.all.length > 0) {
    return (
      <EmptyState icon="check" {...EMPTY_STATUS_TEXTS[query.stockStatus]} action={showAllAction} />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={`No ${kind}s match`}
      message="Try fewer words, or take off a filter."
      action={showAllAction}
    />
  );
}
