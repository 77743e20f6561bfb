import { test as base, expect, type BrowserContext } from '@playwright/test';
import { openApp, type App, type AppOptions } from './app';
import { PHONE } from './browser';
import { watchConsole } from './console';

interface Fixtures {
  /** Opens the app in the test's `page`. */
  start(options?: AppOptions): Promise<App>;
  /** Opens the app on another phone, which shares nothing with the first but the server. */
  startOtherPhone(options?: AppOptions): Promise<App>;
  /** The test fails unless this is empty at its end. */
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      watchConsole(context, ['error'], (text) => errors.push(text));
      await provide(errors);
      expect(errors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],

  start: ({ page }, provide) => provide((options) => openApp(page, options)),

  startOtherPhone: async ({ browser, consoleErrors }, provide) => {
    const phones: BrowserContext[] = [];
    await provide(async (options) => {
      const phone = await browser.newContext(PHONE);
      phones.push(phone);
      watchConsole(phone, ['error'], (text) => consoleErrors.push(text));
      return openApp(await phone.newPage(), options);
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

export { expect };
