import type { Instant } from '../calendar/days';
import { cents, thousandths, type VatRate } from '../money/amounts';
import { computeTotals, type Totals, type VatMode } from '../money/totals';
import type { Business } from '../records/business';
import type { Quote, QuoteContent, QuoteProgress } from '../records/quote';
import type { QuoteLine } from '../records/quoteLine';
import type { Locale } from '../text/locale';

export const UNISSUED: QuoteProgress = {
  number: null,
  status: 'draft',
  issueDate: null,
  validUntil: null,
  publicToken: null,
  sentAt: null,
  viewedAt: null,
  acceptedAt: null,
  declinedAt: null,
  lastFollowUpAt: null,
  history: [],
};

export const blankQuote = (id: string, locale: Locale, now: Instant): Quote => ({
  id,
  createdAt: now,
  generationId: null,
  clientId: null,
  recipient: null,
  title: '',
  locale,
  vatMode: null,
  lines: [],
  totals: computeTotals([]),
  transcript: '',
  photoKeys: [],
  photoFindings: [],
  assumptions: [],
  questions: [],
  reviewed: false,
  siteAddress: '',
  expectedStart: '',
  expectedDuration: '',
  discountPercent: 0,
  depositPercent: 0,
  wasteStatement: '',
  note: '',
  ...UNISSUED,
});

export const blankLine = (id: string, vatRate: VatRate): QuoteLine => ({
  id,
  type: 'service',
  description: '',
  qty: thousandths(1000),
  unit: 'u',
  unitPrice: cents(0),
  vatRate,
  catalogItemId: null,
  aiGenerated: false,
  priceOrigin: 'manual',
  priceBookKey: null,
  sourceWords: '',
  workings: '',
  assumption: '',
});

/** A copy of an AI draft must be reviewed in its turn. */
export const copyAsDraft = (quote: Quote, id: string, now: Instant): Quote => ({
  ...quote,
  ...UNISSUED,
  id,
  createdAt: now,
  questions: [],
  reviewed: false,
});

type VatSettings = Pick<Business, 'vatMode'>;

export const vatModeOf = (quote: Pick<QuoteContent, 'vatMode'>, business: VatSettings): VatMode =>
  business.vatMode === 'exempt' ? 'exempt' : (quote.vatMode ?? business.vatMode);

export const quoteTotals = (
  quote: Pick<QuoteContent, 'lines' | 'discountPercent' | 'vatMode'>,
  business: VatSettings,
): Totals =>
  computeTotals(quote.lines, { discountPercent: quote.discountPercent, vatMode: vatModeOf(quote, business) });

export const isPreparedByAi = (quote: Quote): boolean =>
  quote.generationId !== null || quote.lines.some((line) => line.aiGenerated);
