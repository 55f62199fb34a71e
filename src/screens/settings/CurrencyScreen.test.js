import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressByRole } from '../../../dev/testing/interactions';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectRecord } from '../../store/records/recordSelectors';
import { selectFormatters } from '../../store/settings/settingSelectors';

const US_LOCALE = { languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' };

function renderCurrencies(records) {
  return renderApp({
    tab: 'Settings',
    tabRoute: { name: 'Currency' },
    records,
    services: { locale: { getLocale: () => US_LOCALE } },
  });
}

async function selectYen() {
  await fillField('Search currencies', 'japan');
  await pressByRole('radio', 'Japanese Yen, JPY');
}

test('starts with the currency of the locale selected and first', async () => {
  await renderCurrencies();

  const [firstOption] = screen.getAllByRole('radio');
  expect(firstOption).toHaveAccessibleName('US Dollar, USD');
  expect(firstOption).toBeChecked();
});

test('formats amounts with the decimals of the selected currency', async () => {
  const { store } = await renderCurrencies();

  await selectYen();

  expect(screen.getByRole('radio', { name: 'Japanese Yen, JPY' })).toBeChecked();
  expect(selectFormatters(store.getState()).formatMoney('2950')).toBe('¥2,950');
});

test('converts no price, and says so', async () => {
  const fabric = buildFabric({ pricePerM: '12.99' });
  const { store } = await renderCurrencies({ fabric: [fabric] });

  await selectYen();

  expect(selectRecord(store.getState(), 'fabric', fabric.id)).toEqual(fabric);
  expect(screen.getByText(/converts nothing/)).toBeOnTheScreen();
});

test('offers the whole list after a search without matches', async () => {
  await renderCurrencies();
  await fillField('Search currencies', 'doubloon');

  await pressButton('Show all currencies');

  expect(screen.getByText('US Dollar')).toBeOnTheScreen();
});
