import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionCard } from '../../components/layout/SectionCard';
import { findPeakMonth } from '../../domain/review/monthlySpending';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { MonthPurchases } from './MonthPurchases';
import { SpendingChart } from './SpendingChart';

/** Highlights the peak month until the owner selects one, which also lists its purchases. */
export function SpendingCard({ months }) {
  const { formatMoney } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const month = selectedIndex === null ? findPeakMonth(months) : months[selectedIndex];

  return (
    <SectionCard
      icon="chart-bar"
      title="Spending by month"
      accessory={
        <AppText variant="secondaryStrong" color="primaryText" style={styles.monthTotal}>
          {joinDetails([month.name, formatMoney(month.total)])}
        </AppText>
      }
    >
      <SpendingChart months={months} highlightedIndex={month.index} onSelect={setSelectedIndex} />
      {selectedIndex !== null && (
        <MonthPurchases
          months={months}
          monthIndex={selectedIndex}
          onSelectMonth={setSelectedIndex}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  monthTotal: { maxWidth: '45%', textAlign: 'right' },
});
