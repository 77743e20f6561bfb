import type { Locale } from '../../text/locale';
import { spellFigure } from './figures';
import { between, gap, isA, isArticle, isFigure, says, type Figure, type Scalar, type Term } from './term';

// How far a speaker goes, in terms, before giving the right value, and how far back the wrong one may be.
const AHEAD = 9;
const BEHIND = 16;

function correctSides(sides: readonly Scalar[], right: Scalar): Scalar[] {
  const distance = (side: Scalar) =>
    right.axis && (side.axis ?? (side === sides[1] && 'width')) === right.axis
      ? -1
      : gap(side.value, right.value);
  const wrong = sides.reduce((best, side) => (distance(side) <= distance(best) ? side : best));
  return sides.map((side) =>
    side === wrong
      ? { value: right.value, unit: right.unit ?? side.unit, axis: side.axis ?? right.axis }
      : side,
  );
}

/** The wrong figure with the right one's value, or `null` if the two are not about the same thing. */
function corrected(wrong: Figure, right: Figure): Figure | null {
  const { value } = right;
  if (wrong.type === 'size') {
    const [side, ...others] =
      right.type === 'size' ? right.sides : right.type === 'bare' ? [{ value, unit: null, axis: null }] : [];
    if (!side) return null;
    if (others.length > 0)
      return {
        ...wrong,
        value,
        sides: [side, ...others].map((said, index) => ({
          ...said,
          unit: said.unit ?? wrong.sides[index]?.unit ?? null,
        })),
      };
    const isOtherAxis = side.axis && wrong.sides.every(({ axis }) => axis && axis !== side.axis);
    const isFar = right.type === 'bare' && wrong.sides.every((said) => gap(said.value, value) > 1.2);
    return isOtherAxis || isFar ? null : { ...wrong, value, sides: correctSides(wrong.sides, side) };
  }
  if (wrong.type === 'price' && right.type === 'price') {
    return { ...right, per: right.per ?? wrong.per, includesVat: right.includesVat ?? wrong.includesVat };
  }
  if (wrong.type === 'count' && right.type === 'count' && isA(right.noun ?? undefined, 'thing')) {
    return right.noun?.ideas[0] === wrong.noun?.ideas[0] || !wrong.noun ? { ...wrong, value } : null;
  }
  if (right.type === 'bare' || (right.type === 'count' && !isA(right.noun ?? undefined, 'thing'))) {
    return gap(wrong.value, value) < 1.2 ? { ...wrong, value } : null;
  }
  if (wrong.type === 'bare') return gap(wrong.value, value) < 0.7 ? right : null;
  const unitOf = (figure: Figure) => ('unit' in figure ? figure.unit?.replace('day', 'h') : null);
  return wrong.type === right.type && unitOf(wrong) === unitOf(right) ? right : null;
}

/** English "no" corrects only before a figure or beside another hesitation; elsewhere it negates. */
function isCorrection(terms: readonly Term[], index: number): boolean {
  const [previous, term, following] = [terms[index - 1], terms[index], terms[index + 1]];
  if (says(term, 'correction'))
    return !says(previous, 'and') && !(term?.raw === 'non' && isA(following, 'state', 'unknown'));
  if (says(term, 'filler'))
    return (
      isFigure(following, 'bare') ||
      (following?.figure?.type === 'count' && following.figure.noun?.spelling === previous?.spelling) ||
      (isFigure(following, 'amount', 'price') && isFigure(previous, 'amount', 'price'))
    );
  if (term?.raw.toLowerCase() !== 'no') return false;
  const saysBetter =
    terms.slice(index + 1, index + 4).find((word) => !isA(word, 'everyday') && !says(word, 'about'))?.kind ===
    'figure';
  return (
    saysBetter || says(following, 'correction', 'thereIs', 'subject', 'comma') || says(previous, 'correction')
  );
}

function correctFigure(terms: Term[], index: number, dropped: Set<Term>, language: Locale): boolean {
  const behind = between(terms, index - BEHIND, index)
    .filter((term) => !dropped.has(term))
    .reverse();
  const ahead = terms.slice(index + 1, index + 1 + AHEAD);
  // « non, ils ont deux voitures, cinq sur cinq »: a reason can come first.
  const figures = ahead.filter(({ figure }) => figure);
  const isReason =
    (figures[0]?.figure?.type === 'bare' || figures[0]?.figure?.type === 'count') &&
    isA(ahead[ahead.indexOf(figures[0]) + 1], 'everyday', 'unknown') &&
    ahead[ahead.indexOf(figures[0]) + 1]?.plural;
  const right = figures[isReason ? 1 : 0];
  if (!right?.figure) return false;
  const aside = ahead.slice(0, ahead.indexOf(right));
  const isNewSubject = (term: Term) =>
    isA(term, 'thing') && !behind.some(({ ideas }) => ideas[0] === term.ideas[0]);
  if (aside.some((term) => isNewSubject(term) || says(term, 'next', 'plus'))) return false;

  // « cinq sur quatre, non, sur quatre et demi »
  const said: Figure =
    says(aside.at(-1), 'by') && right.figure.type === 'bare'
      ? {
          type: 'size',
          value: right.figure.value,
          sides: [{ value: right.figure.value, unit: null, axis: 'width' }],
        }
      : right.figure;
  const candidates = behind.flatMap((term) => {
    const figure = term.figure && corrected(term.figure, said);
    return figure ? [{ term, figure }] : [];
  });
  // « quatre fenêtres deux vantaux, non cinq » is about the windows.
  const isFeature = ({ term, figure }: (typeof candidates)[number]) =>
    figure.type === 'rating' && behind.indexOf(term) > 0;
  const best = candidates.find((candidate) => !isFeature(candidate)) ?? candidates[0];
  if (!best) return false;
  const spelling = best.figure === said ? right.spelling : spellFigure(best.figure, language);
  terms[terms.lastIndexOf(best.term, index)] = {
    ...best.term,
    figure: best.figure,
    spelling,
    ideas: best.figure === said ? right.ideas : best.term.ideas,
  };
  for (const term of [...aside, right]) dropped.add(term);
  return true;
}

/** « en PVC, non, en alu »: a word right after the hesitation replaces the last one of its kind. */
function correctWord(terms: Term[], index: number, dropped: Set<Term>): void {
  const isGlue = (term: Term) =>
    isArticle(term) || says(term, 'correction', 'madeOf', 'of', 'comma', 'thereIs');
  const ahead = terms.slice(index + 1, index + 5);
  const right = ahead.find((term) => !isGlue(term));
  if (!right || !isA(right, 'thing', 'quality', 'place')) return;
  if (says(terms[index + ahead.indexOf(right) + 2], 'ruledOut', 'cancel', 'is')) return;
  const wrong = between(terms, index - 6, index).findLast(
    (term) => term.kind === right.kind || says(term, 'stop'),
  );
  if (wrong?.kind !== right.kind) return;
  terms[terms.lastIndexOf(wrong, index)] = { ...right, start: wrong.start, end: wrong.end };
  for (const term of ahead.slice(0, ahead.indexOf(right) + 1)) dropped.add(term);
}

/** Applies the speaker's self-corrections: « 9 m², non pardon, 11 » becomes « 11 m² ». */
export function applyCorrections(said: readonly Term[], language: Locale): Term[] {
  const terms = [...said];
  const dropped = new Set<Term>();
  said.forEach((term, index) => {
    // « Murs : non. »
    const isVerdict =
      /^non?$/i.test(term.raw) &&
      (!said[index + 1] || says(said[index + 1], 'stop')) &&
      between(said, index - 2, index).some((word) => isA(word, 'thing', 'action'));
    if (isVerdict) terms[index] = { ...term, ideas: ['ruledOut'] };
    if (isVerdict || dropped.has(term) || !isCorrection(said, index)) return;
    dropped.add(term);
    if (!correctFigure(terms, index, dropped, language)) correctWord(terms, index, dropped);
  });
  // What is dropped keeps its place, so that a line's source words show the whole correction.
  return terms.reduce<Term[]>((kept, term) => {
    const last = kept.at(-1);
    if (!dropped.has(term) && !says(term, 'filler')) kept.push(term);
    else if (last) kept[kept.length - 1] = { ...last, end: term.end };
    return kept;
  }, []);
}
