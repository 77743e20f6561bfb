import { AppError } from '../../../core/api/errors';
import { getInvoicePdf, sendInvoice } from '../../../core/api/invoices';
import { imageKeys } from '../../../core/documents/frozenMedia';
import { invoiceDocument } from '../../../core/documents/invoice/document';
import { stateOn } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { asPdfFile, printOnce, readImages } from '../documents/files';
import { mailDocument } from '../documents/mailDocument';
import { handle, type Call } from '../http/handler';

const printInvoice = async (call: Call, invoice: Invoice) =>
  printOnce(
    call,
    invoice.number,
    invoiceDocument(invoice),
    await readImages(call.media, imageKeys(invoice.business)),
  );

export const invoiceDeliveryHandlers = [
  handle(getInvoicePdf, async ({ invoiceId }, call) =>
    asPdfFile(await printInvoice(call, await call.account.require('invoices', invoiceId))),
  ),

  handle(sendInvoice, async ({ invoiceId, reminder, ...letter }, call) => {
    const invoice = await call.account.require('invoices', invoiceId);
    if (invoice.cancelledBy) throw new AppError('invoiceCancelled');
    if (reminder && stateOn(invoice, call.today) !== 'overdue') throw new AppError('wrongStatus');

    await mailDocument(call, await printInvoice(call, invoice), letter);
    await call.account.transact(async (transaction) => {
      const current = await transaction.require('invoices', invoiceId);
      transaction.put('invoices', { ...current, [reminder ? 'lastReminderAt' : 'sentAt']: call.now });
    });
  }),
];
