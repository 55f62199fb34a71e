import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PagedList } from '../../../components/display/PagedList';
import { SectionCard } from '../../../components/layout/SectionCard';
import { selectStockHistory } from '../../../store/stock/historySelectors';
import { MaterialUseSheet } from '../../materials/MaterialUseSheet';
import { FORM_ROUTE_NAMES } from '../stockRoutes';
import { AdjustmentSheet } from './AdjustmentSheet';
import { HistoryRow } from './HistoryRow';

export function StockHistoryCard({ stockItem }) {
  const { id: itemId, kind, unit, record } = stockItem;
  const navigation = useNavigation();
  const history = useSelector((state) => selectStockHistory(state, record));
  const [sheetLine, setSheetLine] = useState(null);
  const closeSheet = () => setSheetLine(null);

  function openLine(line) {
    if (line.type === 'purchase') {
      navigation.navigate(FORM_ROUTE_NAMES[kind], { itemId });
    } else if (line.type === 'restock') {
      navigation.navigate('RestockForm', { kind, itemId, restockId: line.record.id });
    } else {
      setSheetLine(line);
    }
  }

  return (
    <SectionCard icon="history" title="Stock history">
      <PagedList
        pageSize={10}
        items={history}
        renderItem={(line) => (
          <HistoryRow key={line.record.id} line={line} unit={unit} onPress={() => openLine(line)} />
        )}
      />
      {sheetLine?.type === 'materialUse' && (
        <MaterialUseSheet materialUse={sheetLine.record} onClose={closeSheet} />
      )}
      {sheetLine?.type === 'stockAdjustment' && (
        <AdjustmentSheet
          stockItem={stockItem}
          adjustment={sheetLine.record}
          onHandBefore={sheetLine.onHandBefore}
          onClose={closeSheet}
        />
      )}
    </SectionCard>
  );
}
