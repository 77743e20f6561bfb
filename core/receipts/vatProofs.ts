import { FRENCH_RATES, USUAL_RATES } from './amounts';
import { standsAs, type Figure } from './figures';
import { bestOf, sumOf, weigh } from './scoring';

/** A VAT amount that the receipt states, and the total that it implies, give or take `slack`. */
export interface VatProof {
  vat: number;
  gross: number;
  slack: number;
  /** The VAT of each rate. */
  parts: number[];
  /** Its rate or its base is a guess: it can confirm a total, but says nothing against one. */
  assumed: boolean;
}

type RateLine = Omit<VatProof, 'parts'> & { rate: number };

const HIGHEST_RATE = 27;
/** The summary comes last; earlier matches are item lines. */
const MOST_RATE_LINES = 14;
const MOST_COLUMNS = 8;
const SUMMARY_ROWS = 8;

/** Tills that round each item's VAT drift by a cent or two. */
const fitsRate = (base: number, vat: number, rate: number): boolean =>
  Math.abs((base * rate) / 100 - vat) <= (vat < 100 ? 1 : 2.5);

export const isPlausible = (vat: number, total: number): boolean => vat * 100 <= (total - vat) * HIGHEST_RATE;
export const isMoney = ({ role }: Figure): boolean =>
  role !== 'aside' && role !== 'discount' && role !== 'change';
export const isExact = ({ slack, parts }: VatProof): boolean => slack <= parts.length;

/** base × rate = VAT, on one row, whatever the order of its columns. */
function provenLine(figures: Figure[]): RateLine | undefined {
  const isVatRow = figures.some((figure) => standsAs(figure, 'vat'));
  const lines = figures.flatMap(({ value: vat, x, rate: printedRate }) => {
    const others = figures.filter((other) => other.x !== x).map(({ value }) => value);
    return [...(printedRate ? [printedRate] : []), ...USUAL_RATES].flatMap((rate) =>
      others
        .flatMap((value) => [value, value - vat])
        .filter((base) => vat > 0 && base > vat && fitsRate(base, vat, rate))
        .map((base) => {
          const hasGross = others.includes(base + vat);
          const evidence = weigh([
            [hasGross && others.includes(base), 2],
            [rate === printedRate || others.includes(Math.round(rate * 100)), 1],
            [isVatRow, 1],
            [FRENCH_RATES.includes(rate), 0.5],
          ]);
          return { rate, vat, gross: base + vat, slack: hasGross ? 0 : 1, assumed: false, evidence };
        }),
    );
  });
  return bestOf(
    lines.filter(({ evidence }) => evidence >= 1.5),
    ({ evidence }) => evidence,
  );
}

/** « TVA 10 % : 3,27 » gives its base only roughly. */
const impliedLines = (figures: Figure[]): RateLine[] =>
  figures.flatMap(({ value: vat, rate: printed, role, columnRole }) => {
    const isVat = (role ?? columnRole) === 'vat';
    if (vat === 0 || !(isVat || (printed && !role && !columnRole))) return [];
    return (printed ? [printed] : FRENCH_RATES).map((rate) => ({
      rate,
      vat,
      gross: vat + (vat * 100) / rate,
      slack: 150 / rate,
      assumed: !printed || role !== 'vat',
    }));
  });

function linesOnRow(figures: Figure[]): RateLine[] {
  const proven = provenLine(figures);
  if (proven) return [proven];
  const isUntaxed = figures.some(
    (figure) => figure.rate === 0 || (figure.value === 0 && standsAs(figure, 'vat')),
  );
  const gross = figures.find(({ value }) => value > 0)?.value;
  return isUntaxed && gross ? [{ rate: 0, vat: 0, gross, slack: 0, assumed: true }] : impliedLines(figures);
}

/** Every way to add up lines of different rates. */
function combine(lines: RateLine[]): VatProof[] {
  const distinct = [
    ...new Map(lines.map((line) => [`${line.rate} ${line.vat} ${line.slack}`, line])).values(),
  ];
  let sets: RateLine[][] = [[]];
  for (const line of distinct.slice(-MOST_RATE_LINES)) {
    const open = sets.filter((set) =>
      set.every(
        ({ rate, vat, assumed }) => rate !== line.rate && !(vat === line.vat && (assumed || line.assumed)),
      ),
    );
    sets = [...sets, ...open.map((set) => [...set, line])];
  }
  return sets
    .map((set) => ({
      vat: sumOf(set.map(({ vat }) => vat)),
      gross: sumOf(set.map(({ gross }) => gross)),
      slack: sumOf(set.map(({ slack }) => slack)),
      parts: set.map(({ vat }) => vat),
      assumed: set.some(({ assumed }) => assumed),
    }))
    .filter(({ vat }) => vat > 0);
}

/** Before tax + VAT = total, where the receipt names both. */
function namedSums(figures: Figure[]): VatProof[] {
  const bases = figures.filter(
    (figure) => standsAs(figure, 'net') || figure.role === 'subtotal' || figure.role === 'total',
  );
  return figures
    .filter((figure) => standsAs(figure, 'vat'))
    .flatMap(({ value: vat, role, row }) =>
      bases
        .filter(
          (base) =>
            Math.abs(base.row - row) <= (base.role && role ? SUMMARY_ROWS : 0) &&
            isPlausible(vat, base.value + vat),
        )
        .map((base) => ({
          vat,
          gross: base.value + vat,
          slack: 0,
          parts: [vat],
          assumed: base.role !== 'net',
        })),
    );
}

export function findVatProofs(byRow: Figure[][]): VatProof[] {
  const money = byRow.map((figures) => figures.filter(isMoney).slice(-MOST_COLUMNS));
  return [...namedSums(money.flat()), ...combine(money.flatMap(linesOnRow))];
}

export const proofsOf = (total: number, proofs: VatProof[]): VatProof[] =>
  proofs.filter(({ gross, slack }) => Math.abs(gross - total) <= slack);
