import { append } from '../lazy';
import { familyOf, isFigure, isPrice, type Mark } from './piece';

/** A mark that may belong to a piece of work. */
export interface Claim {
  mark: Mark;
  chance: number;
}

// A figure goes to the likeliest work even below even odds, down to the first chance. It takes the second for
// work that has a measure of its own to add another work's to it.
const POSSIBLE = 0.08;
const SURE = 0.97;

/** Each work has one price at most. Prices go one to each work first, so that none is lost to a shared one. */
function pricesFor(claims: readonly Claim[][]): (Mark | undefined)[] {
  const bids = claims
    .flatMap((own, work) => own.filter(({ mark }) => isPrice(mark)).map((claim) => ({ work, ...claim })))
    .sort((a, b) => b.chance - a.chance);
  const prices: (Mark | undefined)[] = [];
  const given = new Set<Mark>();
  for (const { mark, chance, work } of bids)
    if (chance > POSSIBLE && !prices[work] && !given.has(mark)) given.add((prices[work] = mark));
  for (const { mark, chance, work } of bids) if (chance > 0.5) prices[work] ??= mark;
  return prices;
}

/** Settles which marks go with which work, from each work's claims. */
export function settleClaims(claims: readonly Claim[][]): Mark[][] {
  const byMark = new Map<Mark, Claim[]>();
  for (const claim of claims.flat()) append(byMark, claim.mark, claim);
  const rivalsOf = (claim: Claim) => byMark.get(claim.mark)?.filter((other) => other !== claim) ?? [];
  const isStrongest = (claim: Claim) => rivalsOf(claim).every(({ chance }) => chance < claim.chance);
  const isShared = (claim: Claim) => rivalsOf(claim).some(({ chance }) => chance > 0.5);
  const prices = pricesFor(claims);

  return claims.map((own, work) => {
    const likely = own.filter(({ chance }) => chance > 0.5);
    const isUpheld = (claim: Claim) => {
      const { mark, chance } = claim;
      if (isPrice(mark)) return mark === prices[work];
      if (!isFigure(mark) || chance < POSSIBLE) return chance > 0.5;
      const alike = likely.filter((other) => other !== claim && familyOf(other.mark) === familyOf(mark));
      if (mark.role === 'vat') return chance > 0.5 && alike.every((other) => other.chance < chance);
      if (chance <= 0.5) return isStrongest(claim) && alike.every((other) => other.mark.role !== mark.role);
      const isOutdone = (other: Claim) =>
        !isShared(other) && !/^[LWm]{2}$/.test(mark.role + other.mark.role.replace(/^m$/, 'run'));
      // « laine 52 m² + membrane 52 m² »
      const isSaidAgain = alike.some(
        (other) => other.mark.value === mark.value && mark.role === 'm2' && other.chance > chance,
      );
      return !isShared(claim) || (!isSaidAgain && (chance > SURE || !alike.some(isOutdone)));
    };
    return own.filter(isUpheld).map(({ mark }) => mark);
  });
}
