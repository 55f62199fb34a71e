import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { DropdownPill } from '../../../components/controls/DropdownPill';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { HeaderItems } from '../../../components/layout/HeaderItems';
import { formatCount } from '../../../domain/text';
import { MIN_TOUCH_TARGET } from '../../../theme/layout';

export function PatternListHeaderItems({ hasPatterns, selectedSizeCount, onOpenFilter, onAdd }) {
  const navigation = useNavigation();
  const filterText = selectedSizeCount > 0 ? formatCount(selectedSizeCount, 'size') : 'All sizes';

  // Left items replace the native back button, whose title would leave no room for the filter.
  const leftItems = (
    <>
      <IconButton
        icon="chevron-left"
        size={34}
        label="Go back"
        onPress={() => navigation.goBack()}
      />
      <Touchable
        aria-label={`Filter by size: ${filterText}`}
        onPress={onOpenFilter}
        style={styles.filterButton}
      >
        <DropdownPill label={filterText} />
      </Touchable>
    </>
  );

  return (
    <HeaderItems
      left={hasPatterns && leftItems}
      right={<IconButton icon="plus" label="New pattern" onPress={onAdd} />}
    />
  );
}

const styles = StyleSheet.create({
  filterButton: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
