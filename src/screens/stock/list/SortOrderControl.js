import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldContainer } from '../../../components/form/FieldContainer';
import { SORT_ORDER_LABELS } from '../../../domain/stock/stockSorting';
import { preferencesChanged } from '../../../store/settings/preferencesSlice';
import { selectStockSortOrder } from '../../../store/stock/stockListSelectors';

const SORT_OPTIONS = Object.entries(SORT_ORDER_LABELS).map(([value, label]) => ({ value, label }));

export function SortOrderControl({ kind }) {
  const dispatch = useDispatch();
  const sortOrder = useSelector((state) => selectStockSortOrder(state, kind));

  return (
    <FieldContainer label="Sort by">
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        value={sortOrder}
        onChange={(value) => dispatch(preferencesChanged({ [`${kind}SortOrder`]: value }))}
      />
    </FieldContainer>
  );
}
