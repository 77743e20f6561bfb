import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { onExit, runScript } from '../../dev/launcher/script';
import { joinRunningStack } from '../../dev/launcher/stack';
import { openApp, type App, type AppOptions } from './app';
import { launchOptions, PHONE } from './browser';
import { watchConsole } from './console';

export type PhoneOptions = AppOptions & Pick<BrowserContextOptions, 'viewport' | 'deviceScaleFactor'>;

let launched: Promise<Browser> | undefined;

async function launchBrowser(): Promise<Browser> {
  const browser = await chromium.launch({ ...launchOptions(), handleSIGINT: false });
  onExit(() => browser.close());
  return browser;
}

/** A blank page on a phone of its own. Its console warnings and errors are printed. */
export async function newPhone({
  locale,
  viewport = PHONE.viewport,
  deviceScaleFactor,
}: PhoneOptions = {}): Promise<Page> {
  const browser = await (launched ??= launchBrowser());
  const phone = await browser.newContext({
    ...PHONE,
    viewport,
    deviceScaleFactor,
    ...(locale === 'fr' && { locale: 'fr-FR' }),
  });
  // tsx names inner functions through this helper, in those that are sent to the page too.
  await phone.addInitScript('globalThis.__name = (named) => named');
  watchConsole(phone, ['warning', 'error'], (text) => console.warn(`Browser: ${text}`));
  return phone.newPage();
}

export const openPhone = async (options?: PhoneOptions): Promise<App> =>
  openApp(await newPhone(options), options);

/** Runs a script that drives the app which `npm run dev` is serving, then closes the browser. */
export const drive = (script: (open: typeof openPhone) => Promise<void>): void =>
  runScript(async () => {
    await joinRunningStack();
    await script(openPhone);
  });
