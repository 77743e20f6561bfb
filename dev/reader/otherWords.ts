// The corpus uses a small part of the vocabulary. Swapping in synonyms shows the network the rest.
import { isTradeWord, lexiconOf, type Meaning } from '../../core/drafting/language/lexicon';
import { append, lazy } from '../../core/drafting/lazy';
import { scanOf } from '../../core/drafting/reading/scan';
import type { Term } from '../../core/drafting/reading/term';
import type { Locale } from '../../core/text/locale';
import { pick, random } from './chance';
import type { Labelled } from './labels';

const SHARE_SWAPPED = 0.5;
// Small words that can stand for one another wherever they are.
const FREE_CUES = new Set(
  'correction filler next exVat incVat lumpSum allIn ruledOut cancel sound labour materials fitOnly supplyOnly minus allRound client someoneElse person old about included'.split(
    ' ',
  ),
);

/** A French verb is swapped for a verb, and the name of an action for another. */
const familyOf = ({ kind, ideas, written }: Meaning) =>
  `${kind} ${ideas.join()} ${kind === 'action' && /^\S+(er|ir|re)\b/.test(written)}`;

const synonyms = lazy((language: Locale) => {
  const families = new Map<string, string[]>();
  for (const sense of new Set([...lexiconOf(language).entries.values()].flat()))
    if (!sense.isConjugated && (isTradeWord(sense) || FREE_CUES.has(sense.ideas.join())))
      append(families, familyOf(sense), sense.written);
  return families;
});

function synonymOf({ senses, ideas, plural, isGuessed, raw }: Term, language: Locale): string | undefined {
  const sense = senses.find((one) => one.ideas === ideas);
  const others = sense && !isGuessed && synonyms(language).get(familyOf(sense));
  const other = others && pick(others);
  if (!other || /\d/.test(other) || (sense.isConjugated && !(raw.endsWith('e') && /^\S+er\b/.test(other))))
    return undefined;
  if (sense.isConjugated) return other.replace(/er\b/, 'e');
  return plural && sense.kind !== 'cue'
    ? other.replace(language === 'fr' ? /^[^ -]*[^sx -](?=$|[ -])/ : /[^s]$/, '$&s')
    : other;
}

function replaced(labelled: Labelled, { start, end, kind }: Term, words: string): Labelled {
  const { text, marks, tasks, language } = labelled;
  const isInside = (position: number) => position > start && position < end;
  const heads = tasks.filter(({ head }) => head >= start && head < end);
  const isFixed = marks.some(
    (mark) =>
      isInside(mark.start) ||
      isInside(mark.end) ||
      ((mark.meant ?? mark.value) !== undefined && mark.start < end && start < mark.end),
  );
  if (isFixed || heads.length > 1) return labelled;
  const moved = (position: number) => (position >= end ? position + words.length - (end - start) : position);
  // An English noun comes last in its group.
  const head = start + (language === 'en' && kind === 'thing' ? words.lastIndexOf(' ') + 1 : 0);
  return {
    ...labelled,
    text: text.slice(0, start) + words + text.slice(end),
    marks: marks.map((mark) => ({ ...mark, start: moved(mark.start), end: moved(mark.end) })),
    tasks: tasks.map((task) => ({ ...task, head: heads.includes(task) ? head : moved(task.head) })),
  };
}

export const inOtherWords = (labelled: Labelled): Labelled =>
  scanOf(labelled.text, labelled.language).terms.reduceRight((current, term) => {
    const synonym = random() < SHARE_SWAPPED && synonymOf(term, labelled.language);
    return synonym ? replaced(current, term, synonym) : current;
  }, labelled);
