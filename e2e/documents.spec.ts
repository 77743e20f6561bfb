import type { Page } from '@playwright/test';
import { markQuoteShared } from '../core/api/documents';
import { DAY_MS, parisDay } from '../core/calendar/days';
import { formatLongDay } from '../core/calendar/format';
import type { Quote } from '../core/records/quote';
import { createAccount } from '../dev/accounts/createAccount';
import { SAMPLE_BUSINESS, sampleClient, sampleLine, sampleQuote } from '../dev/accounts/samples';
import { inbox } from '../dev/inbox/client';
import { PHONE } from './support/browser';
import { button, field } from './support/locators';
import { drawSignature } from './support/signature';
import { downloadFrom, openQuote } from './support/steps';
import { expect, test } from './support/test';

const progress = (page: Page) => page.getByRole('group', { name: 'Progress' });
const currentStep = (page: Page) => progress(page).locator('[aria-current=step]');
const preview = (page: Page) => page.getByTitle('Document preview').contentFrame().getByRole('main');

async function withDraft(fields?: Partial<Quote>) {
  const client = sampleClient();
  const quote = sampleQuote({ client, ...fields });
  const account = await createAccount({ records: { clients: [client], quotes: [quote] } });
  return { account, client, quoteId: quote.id, stored: () => account.account.require('quotes', quote.id) };
}

test('check 4: Preview PDF with an incomplete profile opens the form, then the preview', async ({
  start,
  page,
}) => {
  await start({ profile: 'new', records: { quotes: [sampleQuote()] } });
  await openQuote(page);
  await button(page, 'Preview PDF').click();

  await field(page, 'Business name').fill('Dupré <b>&"');
  await field(page, 'Address').fill('3 rue Haute, 44000 Nantes');
  await field(page, 'Phone').fill(SAMPLE_BUSINESS.phone);
  await field(page, 'Email').fill(SAMPLE_BUSINESS.email);
  await field(page, 'Registration number (SIRET)').fill('123 456 782 00010');
  await button(page, 'Save and continue').click();

  await expect(preview(page)).toContainText(/Dupré <b>&".*Draft.*€240\.00/s);
  await button(page, 'Back').click();
  await expect(button(page, 'Preview PDF')).toBeVisible();
});

test('check 5: opening the emailed link turns the quote to viewed', async ({ start, page, browser }) => {
  const { account, client } = await withDraft({ generationId: 'dictated' });
  const app = await start({ account });
  await openQuote(page);
  await button(page, 'Send').click();
  await button(page.getByRole('dialog'), 'I have checked this quote').click();
  await expect(field(page, 'Recipient’s email')).toHaveValue(client.email);
  await app.expectAccessible();
  await button(page, 'Send').click();
  await expect(currentStep(page)).toContainText('Sent');

  const [mail] = await inbox.messagesTo(client.email);
  const [link] = /http\S+\/\w{32}/.exec(mail.text);
  expect(mail.replyTo).toBe(SAMPLE_BUSINESS.email);
  const visitor = await browser.newPage({ ...PHONE, javaScriptEnabled: false });
  const response = await visitor.goto(link);
  expect(response.headers()['x-robots-tag']).toContain('noindex');
  await expect(visitor.getByRole('main')).toContainText(/Paint the walls.*€240\.00/s);
  await expect(currentStep(page)).toContainText('Viewed');

  const pdf = await downloadFrom(visitor.getByRole('link', { name: 'Download PDF' }));
  expect(pdf.subarray(0, 4).toString()).toBe('%PDF');
  expect(pdf.equals(await inbox.download(mail.attachments[0]))).toBe(true);
  await visitor.close();
});

test('check 6: a signed quote is accepted, locked, and shows who signed and when', async ({
  start,
  page,
}) => {
  const { account, client, quoteId } = await withDraft();
  await account.call(markQuoteShared, { quoteId });
  const app = await start({ account });
  await openQuote(page);
  await button(page, 'Have client sign').click();
  await expect(page.getByRole('heading', { name: 'Good for approval' })).toBeVisible();

  await button(page, 'Confirm').click();
  await expect(button(page, 'Clear')).toBeInViewport({ ratio: 1 });
  await drawSignature(page, 2);
  await expect(page.getByRole('alert')).toContainText('signature');
  await button(page, 'Clear').click();
  await drawSignature(page);
  await field(page, 'Printed name').fill('Paul Fontaine');
  await page.getByRole('checkbox', { name: /Early start/ }).click();
  await app.expectAccessible();
  await button(page, 'Confirm').click();
  await button(page, 'Send the signed copy').click();
  await button(page, 'Send').click();

  await expect(currentStep(page)).toContainText('Accepted');
  const acceptance = await account.account.require('acceptances', quoteId);
  await expect(progress(page)).toContainText('Signed by Paul Fontaine');
  await expect(progress(page)).toContainText(formatLongDay(parisDay(acceptance.signedAt), 'en'));
  await expect(button(page, 'Add a line')).toBeHidden();
  await expect(page.getByRole('button', { name: /Paint the walls/, disabled: false })).toBeHidden();
  expect(acceptance.earlyStartRequested).toBe(true);
  expect(await inbox.messagesTo(client.email)).toMatchObject([
    { subject: expect.stringContaining('signed') },
  ]);
  await app.expectAccessible();
});

test('a draft is numbered only once signed, and ink does not outlive an edit', async ({ start, page }) => {
  const { account, stored } = await withDraft();
  const app = await start({ account });
  await openQuote(page);
  await button(page, 'Have client sign').click();
  await button(page, 'Read the quote and its terms').click();
  await expect(preview(page)).toContainText('Withdrawal form');
  await button(page, 'Close').click();
  await drawSignature(page);
  await account.put('quotes', { ...(await stored()), lines: [sampleLine('Paint the walls', 3, 100)] });
  await expect(page.getByRole('alert')).toContainText('changed');

  await drawSignature(page);
  await app.setSwitches({ airplaneMode: true });
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('Needs connection');
  expect((await stored()).number).toBeNull();

  await app.setSwitches({ airplaneMode: false });
  await button(page, 'Confirm').click();
  await button(page, 'Back to the quote').click();
  expect(await stored()).toMatchObject({ status: 'accepted', totals: { ttc: 36000 } });
});

test('a message survives a mail outage, a restart and a lost reply, and is sent once', async ({
  start,
  page,
}) => {
  const { account, client, stored } = await withDraft();
  await start({ account });
  await openQuote(page);
  await button(page, 'Send').click();
  await field(page, 'Message').fill('See you on Monday.');

  await inbox.behave(client.email, 'failing');
  await button(page, 'Send').click();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'draft', number: expect.stringMatching(/-0001$/) });

  await page.reload();
  await openQuote(page);
  await expect(progress(page)).toContainText('Not sent');
  await button(page, 'Retry').click();
  await expect(field(page, 'Message')).toHaveValue('See you on Monday.');

  await inbox.behave(client.email, 'normal');
  await page.route('**/sendQuote', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lostReply = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/sendQuote'));
  await button(page, 'Send').click();
  await lostReply;
  await button(page, 'Retry').click();

  await expect(currentStep(page)).toContainText('Sent');
  expect(await inbox.messagesTo(client.email)).toMatchObject([
    { text: expect.stringMatching(/Monday.*-0001/s) },
  ]);
});

test('a draft is downloaded without a number, and sent by sharing its link', async ({
  start,
  page,
  context,
}) => {
  const { account, stored } = await withDraft();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await start({ account });
  await openQuote(page);
  await button(page, 'Preview PDF').click();

  const download = page.waitForEvent('download');
  await button(page, 'Share').click();
  await button(page, 'Download the PDF').click();
  expect((await download).suggestedFilename()).toBe('Quote.pdf');
  expect((await stored()).number).toBeNull();

  await button(page, 'Share').click();
  await button(page, 'Share the link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const quote = await stored();
  expect(quote.status).toBe('sent');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(quote.publicToken);
  await expect(preview(page)).toContainText(quote.number);
});

test('sending asks for a missing client, and a sent quote can be declined', async ({ start, page }) => {
  const { account } = await withDraft({ clientId: null, recipient: null });
  await start({ account });
  await openQuote(page);
  await button(page, 'Send').click();
  await button(page.getByRole('dialog'), /Claire Fontaine/).click();
  await button(page, 'Send').click();

  await button(page, 'Mark as declined').click();
  await button(page.getByRole('dialog'), 'Mark as declined').click();
  await expect(currentStep(page)).toContainText('Declined');
  await expect(button(page, 'Have client sign')).toBeHidden();
  await button(page, 'History').click();
  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(/declined.*Emailed.*Numbered/);
});

test('a quote unanswered for a week comes up on Home with a prepared follow-up', async ({ start, page }) => {
  const { account, client, quoteId } = await withDraft({ locale: 'fr' });
  account.clock.now -= 8 * DAY_MS;
  await account.call(markQuoteShared, { quoteId });
  await start({ account });

  await button(page, /follow.up/i).click();
  await button(page, 'Follow up').click();
  await expect(field(page, 'Message')).toHaveValue(/Je reviens vers vous/);
  await button(page, 'Send').click();

  await expect(page.getByText('Nobody to chase')).toBeVisible();
  expect(await inbox.messagesTo(client.email)).toMatchObject([
    { subject: expect.stringContaining('Suite à votre devis') },
  ]);
});
