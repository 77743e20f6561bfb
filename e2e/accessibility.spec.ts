import { createAccount, type DevAccount } from '../dev/accounts/createAccount';
import { accessibilityFaults } from './support/accessibility';
import type { App } from './support/app';
import { PHONE, SMALL_PHONE_VIEWPORT } from './support/browser';
import { watchConsole } from './support/console';
import { layoutFaults } from './support/layout';
import { expect, test } from './support/test';
import { guideThrough } from './tour/guide';
import { firstLaunch, LEGS } from './tour/legs';

const LOOKS = [
  { theme: 'light', locale: 'en', phone: { locale: 'en-GB', viewport: PHONE.viewport } },
  { theme: 'dark', locale: 'fr', phone: { locale: 'fr-FR', viewport: SMALL_PHONE_VIEWPORT } },
] as const;

test.beforeEach(({ context, consoleErrors }) =>
  watchConsole(context, ['warning'], (text) => consoleErrors.push(text)),
);

test('a small target and text that runs off the side are noticed', async ({ page }) => {
  await page.setContent(`
    <button style="width: 44px; height: 44px">Fit</button>
    <button style="width: 44px; height: 43px">Low</button>
    <div style="overflow: hidden"><p style="width: 500px">Cut</p></div>
    <div style="overflow: auto"><p style="width: 500px">Scrolled</p></div>`);
  expect(await layoutFaults(page)).toEqual(['“Low” is 44 × 43', '“Cut” runs off the side']);
});

for (const { theme, locale, phone } of LOOKS) {
  test.describe(`axe, 44-point targets and no overflow (${theme}, ${locale})`, () => {
    test.describe.configure({ mode: 'default' });
    test.use(phone);

    let account: DevAccount;
    test.beforeAll(async () => {
      account = await createAccount({ profile: 'established', theme, locale });
    });

    const inspecting = (app: App) =>
      guideThrough(app, locale, (stop) => {
        const faults = async () => [
          ...(await layoutFaults(app.page)),
          ...(await accessibilityFaults(app.page)),
        ];
        // Polls, since text that is still fading in has too little contrast.
        return expect.configure({ soft: true }).poll(faults, { message: stop, timeout: 10_000 }).toEqual([]);
      });

    test('first launch', async ({ start }) =>
      firstLaunch(inspecting(await start({ profile: 'unsubscribed', signedIn: false, theme, locale }))));

    for (const [name, walk] of Object.entries(LEGS))
      test(name, async ({ start }) => walk(inspecting(await start({ account, theme }))));
  });
}
