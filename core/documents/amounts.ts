import { cents } from '../money/amounts';
import { formatMoney, formatPercent, formatQuantity } from '../money/format';
import { lineTotal, sumOfLines } from '../money/totals';
import { groupByType } from '../quotes/lines';
import type { PrintedLine } from '../records/quoteLine';
import { markup } from './html';
import type { AmountRow, DocumentContent, DocumentModel } from './model';
import { WORDING } from './wording';

export function linesTable({ lines, locale, vatMode }: DocumentContent) {
  const { columns, groups: groupNames } = WORDING[locale];
  const hasVat = vatMode === 'standard';
  const groups = groupByType(lines);

  const row = (line: PrintedLine) => markup`<tr class="line">
    <td class="description">${line.description}</td>
    <td class="qty">${formatQuantity(line.qty, locale)} <span>${line.unit}</span></td>
    <td class="price">${formatMoney(line.unitPrice, locale)}</td>
    ${hasVat && markup`<td class="rate" data-label="${columns.vat}">${formatPercent(line.vatRate, locale)}</td>`}
    <td class="amount">${formatMoney(lineTotal(line), locale)}</td>
  </tr>`;

  const groupHead = ({ type, rows }: (typeof groups)[number]) => markup`<tr class="group">
    <th scope="rowgroup" colspan="${hasVat ? '4' : '3'}">${groupNames[type]}</th>
    <td>${rows.length > 1 && formatMoney(sumOfLines(rows), locale)}</td>
  </tr>`;

  const heads = [columns.description, columns.qty, columns.price, hasVat && columns.vat, columns.total];
  return markup`<table class="lines">
    <thead><tr>${heads.map((head) => head && markup`<th scope="col">${head}</th>`)}</tr></thead>
    ${groups.map((group) => markup`<tbody>${groups.length > 1 && groupHead(group)}${group.rows.map(row)}</tbody>`)}
  </table>`;
}

export const grandTotal = ({ totals, vatMode, locale }: DocumentContent): AmountRow => ({
  label: WORDING[locale][vatMode === 'standard' ? 'totalTtc' : 'totalWithoutVat'],
  amount: totals.ttc,
});

/** The steps from the sum of the lines to the total with tax. */
export function totalRows(content: DocumentContent, deductions: AmountRow[] = []): AmountRow[] {
  const { totals, locale, lines, discountPercent, vatMode } = content;
  const words = WORDING[locale];
  const reductions = [
    { label: words.discount(formatPercent(discountPercent, locale)), amount: totals.discount },
    ...deductions,
  ].filter(({ amount }) => amount !== 0);
  const isExempt = vatMode === 'exempt';
  const subtotal = isExempt ? words.subtotalWithoutVat : words.subtotal;
  const rates = vatMode === 'standard' ? totals.rates : [];
  return [
    ...(reductions.length > 0 ? [{ label: subtotal, amount: sumOfLines(lines) }] : []),
    ...reductions.map(({ label, amount }) => ({ label, amount: cents(-amount) })),
    ...(isExempt ? [] : [{ label: words.totalHt, amount: totals.ht, strong: true }]),
    ...rates.map(({ rate, base, vat }) => ({
      label: words.vatOn(formatPercent(rate, locale), formatMoney(base, locale)),
      amount: vat,
    })),
    ...(rates.length > 1 ? [{ label: words.totalVat, amount: totals.vat, strong: true }] : []),
  ];
}

export function totalsList({ content, deductions, settlement = [] }: DocumentModel) {
  const row = ({ label, amount, strong }: AmountRow, className = strong ? 'strong' : '') =>
    markup`<div class="${className}"><dt>${label}</dt><dd>${formatMoney(amount, content.locale)}</dd></div>`;
  return markup`<dl class="totals">
    ${totalRows(content, deductions).map((step) => row(step))}
    ${row(grandTotal(content), 'grand')}
    ${settlement.map((step) => row(step))}
  </dl>`;
}
