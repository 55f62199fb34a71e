import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Sheet } from '../../../components/overlays/Sheet';
import { formatSize } from '../../../domain/sizes';
import { formatCount } from '../../../domain/text';
import { selectCoveredSizes } from '../../../store/patterns/patternSelectors';
import { spacing } from '../../../theme/layout';

/** `filter` is the result of `usePatternFilter`. */
export function SizeFilterSheet({ filter, onClose }) {
  const coveredSizes = useSelector(selectCoveredSizes);

  const footer = (
    <View style={styles.actions}>
      {filter.sizes.length > 0 && (
        <Button
          variant="secondary"
          label="Clear"
          onPress={filter.clearSizes}
          style={styles.clearButton}
        />
      )}
      <Button
        label={`Show ${formatCount(filter.matches.length, 'pattern')}`}
        onPress={onClose}
        style={styles.showButton}
      />
    </View>
  );

  return (
    <Sheet title="Filter by size" footer={footer} onClose={onClose}>
      <AppText color="textSecondary">
        {coveredSizes.length > 0
          ? 'Choose one or more sizes.'
          : 'None of your patterns has sizes yet. Add them on a pattern’s card.'}
      </AppText>
      <ChipGroup>
        {coveredSizes.map((size) => (
          <Chip
            key={size}
            role="checkbox"
            label={formatSize(size)}
            isSelected={filter.sizes.includes(size)}
            onPress={() => filter.toggleSize(size)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { flex: 1 },
  showButton: { flex: 2 },
});
