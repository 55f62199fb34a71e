import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { YARD_FRACTIONS } from '../../domain/fractions';
import { spacing } from '../../theme/layout';
import { Chip } from '../controls/Chip';

/** Keys for fractions of a yard, because the decimal pad has no slash. */
export function FractionKeys({ onPress }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {YARD_FRACTIONS.map(({ glyph }) => (
        <Chip key={glyph} label={glyph} onPress={() => onPress(glyph)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  keys: { gap: spacing.xs },
});
