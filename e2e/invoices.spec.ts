import { convertQuote } from '../core/api/invoices';
import { DAY_MS } from '../core/calendar/days';
import { createAccount } from '../dev/accounts/createAccount';
import { sampleClient, sampleLine, sampleQuote } from '../dev/accounts/samples';
import { signAs } from '../dev/harness/signing';
import { inbox } from '../dev/inbox/client';
import { button, field, figure, radio, shown, tab } from './support/locators';
import { openQuote } from './support/steps';
import { expect, test } from './support/test';

/** An account with a signed quote of €360. */
async function signedJob(daysAgo = 0, client = sampleClient()) {
  const quote = sampleQuote({ client, lines: [sampleLine('Paint the walls', 3, 100)] });
  const account = await createAccount({ records: { clients: [client], quotes: [quote] } });
  account.clock.now -= daysAgo * DAY_MS;
  await signAs(account, quote.id);
  return { account, client, quote };
}

async function pay(page, amount?) {
  await button(page, 'Record payment').click();
  if (amount) await field(page, 'Amount').fill(amount);
  await button(page, 'Save payment').click();
}

async function convert(page) {
  await button(page, 'Convert to invoice').click();
  await button(page, 'Create invoice').click();
}

test('check 7: €160 on a €360 invoice leaves €200, and €250 is rejected', async ({ start, page }) => {
  const app = await start(await signedJob());
  await openQuote(page);
  await convert(page);
  await expect(page.getByRole('heading', { name: /F-\d{4}-0001/ })).toBeVisible();
  await expect(shown(page, /payment may be taken from/)).toBeVisible();

  await pay(page, '160');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Partial')).toBeVisible();
  await expect(figure(page, 'Outstanding')).toContainText('€200.00');
  await app.expectAccessible();

  await pay(page, '250');
  await expect(shown(page, 'This payment is more than the amount outstanding.')).toBeVisible();
  await app.expectAccessible();
  expect(await app.account.list('invoices')).toMatchObject([{ status: 'partial', paid: 16_000 }]);
});

test('a deposit is deducted, a payment reversed, and a credit note lets the invoice be made again', async ({
  start,
  page,
}) => {
  await start(await signedJob());
  await openQuote(page);
  await button(page, 'Invoice a deposit').click();
  await button(page, 'Create deposit invoice').click();
  await pay(page);
  await button(page, 'Reverse payment').click();
  await button(page.getByRole('dialog', { name: /Reverse this payment/ }), 'Reverse payment').click();
  await expect(shown(page, '-€108.00')).toBeVisible();
  await expect(figure(page, 'Outstanding')).toContainText('€108.00');

  await button(page, 'Back').click();
  await convert(page);
  await expect(figure(page, 'Outstanding')).toContainText('€252.00');
  await pay(page, '52');
  await button(page, 'Cancel with a credit note').click();
  await button(page, 'Issue credit note').click();
  await expect(page.getByRole('heading', { name: /A-\d{4}-0001/ })).toBeVisible();

  await expect(shown(page, '€52.00 to refund')).toBeVisible();
  await button(page, 'Mark refunded').click();
  await button(page, 'Record the refund').click();
  await expect(shown(page, '€52.00 to refund')).toBeHidden();
  await button(page, 'Invoice again').click();
  await button(page, 'Create invoice').click();
  await expect(page.getByRole('heading', { name: /F-\d{4}-0003/ })).toBeVisible();
});

test('a quote left to invoice is offered, and a missing address is added on the way', async ({
  start,
  page,
}) => {
  const app = await start(await signedJob(0, sampleClient({ address: '' })));
  await tab(page, 'Quotes').click();
  await radio(page, 'Invoices').click();
  await button(page, '1 quote to invoice').click();
  await button(page, /Bedroom repaint/).click();
  await button(page, 'Convert to invoice').click();
  await button(page, 'Client’s address').click();
  await field(page, 'Address').fill('3 rue Haute');
  await button(page, 'Save').click();
  await button(page, 'Create invoice').click();
  await expect(figure(page, 'Outstanding')).toBeVisible();
  expect(await app.account.list('invoices')).toMatchObject([{ recipient: { address: '3 rue Haute' } }]);
});

test('an overdue invoice is found from Activity, and its reminder arrives with the PDF', async ({
  start,
  page,
}) => {
  const { account, client, quote } = await signedJob(40);
  await account.call(convertQuote, { quoteId: quote.id });
  const app = await start({ account });
  await tab(page, 'Quotes').click();
  await radio(page, 'Invoices').click();
  await expect(radio(page, 'Overdue 1')).toBeVisible();

  await tab(page, 'More').click();
  await button(page, /^Activity/).click();
  await app.expectAccessible();
  await button(page, /Outstanding €360.00/).click();
  await button(page, /Overdue/).click();
  await button(page, 'Send a reminder').click();
  await button(page, 'Send').click();
  await expect(figure(page, 'Last reminder')).toBeVisible({ timeout: 60_000 });
  expect(await inbox.messagesTo(client.email)).toMatchObject([
    {
      subject: expect.stringContaining('Reminder'),
      text: expect.stringContaining('€360.00 still to pay'),
      attachments: [{}],
    },
  ]);
});

test('a client shows what they owe, and cannot be deleted once invoiced', async ({ start, page }) => {
  const { account, quote } = await signedJob();
  await account.call(convertQuote, { quoteId: quote.id });
  const app = await start({ account });
  await tab(page, 'Clients').click();
  await button(page, /^Claire Fontaine/).click();
  await expect(button(page, /F-\d{4}-0001/)).toContainText('€360.00');
  await app.expectAccessible();
  await button(page, 'Delete client').click();
  await expect(shown(page, /This client has invoices/)).toBeVisible();
  expect(await app.account.count('clients')).toBe(1);
});
