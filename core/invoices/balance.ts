import { AppError } from '../api/errors';
import type { Day } from '../calendar/days';
import { cents, sumCents, type Cents } from '../money/amounts';
import type { Invoice, Payment } from '../records/invoice';

export type InvoiceState = Invoice['status'] | 'overdue' | 'cancelled' | 'credit';

/** Neither a credit note nor cancelled by one. */
export const isLive = (invoice: Invoice): boolean =>
  invoice.kind !== 'credit' && invoice.cancelledBy === null;

export const outstandingOf = (invoice: Invoice): Cents =>
  cents(isLive(invoice) ? invoice.totals.ttc - invoice.paid : 0);

export const totalOutstanding = (invoices: readonly Invoice[]): Cents =>
  sumCents(invoices.map(outstandingOf));

export const refundDueOf = (invoice: Invoice): Cents => cents(invoice.cancelledBy ? invoice.paid : 0);

/** As it counts in the books: negative on a credit note. */
export const booked = (invoice: Invoice, amount: Cents): Cents =>
  cents(invoice.kind === 'credit' ? -amount : amount);

export function stateOn(invoice: Invoice, today: Day): InvoiceState {
  if (!isLive(invoice)) return invoice.kind === 'credit' ? 'credit' : 'cancelled';
  return invoice.status !== 'paid' && invoice.dueDate < today ? 'overdue' : invoice.status;
}

/** What an invoice's whole ledger of payments makes of it. */
export function settlementOf(total: Cents, ledger: readonly Payment[]): Pick<Invoice, 'paid' | 'status'> {
  const paid = sumCents(ledger.map(({ amount }) => amount));
  if (paid >= total) return { paid, status: 'paid' };
  return { paid, status: paid > 0 ? 'partial' : 'unpaid' };
}

export function requirePayable(invoice: Invoice, amount: Cents): void {
  if (!isLive(invoice)) throw new AppError('invoiceCancelled');
  const outstanding = outstandingOf(invoice);
  if (amount > outstanding) throw new AppError('paymentTooLarge', { outstanding });
}
