import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { useFormatSettings } from '../../hooks/useFormatters';
import { preferencesChanged, selectPreference } from '../../store/settings/preferencesSlice';
import { saveSetting } from '../../store/settings/settingThunks';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const LENGTH_UNIT_OPTIONS = [
  { value: 'metres', label: 'Metres', description: 'Widths in centimetres', icon: 'tape-measure' },
  { value: 'yards', label: 'Yards', description: 'Widths in inches', icon: 'ruler' },
];

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function PreferencesGroup() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { currency, lengthUnit } = useFormatSettings();
  const appearance = useSelector((state) => selectPreference(state, 'appearance'));

  return (
    <SettingsGroup title="Preferences">
      <SettingsRow
        icon="cash"
        title="Currency"
        valueText={currency}
        onPress={() => navigation.navigate('Currency')}
      />
      <ChoiceRow
        icon="tape-measure"
        title="Lengths"
        options={LENGTH_UNIT_OPTIONS}
        value={lengthUnit}
        hint="Lengths and their prices are converted for you, so you can switch at any time."
        onChange={(value) => dispatch(saveSetting('lengthUnit', value))}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        hint="This applies to this device only."
        onChange={(value) => dispatch(preferencesChanged({ appearance: value }))}
      />
    </SettingsGroup>
  );
}
