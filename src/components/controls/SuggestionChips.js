import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { Chip } from './Chip';

/** A scrolling row of `suggestions` (strings). Pressing one leaves the keyboard open. */
export function SuggestionChips({ suggestions, onPress }) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onPress(suggestion)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs },
});
