import Papa from 'papaparse';

import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  buildFabric,
  buildMaterialUse,
  buildPattern,
  buildProject,
  buildRestock,
  buildStockAdjustment,
} from '../../../dev/testing/recordBuilders';
import { selectCsv } from './csvSelectors';

function exportCsv(type, records, services) {
  return selectCsv(createTestStore({ records, services }).store.getState(), type);
}

function exportRows(type, records) {
  return Papa.parse(exportCsv(type, records), { header: true, skipEmptyLines: true }).data;
}

test('lists the active records by name', () => {
  const fabrics = [
    buildFabric({ name: 'Wool' }),
    buildFabric({ name: 'Silk', deleted: true }),
    buildFabric({ name: 'linen' }),
  ];

  expect(exportRows('fabric', { fabric: fabrics }).map((row) => row.Name)).toEqual([
    'linen',
    'Wool',
  ]);
});

test('counts restocks and adjustments in the stock and cost of a fabric', () => {
  const fabric = buildFabric({ purchasedM: '3', pricePerM: '10' });
  const restock = buildRestock({ itemId: fabric.id, quantity: '2', unitPrice: '10' });
  const adjustment = buildStockAdjustment({ itemId: fabric.id, quantity: '-0.2' });

  const [row] = exportRows('fabric', {
    fabric: [fabric],
    restock: [restock],
    stockAdjustment: [adjustment],
  });

  expect(row).toMatchObject({
    'Length bought (m)': '5',
    'Remaining (m)': '4.8',
    'Total cost (EUR)': '50.00',
    'Remaining value (EUR)': '48.00',
  });
});

test('gives the pattern, materials, cost and loss of a sold project', () => {
  const fabric = buildFabric({ name: 'Linen' });
  const pattern = buildPattern({ name: 'Harbour tote' });
  const project = buildProject({ patternId: pattern.id, sold: true, salePrice: '15' });
  const materialUse = buildMaterialUse({ projectId: project.id, itemId: fabric.id, quantity: '2' });

  const [row] = exportRows('project', {
    fabric: [fabric],
    pattern: [pattern],
    project: [project],
    materialUse: [materialUse],
  });

  expect(row).toMatchObject({
    Pattern: 'Harbour tote',
    Materials: 'Linen (2 m)',
    'Cost (EUR)': '20.00',
    'Profit (EUR)': '-5.00',
  });
});

test('exports a project whose references dangle', () => {
  const project = buildProject({ patternId: 'missing' });
  const materialUse = buildMaterialUse({ projectId: project.id, itemId: 'missing' });

  const [row] = exportRows('project', { project: [project], materialUse: [materialUse] });

  expect(row).toMatchObject({
    Pattern: '',
    Materials: '',
    'Cost (EUR)': '10.00',
    'Profit (EUR)': '',
  });
});

test('keeps a name that looks like a formula as text', () => {
  expect(exportRows('pattern', { pattern: [buildPattern({ name: '=1+1' })] })[0].Name).toBe(
    "'=1+1",
  );
});

test('quotes text that contains another delimiter', () => {
  expect(exportCsv('pattern', { pattern: [buildPattern({ name: 'Tote;=1+1' })] })).toContain(
    '"Tote;=1+1"',
  );
});

test('starts with a byte order mark', () => {
  expect(exportCsv('fabric', {})).toMatch(/^\uFEFFName,/);
});

test('uses semicolons and decimal commas in a region that expects them', () => {
  const locale = {
    getLocale: () => ({ languageTag: 'de-DE', decimalSeparator: ',', currencyCode: 'EUR' }),
  };
  const fabric = buildFabric({ name: 'Linen', purchasedM: '2.5' });

  expect(exportCsv('fabric', { fabric: [fabric] }, { locale })).toContain('\r\nLinen;;2,5;2,5;');
});
