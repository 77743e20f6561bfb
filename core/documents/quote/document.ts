import { formatLongDay } from '../../calendar/format';
import { unitOfLabel } from '../../drafting/units';
import { cents, percentOf, type Cents } from '../../money/amounts';
import { formatMoney, formatPercent } from '../../money/format';
import { depositTotals } from '../../money/totals';
import type { Acceptance, QuoteSnapshot } from '../../records/issuedQuote';
import type { AmountRow, DocumentImages, DocumentModel, Labelled } from '../model';
import { approvalPanels, isForConsumer, withdrawalAnnex } from './approval';
import { QUOTE_WORDING } from './wording';

export function depositRows({
  totals,
  depositPercent,
  locale,
}: Pick<QuoteSnapshot, 'totals' | 'depositPercent' | 'locale'>): AmountRow[] {
  if (depositPercent === 0) return [];
  const words = QUOTE_WORDING[locale];
  const deposit = depositTotals(totals, depositPercent).ttc;
  return [
    { label: words.deposit(formatPercent(depositPercent, locale)), amount: deposit, strong: true },
    { label: words.balance, amount: cents(totals.ttc - deposit) },
  ];
}

/** What the client certifies by signing a quote that has a reduced rate. */
export function certifications({ totals, locale }: QuoteSnapshot): string[] {
  const hasRate = (wanted: number) => totals.rates.some(({ rate }) => rate === wanted);
  return hasRate(10) || hasRate(5.5) ? [QUOTE_WORDING[locale].reducedRate(hasRate(5.5))] : [];
}

function hourlyRates({ lines, vatMode }: QuoteSnapshot): Cents[] {
  const rates = lines
    .filter(({ type, unit }) => type === 'labour' && unitOfLabel(unit) === 'h')
    .map(({ unitPrice, vatRate }) => percentOf(unitPrice, 100 + (vatMode === 'standard' ? vatRate : 0)));
  return [...new Set(rates)].sort((a, b) => a - b);
}

function clauses(snapshot: QuoteSnapshot, acceptance: Acceptance | null): Labelled[] {
  const { locale, business, depositPercent, wasteStatement } = snapshot;
  const words = QUOTE_WORDING[locale];
  const rates = hourlyRates(snapshot).map((rate) => formatMoney(rate, locale));
  const labour = rates.length > 0 ? ` ${words.hourlyRate(rates.join(' / '))}` : '';
  return [
    { label: words.depositTitle, value: depositPercent > 0 ? words.depositText : '' },
    { label: words.offer, value: words.offerText(business.validityDays) + labour },
    { label: words.waste, value: wasteStatement },
    { label: words.guarantees, value: isForConsumer(snapshot) ? words.guaranteesText : '' },
    { label: words.fingerprint, value: acceptance?.contentHash.replace(/.{32}/, '$&\n') ?? '' },
  ];
}

export function quoteDocument(
  snapshot: QuoteSnapshot,
  images: DocumentImages,
  acceptance: Acceptance | null = null,
): DocumentModel {
  const { locale } = snapshot;
  const words = QUOTE_WORDING[locale];
  return {
    content: snapshot,
    kind: words.kind,
    references: [
      { label: words.date, value: formatLongDay(snapshot.issueDate, locale) },
      { label: words.validUntil, value: formatLongDay(snapshot.validUntil, locale) },
    ],
    schedule: [
      { label: words.start, value: snapshot.expectedStart },
      { label: words.duration, value: snapshot.expectedDuration },
    ],
    note: snapshot.note,
    settlement: depositRows(snapshot),
    mentions: certifications(snapshot),
    closing: approvalPanels(snapshot, images, acceptance),
    clauses: clauses(snapshot, acceptance),
    annex: isForConsumer(snapshot) ? withdrawalAnnex(snapshot) : undefined,
  };
}
