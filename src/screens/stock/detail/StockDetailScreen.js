import { useSelector } from 'react-redux';

import { NotesCard } from '../../../components/display/NotesCard';
import { MissingRecordScreen } from '../../../components/layout/MissingRecordScreen';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { PhotoPager } from '../../../components/photos/PhotoPager';
import { isActiveRecord } from '../../../domain/records';
import { selectStockItem } from '../../../store/stock/stockSelectors';
import { ItemDetailsCard } from './ItemDetailsCard';
import { ItemProjectsCard } from './ItemProjectsCard';
import { ReceiptsCard } from './ReceiptsCard';
import { StockActionBar } from './StockActionBar';
import { StockFiguresCard } from './StockFiguresCard';
import { StockHeaderActions } from './StockHeaderActions';
import { StockHeading } from './StockHeading';
import { StockHistoryCard } from './StockHistoryCard';

export function StockDetailScreen({ route }) {
  const { kind, itemId } = route.params;
  const stockItem = useSelector((state) => selectStockItem(state, kind, itemId));

  if (!isActiveRecord(stockItem?.record)) {
    return <MissingRecordScreen noun={kind} />;
  }
  const { name, photoIds, notes } = stockItem.record;
  return (
    <>
      <StockHeaderActions stockItem={stockItem} />
      <ScrollScreen title={name}>
        {photoIds?.length > 0 && <PhotoPager photoIds={photoIds} />}
        <StockHeading stockItem={stockItem} />
        <StockFiguresCard stockItem={stockItem} />
        <StockHistoryCard stockItem={stockItem} />
        <ItemProjectsCard stockItem={stockItem} />
        <ItemDetailsCard stockItem={stockItem} />
        <ReceiptsCard stockItem={stockItem} />
        <NotesCard notes={notes} />
      </ScrollScreen>
      <StockActionBar stockItem={stockItem} />
    </>
  );
}
