import { fold } from '../text/search';
import { withRole, type Figure } from './figures';
import { roleOf } from './roles';
import type { Row } from './rows';
import { bestOf, sumOf } from './scoring';
import type { Found } from './types';
import { isMoney, isPlausible, proofsOf, type VatProof } from './vatProofs';

const LEGIBLE = 0.9;

/** The VAT that the receipt states for its total. It is never worked out from a rate. */
export function readVat(
  total: number,
  proofs: VatProof[],
  figures: Figure[],
  rows: Row[],
): Found<number> | null {
  const proof = bestOf(proofsOf(total, proofs), ({ vat, slack }) => (vat > 0 ? -slack : -Infinity));
  const stated = withRole(figures, 'vat').filter(({ value }) => value > 0 && isPlausible(value, total));
  if (proof && (proof.vat > 0 || stated.length === 0)) return { value: proof.vat, sure: true };

  // Its label or its decimal point was misread, yet it is what separates the two totals.
  const differences = withRole(figures, 'net')
    .map(({ value }) => total - value)
    .filter((vat) => vat > 0 && isPlausible(vat, total));
  const vatRows = rows
    .filter(({ text }) => roleOf(fold(text)) === 'vat')
    .flatMap(({ text }) => text.split(/\D+/).map(Number));
  const printed = [
    ...figures.filter(isMoney).map(({ value }) => value),
    ...vatRows,
    sumOf(stated.map(({ value }) => value)),
  ];
  const difference = differences.find((vat) => printed.includes(vat));
  if (difference) return { value: difference, sure: false };

  // A lone « dont TVA » over several rates can be checked against nothing.
  const overall = stated
    .filter(
      ({ rate, clear, confidence, row }) =>
        rate === null &&
        clear &&
        confidence > LEGIBLE &&
        figures.filter((other) => other.row === row).length === 1,
    )
    .pop();
  const isLargest = overall && stated.every(({ value }) => value <= overall.value);
  return isLargest && differences.length === 0 && overall.value <= total / 6 + 1
    ? { value: overall.value, sure: false }
    : null;
}
