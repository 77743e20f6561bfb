import { distance } from 'fastest-levenshtein';
import { withRole, type Figure } from './figures';
import type { Role } from './roles';
import { amountsBeforeDeposit, settledAmounts, sumOfItems } from './sums';
import { proofsOf, type VatProof } from './vatProofs';
import { anyOf } from './words';

type Weights = Partial<Record<Role, number>>;

/** How strongly a label, a payment or a sum speaks for an amount being the total. */
const LABELS: Weights = { due: 4.5, gross: 4, total: 3, balance: 2, subtotal: 0.5 };
const PAYMENTS: Weights = { paid: 2, cash: 1 };
const SUM = 3;
const SUM_OF_ITEMS = 1.5;
const REPEATED = 0.5;

const ENOUGH = 3;
const CERTAIN = 5;
/** Below this confidence, a total that nothing confirms is not offered. */
const LEGIBLE = 0.8;

const WITHOUT_VAT = anyOf(
  'tva non applicable, 293 b, autoliquidation, auto liquidation, exoneration, non assujetti',
);

interface Candidate {
  value: number;
  figures: Figure[];
  proofs: VatProof[];
  label: number;
  payment: number;
  sums: number;
  score: number;
}

const strongest = (weights: Weights, figures: Figure[]): number =>
  Math.max(0, ...figures.map(({ role }) => (role && weights[role]) ?? 0));

function weighAmounts(byRow: Figure[][], allProofs: VatProof[], labels: Weights): Candidate[] {
  const all = byRow.flat();
  const byValue = new Map<number, Figure[]>();
  for (const figure of all.filter(({ value, role }) => value > 0 && role !== 'aside')) {
    byValue.set(figure.value, [...(byValue.get(figure.value) ?? []), figure]);
  }
  const paid = [...settledAmounts(all), ...amountsBeforeDeposit(all)];
  const items = sumOfItems(byRow);

  return [...byValue].map(([value, figures]) => {
    const proofs = proofsOf(value, allProofs);
    const label = strongest(labels, figures);
    const payment = strongest(PAYMENTS, figures);
    const sums =
      (proofs.length > 0 ? SUM : 0) + (paid.includes(value) ? SUM : 0) + (value === items ? SUM_OF_ITEMS : 0);
    const repeated = figures.some(({ row }) => row !== figures[0]?.row) ? REPEATED : 0;
    return { value, figures, proofs, label, payment, sums, score: label + payment + sums + repeated };
  });
}

const isNamed = ({ label, payment }: Candidate): boolean => label + payment >= 1;

/** The amount before tax, or one rate's share, is part of a larger total whatever it is called. */
function isPartOf(part: Candidate, whole: Candidate): boolean {
  if (whole.value <= part.value || part.payment > whole.payment || (isNamed(part) && !isNamed(whole)))
    return false;
  return whole.proofs.some(
    ({ vat, parts }) =>
      part.value + vat === whole.value ||
      (parts.length > 1 && part.proofs.some((own) => parts.includes(own.vat))),
  );
}

/** Nothing confirms it, and it is hard to read or one digit away from what was paid or what the VAT comes to. */
function seemsMisread(
  { value, figures, label, score }: Candidate,
  rivals: Candidate[],
  proofs: VatProof[],
): boolean {
  if (score > label) return false;
  const others = [
    ...rivals.filter(isNamed).map((rival) => rival.value),
    ...proofs.filter(({ slack }) => slack <= 1).map(({ gross }) => gross),
  ];
  return (
    !figures.some(({ clear, confidence }) => clear && confidence >= LEGIBLE) ||
    others.some((other) => distance(String(other), String(value)) === 1)
  );
}

/** With the true total out of the picture, an item's own VAT or the sum before tax still looks right. */
function seemsIncomplete(best: Candidate, rivals: Candidate[], proofs: VatProof[]): boolean {
  if (!isNamed(best)) return rivals.some((rival) => rival.proofs.length > 0);
  const isBase = proofs.some(
    ({ vat, gross, slack }) => vat > 0 && Math.abs(gross - vat - best.value) <= slack && slack > 0,
  );
  return isBase && best.proofs.length === 0 && best.payment === 0;
}

/** The amount that labels, payments and sums agree on; `null` rather than a guess. */
export function readTotal(
  byRow: Figure[][],
  proofs: VatProof[],
  foldedText: string,
): { value: number; figures: Figure[]; sure: boolean } | null {
  const isUntaxed = proofs.length === 0 && WITHOUT_VAT.test(foldedText);
  const candidates = weighAmounts(byRow, proofs, isUntaxed ? { ...LABELS, net: ENOUGH } : LABELS).filter(
    ({ score }) => score >= 2,
  );
  const [best, ...rivals] = candidates
    .filter((part) => !candidates.some((whole) => isPartOf(part, whole)))
    .sort((a, b) => b.score - a.score || b.value - a.value);
  if (
    !best ||
    best.score < ENOUGH ||
    seemsMisread(best, rivals, proofs) ||
    seemsIncomplete(best, rivals, proofs)
  )
    return null;

  const { value, figures, score } = best;
  return { value, figures, sure: score >= CERTAIN && score - (rivals[0]?.score ?? 0) >= 2 };
}
