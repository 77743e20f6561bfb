import fc from 'fast-check';
import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { grandTotal, totalRows } from '../documents/amounts';
import { depositDeduction, invoiceDocument } from '../documents/invoice/document';
import { invoiceLetter } from '../documents/invoice/letters';
import { freshSnapshot } from '../documents/quote/snapshot';
import { renderDocument } from '../documents/render';
import { addSalesFiles, invoicesCsv } from '../exports/sales';
import { formatMoney } from '../money/format';
import { parseMoney } from '../money/parse';
import { lineTotal } from '../money/totals';
import { blankLine, blankQuote } from '../quotes/drafts';
import { BLANK_BUSINESS } from '../records/business';
import { BLANK_RECIPIENT } from '../records/client';
import { invoiceSchema } from '../records/invoice';
import { booked, outstandingOf, refundDueOf, requirePayable, settlementOf, stateOn } from './balance';
import { cancelInvoice, depositInvoice, finalInvoice } from './issue';
import { quotesToInvoice } from './readiness';

const business = { ...BLANK_BUSINESS, name: 'Atelier', iban: 'FR1420041010050500013M02606' };
const issue = (number) => ({ id: number, number, issueDate: '2027-03-02', createdAt: 1 });
const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
const html = (invoice) => renderDocument(invoiceDocument(invoice), {});

function signed(prices, content, choices) {
  const lines = prices.map((line, index) => ({ ...blankLine(`l${index}`, 20), ...line }));
  const recipient = { ...BLANK_RECIPIENT, name: '=Martin <b>' };
  const quote = { ...blankQuote('q1', 'fr', 0), number: 'Q-2027-0001', lines, recipient, ...content };
  const snapshot = freshSnapshot({ quote, business, client: null }, '2027-03-01');
  return {
    business,
    client: null,
    acceptance: { quoteId: 'q1', snapshot, signedAt: Date.parse('2027-03-01T10:00Z'), ...choices },
  };
}
const final = (sources, deposit, number = 'F-2') =>
  finalInvoice(sources, issue(number), { daysToPay: 30, completedOn: '2027-03-02', deposit });

test('a deposit keeps the VAT rates of the quote, and comes off the final invoice', () => {
  const sources = signed([{ unitPrice: 100_000, vatRate: 10 }, { unitPrice: 50_000 }]);
  const deposit = depositInvoice(sources, issue('F-1'), { daysToPay: 8, percent: 30 });
  expect(deposit.totals).toMatchObject({ ht: 45_000, vat: 6000, ttc: 51_000 });
  expect(final(sources, deposit)).toMatchObject({ dueDate: '2027-04-01', totals: { ttc: 119_000 } });
  expect(html(final(sources, deposit))).toMatch(/1\s700,00\s€, dont 510,00\s€ déjà facturés/);
});

test('a consumer who signed at home owes nothing for seven days, unless it is an emergency', () => {
  const dueDate = (...signing) =>
    depositInvoice(signed([{ unitPrice: 100 }], ...signing), issue('F-1'), { daysToPay: 0, percent: 30 })
      .dueDate;
  expect(dueDate()).toBe('2027-03-09');
  expect(dueDate({}, { emergencyRepair: true })).toBe('2027-03-02');
  expect(dueDate({ recipient: { ...BLANK_RECIPIENT, kind: 'business' } })).toBe('2027-03-02');
});

test('such a consumer then has a week to pay, and the letter says from when', () => {
  const deposit = depositInvoice(signed([{ unitPrice: 100 }]), issue('F-1'), { daysToPay: 8, percent: 30 });
  expect(deposit).toMatchObject({ payableFrom: '2027-03-09', dueDate: '2027-03-16' });
  expect(invoiceLetter(deposit, false).message).toMatch(/pas avant le 9\smars/);
});

test('a signed quote is left to invoice until it has a final invoice that stands', () => {
  const sources = signed([{ unitPrice: 100 }]);
  const quotes = [
    { id: 'q1', status: 'accepted' },
    { id: 'q2', status: 'sent' },
  ];
  const left = (...invoices) => quotesToInvoice(quotes, invoices).map(({ id }) => id);
  expect(left(depositInvoice(sources, issue('F-1'), { daysToPay: 8, percent: 30 }))).toEqual(['q1']);
  expect(left(final(sources))).toEqual([]);
  expect(left(...Object.values(cancelInvoice(final(sources), issue('A-1'))))).toEqual(['q1']);
});

test('a credit note asks for no payment', () => {
  const invoice = final(signed([{ unitPrice: 100 }]));
  const asksForPayment = /IBAN|Conditions de paiement|Retard de paiement/;
  expect(html(invoice)).toMatch(asksForPayment);
  expect(html(cancelInvoice(invoice, issue('A-1')).creditNote).split('<body>')[1]).not.toMatch(
    asksForPayment,
  );
});

test('only a business client is told of the €40 indemnity', () => {
  const forConsumer = html(final(signed([{ unitPrice: 100 }])));
  expect(forConsumer).toContain('FR14 2004 1010 0505 0001 3M02 606');
  expect(forConsumer).toContain('=Martin &lt;b&gt;');
  expect(forConsumer).not.toContain('recouvrement');
  expect(
    html(final(signed([{ unitPrice: 100 }], { recipient: { ...BLANK_RECIPIENT, kind: 'business' } }))),
  ).toContain('recouvrement');
});

test('an invoice is overdue the day after its due date, and its reminder asks for the balance', () => {
  const invoice = {
    ...final(signed([{ unitPrice: 30_000 }])),
    ...settlementOf(36_000, [{ amount: 16_000 }]),
  };
  expect(['2027-04-01', '2027-04-02'].map((day) => stateOn(invoice, day))).toEqual(['partial', 'overdue']);
  expect(invoiceLetter(invoice, true).message).toContain(
    'il reste 200,00\u00a0€ à régler sur la facture F-2',
  );
});

test('the pack holds the documents and the payments of the period, each by its own date', async () => {
  const invoice = final(signed([{ unitPrice: 30_000 }]));
  const payments = [{ invoiceId: 'F-2', date: '2027-04-03', method: 'cheque', amount: 16_000 }];
  async function pack(from, to) {
    const files = {};
    const sales = { invoices: [invoice], payments, readPdf: async () => new Uint8Array() };
    await addSalesFiles((path, bytes) => (files[path] = strFromU8(bytes)), sales, { from, to }, 'fr');
    return files;
  }
  expect(Object.keys(await pack('2027-03-01', '2027-03-31'))).toEqual([
    'factures.csv',
    'factures/F-2_martin-b.pdf',
  ]);
  expect(await pack('2027-04-01', '2027-04-30')).toEqual({
    'reglements.csv': expect.stringContaining(`2027-04-03;F-2;'=Martin <b>;Chèque;"160,00"`),
  });
});

test(
  'whatever the lines, discount, deposit, credits and payments, everything adds up to the quote',
  { timeout: 30_000 },
  () => {
    const anyStory = fc.record({
      lines: fc.array(
        fc.record({
          qty: fc.integer({ min: 1, max: 200_000 }),
          unitPrice: fc.nat(300_000),
          vatRate: fc.constantFrom(0, 5.5, 10, 20),
        }),
        { minLength: 1, maxLength: 8 },
      ),
      vatMode: fc.constantFrom(null, null, null, 'exempt', 'reverseCharge'),
      discountPercent: fc.nat(5000).map((hundredths) => hundredths / 100),
      deposits: fc.array(
        fc.integer({ min: 1, max: 9999 }).map((hundredths) => hundredths / 100),
        { maxLength: 3 },
      ),
      finalsCancelled: fc.nat(2),
      offers: fc.array(fc.integer({ min: 1, max: 5_000_000 }), { maxLength: 4 }),
    });

    function check({ lines, deposits, finalsCancelled, offers, ...content }) {
      const sources = signed(lines, content);
      const books = [];
      const next = () => `N-${books.length}`;
      function enter(invoice, isCancelled) {
        const ledger = [];
        for (const amount of offers) {
          if (amount <= outstandingOf(invoice)) ledger.push({ amount });
          else expect(() => requirePayable(invoice, amount)).toThrow('paymentTooLarge');
          Object.assign(invoice, settlementOf(invoice.totals.ttc, ledger));
        }
        books.push(...(isCancelled ? Object.values(cancelInvoice(invoice, issue(`A${next()}`))) : [invoice]));
        return invoice;
      }
      const deposit = deposits
        .map((percent, index) =>
          enter(
            depositInvoice(sources, issue(next()), { daysToPay: 8, percent }),
            index < deposits.length - 1,
          ),
        )
        .at(-1);
      for (let left = finalsCancelled; left >= 0; left--) enter(final(sources, deposit, next()), left > 0);

      const quoted = sources.acceptance.snapshot.totals;
      for (const { rate, ...amounts } of quoted.rates) {
        const billed = (part) =>
          sum(books, (invoice) =>
            booked(invoice, invoice.totals.rates.find((other) => other.rate === rate)[part]),
          );
        expect({ base: billed('base'), vat: billed('vat') }).toEqual(amounts);
      }
      expect(sum(books, (invoice) => invoice.paid - refundDueOf(invoice) + outstandingOf(invoice))).toBe(
        quoted.ttc,
      );

      const exported = Papa.parse(strFromU8(invoicesCsv(books, 'fr')), { header: true, delimiter: ';' }).data;
      books.forEach((invoice, index) => {
        const { ht, vat, ttc, discount } = invoiceSchema.parse(invoice).totals;
        expect(Math.min(ht, vat)).toBeGreaterThanOrEqual(0);
        expect(sum(invoice.lines, lineTotal) - discount - (invoice.deposit?.ht ?? 0)).toBe(ht);

        const onScreen = [...totalRows(invoice, depositDeduction(invoice)), grandTotal(invoice)];
        const printed = html(invoice);
        for (const { amount } of onScreen)
          expect(printed.includes(`<dd>${formatMoney(amount, 'fr')}</dd>`)).toBe(true);
        const cells = ['Total HT', 'TVA', 'Total TTC', 'Reste dû'].map(
          (column) => parseMoney(exported[index][column], 'fr').value,
        );
        expect(cells).toEqual([
          ...[ht, vat, ttc].map((amount) => booked(invoice, amount)),
          outstandingOf(invoice),
        ]);
      });
    }
    fc.assert(fc.property(anyStory, check), { seed: 6, numRuns: 150 });
  },
);
