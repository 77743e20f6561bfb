import { isWithin, type DayRange } from '../calendar/periods';
import { INVOICE_WORDING } from '../documents/invoice/wording';
import { booked, outstandingOf } from '../invoices/balance';
import { VAT_RATES } from '../money/amounts';
import { formatPercent } from '../money/format';
import type { Invoice, Payment } from '../records/invoice';
import type { Locale } from '../text/locale';
import { csvFile, type Cell } from './csv';
import { downloadEach } from './download';
import { fileNamePart, type AddFile } from './zip';

const WORDS = {
  fr: {
    invoices: 'factures',
    payments: 'reglements',
    invoiceColumns: [
      'Date',
      'Numéro',
      'Type',
      'Client',
      'Devis',
      'Annule',
      'Régime de TVA',
      'Total HT',
      'TVA',
      'Total TTC',
      'Échéance',
      'Reste dû',
    ],
    rateColumns: ['Base', 'TVA'],
    paymentColumns: ['Date', 'Facture', 'Client', 'Mode', 'Montant'],
    vatModes: { standard: 'Normal', exempt: 'Franchise en base', reverseCharge: 'Autoliquidation' },
  },
  en: {
    invoices: 'invoices',
    payments: 'payments',
    invoiceColumns: [
      'Date',
      'Number',
      'Type',
      'Client',
      'Quote',
      'Cancels',
      'VAT scheme',
      'Total before tax',
      'VAT',
      'Total with tax',
      'Due date',
      'Outstanding',
    ],
    rateColumns: ['Base', 'VAT'],
    paymentColumns: ['Date', 'Invoice', 'Client', 'Method', 'Amount'],
    vatModes: { standard: 'Standard', exempt: 'Exempt', reverseCharge: 'Reverse charge' },
  },
};

const clientOf = (invoice: Invoice | undefined): string =>
  invoice?.recipient?.company || (invoice?.recipient?.name ?? '');

export function invoicesCsv(invoices: readonly Invoice[], locale: Locale): Uint8Array {
  const { invoiceColumns, rateColumns, vatModes } = WORDS[locale];
  const byRate = VAT_RATES.flatMap((rate) =>
    rateColumns.map((column) => `${column} ${formatPercent(rate, locale)}`),
  );
  const row = (invoice: Invoice): Cell[] => {
    const { ht, vat, ttc, rates } = invoice.totals;
    return [
      invoice.issueDate,
      invoice.number,
      INVOICE_WORDING[locale].kinds[invoice.kind],
      clientOf(invoice),
      invoice.quoteNumber,
      invoice.cancels?.number ?? null,
      vatModes[invoice.vatMode],
      ...[ht, vat, ttc].map((amount) => booked(invoice, amount)),
      invoice.dueDate,
      outstandingOf(invoice),
      ...VAT_RATES.flatMap((wanted) => {
        const found = rates.find(({ rate }) => rate === wanted);
        return found ? [booked(invoice, found.base), booked(invoice, found.vat)] : [null, null];
      }),
    ];
  };
  return csvFile([[...invoiceColumns, ...byRate], ...invoices.map(row)], locale);
}

function paymentsCsv(payments: readonly Payment[], invoices: readonly Invoice[], locale: Locale): Uint8Array {
  const byId = new Map(invoices.map((invoice) => [invoice.id, invoice]));
  const rows = payments.map(({ date, invoiceId, method, amount }) => {
    const invoice = byId.get(invoiceId);
    return [
      date,
      invoice?.number ?? null,
      clientOf(invoice),
      INVOICE_WORDING[locale].methods[method],
      amount,
    ];
  });
  return csvFile([WORDS[locale].paymentColumns, ...rows], locale);
}

interface Sales {
  invoices: readonly Invoice[];
  payments: readonly Payment[];
  readPdf(invoice: Invoice): Promise<Uint8Array>;
}

/** Adds the period's invoices, credit notes and payments to the accountant's pack. */
export async function addSalesFiles(
  add: AddFile,
  { invoices, payments, readPdf }: Sales,
  range: DayRange,
  locale: Locale,
): Promise<void> {
  const words = WORDS[locale];
  const issued = invoices
    .filter(({ issueDate }) => isWithin(issueDate, range))
    .sort((a, b) => a.createdAt - b.createdAt);
  const received = payments
    .filter(({ date }) => isWithin(date, range))
    .sort((a, b) => a.date.localeCompare(b.date) || a.createdAt - b.createdAt);

  if (issued.length > 0) add(`${words.invoices}.csv`, invoicesCsv(issued, locale));
  if (received.length > 0) add(`${words.payments}.csv`, paymentsCsv(received, invoices, locale));
  await downloadEach(issued, {
    fetch: readPdf,
    take: (pdf, invoice) =>
      add(`${words.invoices}/${invoice.number}_${fileNamePart(clientOf(invoice))}.pdf`, pdf),
  });
}
