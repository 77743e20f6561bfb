import type { Locale } from '../../text/locale';
import { speltLike } from '../language/nearWords';
import type { Scan } from '../reading/scan';
import type { Term } from '../reading/term';
import type { Word } from '../learned/words';
import type { Hint } from './hints';

// In words: how far back a number or a thing counts as already said.
const MEMORY = 40;
const MOST_OPERANDS = 6;

function ofNumber(value: number, raw: string): string[] {
  const roundness = [100, 10, 5, 1, 0.5, 0.1].find(
    (step) => Math.abs(value / step - Math.round(value / step)) < 1e-6,
  );
  return [
    `n:size${Math.min(Math.round(2 * Math.log2(value + 0.05)), 28)}`,
    `n:by${roundness}`,
    /\d/.test(raw) ? 'n:digits' : 'n:words',
  ];
}

/** The start and the end of a word stand in for it when it is rare or mistyped. */
function ofSpelling({ key, raw }: Word): string[] {
  if (key.length < 4) return [];
  const features = [`s:${key.slice(0, 4)}-`, `s:-${raw.slice(-2).toLowerCase()}`];
  if (key.length > 5) features.push(`s:-${key.slice(-4)}`);
  return features;
}

/** The network can't do sums, so it is told when a number is the total or the product of the latest. */
function ofArithmetic(value: number, recent: readonly number[]): string[] {
  const isSame = (other: number) => Math.abs(other - value) < 0.011;
  let sum = 0;
  const pairs = recent.flatMap((a, at) => recent.slice(at + 1, at + 3).map((b) => [a, b] as const));
  const signs: Record<string, boolean> = {
    'n:again': recent.some(isSame),
    'n:total': recent.some((part, at) => isSame((sum += part)) && at > 0),
    'n:sum': pairs.some(([a, b]) => isSame(a + b)),
    'n:product': pairs.some(([a, b]) => a !== 1 && b !== 1 && isSame(a * b)),
    'n:difference': pairs.some(([a, b]) => isSame(b - a)),
    'n:nearLast': recent.slice(0, 1).some((last) => !isSame(last) && Math.abs(Math.log(last / value)) < 0.42),
  };
  return Object.keys(signs).filter((feature) => signs[feature]);
}

/** How the rules read the figure that a word is in. */
function ofFigure({ figure, ideas, start }: Term, word: Word): string[] {
  const features = [
    `g:${figure?.type}:${start === word.start}`,
    ...(start === word.start ? ideas.map((idea) => `g:${idea}`) : []),
  ];
  if (figure?.type === 'price') features.push(`g:per:${figure.per}`, `g:vat:${figure.includesVat}`);
  if (figure?.type === 'amount') features.push(`g:in:${figure.unit}`);
  if (figure?.type === 'size' && word.value !== null) {
    const side = figure.sides.findIndex(({ value }) => Math.floor(value) === Math.floor(word.value ?? 0));
    features.push(`g:side:${side}:${figure.sides.length}`, `g:axis:${figure.sides[side]?.axis}`);
  }
  return features;
}

function ofWord(word: Word, previous: Word | undefined, language: Locale): string[] {
  const { key, raw, value, term } = word;
  const features = [
    `f:${language}`,
    `w:${raw.length > 3 || value !== null ? key : raw.toLowerCase().replace('\n', '¶')}`,
    `k:${term.kind}`,
    ...(value === null ? ofSpelling(word) : ofNumber(value, raw)),
  ];
  const add = (feature: string) => features.includes(feature) || features.push(feature);
  const senses = term.kind === 'unknown' ? speltLike(key, language) : term.senses;
  if (term.isGuessed || (term.kind === 'unknown' && senses.length > 0))
    features.push(`f:guessed:${term.isGuessed}`);
  for (const { ideas, trade } of senses) {
    for (const idea of ideas) add(`i:${idea}`);
    if (trade) add(`t:${trade}`);
  }
  if (term.plural) features.push('f:plural');
  if (term.participle) features.push('f:participle');
  if (term.start < word.start) features.push('f:continues');
  if (term.end > word.end) features.push('f:unfinished');
  if (previous?.end === word.start) features.push('f:attached');
  if (raw !== raw.toLowerCase()) features.push(raw === raw.toUpperCase() ? 'f:capitals' : 'f:capital');
  return features;
}

/**
 * What the network is told of each word. It has a vector for each feature that was common in the corpus, so a word
 * newly added to the vocabulary is read by its ideas, its kind and its trade.
 */
export function featuresOf(
  words: readonly Word[],
  { withFigures, corrected, language }: Scan,
  hints: readonly Hint[],
): string[][] {
  const figures = withFigures.filter(({ figure }) => figure);
  const standing = new Set(corrected);
  const numbers: { at: number; value: number }[] = [];
  const lastSaid = new Map<string, number>();
  return words.map((word, at) => {
    const { term, value, key, start } = word;
    const features = ofWord(word, words[at - 1], language);
    features.push(...(hints[at]?.features ?? []));
    while (figures[0] && figures[0].end <= start) figures.shift();
    if (figures[0] && figures[0].start <= start)
      features.push(...ofFigure(figures[0], word), `g:stands:${standing.has(figures[0])}`);
    if (value !== null) {
      const recent = numbers.slice(0, MOST_OPERANDS).filter((other) => at - other.at <= MEMORY);
      features.push(
        ...ofArithmetic(
          value,
          recent.map((other) => other.value),
        ),
      );
      numbers.unshift({ at, value });
    }
    if (
      term.start === start &&
      (term.kind === 'thing' || term.kind === 'action' || term.kind === 'unknown')
    ) {
      const subject = term.ideas[0] ?? key;
      if (at - (lastSaid.get(subject) ?? -Infinity) < MEMORY) features.push('f:saidBefore');
      lastSaid.set(subject, at);
    }
    return features;
  });
}
