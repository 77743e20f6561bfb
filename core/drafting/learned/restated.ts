import { closesSum } from '../reading/subtotals';
import { isA, says } from '../reading/term';
import { endOf, isMeasure, isPrice, startOf, type Mark } from './piece';
import type { Word } from './words';

// In words: how far from a figure the « non » or « soit » that brings it can be, and the figure that it replaces.
const REACH_OF_CUE = 5;
const REACH_OF_FIRST_FIGURE = 20;

const KEEPS = /^(gard|conserv|keep)/;

const takesBack = ({ term, folded }: Word) => says(term, 'correction') || folded === 'no';

/** « deux vannes attends non trois », « trois radiateurs euh quatre » */
export function corrects(later: Mark, earlier: Mark, words: readonly Word[]): boolean {
  const isAlike = later.role === earlier.role || (isPrice(later) && isPrice(earlier));
  const lead = words.slice(Math.max(startOf(earlier) + 1, startOf(later) - REACH_OF_CUE), startOf(later));
  const cue = lead.findLastIndex(takesBack);
  const isAddition = lead.slice(Math.max(cue, 0)).some(({ term }) => says(term, 'and', 'plus'));
  return isAlike && !isAddition && (cue >= 0 || says(lead.at(-1)?.term, 'filler'));
}

/** « 6 m² et 7 m², soit 13 », « deux par chambre, quatre chambres, huit », but not rooms of 12, 8 and 20 m². */
function sumsUp(total: Mark, parts: readonly Mark[], words: readonly Word[]): boolean {
  const of = (...roles: string[]) =>
    parts.filter(({ role }) => roles.includes(role)).map(({ value }) => value);
  const sum = of(total.role).reduce((a, b) => a + b, 0);
  const factors = total.role === 'm2' && sum === 0 ? of('L', 'W', 'H', 'x') : [sum, ...of('x')];
  const comesTo = (result: number) => parts.length > 1 && Math.abs(result - total.value) < 0.011;
  const isAnnounced = words
    .slice(Math.max(0, startOf(total) - REACH_OF_CUE), startOf(total) + total.words.length + REACH_OF_CUE)
    .some(({ term }) => says(term, 'total', 'therefore'));
  const following = words[endOf(total)];
  if (sum > 0 && total.value > sum && closesSum(following?.term)) return true;
  return comesTo(sum) ? isAnnounced : comesTo(factors.reduce((a, b) => a * b, 1));
}

/** « deux barres non trois, y en a une aux toilettes », « les deux portes, celle de la rue et celle de la cour » */
function onlyExplains(mark: Mark, count: Mark | undefined, words: readonly Word[]): boolean {
  if (mark.role !== 'u' || count?.role !== 'u') return false;
  const before = words.slice(Math.max(0, startOf(count) - REACH_OF_FIRST_FIGURE), startOf(count));
  if (mark.words.every(({ value }) => value === null) && says(before.at(-1)?.term, 'definite')) return true;
  const isCorrection = before.slice(-REACH_OF_CUE).some(takesBack);
  return (
    isCorrection && before.some(({ value }) => value !== null && Math.abs(count.value - value) === mark.value)
  );
}

/** « cinq fenêtres : trois à l'étage, deux en bas »: the counts that only share out the first. */
function breakdownIn(marks: readonly Mark[], words: readonly Word[]): Mark[] {
  const [whole, ...parts] = marks.filter(({ role }) => role === 'u');
  const [first, second] = parts;
  if (!whole || !first || !second) return [];
  const between = words.slice(endOf(whole), startOf(first)).map(({ term }) => term);
  const isAnnounced =
    isA(between[0], 'thing') && !between.some((term) => isA(term, 'place') || says(term, 'and', 'plus'));
  const sum = parts.reduce((total, { value }) => total + value, 0);
  return sum === whole.value && isAnnounced ? parts : [];
}

/** The "a" of "about a dozen" */
const isArticleOf = (mark: Mark, next: Mark | undefined) =>
  mark.role === 'u' &&
  next?.role === 'u' &&
  mark.words.every(({ value }) => value === null) &&
  startOf(next) === endOf(mark);

/** « on garde les 9 radiateurs » */
const countsWhatStays = (mark: Mark, words: readonly Word[]) =>
  mark.role === 'u' &&
  says(words[startOf(mark) - 1]?.term, 'definite') &&
  KEEPS.test(words[startOf(mark) - 2]?.folded ?? '');

/** A piece's marks without the figures that were taken back, or that a total stands for. */
export function withoutRestated(
  marks: readonly Mark[],
  words: readonly Word[],
): { marks: Mark[]; restated: Mark[] } {
  const said = marks.filter(isMeasure);
  const standing = said.filter((mark, at) => {
    const next = said.slice(at + 1).find(({ role }) => role === mark.role);
    const isNeedless =
      onlyExplains(mark, said[at - 1], words) || isArticleOf(mark, next) || countsWhatStays(mark, words);
    return !(next && corrects(next, mark, words)) && !isNeedless;
  });
  const breakdown = breakdownIn(standing, words);
  const total = standing.findLastIndex(
    (mark, at) => !/^[LWHx-]/.test(mark.role) && sumsUp(mark, standing.slice(0, at), words),
  );
  const restated = said.filter(
    (mark) => breakdown.includes(mark) || !standing.includes(mark, Math.max(total, 0)),
  );
  return { marks: marks.filter((mark) => !restated.includes(mark)), restated };
}
