import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/icons/IconCircle';
import { Sheet } from '../../components/overlays/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { OptionRow } from './OptionRow';
import { SettingsRow } from './SettingsRow';

/** A row that opens its `options` (`{ value, label, description, icon }`) in a sheet, above `hint`. */
export function ChoiceRow({ icon, title, options, value, hint, onChange }) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option) {
    onChange(option.value);
    sheet.close();
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        valueText={selectedOption.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <OptionRow
                key={option.value}
                aria-label={option.label}
                accessibilityHint={option.description}
                title={option.label}
                subtitle={option.description}
                leading={<IconCircle name={option.icon} />}
                isSelected={option === selectedOption}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
          <AppText variant="secondary">{hint}</AppText>
        </Sheet>
      )}
    </>
  );
}
