import type { Day } from '../../calendar/days';
import { formatDay, formatLongDay } from '../../calendar/format';
import { cents } from '../../money/amounts';
import { formatMoney } from '../../money/format';
import type { Invoice } from '../../records/invoice';
import { unbroken } from '../../text/phrases';
import { facts, panel, paragraphs } from '../blocks';
import { markup } from '../html';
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

const demand = (sentence: string) => markup`<p class="demand">${sentence}</p>`;

function closing({ locale, cancels, totals, issueDate, dueDate, payableFrom, business, number }: Invoice) {
  const words = INVOICE_WORDING[locale];
  const day = (value: Day) => unbroken(formatLongDay(value, locale));
  if (cancels)
    return panel(words.cancellation, [
      demand(words.cancels(cancels.number, day(cancels.issueDate))),
      paragraphs([words.refund]),
    ]);
  return panel(words.payment, [
    demand(words.payBy(formatMoney(totals.ttc, locale), day(dueDate))),
    paragraphs([payableFrom !== null && payableFrom > issueDate && words.notBefore(day(payableFrom))]),
    facts('facts', [
      { label: 'IBAN', value: business.iban.replace(/.{4}(?=.)/g, '$& ') },
      { label: 'BIC', value: business.bic },
      { label: words.reference, value: number },
    ]),
  ]);
}

function mentions({ locale, totals, deposit, quoteNumber }: Invoice): string[] {
  const words = INVOICE_WORDING[locale];
  const money = (amount: number) => formatMoney(cents(amount), locale);
  return [
    deposit ? words.afterDeposit(money(totals.ttc + deposit.ttc), money(deposit.ttc)) : '',
    totals.rates.some(({ rate }) => rate === 5.5 || rate === 10) ? words.reducedRate(quoteNumber) : '',
  ];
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
  const { locale, kind, completedOn, quoteNumber } = invoice;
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
    mentions: mentions(invoice),
    closing: closing(invoice),
    clauses: isCredit ? [] : clauses(invoice),
    asksNoPayment: isCredit,
  };
}
