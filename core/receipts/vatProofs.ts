import { standsAs, sumOf, type Figure } from './figures';
import { bestOf } from './words';

/** The VAT of one rate, and the amount with tax that it implies, give or take `slack`. */
interface RateLine {
  rate: number;
  vat: number;
  gross: number;
  slack: number;
}

/** A VAT amount that the receipt states, alone or rate by rate, and the total that it belongs to. */
export type VatProof = Omit<RateLine, 'rate'> & { parts: number[] };

/** Mainland France, then Corsica and overseas, then its neighbours. */
const FRENCH_RATES = [20, 10, 5.5, 2.1];
const USUAL_RATES = [...FRENCH_RATES, 13, 8.5, 21, 19, 22, 17, 7, 6, 8.1];
const HIGHEST_RATE = 27;
/** The summary by rate comes last; earlier matches are item lines. */
const MOST_RATE_LINES = 14;

/** Tills that round each item's VAT drift by a cent or two. */
const fitsRate = (base: number, vat: number, rate: number): boolean =>
  Math.abs((base * rate) / 100 - vat) <= (vat < 100 ? 1 : 2.5);

export const isPlausible = (vat: number, total: number): boolean => vat * 100 <= (total - vat) * HIGHEST_RATE;
export const isMoney = ({ role }: Figure): boolean =>
  role !== 'aside' && role !== 'discount' && role !== 'change';

/** base × rate = VAT, on one row, whatever the order of its columns. */
function provenLine(figures: Figure[]): RateLine | undefined {
  const lines = figures.flatMap((tax) => {
    const others = figures.filter((other) => other.x !== tax.x);
    const has = (value: number) => others.some((other) => other.value === value);
    const vat = tax.value;
    return [...(tax.rate ? [tax.rate] : []), ...USUAL_RATES].flatMap((rate) =>
      others
        .flatMap(({ value }) => [value, value - vat])
        .filter((base) => vat > 0 && base > vat && fitsRate(base, vat, rate))
        .map((base) => {
          const isRatePrinted = rate === tax.rate || has(Math.round(rate * 100));
          const signs =
            2 * Number(has(base) && has(base + vat)) +
            Number(isRatePrinted) +
            Number(figures.some((figure) => standsAs(figure, 'vat'))) +
            Number(FRENCH_RATES.includes(rate)) / 2;
          return { rate, vat, gross: base + vat, slack: has(base + vat) ? 0 : 1, signs };
        }),
    );
  });
  return bestOf(
    lines.filter(({ signs }) => signs >= 1.5),
    ({ signs }) => signs,
  );
}

/** « TVA 10 % : 3,27 » gives its base only roughly. */
const impliedLines = (figures: Figure[]): RateLine[] =>
  figures
    .filter(
      (figure) => figure.value > 0 && (figure.role ?? figure.columnRole ?? (figure.rate && 'vat')) === 'vat',
    )
    .flatMap(({ value: vat, rate: printed }) =>
      (printed ? [printed] : FRENCH_RATES.slice(0, 3)).map((rate) => ({
        rate,
        vat,
        gross: vat + (vat * 100) / rate,
        slack: 150 / rate,
        isGuess: !printed,
      })),
    );

/** Every way to add up lines of different rates. */
function combine(lines: (RateLine & { isGuess?: boolean })[]): VatProof[] {
  const distinct = [
    ...new Map(lines.map((line) => [`${line.rate} ${line.vat} ${line.slack}`, line])).values(),
  ];
  const sets = distinct
    .filter(({ isGuess }) => !isGuess)
    .slice(-MOST_RATE_LINES)
    .reduce<RateLine[][]>(
      (found, line) => [
        ...found,
        ...found.filter((set) => set.every(({ rate }) => rate !== line.rate)).map((set) => [...set, line]),
      ],
      [[]],
    );
  return [...sets, ...distinct.filter(({ isGuess }) => isGuess).map((line) => [line])]
    .filter((set) => set.some(({ vat }) => vat > 0))
    .map((set) => ({
      vat: sumOf(set.map(({ vat }) => vat)),
      gross: sumOf(set.map(({ gross }) => gross)),
      slack: sumOf(set.map(({ slack }) => slack)),
      parts: set.map(({ vat }) => vat),
    }));
}

function linesOnRow(figures: Figure[]): RateLine[] {
  const proven = provenLine(figures);
  if (proven) return [proven];
  const isUntaxed = figures.some(
    (figure) => figure.rate === 0 || (figure.value === 0 && standsAs(figure, 'vat')),
  );
  const gross = figures.find(({ value }) => value > 0)?.value;
  return isUntaxed && gross ? [{ rate: 0, vat: 0, gross, slack: 0 }] : impliedLines(figures);
}

/** Before tax + VAT = total, where the receipt names both. */
function namedSums(figures: Figure[]): VatProof[] {
  const bases = figures.filter(
    (figure) => standsAs(figure, 'net') || figure.role === 'subtotal' || figure.role === 'total',
  );
  return figures
    .filter((figure) => standsAs(figure, 'vat'))
    .flatMap((tax) =>
      bases
        .filter((base) => (base.role && tax.role ? Math.abs(base.row - tax.row) <= 8 : base.row === tax.row))
        .filter((base) => isPlausible(tax.value, base.value + tax.value))
        .map((base) => ({ vat: tax.value, gross: base.value + tax.value, slack: 0, parts: [tax.value] })),
    );
}

export function findVatProofs(byRow: Figure[][]): VatProof[] {
  const money = byRow.map((figures) => figures.filter(isMoney).slice(-8));
  return [...namedSums(money.flat()), ...combine(money.flatMap(linesOnRow))];
}

export const proofsOf = (total: number, proofs: VatProof[]): VatProof[] =>
  proofs.filter(({ gross, slack }) => Math.abs(gross - total) <= slack);
