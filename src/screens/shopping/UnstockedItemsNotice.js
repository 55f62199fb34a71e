import { useSelector } from 'react-redux';

import { Notice } from '../../components/display/Notice';
import { formatCount } from '../../domain/text';
import { selectShoppingItems } from '../../store/shopping/shoppingSelectors';

/** A ticked item has left "Need to buy", but is not one of the project's materials yet. */
export function UnstockedItemsNotice({ projectId }) {
  const boughtItems = useSelector(selectShoppingItems).filter(
    (shoppingItem) => shoppingItem.bought && shoppingItem.projectId === projectId,
  );

  if (boughtItems.length === 0) {
    return null;
  }
  return (
    <Notice
      message={`The Shopping tab has ${formatCount(boughtItems.length, 'bought item')} to move to your stock.`}
    />
  );
}
