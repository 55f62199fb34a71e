import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { PagedList } from '../../components/display/PagedList';
import { sortPurchasesByDate } from '../../domain/review/monthlySpending';
import { formatCount } from '../../domain/text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/layout';
import { PurchaseRow } from './PurchaseRow';

const PAGE_SIZE = 10;

/** Lists the purchases of `months[monthIndex]`. It has arrows because a bar is under 44 pt wide. */
export function MonthPurchases({ months, monthIndex, onSelectMonth }) {
  const styles = useStyles();
  const { name, purchases } = months[monthIndex];
  const sortedPurchases = useMemo(() => sortPurchasesByDate(purchases), [purchases]);
  const countText =
    purchases.length > 0 ? formatCount(purchases.length, 'purchase') : 'No purchases';

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {`${countText} in ${name}`}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={monthIndex === 0}
          onPress={() => onSelectMonth(monthIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={monthIndex === months.length - 1}
          onPress={() => onSelectMonth(monthIndex + 1)}
        />
      </View>
      <PagedList
        key={monthIndex}
        items={sortedPurchases}
        pageSize={PAGE_SIZE}
        renderItem={(purchase) => <PurchaseRow key={purchase.id} purchase={purchase} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderTopWidth: 1, borderTopColor: colors.outline },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
}));
