import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { validatePurchase } from '../core/api/billing';
import { issueQuoteLink, markQuoteShared } from '../core/api/documents';
import { convertQuote } from '../core/api/invoices';
import { DAY_MS } from '../core/calendar/days';
import { createAccount } from '../dev/accounts/createAccount';
import { sampleClient, sampleExpense, sampleQuote, sampleSubscription } from '../dev/accounts/samples';
import { signAs } from '../dev/harness/signing';
import { storedKeys } from './support/device';
import { button, field, figure, radio, tab } from './support/locators';
import { expect, test } from './support/test';

const agree = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();
const paywall = (page: Page) => page.getByRole('radiogroup', { name: 'Plan' });

async function signIn(page: Page, email: string) {
  await button(page, 'Continue with Google').click();
  await page.getByLabel('Or any email').fill(email);
  await button(page, 'Use this email').click();
}

test('check 12: a cancelled and expired plan gets the Paywall, and Restore re-checks it', async ({
  start,
  page,
}) => {
  const app = await start({ profile: 'lapsed', switches: { storePlan: 'pro', storeStatus: 'canceled' } });
  await expect(page.getByRole('heading', { name: 'Your subscription has ended' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.expectAccessible();

  await button(page, /Restore purchases/).click();
  await expect(page.getByText('No active subscription was found.')).toBeVisible();
  await expect(paywall(page)).toBeVisible();

  await app.setSwitches({ storeStatus: 'active' });
  await button(page, /Restore purchases/).click();
  await expect(tab(page, 'Home')).toBeVisible();

  await app.add({ subscription: [sampleSubscription({ status: 'past_due' })] });
  await expect(page.getByRole('heading', { name: 'Subscription on hold' })).toBeVisible();
});

test('a new user signs in once online, has a purchase refused, then subscribes', async ({ start, page }) => {
  const app = await start({ signedIn: false, switches: { airplaneMode: true } });
  const email = `first-${app.identity.email}`;
  await expect(page.getByText('Connection needed to sign in')).toBeVisible();
  await app.expectAccessible();
  await app.setSwitches({ airplaneMode: false, signIn: 'failing' });
  await expect(page.getByText('Connection needed to sign in')).toBeHidden();
  await button(page, 'Continue with Apple').click();
  await expect(page.getByText('Connection needed to sign in')).toBeVisible();

  await app.setSwitches({ signIn: 'normal', billing: 'failing', purchase: 'refused' });
  await signIn(page, email);
  await expect(button(page, /Needs connection/)).toHaveCount(2);
  await app.setSwitches({ billing: 'normal' });
  await expect(radio(page, /Essential/)).toContainText(/14,99.*30.*30.*100/);

  const { uid } = await app.services.auth.getUserByEmail(email);
  const stored = async (path = '') => (await app.services.db.doc(`users/${uid}${path}`).get()).data();
  await radio(page, /Essential/).click();
  await button(page, 'Subscribe to Essential').click();
  await expect(page.getByText('The purchase was refused')).toBeVisible();
  expect(await stored('/subscription/current')).toBeUndefined();

  await app.setSwitches({ purchase: 'paid' });
  await button(page, 'Subscribe to Essential').click();
  await button(page, 'Skip').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await stored('/subscription/current')).toMatchObject({ plan: 'essential', status: 'active' });
  await expect.poll(stored).toMatchObject({ email, providerSubject: email, locale: 'en' });
});

test('a store account that pays for someone else can neither restore nor replace their plan', async ({
  start,
  page,
}) => {
  const owner = await createAccount({ profile: 'unsubscribed' });
  const { plan, status, currentPeriodEnd, renews } = sampleSubscription();
  const purchase = { id: owner.uid, plan, status, currentPeriodEnd, renews };
  const proof = { store: 'google', reference: JSON.stringify(purchase) } as const;
  await owner.call(validatePurchase, { proof });
  const app = await start({ profile: 'unsubscribed' });
  await page.evaluate(
    ([uid, held]) => localStorage.setItem(`cordeau-dev-purchase-${uid}`, held),
    [app.uid, JSON.stringify(proof)],
  );

  const refusals = page.getByText('belongs to another Cordeau account');
  await button(page, 'Subscribe to Pro').click();
  await expect(refusals).toHaveCount(1);
  await button(page, /Restore purchases/).click();
  await expect(refusals).toHaveCount(2);
  expect(await app.account.list('subscription')).toEqual([]);
});

test('upgrading at a limit returns to the job, and More shows the usage', async ({ start, page }) => {
  const app = await start({ profile: 'atLimit' });
  await field(page, 'Job description').fill('repaint 20 m² bedroom walls, two coats');
  await button(page, /Generate/).click();
  await agree(page, 'Upgrade to Pro');
  await expect(figure(page, 'AI quotes this month')).toContainText('30 of 30');
  await app.expectAccessible();
  await button(page, 'Switch to Pro').click();

  await button(page, /Generate/).click();
  await expect(page.getByText('Prepared by AI')).toBeVisible();
  await page.reload();
  await tab(page, 'More').click();
  await expect(figure(page, 'AI quotes this month')).toContainText('31 of 100');

  await radio(page, 'Dark').click();
  await radio(page, 'Français').click();
  await expect(page.getByRole('heading', { name: 'Plus', exact: true })).toHaveCSS(
    'color',
    'rgb(232, 236, 242)',
  );
  await app.expectAccessible();
});

test('offline past a renewal date, the last known plan holds until the store answers', async ({
  start,
  page,
}) => {
  const subscription = sampleSubscription({ currentPeriodEnd: Date.now() + DAY_MS });
  const app = await start({ records: { subscription: [subscription] } });
  await expect.poll(() => storedKeys(page)).toContain('subscription/current');
  await app.setSwitches({ airplaneMode: true });
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.reload();
  await expect(tab(page, 'Home')).toBeVisible();

  await app.setSwitches({ airplaneMode: false });
  await expect(paywall(page)).toBeVisible();
});

test('switching accounts warns of unsent work, and keeps it for its own account', async ({ start, page }) => {
  const other = await createAccount({ records: { quotes: [sampleQuote({ title: 'Roof repair' })] } });
  const app = await start({ records: { quotes: [sampleQuote()] } });
  const titlesOf = async ({ account }: typeof other) =>
    (await account.list('quotes')).map(({ title }) => title);
  await tab(page, 'Quotes').click();
  await button(page, /Bedroom repaint/)
    .first()
    .click();
  await app.setSwitches({ airplaneMode: true });
  await field(page, /title/i).fill('Attic repaint');
  await button(page, 'Back').click();

  await tab(page, 'More').click();
  await button(page, /Sign out/).click();
  await expect(page.getByText('1 change exists only on this phone')).toBeVisible();
  await agree(page, 'Sign out');
  await expect(page.getByText('Connection needed to sign in')).toBeVisible();
  await app.setSwitches({ airplaneMode: false });

  await signIn(page, other.identity.email);
  await expect(page.getByText('Roof repair')).toBeVisible();
  await expect(page.getByText('Attic repaint')).toHaveCount(0);
  expect(await titlesOf(app)).toEqual(['Bedroom repaint']);

  await tab(page, 'More').click();
  await button(page, /Sign out/).click();
  await agree(page, 'Sign out');
  await signIn(page, app.identity.email);
  await expect.poll(() => titlesOf(app)).toEqual(['Attic repaint']);
  expect(await titlesOf(other)).toEqual(['Roof repair']);
});

test('a lapsed user exports everything, and a deletion finishes after a restart', async ({ start, page }) => {
  const client = sampleClient();
  const quote = sampleQuote({ client });
  const receipt = readFileSync('assets/icon.png');
  const expense = sampleExpense('Quincaillerie', 12, { receiptKey: 'receipt_1' });
  const account = await createAccount({
    records: { clients: [client], quotes: [quote], expenses: [expense] },
  });
  await account.media.put('receipt_1', receipt, 'image/png');
  const { link } = await account.call(issueQuoteLink, { quoteId: quote.id });
  await account.call(markQuoteShared, { quoteId: quote.id });
  await signAs(account, quote.id);
  await account.call(convertQuote, { quoteId: quote.id });
  await account.add({ subscription: [sampleSubscription({ status: 'canceled' })] });
  const app = await start({ account });

  await button(page, 'Delete account').click();
  await expect(page.getByText('Cancel your subscription separately')).toBeVisible();
  await app.expectAccessible();
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await agree(page, 'Export my data');
  const files = unzipSync(readFileSync(await (await download).path()));
  const pdfs = Object.keys(files).filter((path) => strFromU8(files[path].subarray(0, 5)) === '%PDF-');
  expect(pdfs).toEqual([expect.stringMatching(/Q-\d{4}-0001/), expect.stringMatching(/F-\d{4}-0001/)]);
  const [{ signatureKey }] = JSON.parse(strFromU8(files['records/acceptances.json']));
  expect(files).toHaveProperty([`files/${signatureKey}.png`]);
  expect(JSON.parse(strFromU8(files['records/expenses.json']))).toEqual([expense]);
  expect(JSON.parse(strFromU8(files['records/user.json']))).toEqual((await app.account.root.get()).data());
  expect(receipt.equals(files['files/receipt_1.png'])).toBe(true);
  expect(await storedKeys(page)).toContain(app.uid);

  await page.route('**/deleteAccount', (route) => route.abort('internetdisconnected'));
  await agree(page, 'Delete my account');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('The deletion is not finished')).toBeVisible();
  expect((await page.request.get(link)).status()).toBe(200);
  await page.unroute('**/deleteAccount');
  await page.reload();

  await expect(button(page, 'Continue with Google')).toBeVisible();
  expect(await storedKeys(page)).not.toContain(app.uid);
  expect(await app.account.root.listCollections()).toEqual([]);
  expect((await page.request.get(link)).status()).toBe(404);
  await expect(app.services.auth.getUser(app.uid)).rejects.toThrow('no user record');
});
