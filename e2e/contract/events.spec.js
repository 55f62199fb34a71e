import { expect, test } from '@playwright/test';

import { buildWireFabric, createToken, describeEachBackend } from './backends';

describeEachBackend((api) => {
  const closeFunctions = [];

  /** Returns the growing list of the socket's events. */
  function collectEvents(token) {
    const events = [];
    const closeSocket = api.openEventSocket(token, {
      onOpen: () => events.push('open'),
      onChange: () => events.push('change'),
      onClose: () => events.push('close'),
    });
    closeFunctions.push(closeSocket);
    return events;
  }

  /** The server does not confirm a subscription, so the first push can precede it. */
  async function pushUntilAnnounced(token, events) {
    await expect(async () => {
      await api.pushRecords(token, [buildWireFabric()]);
      expect(events).toContain('change');
    }).toPass({ timeout: 20_000 });
  }

  test.afterEach(() => closeFunctions.splice(0).forEach((closeSocket) => closeSocket()));

  test('announces a push to its owner only', async () => {
    const otherOwnerEvents = collectEvents(createToken());
    await expect.poll(() => otherOwnerEvents).toEqual(['open']);
    const token = createToken();

    await pushUntilAnnounced(token, collectEvents(token));

    expect(otherOwnerEvents).toEqual(['open']);
  });

  test('closes the socket after an invalid token', async () => {
    const events = collectEvents('not.a.token');

    await expect.poll(() => events).toEqual(['open', 'close']);
  });
});
