import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../dev/launcher/prerequisites';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

const DISABLED_FEATURES = [
  // The address bar's pop-ups take a second of processor time in each new window.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'PreloadTopChromeWebUI'],
  // This list replaces Playwright's own, from which these come.
  ...['AimEnabled', 'DestroyProfileOnBrowserClose', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...['OptimizationHints', 'PaintHolding', 'PreconnectToSearch'],
];

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-quic',
    // No other name resolves, which proves that the app needs no outside network.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
