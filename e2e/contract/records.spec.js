import { expect, test } from '@playwright/test';

import { buildWireFabric, createToken, describeEachBackend } from './backends';

const STORED_TIMESTAMP = '2026-03-04T12:00:00.001Z';

const CONFLICT_CASES = [
  ['replaces a record with a later version', '2026-03-04T12:00:00.002Z', 'Pushed'],
  ['keeps the stored version on a tie', STORED_TIMESTAMP, 'Stored'],
  ['keeps the stored version against an earlier one', '2026-03-04T12:00:00.000Z', 'Stored'],
];

const INVALID_FIELDS = {
  'a NUL character': { notes: '\u0000' },
  'a lone surrogate': { notes: '\ud83e' },
  'no name': { name: null },
  'more than 32 KiB': { unknownField: 'x'.repeat(33_000) },
  'nine levels of nesting': { unknownField: [[[[[[[]]]]]]] },
};

describeEachBackend((api) => {
  const pullPage = async (token, cursor = null) => (await api.pullRecords(token, cursor)).data;
  const buildFabrics = (length) => Array.from({ length }, () => buildWireFabric());

  test('returns an empty page without a cursor to a new owner', async () => {
    expect(await pullPage(createToken())).toEqual({ records: [], cursor: null, hasMore: false });
  });

  test('returns a record as it was pushed, unknown fields included', async () => {
    const token = createToken();
    const record = buildWireFabric({ name: 'Crêpe 🧵', unknownField: [[[[[[1.5]]]]]] });

    await api.pushRecords(token, [record]);

    expect((await pullPage(token)).records).toEqual([record]);
  });

  for (const [title, updatedAt, expectedName] of CONFLICT_CASES) {
    test(title, async () => {
      const token = createToken();
      const storedRecord = buildWireFabric({ name: 'Stored', updatedAt: STORED_TIMESTAMP });
      await api.pushRecords(token, [storedRecord]);

      await api.pushRecords(token, [
        buildWireFabric({ id: storedRecord.id, name: 'Pushed', updatedAt }),
      ]);

      expect((await pullPage(token)).records).toMatchObject([{ data: { name: expectedName } }]);
    });
  }

  test('returns a record pushed after the cursor, whatever its updatedAt', async () => {
    const token = createToken();
    await api.pushRecords(token, buildFabrics(1));
    const { cursor } = await pullPage(token);
    const oldRecord = buildWireFabric({ updatedAt: '1970-01-01T00:00:00.000Z' });

    await api.pushRecords(token, [oldRecord]);

    expect((await pullPage(token, cursor)).records).toEqual([oldRecord]);
  });

  test('returns an empty page with the same cursor after a repeated push', async () => {
    const token = createToken();
    const records = buildFabrics(1);
    await api.pushRecords(token, records);
    const { cursor } = await pullPage(token);

    await api.pushRecords(token, records);

    expect(await pullPage(token, cursor)).toEqual({ records: [], cursor, hasMore: false });
  });

  test('pages by 500 in push order', async () => {
    const token = createToken();
    const records = buildFabrics(501);
    await api.pushRecords(token, records.slice(0, 250));
    await api.pushRecords(token, records.slice(250));

    const firstPage = await pullPage(token);
    const secondPage = await pullPage(token, firstPage.cursor);

    expect(firstPage).toMatchObject({ records: records.slice(0, 500), hasMore: true });
    expect(secondPage).toMatchObject({ records: records.slice(500), hasMore: false });
  });

  test('answers 400 to a push of 501 records', async () => {
    expect((await api.pushRecords(createToken(), buildFabrics(501))).status).toBe(400);
  });

  test('answers 409 to a cursor that lies in no push', async () => {
    const token = createToken();
    await api.pushRecords(token, buildFabrics(1));

    expect((await api.pullRecords(token, '2020-01-01T00:00:00.000000Z')).status).toBe(409);
  });

  for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
    test(`rejects only the record with ${description}`, async () => {
      const token = createToken();
      const [invalidRecord, validRecord] = [buildWireFabric(fields), buildWireFabric()];

      const { data } = await api.pushRecords(token, [invalidRecord, validRecord]);

      expect(data.rejectedRecords).toEqual([{ id: invalidRecord.id, errors: expect.any(Object) }]);
      expect((await pullPage(token)).records).toEqual([validRecord]);
    });
  }

  test('accepts a tombstone whose fields are invalid', async () => {
    const tombstone = buildWireFabric({ name: null, deleted: true });

    const { data } = await api.pushRecords(createToken(), [tombstone]);

    expect(data).toEqual({ rejectedRecords: [] });
  });

  test('keeps apart two owners’ records with the same id', async () => {
    const token = createToken();
    const record = buildWireFabric();
    await api.pushRecords(token, [record]);

    await api.pushRecords(createToken(), [{ ...record, updatedAt: '2026-12-01T00:00:00.000Z' }]);

    expect((await pullPage(token)).records).toEqual([record]);
  });
});
