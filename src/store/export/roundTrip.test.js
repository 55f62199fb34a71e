import * as fc from 'fast-check';

import { createTestStore } from '../../../dev/testing/createTestStore';
import { importCsv } from '../../../dev/testing/readCsv';
import {
  buildFabric,
  buildNotion,
  buildPattern,
  buildStockAdjustment,
} from '../../../dev/testing/recordBuilders';
import { selectActiveRecords } from '../records/recordSelectors';
import { saveSetting } from '../settings/settingThunks';
import { selectStockItems } from '../stock/stockSelectors';
import { selectCsv } from './csvSelectors';

const SETTINGS_CASES = [
  { lengthUnit: 'metres', decimalSeparator: '.', currencyCode: 'EUR' },
  { lengthUnit: 'metres', decimalSeparator: ',', currencyCode: 'HUF' },
  { lengthUnit: 'yards', decimalSeparator: '.', currencyCode: 'USD' },
  { lengthUnit: 'yards', decimalSeparator: '.', currencyCode: 'JPY' },
];

const metresArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: 1, max: 6 }))
  .map(([digits, decimalCount]) => String(digits / 10 ** decimalCount));
const nameArbitrary = fc
  .string({ maxLength: 20 })
  .map((text) => text.trim())
  .filter(Boolean);

function listAmounts(state, kind) {
  return selectStockItems(state, kind).map(({ name, unit, purchased, remaining }) => ({
    name,
    unit,
    purchased,
    remaining,
  }));
}

describe.each(SETTINGS_CASES)(
  'in $lengthUnit and $currencyCode',
  ({ lengthUnit, ...localeFields }) => {
    function createStoreWithSettings(records) {
      const locale = { getLocale: () => ({ languageTag: 'en-GB', ...localeFields }) };
      const { store } = createTestStore({ records, services: { locale } });
      store.dispatch(saveSetting('lengthUnit', lengthUnit));
      return store;
    }

    function exportAndImport(kind, records) {
      const sourceState = createStoreWithSettings(records).getState();
      const targetStore = createStoreWithSettings({});
      importCsv(targetStore, selectCsv(sourceState, kind), kind);
      return { sourceState, targetState: targetStore.getState() };
    }

    test('restores the name and the purchased and remaining length of any fabric', () => {
      fc.assert(
        fc.property(nameArbitrary, metresArbitrary, metresArbitrary, (name, purchasedM, usedM) => {
          const fabric = buildFabric({ name, purchasedM });
          const adjustment = buildStockAdjustment({ itemId: fabric.id, quantity: `-${usedM}` });

          const { sourceState, targetState } = exportAndImport('fabric', {
            fabric: [fabric],
            stockAdjustment: [adjustment],
          });

          expect(listAmounts(targetState, 'fabric')).toEqual(listAmounts(sourceState, 'fabric'));
        }),
      );
    });

    test('restores the other fields of a fabric', () => {
      const fields = {
        articleNo: '0042',
        composition: [
          { fibre: 'wool', percent: 70 },
          { fibre: 'nylon', percent: 30 },
        ],
        widthCm: 150,
        weightGsm: 30,
        stretchPercent: 0,
        prewashed: true,
        colors: ['navy', 'blue'],
        lowThresholdM: '0.5',
        purchaseDate: '2024-02-01',
        excludedFromSpending: true,
        storagePlace: '@home',
        notes: '- Soft, "brushed"\n- Dry clean; no steam',
      };

      const { targetState } = exportAndImport('fabric', { fabric: [buildFabric(fields)] });

      expect(selectActiveRecords(targetState, 'fabric')).toMatchObject([fields]);
    });

    test('restores notions in pieces and by length', () => {
      const notions = [
        buildNotion({ name: 'Pins', purchasedQty: '1200' }),
        buildNotion({ name: 'Ribbon', unit: 'metres', purchasedQty: '1.2573' }),
      ];
      const adjustment = buildStockAdjustment({
        itemKind: 'notion',
        itemId: notions[0].id,
        quantity: '-60',
      });

      const { sourceState, targetState } = exportAndImport('notion', {
        notion: notions,
        stockAdjustment: [adjustment],
      });

      expect(listAmounts(targetState, 'notion')).toEqual(listAmounts(sourceState, 'notion'));
    });

    test('restores a pattern', () => {
      const fields = {
        name: '+Size tunic',
        source: 'Self-drafted',
        sizes: ['8', 's/m', 'xl'],
        notes: null,
      };

      const { targetState } = exportAndImport('pattern', { pattern: [buildPattern(fields)] });

      expect(selectActiveRecords(targetState, 'pattern')).toMatchObject([fields]);
    });
  },
);
