import { toByteArray } from 'base64-js';
import { useMemo } from 'react';
import { getInvoicePdf } from '../../core/api/invoices';
import type { DayRange } from '../../core/calendar/periods';
import { addSalesFiles } from '../../core/exports/sales';
import type { AddFile } from '../../core/exports/zip';
import type { Invoice } from '../../core/records/invoice';
import type { Locale } from '../../core/text/locale';
import { useEngine } from './context';
import { useRecord, useRecords } from './records';

/** Newest first, credit notes included: all of them, or those of one quote or client. */
export function useInvoices({ quoteId, clientId }: { quoteId?: string; clientId?: string } = {}) {
  const { records, ready } = useRecords('invoices');
  const invoices = useMemo(
    () =>
      records
        .filter(
          (invoice) =>
            (!quoteId || invoice.quoteId === quoteId) && (!clientId || invoice.clientId === clientId),
        )
        .sort((a, b) => b.createdAt - a.createdAt),
    [records, quoteId, clientId],
  );
  return { invoices, ready };
}

export function useInvoice(id: string) {
  const { record: invoice, ready } = useRecord('invoices', id);
  return { invoice, ready };
}

/** In the order in which they were entered. */
export function usePayments(invoiceId: string) {
  const { records } = useRecords('payments');
  return useMemo(
    () =>
      records.filter((payment) => payment.invoiceId === invoiceId).sort((a, b) => a.createdAt - b.createdAt),
    [records, invoiceId],
  );
}

export function useSalesFiles() {
  const engine = useEngine();
  const readPdf = async ({ id }: Invoice) =>
    toByteArray((await engine.call(getInvoicePdf, { invoiceId: id })).base64);
  return async (range: DayRange, locale: Locale, add: AddFile): Promise<void> => {
    const [invoices, payments] = await Promise.all([
      engine.readComplete('invoices'),
      engine.readComplete('payments'),
    ]);
    await addSalesFiles(add, { invoices, payments, readPdf }, range, locale);
  };
}
