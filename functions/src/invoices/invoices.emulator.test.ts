import { expect, test, vi } from 'vitest';
import { AppError } from '../../../core/api/errors';
import {
  convertQuote,
  creditInvoice,
  invoiceDeposit,
  recordPayment,
  reversePayment,
  sendInvoice,
} from '../../../core/api/invoices';
import { SAMPLE_BUSINESS, sampleClient, sampleQuote } from '../../../dev/accounts/samples';
import { signAs } from '../../../dev/harness/signing';
import { testAccount } from '../../../dev/harness/testAccount';

const times = (count, call) => Promise.allSettled(Array.from({ length: count }, () => call()));

/** An account with a quote of €240. */
async function job({ signed = true, services } = {}) {
  const user = await testAccount({ services });
  user.clock.now = Date.parse('2027-03-01T10:00Z');
  const client = sampleClient();
  const quote = sampleQuote({ client });
  await user.put('business', SAMPLE_BUSINESS);
  await user.put('clients', client);
  await user.put('quotes', quote);
  if (signed) await signAs(user, quote.id);
  const stored = ({ invoiceId }) => user.account.require('invoices', invoiceId);
  return {
    ...user,
    client,
    stored,
    convert: (completedOn?) => user.call(convertQuote, { quoteId: quote.id, completedOn }),
    deposit: () => user.call(invoiceDeposit, { quoteId: quote.id, percent: 25 }),
    pay: (invoice, amount, date = '2027-03-01') =>
      user.call(recordPayment, { ...invoice, amount, date, method: 'cash' }),
  };
}

test('converting makes one invoice, however often and however fast', async () => {
  const { account, convert } = await job();
  const outcomes = await times(10, convert);
  const invoices = await account.list('invoices');
  expect(invoices).toMatchObject([
    { number: 'F-2027-0001', dueDate: '2027-03-31', status: 'unpaid', totals: { ttc: 24_000 } },
  ]);
  expect(new Set(outcomes.map(({ value }) => value.invoiceId))).toEqual(new Set([invoices[0].id]));
});

test('a quote that is not accepted cannot be invoiced', async () => {
  await expect((await job({ signed: false })).convert()).rejects.toThrow('wrongStatus');
});

test('work cannot be invoiced as completed on a day to come', async () => {
  await expect((await job()).convert('2027-03-02')).rejects.toThrow('futureDate');
});

test('50 simultaneous payments never exceed the balance', async () => {
  const { account, convert, pay, stored } = await job();
  const invoice = await convert();
  const outcomes = await times(50, () => pay(invoice, 7000));
  expect(outcomes.filter(({ reason }) => reason?.code === 'paymentTooLarge')).toHaveLength(47);
  expect(await account.count('payments')).toBe(3);
  expect(await stored(invoice)).toMatchObject({ status: 'partial', paid: 21_000 });
});

test('a mistaken payment is reversed once, and both entries stay', async () => {
  const { account, call, convert, pay, stored } = await job();
  const invoice = await convert();
  await expect(pay(invoice, 100, '2027-03-02')).rejects.toThrow('futureDate');
  await expect(pay(invoice, -100)).rejects.toThrow('invalidInput');
  await pay(invoice, 24_000);
  expect((await stored(invoice)).status).toBe('paid');

  const [payment] = await account.list('payments');
  await times(3, () => call(reversePayment, { paymentId: payment.id }));
  expect(await stored(invoice)).toMatchObject({ status: 'unpaid', paid: 0 });
  expect(await account.count('payments')).toBe(2);
});

test('a credit note lets the quote be invoiced again, with corrected details and no gap', async () => {
  const { call, client, convert, deposit, pay, put, stored } = await job();
  const advance = await deposit();
  const first = await convert();
  await expect(call(creditInvoice, advance)).rejects.toThrow('depositDeducted');
  await put('clients', { ...client, name: 'Corrected name' });

  const credit = await call(creditInvoice, first);
  expect(await call(creditInvoice, first)).toEqual(credit);
  expect(await stored(credit)).toMatchObject({
    number: 'A-2027-0001',
    recipient: { name: client.name },
    totals: { ttc: 18_000 },
  });
  await expect(pay(first, 100)).rejects.toThrow('invoiceCancelled');
  expect(await stored(await convert())).toMatchObject({
    number: 'F-2027-0003',
    recipient: { name: 'Corrected name' },
    totals: { ttc: 18_000 },
  });
});

test('no deposit can follow the final invoice', async () => {
  const { convert, deposit } = await job();
  await convert();
  await expect(deposit()).rejects.toThrow('wrongStatus');
});

test('an invoice counts as sent only once the mail server has it', async () => {
  const send = vi.fn().mockRejectedValueOnce(new AppError('emailRejected'));
  const { call, convert, stored } = await job({
    services: { mailer: { send }, pdf: { render: async () => Buffer.from('%PDF-') } },
  });
  const invoice = await convert();
  const letter = { ...invoice, to: 'client@example.com', subject: 'Invoice', message: 'Hello' };

  await expect(call(sendInvoice, letter)).rejects.toThrow('emailRejected');
  expect((await stored(invoice)).sentAt).toBeNull();
  await call(sendInvoice, letter);
  expect((await stored(invoice)).sentAt).not.toBeNull();
  expect(send.mock.lastCall[0].attachments[0].name).toBe('Invoice-F-2027-0001.pdf');
});
