/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { selectYearReview } from '../../store/review/reviewSelectors';

const REVIEW_ROUTE = { tab: 'Settings', tabRoute: { name: 'YearReview' } };

async function addFabric() {
  await pressButton('New fabric');
  await fillField('Name', 'Linen');
  await fillField('Length bought', '1');
  await fillField('Price per metre', '10');
  await pressButton('Save fabric');
}

async function changeLength(length) {
  await pressButton('Edit');
  await fillField('Length bought', length);
  await pressButton('Save fabric');
}

// Each local `purchaseTime` falls on another day in UTC.
describe.each([
  { timeZone: 'America/Los_Angeles', offsetMinutes: 480, purchaseTime: '2026-01-01T23:30:00' },
  { timeZone: 'Pacific/Auckland', offsetMinutes: -780, purchaseTime: '2026-01-01T00:30:00' },
])('in $timeZone', ({ timeZone, offsetMinutes, purchaseTime }) => {
  beforeEach(() => global.setTimeZone(timeZone));

  test('the test process has the offset of that zone', () => {
    expect(new Date(2026, 0, 1).getTimezoneOffset()).toBe(offsetMinutes);
  });

  test('a purchase on 1 January that is saved three times counts on that day', async () => {
    const { store } = await renderApp({ services: { clock: createFakeClock(purchaseTime) } });

    await addFabric();
    await pressButton(/^Linen/);
    await changeLength('2');
    await changeLength('3');

    const [january] = selectYearReview(store.getState(), 2026).spending.months;
    expect(january).toMatchObject({ total: '30', purchases: [{ date: '2026-01-01' }] });
  });

  test('the review lists a purchase of 1 January under that day', async () => {
    const records = { fabric: [buildFabric({ purchaseDate: '2026-01-01' })] };
    await renderApp({ records, ...REVIEW_ROUTE });

    await pressButton('January: €30.00');

    expect(screen.getByText('1 Jan · 3 m')).toBeOnTheScreen();
  });

  test('the review opens on the old year until local midnight', async () => {
    const services = { clock: createFakeClock('2025-12-31T23:30:00') };

    await renderApp({ services, ...REVIEW_ROUTE });

    expect(screen.getByLabelText('Year: 2025')).toBeOnTheScreen();
  });
});
