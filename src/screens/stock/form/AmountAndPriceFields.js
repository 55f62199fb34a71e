import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/controls/TextButton';
import { FieldRow } from '../../../components/form/FieldRow';
import { PriceField } from '../../../components/form/PriceField';
import { QuantityField } from '../../../components/form/QuantityField';
import { calculatePurchasePrices, switchPriceMode } from '../../../domain/stock/purchaseForm';
import { getDisplayUnit, UNIT_SINGULAR_NAMES } from '../../../domain/units';
import { useFormatSettings, useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/layout';

/** Edits PurchaseValues: the owner types a unit price or the total paid, and sees the other. */
export function AmountAndPriceFields({ kind }) {
  const { setValue, clearErrors } = useFormContext();
  const values = useWatch();
  const settings = useFormatSettings();
  const { formatMoney, formatUnitPrice } = useFormatters();
  const { unit, priceMode } = values;
  const { unitPrice, totalPrice } = calculatePurchasePrices(values, settings) ?? {
    unitPrice: '0',
    totalPrice: '0',
  };
  const unitName = UNIT_SINGULAR_NAMES[getDisplayUnit(unit, settings.lengthUnit)];
  const isTotalMode = priceMode === 'totalPrice';

  function togglePriceMode() {
    for (const [fieldName, value] of Object.entries(switchPriceMode(values, settings))) {
      setValue(fieldName, value);
    }
    clearErrors(priceMode);
  }

  return (
    <View>
      <FieldRow>
        <QuantityField
          name="quantity"
          label={kind === 'fabric' ? 'Length bought' : 'Amount bought'}
          unit={unit}
          isRequired
          canSwitchUnit
        />
        {isTotalMode ? (
          <PriceField key="totalPrice" name="totalPrice" label="Total paid" />
        ) : (
          <PriceField
            key="unitPrice"
            name="unitPrice"
            label={`Price per ${unitName}`}
            unit={unit}
          />
        )}
      </FieldRow>
      <View style={styles.summary}>
        <AppText variant="secondary">
          {isTotalMode ? formatUnitPrice(unitPrice, unit) : `Total paid ${formatMoney(totalPrice)}`}
        </AppText>
        <TextButton
          label={isTotalMode ? `Enter price per ${unitName}` : 'Enter total instead'}
          onPress={togglePriceMode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.md,
  },
});
