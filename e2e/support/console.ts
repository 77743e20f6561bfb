import type { BrowserContext } from '@playwright/test';

/** The browser and Firestore log every refused or cut request, which tests cause on purpose. */
const NETWORK_NOISE =
  /Failed to load resource|Could not reach Cloud Firestore|WebChannelConnection|WebSocket connection/;

export function watchConsole(
  context: BrowserContext,
  levels: string[],
  report: (text: string) => void,
): void {
  context.on('weberror', (thrown) => report(thrown.error().stack ?? thrown.error().message));
  context.on('console', (message) => {
    if (levels.includes(message.type()) && !NETWORK_NOISE.test(message.text())) report(message.text());
  });
}
