import { FlatList, View } from 'react-native';

import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { SCREEN_SCROLL_PROPS } from '../../components/layout/ScrollScreen';
import { useCollapsingTitle } from '../../hooks/useCollapsingTitle';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, screenContent, spacing } from '../../theme/layout';

/** A screen whose virtualized rows are drawn as one card, below its title and `children`. */
export function GroupedList({ title, data, renderRow, children, ...listProps }) {
  const styles = useStyles();
  const titleProps = useCollapsingTitle(title);

  return (
    <FlatList
      {...SCREEN_SCROLL_PROPS}
      {...titleProps}
      contentContainerStyle={styles.content}
      data={data}
      initialNumToRender={16}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenTitle title={title} />
          {children}
        </View>
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === data.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { ...screenContent, gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
