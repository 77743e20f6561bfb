import { distance } from 'fastest-levenshtein';
import { withRole, type Figure } from './figures';
import type { Role } from './roles';
import { weigh } from './scoring';
import { amountsAfterDiscount, amountsBeforeDeposit, settledAmounts, sumsOfItems } from './sums';
import type { Found } from './types';
import { isExact, proofsOf, type VatProof } from './vatProofs';
import { anyOf } from './words';

type Weights = Partial<Record<Role, number>>;

/** How strongly a label, a payment or a sum speaks for an amount being the total. */
const LABELS: Weights = { due: 4.5, gross: 4, total: 3, balance: 2, subtotal: 0.5 };
const PAYMENTS: Weights = { paid: 2, cash: 1 };
const SUM = 3;
const ROUGH_SUM = 2;
const REPEATED = 0.5;

const ENOUGH = 3;
const CERTAIN = 5;
const CLEAR_LEAD = 2;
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
  /** A label or a payment points to it. */
  named: boolean;
  score: number;
}

/** What the receipt's own arithmetic comes to, to the cent. */
interface Sums {
  taxed: number[];
  paid: number[];
  items: number[];
}

const strongest = (weights: Weights, figures: Figure[]): number =>
  figures.reduce((most, { role }) => Math.max(most, (role && weights[role]) ?? 0), 0);

function weighAmounts(all: Figure[], allProofs: VatProof[], sums: Sums, labels: Weights): Candidate[] {
  const byValue = new Map<number, Figure[]>();
  for (const figure of all.filter(({ value, role }) => value > 0 && role !== 'aside')) {
    byValue.set(figure.value, [...(byValue.get(figure.value) ?? []), figure]);
  }

  return [...byValue].map(([value, figures]) => {
    const proofs = proofsOf(value, allProofs);
    const label = strongest(labels, figures);
    const payment = strongest(PAYMENTS, figures);
    const arithmetic = weigh([
      [proofs.length > 0, proofs.some(isExact) ? SUM : ROUGH_SUM],
      [sums.paid.includes(value), SUM],
      [sums.items.includes(value), ROUGH_SUM],
      [figures.some(({ row }) => row !== figures[0]?.row), REPEATED],
    ]);
    return {
      value,
      figures,
      proofs,
      label,
      payment,
      named: label + payment >= 1,
      score: label + payment + arithmetic,
    };
  });
}

/** The amount before tax, or one rate's share, is part of a larger total whatever it is called. */
function isPartOf(part: Candidate, whole: Candidate): boolean {
  if (whole.value <= part.value || part.payment > whole.payment || (part.named && !whole.named)) return false;
  return whole.proofs.some(
    ({ vat, parts }) =>
      part.value + vat === whole.value ||
      (parts.length > 1 && part.proofs.some((own) => parts.includes(own.vat))),
  );
}

/** VAT comes on top of it, even if the total with tax is misread or out of the picture. */
const isBeforeTax = ({ value, proofs: own, payment }: Candidate, proofs: VatProof[]): boolean =>
  own.length === 0 &&
  payment === 0 &&
  proofs.some(
    ({ vat, gross, slack, assumed }) => !assumed && vat > 0 && Math.abs(gross - vat - value) <= slack,
  );

/** Nothing confirms it, and it is hard to read or one digit away from what was paid or from a sum. */
function seemsMisread(
  { value, figures, payment, proofs }: Candidate,
  rivals: Candidate[],
  sums: Sums,
): boolean {
  const computed = [...sums.taxed, ...sums.paid, ...sums.items];
  if (payment > 0 || proofs.some(isExact) || computed.includes(value)) return false;
  const digits = String(value);
  const isLegible =
    proofs.length > 0 || figures.some(({ clear, confidence }) => clear && confidence >= LEGIBLE);
  return (
    !isLegible ||
    [...computed, ...rivals.map((rival) => rival.value)]
      .map(String)
      .some((other) => other.length === digits.length && distance(other, digits) === 1)
  );
}

/** The amount that labels, payments and sums agree on; `null` rather than a guess. */
export function readTotal(
  byRow: Figure[][],
  proofs: VatProof[],
  foldedText: string,
): (Found<number> & { figures: Figure[] }) | null {
  const all = byRow.flat();
  const sums = {
    taxed: proofs.filter((proof) => isExact(proof) && !proof.assumed).map(({ gross }) => gross),
    paid: [...settledAmounts(all), ...amountsBeforeDeposit(all), ...amountsAfterDiscount(all)],
    items: sumsOfItems(byRow),
  };
  const labels = proofs.length === 0 && WITHOUT_VAT.test(foldedText) ? { ...LABELS, net: ENOUGH } : LABELS;
  const candidates = weighAmounts(all, proofs, sums, labels).filter(({ score }) => score >= ROUGH_SUM);
  const [best, ...rivals] = candidates
    .filter((part) => !isBeforeTax(part, proofs) && !candidates.some((whole) => isPartOf(part, whole)))
    .sort((a, b) => b.score - a.score || b.value - a.value);
  if (!best || best.score < ENOUGH || seemsMisread(best, rivals, sums)) return null;

  const { value, figures, score, named, label } = best;
  const larger = all.filter(
    (other) => other.clear && other.value > value && other.role !== 'aside' && other.role !== 'cash',
  );
  const isOutdone = withRole(larger, 'due', 'gross').length > 0;
  // When the total is misread or out of the picture, one item, one rate or one payment adds up too.
  if ((!named && larger.length > 0) || (label < ENOUGH && isOutdone)) return null;
  return {
    value,
    figures,
    sure: score >= CERTAIN && score - (rivals[0]?.score ?? 0) >= CLEAR_LEAD && !isOutdone,
  };
}
