import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/display/ListRow';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { formatCalendarDate, getYear } from '../../domain/calendarDate';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDirectoryEntryName } from '../../store/directories/directorySelectors';
import { getPlaceholderIcon } from '../stock/placeholderIcon';

/** @param {{ purchase: import('../../domain/review/purchases').Purchase }} props */
export function PurchaseRow({ purchase }) {
  const { kind, item, date, quantity, unit, shopId, totalPrice } = purchase;
  const navigation = useNavigation();
  const { formatMoney, formatQuantity } = useFormatters();
  const shopName = useSelector((state) => selectDirectoryEntryName(state, shopId));
  const dayAndMonth = formatCalendarDate(date, getYear(date));

  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails([dayAndMonth, formatQuantity(quantity, unit), shopName])}
      leading={
        <Thumbnail
          photoId={item.photoIds?.[0]}
          size={42}
          placeholderIcon={getPlaceholderIcon({ kind, unit, record: item })}
        />
      }
      trailing={<AppText variant="bodyStrong">{formatMoney(totalPrice)}</AppText>}
      onPress={() => navigation.navigate('StockDetail', { kind, itemId: item.id })}
    />
  );
}
