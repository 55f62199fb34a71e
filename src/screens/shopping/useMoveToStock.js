import { useNavigation } from '@react-navigation/native';

import { FORM_ROUTE_NAMES } from '../stock/stockRoutes';

/** Returns a function that opens the stock form for a shopping item. The form does every write. */
export function useMoveToStock() {
  const navigation = useNavigation();

  return function moveToStock({ id, kind }) {
    navigation.navigate(FORM_ROUTE_NAMES[kind], { shoppingItemId: id });
  };
}
