import { allInPrice, isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { givesTime, hasFigure, type Group } from './group';
import { actionsIn, hasIdea } from './mentions';
import { isIncluded, phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { figuresOf, gap, isA, isFigure, says, type Price, type Term } from './term';
import { plainPrice } from './unsaidPrices';

// Up to here, a number with no unit may be a year, or a product's millimetres or watts.
const LARGEST_SIZE = 2100;

/** What a price is for, when the speaker tells fitting from supplies. */
export type Share = 'labour' | 'supplies';

export interface PricedPart {
  price: Price;
  phrase: Phrase;
  share: Share | null;
}

export function shareOf(phrase: Phrase, isLead: boolean): Share | null {
  const { terms, mentions, link } = phrase;
  const actions = actionsIn(mentions);
  // "52 a cubic metre spread" is for the soil too.
  const namesFitting = actions.some(
    ({ idea, term }) =>
      idea === 'fit' && !term.ideas.includes('added') && !isFigure(terms[terms.indexOf(term) - 1], 'price'),
  );
  const isLabour = phraseSays(phrase, 'labour', 'fitOnly') || (!isLead && namesFitting);
  const isSupplies =
    phraseSays(phrase, 'materials', 'supplyOnly') ||
    (hasIdea(actions, 'supply') && !phraseSays(phrase, 'subject'));
  const isForBoth =
    isIncluded(phrase) || link === 'with' || (isSupplies && (isLabour || hasIdea(mentions, 'fit')));
  if (isForBoth) return null;
  return isLabour ? 'labour' : isSupplies ? 'supplies' : null;
}

/** "Tip run 40", « carrelage 12 m² : 650 »: a last number that measures nothing and is near the going rate is a price. */
function barePrice({ group, used, work, measures }: Piece): PricedPart[] {
  const estimate = work ? allInPrice(work) : 0;
  const extent = work ? (quantityOf(measures, work.unit, work.shape)?.value ?? work.usual ?? 1) : 1;
  return group.phrases.flatMap((phrase): PricedPart[] => {
    const [term, previous] = phrase.terms
      .filter((word) => !says(word, 'vat') && !isFigure(word, 'vat'))
      .reverse();
    const value = term?.figure?.type === 'bare' && !used.has(term) ? term.figure.value : 0;
    // « en 200 », « de 1985 »: a size or a year.
    const isSize = says(previous, 'of', 'madeOf', 'indefinite', 'definite') && !phraseSays(phrase, 'lumpSum');
    if (isSize || value < Math.max(15, estimate / 4)) return [];
    const isFee = (work?.unit === 'lot' || isSiteCost(work)) && gap(value, estimate) < 1.4;
    // "rewire 3 bed house 4500", "new boiler 2.5k"
    const isLumpSum =
      gap(value, estimate * extent) < 1 &&
      (/k$/i.test(term?.raw ?? '') || (value > LARGEST_SIZE && value % 10 === 0));
    const isExpected =
      isFee ||
      isLumpSum ||
      phraseSays(phrase, 'lumpSum', 'allIn', 'priced') ||
      (previous
        ? isFigure(previous, 'amount') && value >= 100
        : phrase.link === 'colon' || (phrase.link === 'comma' && value >= 100 && gap(value, estimate) < 0.7));
    return isExpected
      ? [{ price: plainPrice(value), phrase, share: givesTime(phrase) ? 'labour' : null }]
      : [];
  });
}

/** The share that a price is for: said with it, or just before as in « fournitures : 80 € ». */
function shareOfPrice(price: Price, index: number, { phrases, lead }: Group): Share | null {
  const previous = phrases[index - 1];
  const phrase = phrases[index];
  if (!phrase || price.per === 'h' || price.per === 'day') return 'labour';
  const announced = previous && !hasFigure([previous], 'price') ? shareOf(previous, previous === lead) : null;
  // « fournitures et main-d'œuvre 300 € »
  if (previous && announced && [previous.link, phrase.link].includes('and') && !givesTime(previous))
    return null;
  const share =
    shareOf(phrase, phrase === lead) ?? (['none', 'colon', 'comma'].includes(phrase.link) ? announced : null);
  return share ?? (givesTime(phrase) ? 'labour' : null);
}

/** « entre 20 et 25 € le m², mets 22 »: a like figure, with nothing named or measured since the first. */
function isRevision(first: PricedPart, second: PricedPart, phrases: readonly Phrase[]): boolean {
  const since = phrases.slice(phrases.indexOf(first.phrase) + 1, phrases.indexOf(second.phrase) + 1);
  const isTelling = (term: Term) =>
    !isA(term, 'cue', 'everyday') && !isFigure(term, 'price') && !term.ideas.includes('want');
  return (
    gap(first.price.value, second.price.value) < 0.4 &&
    since.every(
      ({ terms, link }) =>
        ['none', 'comma'].includes(link) &&
        !terms.some(isTelling) &&
        !terms.some((term) => says(term, 'theOther', 'purpose')),
    )
  );
}

/** Of several prices, those that name no share are for the other one, unless they are for different sizes. */
function completeShares(parts: readonly PricedPart[], { phrases, lead }: Group): PricedPart[] {
  const [first, second] = parts;
  if (!first) return [];
  if (!second) {
    // « circulateur 245 €, 2 h de main-d'œuvre »
    const isLabourApart = phrases.some(
      (phrase) =>
        phrase !== first.phrase && givesTime(phrase) && phraseSays(phrase, 'labour') && !isIncluded(phrase),
    );
    return [isLabourApart && first.phrase === lead && !first.share ? { ...first, share: 'supplies' } : first];
  }
  const known = parts.find(({ share }) => share)?.share;
  if (!known && parts.length === 2 && isRevision(first, second, phrases))
    return [
      {
        ...first,
        price: { ...first.price, value: second.price.value, per: second.price.per ?? first.price.per },
      },
    ];
  if (!known && (!hasIdea(first.phrase.mentions, 'fit') || hasFigure([second.phrase], 'count', 'bare')))
    return [...parts];
  const isLabour = (part: PricedPart) =>
    known ? known === 'supplies' && !parts.some(({ share }) => share === 'labour') : part === first;
  return parts.map((part) => ({ ...part, share: part.share ?? (isLabour(part) ? 'labour' : 'supplies') }));
}

/** The prices said for a piece of work: one for all of it, one each for fitting and supplies, or one for each size. */
export function pricedParts(piece: Piece): PricedPart[] {
  const { group } = piece;
  const { phrases } = group;
  const said = phrases.flatMap((phrase, index) =>
    figuresOf(phrase.terms, 'price').map((price): PricedPart => ({
      price,
      phrase,
      share: shareOfPrice(price, index, group),
    })),
  );
  const lacksPrice =
    said.length === 0 || (said.length === 1 && (said[0]?.share !== null || phrases.some(givesTime)));
  // « 45 € le m², soit 900 € »
  const isTotal = ({ phrase }: PricedPart) =>
    phraseSays(phrase, 'total') || says(phrases[phrases.indexOf(phrase) - 1]?.terms.at(-1), 'total');
  const parts = [...said, ...(lacksPrice ? barePrice(piece).slice(-1) : [])];
  return completeShares(
    parts.filter(
      (part, index) =>
        index === 0 || !isTotal(part) || (part.share !== null && part.share !== parts[index - 1]?.share),
    ),
    group,
  );
}
