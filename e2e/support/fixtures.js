import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';

export { expect };

export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],

  /** Drives the preview in `page`, and fails the test on an uncaught error. */
  async app({ page, safeAreaInsets }, provideFixture) {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    await provideFixture(createAppDriver(page));

    expect(uncaughtErrors).toEqual([]);
  },

  /** A second tab, which has its own login. */
  async secondApp({ context }, provideFixture) {
    await provideFixture(createAppDriver(await context.newPage()));
  },
});
