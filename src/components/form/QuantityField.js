import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { replaceFraction, YARD_FRACTIONS } from '../../domain/fractions';
import { formatQuantityInput } from '../../domain/numericInput';
import { getDisplayUnit, UNIT_SYMBOLS } from '../../domain/units';
import { useFormatSettings } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { SuggestionChips } from '../controls/SuggestionChips';
import { LengthUnitToggle } from './LengthUnitToggle';
import { TextField } from './TextField';

// The decimal pad has no slash.
const FRACTION_KEYS = YARD_FRACTIONS.map(({ glyph }) => glyph);

/**
 * Edits a NumericInput in the stored `unit`. With `canSwitchUnit`, the unit symbol of a length
 * switches the Lengths setting.
 */
export function QuantityField({ name, unit, canSwitchUnit = false, ...fieldProps }) {
  const settings = useFormatSettings();
  const { getValues, setValue, formState } = useFormContext();
  const [wasFocused, setWasFocused] = useState(false);
  const displayUnit = getDisplayUnit(unit, settings.lengthUnit);
  const formatValue = (input) => formatQuantityInput(input, { ...settings, unit });

  function insertFraction(glyph) {
    const text = replaceFraction(formatValue(getValues(name)), glyph);
    setValue(name, text, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  return (
    <View>
      <TextField
        name={name}
        formatValue={formatValue}
        keyboardType={unit === 'pieces' ? 'number-pad' : 'decimal-pad'}
        onFocus={() => setWasFocused(true)}
        trailing={
          canSwitchUnit && unit === 'metres' ? (
            <LengthUnitToggle />
          ) : (
            <AppText color="textSecondary">{UNIT_SYMBOLS[displayUnit]}</AppText>
          )
        }
        {...fieldProps}
      />
      {displayUnit === 'yards' && wasFocused && (
        <SuggestionChips suggestions={FRACTION_KEYS} onPress={insertFraction} />
      )}
    </View>
  );
}
