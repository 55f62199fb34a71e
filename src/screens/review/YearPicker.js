import { StyleSheet } from 'react-native';

import { DropdownPill } from '../../components/controls/DropdownPill';
import { Touchable } from '../../components/controls/Touchable';
import { HeaderItems } from '../../components/layout/HeaderItems';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { MIN_TOUCH_TARGET } from '../../theme/layout';

/** A pill in the navigation bar. It opens a wheel, because an old stash has too many `years` for a menu. */
export function YearPicker({ year, years, onSelect }) {
  const picker = useDisclosure();

  return (
    <>
      <HeaderItems
        right={
          <Touchable aria-label={`Year: ${year}`} onPress={picker.open} style={styles.target}>
            <DropdownPill label={String(year)} />
          </Touchable>
        }
      />
      {picker.isOpen && (
        <PickerSheet
          title="Year"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onSelect={onSelect}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
