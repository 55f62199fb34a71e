import { test as baseTest, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { AppPage } from './AppPage';

export { expect };

export const test = baseTest.extend({
  /** `openDevice(query)` opens a device of this test's own, initially empty, identity. */
  async openDevice({ browser }, provide) {
    const profile = `test-${randomUUID()}`;
    const contexts = [];
    const pageErrors = [];

    await provide(async (query = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const app = new AppPage(await context.newPage());
      await app.open({ profile, ...query });
      return app;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** The first device. */
  async app({ openDevice }, provide) {
    await provide(await openDevice());
  },
});
