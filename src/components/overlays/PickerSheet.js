import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii } from '../../theme/layout';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

/**
 * A wheel picker. `options` is an array of `{ value, label }`; Done passes the chosen value to
 * `onSelect`. `secondaryAction` holds the props of an optional Button under the wheel.
 */
export function PickerSheet({ title, options, value, onSelect, onClose, secondaryAction }) {
  const styles = useStyles();
  const [draftValue, setDraftValue] = useState(value);
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === draftValue),
  );

  function confirmSelection() {
    onSelect(options[selectedIndex].value);
    onClose();
  }

  return (
    <Sheet
      title={title}
      footer={<Button label="Done" onPress={confirmSelection} />}
      onClose={onClose}
    >
      <Picker
        accessibilityLabel={title}
        selectedValue={selectedIndex}
        onValueChange={(index) => setDraftValue(options[index].value)}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map((option, index) => (
          <Picker.Item key={option.value} value={index} label={option.label} />
        ))}
      </Picker>
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radii.field,
    backgroundColor: colors.inputFill,
  },
  item: { color: colors.text },
}));
