import { StyleSheet, View } from 'react-native';

import { SearchInput } from '../../../components/controls/SearchInput';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/layout';
import { RemovableSizeChips } from '../sizes/RemovableSizeChips';

/** `filter` is the result of `usePatternFilter`. */
export function PatternListHeader({ patternCount, filter }) {
  if (patternCount === 0) {
    return <ScreenTitle title="Patterns" />;
  }
  const matchCount = filter.matches.length;
  const totalText = formatCount(patternCount, 'pattern');

  return (
    <View style={styles.header}>
      <ScreenTitle
        title="Patterns"
        subtitle={matchCount < patternCount ? `${matchCount} of ${totalText}` : totalText}
      />
      <SearchInput
        label="Search patterns"
        placeholder="Name, source or notes"
        value={filter.query}
        onChangeText={filter.setQuery}
      />
      <RemovableSizeChips
        sizes={filter.sizes}
        actionLabel="Stop filtering by size"
        onRemove={filter.toggleSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
