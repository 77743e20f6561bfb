import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { METRES } from '../language/measureWords';
import { languageOf } from '../language/tokens';
import { append } from '../lazy';
import type { Work } from '../priceBook/works';
import { absorb } from '../reading/absorb';
import { setAsideExclusions } from '../reading/exclusions';
import { groupPhrases } from '../reading/groupPhrases';
import { thingsIn, tradeActionsIn, type Mention } from '../reading/mentions';
import { isIncluded } from '../reading/phrases';
import { phrasesOf } from '../reading/readText';
import type { Term } from '../reading/term';
import type { Unit } from '../units';

/** What a catalogue item's name, or the words of a task, say. */
export interface Meaning {
  ideas: Set<string>;
  /** What it is about: its things and its trade's actions. */
  subjects: Mention[];
  /** The stems of its words, and of those outside the vocabulary. */
  words: Set<string>;
  unknownWords: Set<string>;
  /** Sizes and ratings, by what they measure. */
  figures: Map<string, number[]>;
  works: Work[];
  /** Named as part of the price: « …, dépose comprise ». */
  includedWorks: Work[];
}

export const stemOf = (word: string): string =>
  word.replace(/(...)(?:ations?|ements?|ages?|ing|ed|er|ee?s?|[sx])$/, '$1');

function figureOf({ figure, spelling }: Term): [kind: string, value: number] | null {
  if (figure?.type === 'count') return figure.noun?.ideas[0] ? [figure.noun.ideas[0], figure.value] : null;
  if (figure?.type === 'rating') {
    return figure.unit
      ? [figure.unit, figure.value]
      : [fold(spelling).replace(/[\d.,\s]+/g, '#'), Number(spelling.replace(/\D/g, ''))];
  }
  if (figure?.type === 'amount') return [figure.unit, figure.value];
  if (figure?.type !== 'size') return null;
  const [first, second] = figure.sides;
  if (first && second) return first.value < 7 ? null : ['format', first.value * second.value];
  const metres = figure.value * (METRES[first?.unit ?? ''] ?? 1);
  return [metres < 0.5 ? 'thickness' : 'length', metres];
}

export function meaningOf(text: string, locale: Locale, unit: Unit | null = null): Meaning {
  const { asked } = setAsideExclusions(phrasesOf(text, languageOf(text, locale)));
  const mentions = asked.flatMap((phrase) => phrase.mentions);
  const terms = asked.flatMap((phrase) => phrase.terms);
  const stems = (chosen: Term[]) => new Set(chosen.map(({ spelling }) => stemOf(fold(spelling))));
  const figures = new Map<string, number[]>();
  for (const figure of terms.map(figureOf)) if (figure) append(figures, ...figure);
  const groups = absorb(groupPhrases(asked, unit ? [unit] : []));
  const worksOf = (included: boolean) =>
    groups.flatMap(({ match, lead }, index) =>
      match && (index > 0 && (isIncluded(lead) || lead.link === 'with')) === included ? [match.work] : [],
    );
  return {
    ideas: new Set(
      mentions.filter(({ kind, role }) => role !== 'setting' || kind !== 'quality').map(({ idea }) => idea),
    ),
    subjects: [...tradeActionsIn(mentions), ...thingsIn(mentions)],
    words: stems(
      terms.filter(({ kind }) => ['thing', 'action', 'quality', 'state', 'place', 'unknown'].includes(kind)),
    ),
    unknownWords: stems(
      terms.filter(
        ({ kind, raw, start, ideas }) =>
          (kind === 'unknown' || ideas[0] === 'unknownAction') && (start === 0 || raw === raw.toLowerCase()),
      ),
    ),
    figures,
    works: worksOf(false),
    includedWorks: worksOf(true),
  };
}
