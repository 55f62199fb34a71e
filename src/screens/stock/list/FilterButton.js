import { View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { Badge } from '../../../components/display/Badge';
import { listActiveFilterNames } from '../../../domain/stock/stockFilters';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/layout';
import { FilterSheet } from './FilterSheet';

export function FilterButton({ kind, query }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  const activeCount = listActiveFilterNames(query.filters).length;

  return (
    <View>
      <IconButton
        icon="tune-variant"
        label={activeCount > 0 ? `Sort and filter, ${activeCount} on` : 'Sort and filter'}
        size={20}
        color="onPrimary"
        onPress={sheet.open}
        style={styles.button}
      />
      {activeCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Badge label={activeCount} tone="warning" />
        </View>
      )}
      {sheet.isOpen && <FilterSheet kind={kind} query={query} onClose={sheet.close} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: 46, height: 46, borderRadius: radii.field, backgroundColor: colors.primary },
  count: {
    position: 'absolute',
    top: -9,
    right: -9,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.warning,
    pointerEvents: 'none',
  },
}));
