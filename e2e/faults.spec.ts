import { ONLINE_ACTIONS, QUEUED_ACTIONS, type Action } from './faults/actions';
import { jobAt } from './faults/job';
import { badNetwork, cutLiveChanges, mendLiveChanges } from './faults/network';
import { inDialog, perform, pickPhoto, see, seeTyped } from './faults/steps';
import type { App } from './support/app';
import { storedKeys, wholeAccountCached } from './support/device';
import { button, tab } from './support/locators';
import { expect, test } from './support/test';

const WRITES = /documents:(commit|batchGet)|\/(createClient|deleteClient|reviseQuote|putMedia)$/;
const NEEDS_CONNECTION = see('Needs connection');

async function goOffline({ page, setSwitches }: App) {
  await wholeAccountCached(page);
  await setSwitches({ airplaneMode: true, noRecogniser: true });
}

const goOnline = (app: App) => app.setSwitches({ airplaneMode: false });

const fillIn = ({ page }: App, { open, typed = {}, entered }: Action) =>
  perform(page, [...open, typed, ...(entered?.by ?? [])]);

async function restartAndFindInput({ page }: App, { open, typed = {}, entered }: Action) {
  await page.reload();
  await perform(page, [...open, seeTyped(typed), ...(entered?.kept ?? [])]);
}

test.describe('offline, with its reply lost, then killed half-way, a user can once', () => {
  for (const [name, action] of Object.entries(QUEUED_ACTIONS)) {
    test(name, async ({ start, page }) => {
      const { given, typed, entered, submit, shown, done } = action;
      const { account, server } = await jobAt(given);
      const before = await server(done);
      const app = await start({ account });
      await goOffline(app);
      await fillIn(app, action);
      if (typed || entered) await restartAndFindInput(app, action);
      await perform(page, submit);
      if (!('theme' in done)) await see('saved on this phone')(page);
      await page.reload();
      await perform(page, shown);
      expect(await server(done)).toEqual(before);

      const network = await badNetwork(page, WRITES);
      await network.next('lost', () => goOnline(app));
      await expect.poll(() => server(done)).toMatchObject(done);
      await network.next('late', () => page.reload());

      await network.next('delivered', () => page.reload());
      await expect.poll(() => storedKeys(page)).not.toMatch(/\/(outbox|transfers|conflicts|kept)\//);
      expect(await server(done)).toMatchObject(done);
    });
  }

  for (const [name, action] of Object.entries(ONLINE_ACTIONS)) {
    test(name, async ({ start, page }) => {
      const { given, call, submit, done } = action;
      const { account, server } = await jobAt(given);
      const before = await server(done);
      const app = await start({ account });
      await goOffline(app);
      await fillIn(app, action);
      await perform(page, [...submit, NEEDS_CONNECTION]);
      expect(await server(done)).toEqual(before);

      const network = await badNetwork(page, new RegExp(`/${call}$`));
      await cutLiveChanges(page);
      await goOnline(app);
      await network.next('lost', () => perform(page, submit));
      await NEEDS_CONNECTION(page);
      expect(await server(done)).toMatchObject(done);

      await network.next('late', () => perform(page, submit));
      await restartAndFindInput(app, action);
      await network.next('delivered', () => perform(page, submit));
      expect(await server(done)).toMatchObject(done);
    });
  }

  test('have a receipt read', async ({ start, page }) => {
    const app = await start();
    await goOffline(app);
    await perform(page, ['Expenses', pickPhoto('Library'), NEEDS_CONNECTION, { Merchant: 'Würth' }]);

    const network = await badNetwork(page, /\/readReceipt$/);
    await network.next('lost', () => goOnline(app));
    await network.next('late', () => perform(page, ['Retry']));
    await page.reload();
    await network.next('delivered', () => perform(page, ['Expenses', /Receipt to finish/]));
    await seeTyped({ 'Total with tax': '104.52', Merchant: 'Würth' })(page);
    expect(await app.account.list('usage')).toMatchObject([{ receiptScans: 1 }]);
  });

  test('buy a plan', async ({ start, page }) => {
    const app = await start({ profile: 'lapsed' });
    await goOffline(app);
    await NEEDS_CONNECTION(page);
    await goOnline(app);

    const network = await badNetwork(page, /\/validatePurchase$/);
    await cutLiveChanges(page);
    await page.reload();
    await network.next('lost', () => perform(page, ['Subscribe to Pro']));
    await network.next('late', () => page.reload());
    network.mend();
    await mendLiveChanges(page);
    await page.reload();
    await expect(tab(page, 'Home')).toBeVisible();
    expect(await app.account.list('subscription')).toMatchObject([{ plan: 'pro', status: 'active' }]);
  });

  test('delete the account, from another phone too', async ({ start, startOtherPhone, page }) => {
    const app = await start(await jobAt());
    const other = await startOtherPhone({ account: app });
    await Promise.all([goOffline(app), goOffline(other)]);
    const submit = ['Delete my account', inDialog('Delete for good')];
    await perform(page, ['More', 'Delete account', NEEDS_CONNECTION]);
    expect(await app.account.count('quotes')).toBe(1);

    const network = await badNetwork(page, /\/deleteAccount$/);
    await cutLiveChanges(page);
    await goOnline(app);
    await network.next('lost', () => perform(page, submit));
    await see('The deletion is not finished')(page);
    network.mend();
    await Promise.all([page.reload(), goOnline(other)]);

    for (const phone of [page, other.page]) {
      await expect(button(phone, 'Continue with Google')).toBeVisible();
      await expect.poll(() => storedKeys(phone)).not.toContain(app.uid);
    }
    expect(await app.account.root.listCollections()).toEqual([]);
  });
});
