import {
  altered,
  between,
  figuresOf,
  gap,
  isA,
  isArticle,
  isBreak,
  isFigure,
  says,
  type Price,
  type Term,
} from './term';

// Below this, a number with no currency is a count.
const LEAST_PRICE = 15;
// Diameters, thicknesses and widths that products come in.
const USUAL_SIZES = new Set([
  16, 20, 25, 32, 40, 50, 60, 70, 80, 90, 100, 110, 120, 125, 130, 140, 145, 150, 160, 180, 200, 240, 250,
  300, 400, 600, 800, 1000, 1200,
]);

export const plainPrice = (value: number): Price => ({
  type: 'price',
  value,
  per: null,
  includesVat: null,
  item: null,
  mayBeCents: false,
});

const isPrice = (term: Term | undefined) => isFigure(term, 'price');
const isName = (term: Term | undefined) =>
  isA(term, 'thing', 'action', 'unknown') || says(term, 'labour', 'materials');

/** "4 days @ 260 + 140 paint", « et 30 de fournitures » */
function leadsItem(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const following = terms[index + 1];
  const noun = terms.slice(index + 1, index + 4).find((term) => !says(term, 'of', 'purpose', 'definite'));
  const followsPrice =
    says(previous, 'plus', 'and', 'comma', 'next') &&
    between(terms, index - (says(following, 'of') ? 12 : 3), index).some(isPrice);
  const isExplained = isBreak(previous) && says(following, 'purpose');
  if (says(following, 'definite') && !says(following, 'of')) return false;
  return (
    says(noun, 'materials', 'labour') ||
    (followsPrice && isExplained) ||
    ((followsPrice || isExplained) && isA(noun, 'thing', 'action') && !noun?.plural)
  );
}

/** « le tubage 680 et… », "wifi controller 210," but not « en 200 » or « laine 160, 40 m² à 30 € ». */
function endsItem(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const following = terms[index + 1];
  const followsName =
    isA(previous, 'thing', 'action', 'unknown', 'quality', 'state', 'place', 'everyday') ||
    isFigure(previous, 'rating', 'size') ||
    (previous?.raw === '=' && !isFigure(terms[index - 2], 'price', 'bare', 'size', 'amount')) ||
    says(
      previous?.raw === 'another' || says(previous, 'about') ? terms[index - 2] : previous,
      'is',
      'colon',
      'comma',
      'thereIs',
      'purpose',
      'old',
    );
  // "85 fitted", "390 at 10%"
  const isQualified =
    following?.ideas.includes('fit') === true ||
    terms.slice(index + 1, index + 3).some((term) => isFigure(term, 'vat'));
  const startsAnother =
    (isArticle(following) && !says(following, 'of', 'locative')) ||
    says(following, 'subject', 'thereIs', 'everything', 'both', 'vat') ||
    (isA(following, 'action') && !following?.participle) ||
    (isA(following, 'thing') && isFigure(terms[index + 2], 'bare', 'price')) ||
    isFigure(following, 'count');
  const rest = terms.slice(index + 1, index + 12);
  const at = rest.findIndex((term) => isPrice(term) || (isName(term) && !term.participle));
  const isPricedLater = isPrice(rest[at]) && !says(rest[at + 1], 'purpose', 'of');
  return followsName && (isBreak(following) || startsAnother || isQualified) && !isPricedLater;
}

/** « 6 900 »: with no currency after it, the space was taken to part two numbers. */
function joinThousands(terms: readonly Term[]): Term[] {
  const joined: Term[] = [];
  for (const term of terms) {
    const last = joined.at(-1);
    const isSplit =
      last?.figure &&
      /^[1-9]\d?$/.test(last.raw) &&
      /^\d{3}$/.test(term.raw) &&
      term.start === last.end + 1 &&
      isFigure(term, 'bare', 'price');
    if (isSplit)
      joined[joined.length - 1] = altered(last, {
        end: term.end,
        figure: plainPrice(Number(last.raw + term.raw)),
      });
    else joined.push(term);
  }
  return joined;
}

/** "Boiler service 95, magnetic filter 160": items that each end in a number, and not all in a usual size. */
function isPriceList(terms: readonly Term[]): boolean {
  const isEnding = (term: Term, index: number) =>
    isFigure(term, 'bare') && isName(terms[index - 1]) && !terms[index - 1]?.plural && endsItem(terms, index);
  const values = terms
    .filter(isEnding)
    .map(({ figure }) => figure?.value ?? 0)
    .filter((value) => value >= LEAST_PRICE);
  return (
    values.length > 1 && values.some((value) => value > 60 && value % 5 === 0 && !USUAL_SIZES.has(value))
  );
}

/** « salon 30 m², cuisine 18 » is an area, and « paroi 120, receveur 450 € » a width. */
function mayBeSize(terms: readonly Term[], index: number): boolean {
  const value = terms[index]?.figure?.value ?? 0;
  if (isPrice(between(terms, index - 12, index).findLast((term) => isFigure(term, 'price', 'amount'))))
    return false;
  if (isA(terms[index - 1], 'place') && value < 100) return true;
  const isMeasuredNext =
    isFigure(terms[index + 2], 'amount', 'size') && !terms.slice(index + 3, index + 5).some(isName);
  const next = terms
    .slice(index + 1, index + 30)
    .find((term) => isPrice(term) || (isFigure(term, 'bare') && term.value >= LEAST_PRICE));
  return (
    USUAL_SIZES.has(value) &&
    !isA(terms[index - 1], 'action', 'figure') &&
    !says(terms[index - 1], 'purpose') &&
    (isMeasuredNext || isPrice(next))
  );
}

/** Where prices are being given, the next ones need no « euros ». */
export function findUnsaidPrices(said: readonly Term[]): Term[] {
  const isPriced =
    said.some((term, index) => isPrice(term) || says(term, 'exVat') || saysTaxIsIncluded(said, index)) ||
    isPriceList(said);
  const terms = isPriced ? joinThousands(said) : [...said];

  terms.forEach((term, index) => {
    const value = term.figure?.value ?? 0;
    if (!isFigure(term, 'bare') || value < LEAST_PRICE) return;

    if (leadsItem(terms, index) || (isPriced && !mayBeSize(terms, index) && endsItem(terms, index)))
      terms[index] = altered(term, { figure: plainPrice(value) });
  });
  return terms;
}

/** « 250 au lieu de 300 », « 180 € dont 60 de déplacement », « …, total 1 840 € » */
function isNotCharged(terms: readonly Term[], index: number): boolean {
  const lead = between(terms, index - 3, index);
  const earlier = figuresOf(between(terms, index - 40, index), 'price');
  const isSum =
    earlier.length > 1 && earlier.every(({ value }) => value < (terms[index]?.figure?.value ?? 0));
  const opensWithTotal =
    lead.some((term, at) => /^total$/i.test(term.raw) && isBreak(terms[index - lead.length + at - 1])) &&
    !lead.slice(-1).some(isName);
  return (isSum && opensWithTotal) || (lead.some((term) => says(term, 'notCharged')) && lead.some(isPrice));
}

/** « J'avais dit 170 du mètre, mais mets 185 »: only what is charged in the end counts. */
export function dropFormerPrices(said: readonly Term[]): Term[] {
  const terms = [...said];
  const dropped = new Set<Term>();
  said.forEach((term, index) => {
    const former = term.figure;
    if (former?.type !== 'price') return;
    const lead = between(said, index - 4, index);
    if (isNotCharged(said, index)) dropped.add(term);
    if (!lead.some((word) => says(word, 'formerPrice'))) return;
    const ahead = said.slice(index + 1, index + 16);
    const at = ahead.findIndex(
      (word) => isFigure(word, 'price', 'bare') && gap(word.figure?.value ?? 0, former.value) < 0.5,
    );
    const revised = ahead[at]?.figure;
    if (!revised || !ahead.slice(0, at).some((word) => says(word, 'however'))) return;
    const includesVat = (revised.type === 'price' ? revised.includesVat : null) ?? former.includesVat;
    terms[index] = altered(term, {
      end: ahead[at]?.end ?? term.end,
      figure: { ...former, value: revised.value, includesVat },
    });
    for (const reason of ahead.slice(0, at + 1)) dropped.add(reason);
  });
  return terms.filter((term) => !dropped.has(term));
}

/** « TTC », "including the 10% VAT", « TVA 10 % comprise », but not "paint incl. VAT 10". */
function saysTaxIsIncluded(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const term = terms[index];
  if (says(term, 'incVat')) return !isName(previous) || !isFigure(terms[index + 1], 'vat');
  if (!says(term, 'vat')) return false;
  const isWord = (word: Term) => !isFigure(word, 'vat') && !isArticle(word) && !says(word, 'at', 'of');
  return (
    says(between(terms, index - 3, index).findLast(isWord), 'including') ||
    says(terms.slice(index + 1, index + 4).find(isWord), 'included')
  );
}

/** « TTC » said apart from any price, or only after the last one, is said of them all. */
export function shareTaxMark(terms: readonly Term[]): Term[] {
  const marks = figuresOf(terms, 'price').map(({ includesVat }) => includesVat);
  if (marks.length === 0) return [...terms];
  const isSaidApart = terms.some((_, index) => saysTaxIsIncluded(terms, index));
  const closesList =
    marks.at(-1) === true && !marks.includes(false) && !terms.some((term) => says(term, 'exVat'));
  return terms.map((term) =>
    (isSaidApart || closesList) && term.figure?.type === 'price'
      ? altered(term, { figure: { ...term.figure, includesVat: term.figure.includesVat ?? true } })
      : term,
  );
}
