import { AppError } from '../../../core/api/errors';
import { recordPayment, reversePayment } from '../../../core/api/invoices';
import { requirePayable, settlementOf } from '../../../core/invoices/balance';
import { cents } from '../../../core/money/amounts';
import type { Payment } from '../../../core/records/invoice';
import { handle } from '../http/handler';
import type { Transaction } from '../store/transaction';

async function openLedger(transaction: Transaction, invoiceId: string) {
  const [invoice, entries] = await Promise.all([
    transaction.require('invoices', invoiceId),
    transaction.list('payments', { invoiceId }),
  ]);
  function enter(payment: Payment): void {
    transaction.put('payments', payment);
    transaction.put('invoices', { ...invoice, ...settlementOf(invoice.totals.ttc, [...entries, payment]) });
  }
  return { invoice, entries, enter };
}

export const paymentHandlers = [
  handle(recordPayment, (payment, { account, requestId, now, today }) =>
    account.transact(async (transaction) => {
      if (payment.date > today) throw new AppError('futureDate');
      const { invoice, entries, enter } = await openLedger(transaction, payment.invoiceId);
      if (entries.some(({ id }) => id === requestId)) return;
      requirePayable(invoice, payment.amount);
      enter({ ...payment, id: requestId, reverses: null, createdAt: now });
    }),
  ),

  handle(reversePayment, ({ paymentId }, { account, requestId, now, today }) =>
    account.transact(async (transaction) => {
      const payment = await transaction.require('payments', paymentId);
      if (payment.reverses) throw new AppError('wrongStatus');
      const { entries, enter } = await openLedger(transaction, payment.invoiceId);
      if (entries.some(({ id, reverses }) => id === requestId || reverses === paymentId)) return;
      enter({
        ...payment,
        id: requestId,
        amount: cents(-payment.amount),
        date: today,
        reverses: paymentId,
        createdAt: now,
      });
    }),
  ),
];
