import { StyleSheet, View } from 'react-native';

import { Figure } from '../../components/display/Figure';
import { Card } from '../../components/layout/Card';
import { spacing } from '../../theme/layout';

/** Half of the gap between two tiles. Their container offsets it with a negative margin. */
export const TILE_INSET = spacing.md / 2;

/** A Figure on a card that takes half of a row, or all of it when the value is too wide. */
export function FigureTile(figureProps) {
  return (
    <View style={styles.cell}>
      <Card style={styles.card}>
        <Figure {...figureProps} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '50%', padding: TILE_INSET },
  card: { flexGrow: 1, paddingVertical: spacing.md, paddingLeft: 14, paddingRight: spacing.xs },
});
