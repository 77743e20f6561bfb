import { LIMITS } from '../limits';
import { cents, percentOf, shareOf, sumCents, type Cents, type Thousandths } from './amounts';

export const VAT_MODES = ['standard', 'exempt', 'reverseCharge'] as const;
export type VatMode = (typeof VAT_MODES)[number];

export interface PricedLine {
  qty: Thousandths;
  unitPrice: Cents;
  vatRate: number;
}

export interface RateTotal {
  rate: number;
  /** After the discount. */
  base: Cents;
  vat: Cents;
}

export interface Totals {
  /** The sum of the lines is `ht + discount`. */
  discount: Cents;
  ht: Cents;
  vat: Cents;
  ttc: Cents;
  /** Lowest rate first. */
  rates: RateTotal[];
}

export const lineTotal = (line: Pick<PricedLine, 'qty' | 'unitPrice'>): Cents =>
  shareOf(line.unitPrice, line.qty, 1000);

export const sumOfLines = (lines: readonly PricedLine[]): Cents => sumCents(lines.map(lineTotal));

/** Neither a discount nor the lack of VAT may hide an amount that no record can hold. */
export const isPastLimit = ({ ht, discount, ttc }: Totals): boolean =>
  Math.max(ttc, ht + discount) > LIMITS.amountCents;

export function totalsOfRates(rates: RateTotal[], discount: Cents = cents(0)): Totals {
  const ht = sumCents(rates.map(({ base }) => base));
  const vat = sumCents(rates.map((rate) => rate.vat));
  return { discount, ht, vat, ttc: cents(ht + vat), rates };
}

/** The one calculation behind every screen, document and export. Discount and VAT round once per rate. */
export function computeTotals(
  lines: readonly PricedLine[],
  { discountPercent = 0, vatMode = 'standard' }: { discountPercent?: number; vatMode?: VatMode } = {},
): Totals {
  const grossByRate = new Map<number, Cents>();
  for (const line of lines) {
    const rate = vatMode === 'standard' ? line.vatRate : 0;
    grossByRate.set(rate, cents((grossByRate.get(rate) ?? 0) + lineTotal(line)));
  }
  const groups = [...grossByRate]
    .sort(([a], [b]) => a - b)
    .map(([rate, gross]) => ({ rate, gross, discount: percentOf(gross, discountPercent) }));
  const rates = groups.map(({ rate, gross, discount }) => {
    const base = cents(gross - discount);
    return { rate, base, vat: percentOf(base, rate) };
  });
  return totalsOfRates(rates, sumCents(groups.map(({ discount }) => discount)));
}

/** A deposit takes its share of each rate's base, so that its invoice shows the amount that the quote asked for. */
export const depositTotals = ({ rates }: Totals, percent: number): Totals =>
  totalsOfRates(
    rates.map(({ rate, base }) => {
      const share = percentOf(base, percent);
      return { rate, base: share, vat: percentOf(share, rate) };
    }),
  );
