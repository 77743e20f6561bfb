import { isFirmAction } from './mentions';
import { isA, isArticle, isFigure, says, type Term } from './term';
import { isSpelt, type Rule, type Use } from './wordRule';

const isPurchase = (term: Term | undefined) =>
  says(term, 'obtained') ||
  (says(term, 'clientSupplies') && isSpelt(term, /ach[eè]t|command|bought|buy|purchas|order/));

const isAboutWork = (term: Term) =>
  (isFirmAction(term) && !term.participle) ||
  says(term, 'labour', 'fitOnly', 'speaker', 'therefore') ||
  isSpelt(term, /^(je|j|on|i|we)\b/);

const describesGoods = (term: Term) =>
  isA(term, 'thing', 'quality', 'unknown', 'everyday') ||
  isArticle(term) ||
  isFigure(term, 'size', 'rating', 'count') ||
  says(term, 'client', 'pronoun', 'of', 'locative');

/** « il l'a payé 25 € », "they cost her 300" */
const wasPaid = ({ clause, previous }: Use) =>
  (isSpelt(previous, /^payée?s?$/) && says(clause.at(-2), 'clientSupplies')) ||
  (isSpelt(previous, /^(her|him|them)$/) &&
    isSpelt(clause.at(-2), /^cost$/) &&
    !isSpelt(clause.at(-3), /^(will|ll|would|d|to)$/));

/** « elle a acheté le parquet à 25 € le m² », "the client supplies the tiles at 35" */
function followsPurchase({ clause, previous }: Use): boolean {
  const at = clause.findLastIndex(
    (term) => says(term, 'clientSupplies', 'obtained') && !says(term, 'theirs'),
  );
  const since = clause.slice(at + 1);
  if (at < 0 || !says(previous, 'at', 'purpose') || !since.every(describesGoods)) return false;
  if (
    isArticle(since[0]) &&
    !says(since[0], 'locative') &&
    since.some((term) => isA(term, 'thing')) &&
    !says(since[1], 'client')
  )
    return true;
  // In « poser le carrelage acheté par le client à 35 € », the price is the laying's.
  return isPurchase(clause[at]) && !clause.some((term) => isAboutWork(term) || isA(term, 'figure'));
}

/** « un carrelage à 35 € le m² acheté par le client » */
const precedesPurchase = ({ clause, previous, next }: Use) =>
  isPurchase(next) &&
  says(previous, 'at') &&
  clause.some((term) => isA(term, 'thing')) &&
  !clause.some((term) => isAboutWork(term) || isFigure(term, 'amount', 'count'));

/** What the client pays a shop is no price for the work. The draft quotes it among its assumptions. */
export const clientsPrice: Rule = (use) =>
  use.term.figure?.type === 'price' &&
  (wasPaid(use) || followsPurchase(use) || precedesPurchase(use)) && {
    figure: { type: 'otherSum', value: use.term.figure.value },
  };
