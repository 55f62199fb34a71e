import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/display/Badge';
import { formatSampleAmount } from '../../domain/currencies';
import { selectLocale } from '../../store/device/deviceSlice';
import { saveSetting } from '../../store/settings/settingThunks';
import { OptionRow } from './OptionRow';

export const CurrencyRow = memo(function CurrencyRow({ currency, isSelected }) {
  const dispatch = useDispatch();
  const languageTag = useSelector((state) => selectLocale(state).languageTag);

  function saveCurrency() {
    Keyboard.dismiss();
    dispatch(saveSetting('currency', currency.code));
  }

  return (
    <OptionRow
      aria-label={`${currency.name}, ${currency.code}`}
      title={currency.name}
      subtitle={formatSampleAmount(currency.code, languageTag)}
      leading={<Badge label={currency.code} style={styles.code} />}
      isSelected={isSelected}
      onPress={saveCurrency}
    />
  );
});

const styles = StyleSheet.create({
  code: { alignItems: 'center', minWidth: 52 },
});
