import { useDispatch } from 'react-redux';

import { Notice } from '../../components/display/Notice';
import { formatCount } from '../../domain/text';
import { clearBoughtItems } from '../../store/shopping/shoppingThunks';

export function BoughtItemsNotice({ boughtCount }) {
  const dispatch = useDispatch();

  return (
    <Notice
      message="Swipe a bought item left to move it to your stock. Clearing only takes it off this list."
      action={{
        label: `Clear ${formatCount(boughtCount, 'bought item')}`,
        onPress: () => dispatch(clearBoughtItems()),
      }}
    />
  );
}
