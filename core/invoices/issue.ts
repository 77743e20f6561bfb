import { addDays, parisDay, type Day, type Instant } from '../calendar/days';
import { withFrozenKeys } from '../documents/frozenMedia';
import { INVOICE_WORDING } from '../documents/invoice/wording';
import { isForConsumer } from '../documents/quote/approval';
import { withDefaultTexts } from '../documents/wording';
import { cents, thousandths, type VatRate } from '../money/amounts';
import { formatMoney, formatPercent } from '../money/format';
import { depositTotals, totalsOfRates, type Totals } from '../money/totals';
import type { Business } from '../records/business';
import { recipientOf, type Client } from '../records/client';
import type { Invoice } from '../records/invoice';
import type { Acceptance } from '../records/issuedQuote';
import { isLive, settlementOf } from './balance';

/** No payment may be taken for seven full days after a consumer signs at home (Code de la consommation, L221-10). */
const DAYS_WITHOUT_PAYMENT = 7;

const LEAST_DAYS_ONCE_PAYABLE = 7;

/** What the server settles as it issues a document. */
export interface Issue {
  id: string;
  number: string;
  issueDate: Day;
  createdAt: Instant;
}

/** Amounts come from what was signed; names, addresses and bank details are today's. */
export interface InvoiceSources {
  acceptance: Acceptance;
  business: Business;
  client: Client | null;
}

type Amounts = Pick<Invoice, 'kind' | 'lines' | 'discountPercent' | 'totals' | 'deposit' | 'completedOn'>;

const referenceTo = ({ id, number, issueDate }: Invoice) => ({ id, number, issueDate });

export const liveInvoice = (invoices: readonly Invoice[], kind: 'final' | 'deposit'): Invoice | undefined =>
  invoices.find((invoice) => invoice.kind === kind && isLive(invoice));

export const payableFromOf = ({ snapshot, emergencyRepair, signedAt }: Acceptance): Day | null =>
  isForConsumer(snapshot) && !emergencyRepair ? addDays(parisDay(signedAt), DAYS_WITHOUT_PAYMENT + 1) : null;

/** A client who may not pay yet still gets time to pay once they may. */
export function dueDateOf(issueDate: Day, daysToPay: number, payableFrom: Day | null): Day {
  const due = addDays(issueDate, daysToPay);
  const earliest = payableFrom && addDays(payableFrom, Math.min(daysToPay, LEAST_DAYS_ONCE_PAYABLE));
  return earliest && earliest > due ? earliest : due;
}

/** VAT is subtracted, not worked out again, so that both invoices add up to the quote to the cent. */
export const totalsAfterDeposit = (totals: Totals, deposit: Invoice | undefined): Totals =>
  totalsOfRates(
    totals.rates.map(({ rate, base, vat }) => {
      const billed = deposit?.totals.rates.find((other) => other.rate === rate);
      return { rate, base: cents(base - (billed?.base ?? 0)), vat: cents(vat - (billed?.vat ?? 0)) };
    }),
    totals.discount,
  );

function invoiceOf(
  { acceptance, business, client }: InvoiceSources,
  issue: Issue,
  daysToPay: number,
  amounts: Amounts,
): Invoice {
  const {
    locale,
    vatMode,
    title,
    siteAddress,
    recipient,
    number,
    business: signedWith,
  } = acceptance.snapshot;
  const payableFrom = payableFromOf(acceptance);
  const { termsText, legalText } = withDefaultTexts(signedWith, locale);
  return {
    ...issue,
    ...amounts,
    ...settlementOf(amounts.totals.ttc, []),
    locale,
    vatMode,
    title,
    siteAddress,
    business: withFrozenKeys({ ...business, termsText, legalText }),
    recipient: client ? recipientOf(client) : recipient,
    clientId: client?.id ?? null,
    quoteId: acceptance.quoteId,
    quoteNumber: number ?? '',
    dueDate: dueDateOf(issue.issueDate, daysToPay, payableFrom),
    payableFrom,
    cancels: null,
    cancelledBy: null,
    sentAt: null,
    lastReminderAt: null,
  };
}

export function finalInvoice(
  sources: InvoiceSources,
  issue: Issue,
  { daysToPay, completedOn, deposit }: { daysToPay: number; completedOn: Day; deposit: Invoice | undefined },
): Invoice {
  const { lines, discountPercent, totals } = sources.acceptance.snapshot;
  return invoiceOf(sources, issue, daysToPay, {
    kind: 'final',
    lines,
    discountPercent,
    totals: totalsAfterDeposit(totals, deposit),
    deposit: deposit ? { ...referenceTo(deposit), ht: deposit.totals.ht, ttc: deposit.totals.ttc } : null,
    completedOn,
  });
}

/** One line per VAT rate. */
export function depositInvoice(
  sources: InvoiceSources,
  issue: Issue,
  { daysToPay, percent }: { daysToPay: number; percent: number },
): Invoice {
  const { totals: quoted, locale, number } = sources.acceptance.snapshot;
  const totals = depositTotals(quoted, percent);
  const lines = totals.rates.map(({ rate, base }, index) => ({
    type: 'service' as const,
    description: INVOICE_WORDING[locale].depositLine(
      formatPercent(percent, locale),
      formatMoney(quoted.rates[index]?.base ?? base, locale),
      number ?? '',
    ),
    qty: thousandths(1000),
    unit: '',
    unitPrice: base,
    vatRate: rate as VatRate,
  }));
  return invoiceOf(sources, issue, daysToPay, {
    kind: 'deposit',
    lines,
    discountPercent: 0,
    totals,
    deposit: null,
    completedOn: null,
  });
}

export function cancelInvoice(invoice: Invoice, issue: Issue): { cancelled: Invoice; creditNote: Invoice } {
  const creditNote: Invoice = {
    ...invoice,
    ...issue,
    ...settlementOf(cents(0), []),
    kind: 'credit',
    dueDate: issue.issueDate,
    payableFrom: null,
    cancels: referenceTo(invoice),
    sentAt: null,
    lastReminderAt: null,
  };
  return { cancelled: { ...invoice, cancelledBy: referenceTo(creditNote) }, creditNote };
}
