import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/layout';

const MIN_FIELD_WIDTH = 118;

/** Lays out fields side by side, and stacks them when the text is large. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flex: 1, minWidth: MIN_FIELD_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
