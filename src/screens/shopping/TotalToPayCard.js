import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCount } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';

export function TotalToPayCard({ total, openCount }) {
  const styles = useStyles();
  const totalText = useFormatters().formatMoney(total);
  const countText = openCount > 0 ? `${formatCount(openCount, 'item')} to buy` : 'All bought';

  return (
    <View accessible aria-label={`Total to pay: ${totalText}, ${countText}`} style={styles.card}>
      <View>
        <AppText variant="secondary" color="onPrimary">
          Total to pay
        </AppText>
        <AppText variant="largeTitle" color="onPrimary">
          {totalText}
        </AppText>
      </View>
      <AppText variant="secondary" color="onPrimary">
        {countText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
}));
