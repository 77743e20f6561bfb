import { expect, type Page } from '@playwright/test';
import { createAccount, type AccountOptions, type DevAccount } from '../../dev/accounts/createAccount';
import { EXTRA_LOGINS_STORAGE_KEY, type TestLogin } from '../../dev/accounts/logins';
import { currentAddresses } from '../../dev/addresses';
import { SWITCHES_STORAGE_KEY, type Switches } from '../../dev/menu/switches';
import { accessibilityFaults } from './accessibility';

export interface AppOptions extends AccountOptions {
  /** An existing account, in place of a fresh one. */
  account?: DevAccount;
  switches?: Partial<Switches>;
  /** When `false`, the sign-in stand-in offers the account as "Test account". */
  signedIn?: boolean;
  devMenu?: boolean;
}

async function prepareDevice(page: Page, stored: Record<string, unknown>): Promise<void> {
  await page.addInitScript(
    ({ origin, entries }) => {
      if (location.origin !== origin || window !== window.top) return;
      for (const [key, value] of entries) localStorage[key] ??= JSON.stringify(value);
    },
    { origin: currentAddresses().appUrl, entries: Object.entries(stored) },
  );
}

function hideDevMenu(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('#dev-menu { display: none }');
  document.adoptedStyleSheets.push(sheet);
}

/** Opens the app in `page`, signed in to a fresh account that no other test sees. */
export async function openApp(page: Page, options: AppOptions = {}) {
  const { profile = 'ready', theme, switches = {}, signedIn = true } = options;
  const user = options.account ?? (await createAccount(options));
  const login: TestLogin = { ...user.identity, profile, description: 'Made for this test' };
  await prepareDevice(page, {
    [SWITCHES_STORAGE_KEY]: { state: switches, version: 0 },
    [EXTRA_LOGINS_STORAGE_KEY]: [login],
  });
  if (!options.devMenu) await page.addInitScript(hideDevMenu);
  await page.emulateMedia({ colorScheme: theme === 'dark' ? 'dark' : 'light' });
  await page.goto(currentAddresses().appUrl, { timeout: 180_000 });
  if (signedIn) await page.evaluate((identity) => window.cordeauDev.signIn(identity), user.identity);

  return {
    ...user,
    page,
    setSwitches: (changed: Partial<Switches>) =>
      page.evaluate((values) => window.cordeauDev.setSwitches(values), changed),
    /** Polls, since text that is still fading in has too little contrast. */
    expectAccessible: () => expect.poll(() => accessibilityFaults(page), { timeout: 15_000 }).toEqual([]),
  };
}
export type App = Awaited<ReturnType<typeof openApp>>;
