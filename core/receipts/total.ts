import { distance } from 'fastest-levenshtein';
import { sumOf, withRole, type Figure } from './figures';
import type { Role } from './roles';
import { proofsOf, type VatProof } from './vat';

/** How strongly a label, a column heading, a payment or a sum speaks for an amount being the total. */
const LABEL_WEIGHTS: Partial<Record<Role, number>> = {
  due: 4.5,
  gross: 4,
  total: 3,
  balance: 2,
  subtotal: 0.5,
};
const COLUMN_WEIGHTS: Partial<Record<Role, number>> = { due: 4, gross: 1 };
const PAYMENT_WEIGHTS: Partial<Record<Role, number>> = { paid: 2, cash: 1 };
const SUM_WEIGHT = 3;
const ITEMS_WEIGHT = 1.5;
const ENOUGH = 3;
const CERTAIN = 5;
/** Below this, a total that nothing confirms is not offered. */
const LEGIBLE = 0.6;

interface Candidate {
  value: number;
  figures: Figure[];
  label: number;
  /** The weight of the sums that come to it. */
  sums: number;
  score: number;
}

const strongest = (weights: Partial<Record<Role, number>>, roles: (Role | null)[]): number =>
  Math.max(0, ...roles.map((role) => (role && weights[role]) ?? 0));

/** Tendered − change, for one payment or for all of them together. */
function settledAmounts(figures: Figure[]): number[] {
  const payments = [
    ...new Map(withRole(figures, 'cash', 'paid').map(({ row, value }) => [row, value])).values(),
  ];
  const changes = withRole(figures, 'change').map(({ value }) => value);
  const together = payments.filter(Boolean).length > 1 ? [sumOf(payments)] : [];
  if (changes.length === 0) return together;
  return [...payments, ...together].flatMap((tendered) => changes.map((change) => tendered - change));
}

/** Deposit + what is left to pay. */
const amountsBeforeDeposit = (figures: Figure[]): number[] =>
  withRole(figures, 'deposit')
    .filter(({ value }) => value > 0)
    .flatMap((deposit) => withRole(figures, 'due', 'balance').map(({ value }) => value + deposit.value));

/** What the last amounts of the rows above the first total come to. */
function sumOfItems(byRow: Figure[][]): number {
  const lasts = byRow.flatMap((figures) =>
    figures.filter(({ x }) => x === figures[figures.length - 1]?.x).slice(0, 1),
  );
  const end = lasts.findIndex(({ role }) => role && role in LABEL_WEIGHTS);
  const items = lasts.slice(0, Math.max(0, end)).filter(({ role }) => !role || role === 'discount');
  return sumOf(items.map(({ value, negative, role }) => (negative || role ? -value : value)));
}

function rankCandidates(byRow: Figure[][], proofs: VatProof[]): Candidate[] {
  const all = byRow.flat();
  const byValue = new Map<number, Figure[]>();
  for (const figure of all.filter(({ value, role }) => value > 0 && role !== 'aside')) {
    byValue.set(figure.value, [...(byValue.get(figure.value) ?? []), figure]);
  }
  const settled = settledAmounts(all);
  const beforeDeposit = amountsBeforeDeposit(all);
  const items = sumOfItems(byRow);

  const candidates = [...byValue].map(([value, figures]) => {
    const roles = figures.map(({ role }) => role);
    const label = Math.max(
      strongest(LABEL_WEIGHTS, roles),
      strongest(
        COLUMN_WEIGHTS,
        figures.map(({ role, columnRole }) => (role ? null : columnRole)),
      ),
    );
    const taxed = proofsOf(value, proofs);
    const sums =
      SUM_WEIGHT *
        [taxed.length > 0, settled.includes(value), beforeDeposit.includes(value)].filter(Boolean).length +
      (value === items ? ITEMS_WEIGHT : 0);
    const isRepeated = new Set(figures.map(({ row }) => row)).size > 1;
    return {
      value,
      figures,
      label,
      sums,
      taxed,
      score: label + sums + strongest(PAYMENT_WEIGHTS, roles) + Number(isRepeated) / 2,
    };
  });

  // The amount before tax, or one rate's share, is part of a larger total whatever it is called.
  const wholes = candidates.filter(({ score }) => score > SUM_WEIGHT + 1 || score === SUM_WEIGHT);
  const isPart = ({ value, taxed, label }: (typeof candidates)[number]) =>
    wholes.some(
      (whole) =>
        whole.value > value &&
        (whole.label >= ENOUGH || label < ENOUGH) &&
        whole.taxed.some(
          ({ vat, parts }) =>
            (value + vat === whole.value && taxed.every((own) => own.vat !== vat)) ||
            (parts.length > 1 && taxed.some((own) => parts.includes(own.vat))),
        ),
    );
  return candidates
    .filter((candidate) => candidate.score > 0 && !isPart(candidate))
    .sort((a, b) => b.score - a.score || b.value - a.value);
}

const looksAlike = (a: number, b: number): boolean => distance(String(a), String(b)) === 1;

/** The amount that labels, payments and sums agree on; `null` rather than a guess. */
export function readTotal(
  byRow: Figure[][],
  proofs: VatProof[],
): { value: number; figures: Figure[]; sure: boolean } | null {
  const [best, ...rivals] = rankCandidates(byRow, proofs);
  if (!best || best.score < ENOUGH) return null;

  const { value, figures, label, sums, score } = best;
  if (sums === 0) {
    const isLegible =
      score > label || figures.some(({ clear, confidence }) => clear && confidence >= LEGIBLE);
    const isMisread =
      score - label < 1 &&
      [
        ...rivals.filter((rival) => rival.score >= 2).map((rival) => rival.value),
        ...proofs.filter(({ slack, vat }) => slack <= 1 && vat > 0).map(({ gross }) => gross),
      ].some((other) => looksAlike(other, value));
    if (!isLegible || isMisread) return null;
  }
  // An item's own VAT adds up too, on a page whose total is out of the picture.
  const isNamed = label > 1 || withRole(figures, 'paid', 'cash').length > 0;
  if (
    !isNamed &&
    byRow.flat().some((other) => other.clear && !other.role && other.value > value && other.value !== 2000)
  )
    return null;

  return { value, figures, sure: score >= CERTAIN && score - (rivals[0]?.score ?? 0) >= 2 };
}
