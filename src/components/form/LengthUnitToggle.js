import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { UNIT_SYMBOLS } from '../../domain/units';
import { selectLengthUnit } from '../../store/settings/settingSelectors';
import { saveSetting } from '../../store/settings/settingThunks';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';

export function LengthUnitToggle() {
  const dispatch = useDispatch();
  const lengthUnit = useSelector(selectLengthUnit);
  const otherUnit = lengthUnit === 'metres' ? 'yards' : 'metres';

  return (
    <Touchable
      aria-label={`Switch to ${otherUnit}`}
      onPress={() => dispatch(saveSetting('lengthUnit', otherUnit))}
      style={styles.toggle}
    >
      <AppText variant="bodyMedium" color="primaryText">
        {UNIT_SYMBOLS[lengthUnit]}
      </AppText>
      <Icon name="unfold-more-horizontal" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    marginRight: -spacing.xs,
  },
});
