import { readCsv } from '../../../dev/testing/readCsv';
import { buildFabric } from '../../../dev/testing/recordBuilders';

const CSV = 'Name,Metres\nLinen,2\nSilk,1';

function listIds(text, options) {
  return readCsv(text, options).rows.map(({ id }) => id);
}

test('derives the same ids after rows are reordered and the delimiter changes', () => {
  expect(listIds('Name;Metres\r\nSilk;1\r\nLinen;2').reverse()).toEqual(listIds(CSV));
});

test('derives other ids for another kind', () => {
  expect(listIds(CSV, { kind: 'notion' })[0]).not.toBe(listIds(CSV)[0]);
});

test.each([
  [undefined, 'pending'],
  ['skip', 'existing'],
  ['add', 'new'],
])(
  'with the answer %j, a row named like a stored fabric is %s',
  (existingNames, expectedStatus) => {
    const fabric = buildFabric({ name: 'linen' });

    const { rows } = readCsv(CSV, {
      recordsById: { [fabric.id]: fabric },
      answers: { existingNames },
    });

    expect(rows.map(({ status }) => status)).toEqual([expectedStatus, 'new']);
  },
);

test('asks nothing about rows that are already imported', () => {
  const text = 'Name,Length\nLinen,2';
  const [id] = listIds(text);

  expect(readCsv(text, { recordsById: { [id]: buildFabric({ id }) } }).questions).toEqual([]);
});
