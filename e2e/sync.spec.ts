import type { Page } from '@playwright/test';
import { LIMITS } from '../core/limits';
import { sampleClient, sampleQuote, sampleSubscription } from '../dev/accounts/samples';
import { perform, seeTyped } from './faults/steps';
import { button, field, tab } from './support/locators';
import { openQuote } from './support/steps';
import { expect, test } from './support/test';

const titlesOn = (app) => async () => (await app.account.list('quotes')).map(({ title }) => title).sort();

async function openDraft(page: Page) {
  await openQuote(page);
  await expect(field(page, 'Title')).toBeVisible();
}

test('two phones edit one draft, and both versions survive', async ({
  start,
  startOtherPhone,
  page,
  context,
}) => {
  const app = await start({ records: { quotes: [sampleQuote()] } });
  const other = await startOtherPhone({ account: app });
  await Promise.all([openDraft(page), openDraft(other.page)]);

  await context.setOffline(true);
  await field(page, 'Title').fill('From the cellar');
  await field(other.page, 'Title').fill('From the van');
  await expect.poll(titlesOn(app)).toEqual(['From the van']);
  await context.setOffline(false);

  await expect.poll(titlesOn(app)).toEqual(['From the cellar', 'From the van']);
  await expect(field(page, 'Title')).toHaveValue('From the van');
  await button(page, 'A quote was edited on two devices').click();
  await button(page, 'My version').click();
  await expect(field(page, 'Title')).toHaveValue('From the cellar');
});

test('a form that stays open does not undo what another phone changed meanwhile', async ({ start, page }) => {
  const client = sampleClient();
  const app = await start({ records: { clients: [client] } });
  await perform(page, ['Clients', /^Claire Fontaine/, 'Edit client', { Notes: 'Door code 4521' }]);
  await app.add({ clients: [{ ...client, name: 'Claire Moreau' }] });
  await expect(page.getByText('Claire Moreau').first()).toBeAttached();
  await button(page, 'Save').click();
  await expect
    .poll(() => app.account.list('clients'))
    .toMatchObject([{ name: 'Claire Moreau', notes: 'Door code 4521' }]);
});

test('input that came back after a restart is guarded, and gone once discarded', async ({ start, page }) => {
  await start();
  const typed = { Name: 'Nadia' };
  await perform(page, ['Clients', 'New client', typed]);
  await page.reload();
  await perform(page, [
    'Clients',
    'New client',
    seeTyped(typed),
    'Back',
    'Discard',
    'New client',
    seeTyped({ Name: '' }),
  ]);
});

test('an edit of a quote that was signed meanwhile is kept as a new draft', async ({ start, page }) => {
  const quote = sampleQuote();
  const app = await start({ records: { quotes: [quote] } });
  await openDraft(page);
  await app.setSwitches({ airplaneMode: true });
  await field(page, 'Title').fill('Too late');
  await app.add({ quotes: [{ ...quote, number: 'Q-2027-0001', status: 'accepted' }] });
  await app.setSwitches({ airplaneMode: false });

  await button(page, '1 change was refused').click();
  await expect(page.getByText('This quote was signed before your change arrived')).toBeVisible();
  await app.expectAccessible();
  await button(page, 'Keep as a new draft').click();
  await expect(field(page, 'Title')).toHaveValue('Too late');
  await expect.poll(titlesOn(app)).toEqual(['Bedroom repaint', 'Too late']);
});

test('an edit that a lapsed plan refused is seen from the Paywall, and leaves at renewal', async ({
  start,
  page,
}) => {
  const app = await start({ records: { quotes: [sampleQuote()] } });
  await openDraft(page);
  await app.setSwitches({ airplaneMode: true });
  await field(page, 'Title').fill('On the last day');
  await app.add({ subscription: [sampleSubscription({ status: 'canceled' })] });
  await app.setSwitches({ airplaneMode: false });

  await expect(button(page, 'Subscribe to Pro')).toBeVisible();
  await expect(button(page, 'Back')).toBeHidden();
  await button(page, '1 change was refused').click();
  await expect(page.getByText('On the last day')).toBeVisible();
  await expect(page.getByText('leaves as soon as you subscribe again')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Subscribe to Pro').click();
  await expect.poll(titlesOn(app)).toEqual(['On the last day']);
});

test('an item for a catalogue that another phone has filled is refused with its cause', async ({
  start,
  page,
}) => {
  const app = await start();
  await app.account.ref('tallies', 'catalogItems').set({ count: LIMITS.catalogItems, itemId: 'last' });
  await tab(page, 'More').click();
  await button(page, /^Catalogue/).click();
  await button(page, 'Add an item').click();
  await field(page, 'Name').fill('One too many');
  await field(page, 'Price before tax').fill('1');
  await button(page, 'Save').click();
  await button(page, '1 change was refused').click();
  await expect(page.getByText('The catalogue holds 5,000 items at most.')).toBeVisible();
});

test('a write whose reply was lost is not repeated after a restart, even over a later edit', async ({
  start,
  page,
}) => {
  const quote = sampleQuote();
  const app = await start({ records: { quotes: [quote] } });
  await openDraft(page);
  await page.route(/documents:(commit|batchGet)/, (route) => route.fetch().then(() => route.abort()));
  await field(page, 'Title').fill('Mine');
  await expect(button(page, '1 change waiting to be sent')).toBeVisible();
  expect(await titlesOn(app)()).toEqual(['Mine']);
  await app.add({ quotes: [{ ...quote, title: 'Mine, improved' }] });

  await page.reload();
  await button(page, '1 change waiting to be sent').click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('Everything is up to date')).toBeVisible();
  expect(await titlesOn(app)()).toEqual(['Mine, improved']);
});

test('a full device is reported, and the edit still reaches the server', async ({ start, page }) => {
  const app = await start({ records: { quotes: [sampleQuote()] } });
  await openDraft(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await field(page, 'Title').fill('No room');
  await expect(button(page, 'This phone is full: free some space')).toBeVisible();
  await expect.poll(titlesOn(app)).toEqual(['No room']);
});
