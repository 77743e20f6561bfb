import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../dev/launcher/prerequisites';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  // No other name resolves, which proves that the app needs no outside network.
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
});
