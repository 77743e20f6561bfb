import { expect, test } from 'vitest';
import { DAY_MS } from '../../../core/calendar/days';
import { quotingAccount } from '../../../dev/harness/quotingAccount';
import { answerVisit } from './visit';

test('a bare fetch, HEAD and prefetch record nothing', async () => {
  const { send, visit, stored } = await quotingAccount();
  await send();
  expect(await visit()).toMatchObject({ status: 200, body: expect.stringContaining('€240.00') });
  for (const part of ['', '/seen', '/pdf']) {
    await visit(part, { method: 'HEAD' });
    await visit(part, { purpose: 'prefetch' });
    await visit(part, { purpose: 'prefetch;prerender' });
  }
  expect(await stored()).toMatchObject({ status: 'sent', viewedAt: null });
});

test.each(['/seen', '/pdf'])('%s records the first view only', async (part) => {
  const { send, visit, stored, clock } = await quotingAccount();
  await send();
  const firstView = clock.now;
  await Promise.all([visit(part), visit(part)]);
  clock.now += DAY_MS;
  await visit(part);
  const quote = await stored();
  expect(quote).toMatchObject({ status: 'viewed', viewedAt: firstView });
  expect(quote.history.filter(({ event }) => event === 'viewed')).toHaveLength(1);
});

test('the page says that a quote has expired without waiting for the daily job', async () => {
  const { send, visit, stored, clock } = await quotingAccount({ locale: 'fr' });
  await send();
  clock.now += 31 * DAY_MS;
  await visit('/seen');
  expect((await visit()).body).toContain('Ce devis a expiré');
  expect((await stored()).viewedAt).toBeNull();
});

test('a link outlives the subscription', async () => {
  const { send, visit, account } = await quotingAccount();
  await send();
  await account.ref('subscription', 'current').delete();
  expect(await visit('/pdf')).toMatchObject({ status: 200, fileName: 'Quote-Q-2025-0001.pdf' });
});

test('an unknown or cut link gets a polite 404, and a view never recreates a quote', async () => {
  const { send, visit, stored, account, quoteId, services } = await quotingAccount();
  await send();
  const { publicToken } = await stored();
  for (const path of ['/', `/${'0'.repeat(32)}`, `/${publicToken.slice(0, 20)}`]) {
    expect(await visit('', { path })).toMatchObject({
      status: 404,
      body: expect.stringContaining('could not find'),
    });
  }
  await account.ref('quotes', quoteId).delete();
  await answerVisit({ method: 'GET', path: `/${publicToken}/seen`, locale: 'en' }, services);
  expect((await account.ref('quotes', quoteId).get()).exists).toBe(false);
});
