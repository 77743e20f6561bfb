import { formatDay, formatLongDay } from '../../calendar/format';
import { formatMoney } from '../../money/format';
import type { Invoice } from '../../records/invoice';
import { panel, paragraphs } from '../blocks';
import type { AmountRow, DocumentModel, Labelled } from '../model';
import { INVOICE_WORDING } from './wording';

export const depositDeduction = ({ deposit, locale }: Invoice): AmountRow[] =>
  deposit
    ? [
        {
          label: INVOICE_WORDING[locale].depositDeducted(deposit.number, formatDay(deposit.issueDate)),
          amount: deposit.ht,
        },
      ]
    : [];

function closing({ locale, cancels, totals, issueDate, dueDate, payableFrom, business, number }: Invoice) {
  const words = INVOICE_WORDING[locale];
  if (cancels)
    return panel(
      words.cancellation,
      paragraphs([words.cancels(cancels.number, formatLongDay(cancels.issueDate, locale))]),
    );
  return panel(
    words.payment,
    paragraphs([
      words.payBy(formatMoney(totals.ttc, locale), formatLongDay(dueDate, locale)),
      payableFrom !== null && payableFrom > issueDate && words.notBefore(formatLongDay(payableFrom, locale)),
      business.iban && `IBAN ${business.iban.replace(/.{4}(?=.)/g, '$& ')}`,
      business.bic && `BIC ${business.bic}`,
      words.reference(number),
    ]),
  );
}

function clauses({ locale, recipient, lines }: Invoice): Labelled[] {
  const words = INVOICE_WORDING[locale];
  const isForBusiness = recipient?.kind === 'business';
  const suppliesGoods = lines.some(({ type }) => type === 'supply');
  return [
    { label: words.latePayment, value: isForBusiness ? words.lateBusiness : words.lateConsumer },
    { label: words.earlyPayment, value: words.noDiscount },
    { label: words.guarantee, value: suppliesGoods && !isForBusiness ? words.conformity : '' },
  ];
}

/** Payments are left out: an invoice reads the same on the day that it is issued and ten years later. */
export function invoiceDocument(invoice: Invoice): DocumentModel {
  const { locale, kind, totals, completedOn, quoteNumber } = invoice;
  const words = INVOICE_WORDING[locale];
  const isCredit = kind === 'credit';
  return {
    content: invoice,
    kind: words.kinds[kind],
    references: [
      { label: words.date, value: formatLongDay(invoice.issueDate, locale) },
      { label: words.dueDate, value: isCredit ? '' : formatLongDay(invoice.dueDate, locale) },
      { label: words.kinds.final, value: invoice.cancels?.number ?? '' },
      { label: words.quote, value: quoteNumber },
    ],
    schedule: [
      { label: words.nature, value: words.services },
      { label: words.completedOn, value: completedOn ? formatLongDay(completedOn, locale) : '' },
    ],
    deductions: depositDeduction(invoice),
    mentions: totals.rates.some(({ rate }) => rate === 5.5 || rate === 10)
      ? [words.reducedRate(quoteNumber)]
      : [],
    closing: closing(invoice),
    clauses: isCredit ? [] : clauses(invoice),
  };
}
