import { randomUUID } from 'node:crypto';
import { declineQuote, markQuoteShared } from '../../../core/api/documents';
import { convertQuote, creditInvoice, invoiceDeposit, recordPayment } from '../../../core/api/invoices';
import { DAY_MS, parisDay } from '../../../core/calendar/days';
import { cents, percentOf, sumCents } from '../../../core/money/amounts';
import { mediaKey, type OwnerMediaKind } from '../../../core/records/media';
import { answerVisit } from '../../../functions/src/public/visit';
import { expireIfDue } from '../../../functions/src/quotes/expire';
import { signAs } from '../../harness/signing';
import type { DevAccount } from '../createAccount';
import { SAMPLE_BUSINESS, sampleLine, sampleQuote, sampleSubscription } from '../samples';
import { CATALOGUE } from './catalogue';
import { CLIENTS } from './clients';
import { expensesBefore } from './expenses';
import { drawLogo, drawSignature } from './images';
import { JOBS, type Job, type Step } from './jobs';

const ACCENT = '#1D4ED8';

function draftOf({ title, client, quantities, vatRate = 10, terms }: Job, id: string, createdAt: number) {
  const lines = Object.entries(quantities).map(([key, units]) => {
    const { id: catalogItemId, name, type, unit, unitPrice } = CATALOGUE[key as keyof typeof CATALOGUE];
    return sampleLine(name, units, 0, {
      type,
      unit,
      unitPrice,
      vatRate,
      catalogItemId,
      priceOrigin: 'catalogue',
    });
  });
  return sampleQuote({ id, createdAt, title, lines, locale: 'fr', client: CLIENTS[client], ...terms });
}

/** `percent` is of the balance. */
async function pay(
  { account, call, clock }: DevAccount,
  { invoiceId }: { invoiceId: string },
  percent = 100,
) {
  const { totals } = await account.require('invoices', invoiceId);
  const paid = sumCents((await account.list('payments', { invoiceId })).map(({ amount }) => amount));
  const amount = percentOf(cents(totals.ttc - paid), percent);
  await call(recordPayment, {
    invoiceId,
    amount,
    date: parisDay(clock.now),
    method: percent < 100 ? 'cheque' : 'transfer',
  });
}

const STEPS: Record<Step, (painter: DevAccount, quoteId: string, job: Job) => Promise<unknown>> = {
  drafted: ({ add, clock }, quoteId, job) => add({ quotes: [draftOf(job, quoteId, clock.now)] }),
  sent: ({ call }, quoteId) => call(markQuoteShared, { quoteId }),
  async viewed({ account, services }, quoteId) {
    const { publicToken } = await account.require('quotes', quoteId);
    await answerVisit({ method: 'GET', path: `/${publicToken}/seen`, locale: 'fr' }, services);
  },
  declined: ({ call }, quoteId) => call(declineQuote, { quoteId }),
  signed: (painter, quoteId) => signAs(painter, quoteId),
  expired: ({ account, clock }, quoteId) => expireIfDue(account, quoteId, clock.now),
  depositPaid: async (painter, quoteId) =>
    pay(painter, await painter.call(invoiceDeposit, { quoteId, percent: 30 })),
  credited: async ({ call }, quoteId) => call(creditInvoice, await call(convertQuote, { quoteId })),
  invoiced: ({ call }, quoteId) => call(convertQuote, { quoteId }),
  // Converting again returns the invoice that the quote already has.
  partPaid: async (painter, quoteId) => pay(painter, await painter.call(convertQuote, { quoteId }), 40),
  paid: async (painter, quoteId) => pay(painter, await painter.call(convertQuote, { quoteId })),
};

/** Five months of a painter's work, played through the real handlers so that numbers, hashes and balances agree. */
export async function replayPainterHistory(painter: DevAccount): Promise<void> {
  const { clock, media } = painter;
  const { now } = clock;
  async function stored(kind: OwnerMediaKind, image: Promise<Buffer>) {
    const key = mediaKey(kind, randomUUID());
    await media.put(key, await image, 'image/png');
    return key;
  }

  const logoKey = await stored('logo', drawLogo(ACCENT));
  const signatureKey = await stored('signature', drawSignature());
  await painter.add({
    subscription: [sampleSubscription()],
    business: [{ ...SAMPLE_BUSINESS, accentHex: ACCENT, logoKey, signatureKey }],
    clients: Object.values(CLIENTS).map((client) => ({ ...client, createdAt: now - 160 * DAY_MS })),
    catalogItems: Object.values(CATALOGUE),
    expenses: expensesBefore(now),
  });

  const events = JOBS.flatMap((job) => {
    const quoteId = randomUUID();
    return Object.entries(job.daysAgo).map(([step, daysAgo]) => ({
      job,
      quoteId,
      step: step as Step,
      daysAgo,
    }));
  });
  for (const { job, quoteId, step, daysAgo } of events.sort((a, b) => b.daysAgo - a.daysAgo)) {
    clock.now = now - daysAgo * DAY_MS;
    await STEPS[step](painter, quoteId, job);
  }
  clock.now = now;
}
