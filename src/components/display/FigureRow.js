import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';

/** Lays out up to three Figures, and wraps them when a value is too wide. */
export function FigureRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
