import { useState } from 'react';
import { useSelector } from 'react-redux';

import { SearchInput } from '../../components/controls/SearchInput';
import { EmptyState } from '../../components/display/EmptyState';
import { Notice } from '../../components/display/Notice';
import { listCurrencies, searchCurrencies } from '../../domain/currencies';
import { selectCurrency } from '../../store/settings/settingSelectors';
import { CurrencyRow } from './CurrencyRow';
import { GroupedList } from './GroupedList';

export function CurrencyScreen() {
  const selectedCode = useSelector(selectCurrency);
  // The order is fixed on mount, so that a row does not move when it is selected.
  const [currencies] = useState(() => listCurrencies(selectedCode));
  const [query, setQuery] = useState('');

  return (
    <GroupedList
      title="Currency"
      data={searchCurrencies(currencies, query)}
      keyExtractor={({ code }) => code}
      renderRow={(currency) => (
        <CurrencyRow currency={currency} isSelected={currency.code === selectedCode} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title="No currencies match"
          message="Try the name of a country, or a code such as GBP."
          secondaryAction={{ label: 'Show all currencies', onPress: () => setQuery('') }}
        />
      }
    >
      <Notice message="Changing the currency converts nothing: your prices keep the numbers that you typed." />
      <SearchInput
        label="Search currencies"
        placeholder="Currency or country"
        value={query}
        onChangeText={setQuery}
      />
    </GroupedList>
  );
}
