import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the stock form for a shopping item. The form does every write. */
export function useMoveToStock() {
  const navigation = useNavigation();

  return function moveToStock({ id, kind }) {
    navigation.navigate(kind === 'fabric' ? 'FabricForm' : 'NotionForm', { shoppingItemId: id });
  };
}
