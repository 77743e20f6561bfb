import { randomUUID } from 'node:crypto';
import { AppError } from '../../../core/api/errors';
import { convertQuote, creditInvoice, invoiceDeposit } from '../../../core/api/invoices';
import {
  cancelInvoice,
  depositInvoice,
  finalInvoice,
  liveInvoice,
  type InvoiceSources,
  type Issue,
} from '../../../core/invoices/issue';
import { missingProfileFields } from '../../../core/records/business';
import type { Invoice } from '../../../core/records/invoice';
import { freezeFiles } from '../documents/files';
import { handle, type Call } from '../http/handler';
import { takeNumber } from '../numbering/takeNumber';
import type { Transaction } from '../store/transaction';

const nextIssue = async (
  transaction: Transaction,
  { today, now }: Call,
  series: 'F' | 'A',
): Promise<Issue> => ({
  id: randomUUID(),
  number: await takeNumber(transaction, series, today),
  issueDate: today,
  createdAt: now,
});

/** A quote has at most one live invoice of each kind: asking again returns it. */
async function issueOnce(
  call: Call,
  quoteId: string,
  kind: 'final' | 'deposit',
  build: (sources: InvoiceSources, issue: Issue, earlier: Invoice[]) => Invoice,
) {
  const business = await call.account.business();
  await freezeFiles(call.media, business);

  return call.account.transact(async (transaction) => {
    const [{ clientId }, acceptance, earlier] = await Promise.all([
      transaction.require('quotes', quoteId),
      transaction.get('acceptances', quoteId),
      transaction.list('invoices', { quoteId }),
    ]);
    const existing = liveInvoice(earlier, kind);
    if (existing) return { invoiceId: existing.id };
    if (!acceptance || liveInvoice(earlier, 'final')) throw new AppError('wrongStatus');
    if (missingProfileFields(business).length > 0) throw new AppError('profileIncomplete');

    const [client, issue] = await Promise.all([
      clientId ? transaction.get('clients', clientId) : null,
      nextIssue(transaction, call, 'F'),
    ]);
    transaction.put('invoices', build({ acceptance, business, client }, issue, earlier));
    return { invoiceId: issue.id };
  });
}

export const issuingHandlers = [
  handle(convertQuote, async ({ quoteId, daysToPay, ...work }, call) => {
    const completedOn = work.completedOn ?? call.today;
    if (completedOn > call.today) throw new AppError('futureDate');
    return issueOnce(call, quoteId, 'final', (sources, issue, earlier) =>
      finalInvoice(sources, issue, { daysToPay, completedOn, deposit: liveInvoice(earlier, 'deposit') }),
    );
  }),

  handle(invoiceDeposit, ({ quoteId, ...terms }, call) =>
    issueOnce(call, quoteId, 'deposit', (sources, issue) => depositInvoice(sources, issue, terms)),
  ),

  handle(creditInvoice, ({ invoiceId }, call) =>
    call.account.transact(async (transaction) => {
      const invoice = await transaction.require('invoices', invoiceId);
      if (invoice.cancelledBy) return { invoiceId: invoice.cancelledBy.id };
      if (invoice.kind === 'credit') throw new AppError('wrongStatus');
      const final = liveInvoice(await transaction.list('invoices', { quoteId: invoice.quoteId }), 'final');
      if (final?.deposit?.id === invoiceId) throw new AppError('depositDeducted');

      const { cancelled, creditNote } = cancelInvoice(invoice, await nextIssue(transaction, call, 'A'));
      transaction.put('invoices', cancelled);
      transaction.put('invoices', creditNote);
      return { invoiceId: creditNote.id };
    }),
  ),
];
