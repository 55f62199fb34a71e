import { test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import NodeWebSocket from 'ws';

import { createFakeSyncServices } from '../../dev/fakes/createFakeSyncServices';
import { deriveTestKey } from '../../dev/fakes/testIdentity';
import { buildFabric } from '../../dev/testing/recordBuilders';
import { createApiClient } from '../../src/api/createApiClient';
import { signToken } from '../../src/sync/identity/tokens';
import { toWireRecord } from '../../src/sync/records/wireFormat';

// Node 20 has no WebSocket of its own.
globalThis.WebSocket ??= NodeWebSocket;

const API_URL = `http://localhost:${process.env.API_PORT ?? 8000}`;

/** Calls `defineTests(api)` once for the fake backend and once for the Django server. */
export function describeEachBackend(defineTests) {
  test.describe('fake backend', () => defineTests(createFakeSyncServices().api));
  test.describe('Django server', () => defineTests(createApiClient({ apiUrl: API_URL })));
}

/** Returns a token of a new owner. */
export function createToken(issuedAt = Date.now()) {
  return signToken(deriveTestKey(randomUUID()), issuedAt);
}

export function buildWireFabric(fields) {
  return toWireRecord({ type: 'fabric', record: buildFabric(fields) });
}
