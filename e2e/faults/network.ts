import { expect, type Page } from '@playwright/test';

type Fate = 'lost' | 'late' | 'delivered';

/** Requests for `url` reach the server, and `next` says what becomes of their replies. */
export async function badNetwork(page: Page, url: RegExp) {
  let replies = { fate: 'lost' as Fate, served: 0 };
  await page.route(url, async (route) => {
    const mine = replies;
    const response = await route.fetch({ timeout: 0 }).catch(() => undefined);
    // A reload may have taken the request away.
    if (mine.fate === 'lost') await route.abort().catch(() => undefined);
    if (mine.fate === 'delivered') await route.fulfill({ response }).catch(() => undefined);
    mine.served += 1;
  });

  return {
    /** Resolves once the server has answered a request that `cause` led to. */
    async next(fate: Fate, cause: () => Promise<unknown>) {
      replies = { fate, served: 0 };
      await cause();
      await expect.poll(() => replies.served, { intervals: [50], timeout: 60_000 }).toBeGreaterThan(0);
    },
    mend: () => void (replies = { fate: 'delivered', served: 0 }),
  };
}

const LIVE_CHANGES = /\/Listen\/channel/;

/** Without live changes the phone cannot see that its action went through, so its user tries again. */
export const cutLiveChanges = (page: Page) => page.route(LIVE_CHANGES, (route) => route.abort());
export const mendLiveChanges = (page: Page) => page.unroute(LIVE_CHANGES);
