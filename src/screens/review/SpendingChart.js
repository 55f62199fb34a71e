import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { calculateAxisMaximum } from '../../domain/review/chartScale';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/layout';
import { MAX_FONT_SCALES, typography } from '../../theme/typography';
import { GRIDLINE_FRACTIONS, PLOT_HEIGHT, SpendingPlot } from './SpendingPlot';

const LABEL_HEIGHT = typography.label.lineHeight;

/** Each month is a button as tall as the plot, so a month with no bar can be tapped and read too. */
export function SpendingChart({ months, highlightedIndex, onSelect }) {
  const { formatMoney, formatWholeMoney } = useFormatters();
  const axisMaximum = calculateAxisMaximum(months.map(({ total }) => total));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {GRIDLINE_FRACTIONS.map((fraction) => (
          <AppText
            key={fraction}
            variant="label"
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
            style={styles.regularLabel}
          >
            {formatWholeMoney(axisMaximum * fraction)}
          </AppText>
        ))}
      </View>
      <View style={styles.columns}>
        <SpendingPlot
          months={months}
          axisMaximum={axisMaximum}
          highlightedIndex={highlightedIndex}
        />
        {months.map(({ index, name, total }) => {
          const isHighlighted = index === highlightedIndex;
          return (
            <Touchable
              key={index}
              aria-label={`${name}: ${formatMoney(total)}`}
              aria-selected={isHighlighted}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <AppText
                variant="label"
                color={isHighlighted ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
                style={!isHighlighted && styles.regularLabel}
              >
                {name.charAt(0)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.sm },
  // Centers the first and last labels on the top and bottom gridlines.
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
  },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT + spacing.xs },
  regularLabel: { fontWeight: '400' },
});
