import { isTimeUnit } from '../learned/measures';
import { OPERATIONS, SHARES, type Kind, type Mention } from '../learned/piece';
import { indexesOf } from '../learned/words';
import { FULL_FIT } from '../priceBook/patterns';
import { workOf, type Work } from '../priceBook/works';
import { areAlikeUnits, UNITS, type Unit } from '../units';
import { cluesOfMention, fitsOf, topicOf } from './clues';
import { choicesIn, gridOf, likeliest, type Tensor } from './network';
import type { TaggedText } from './tagWords';
import { namesOf, numbered, rowsOf } from './vocabulary';

// Below this chance, the price book's wording is not trusted to name the work. Below the next, nor is its price.
const SURE = 0.55;
const LIKELY = 0.12;
// This is enough for a work that the words call for, in the unit that was said.
const POSSIBLE = 0.02;

export interface LikelyKind extends Kind {
  /** Of a work's key, or of 'unknown'. */
  chanceOf: (key: string) => number;
  /** The chance of each choice made. */
  sureness: Partial<Record<keyof Kind, number>>;
}

/** Work added to the price book since the network was trained is found by its `when` alone. */
function addedWork(fits: ReadonlyMap<Work, number>): Work | undefined {
  const best = Math.max(FULL_FIT, ...fits.values());
  return [...fits].find(([{ key }, fit]) => fit === best && !rowsOf('works').has(key))?.[0];
}

function chosenWork(
  chanceOf: LikelyKind['chanceOf'],
  likeliestKey: string,
  fits: ReadonlyMap<Work, number>,
  unit: Unit,
): Work | null {
  const first = addedWork(fits) ?? (chanceOf(likeliestKey) < LIKELY ? null : workOf(likeliestKey));
  const suits = (work: Work) => isTimeUnit(unit) || areAlikeUnits(unit, work.unit);
  if (first && (suits(first) || chanceOf(first.key) > SURE)) return first;
  const others = [...fits.keys()].filter((work) => suits(work) && chanceOf(work.key) > POSSIBLE);
  return others.sort((a, b) => chanceOf(b.key) - chanceOf(a.key))[0] ?? null;
}

function kindAt(row: number, kinds: Tensor, works: Tensor, fits: ReadonlyMap<Work, number>): LikelyKind {
  const keys = namesOf('works');
  const added = addedWork(fits);
  const chanceAt = (at: number) => works.data[row * keys.length + at] ?? 0;
  const chanceOf = (key: string) => {
    const at = rowsOf('works').get(key);
    return at === undefined ? Number(key === added?.key) : chanceAt(at);
  };
  let best = 0;
  let most = 0;
  for (let at = 0; at < keys.length; at++)
    if (chanceAt(at) > most && keys[at] !== 'unknown') [best, most] = [at, chanceAt(at)];

  const next = choicesIn(kinds, row);
  const sureness: LikelyKind['sureness'] = {};
  function choose<Option>(field: keyof Kind, options: readonly [Option, ...Option[]]): Option {
    const own = next(options.length);
    sureness[field] = Math.max(...own);
    return likeliest(options, own);
  }
  const unit = choose('unit', UNITS);
  const work = chosenWork(chanceOf, keys[best] ?? '', fits, unit);
  const isRepeat = chanceOf('repeat') > 0.5;
  sureness.work = chanceOf(isRepeat ? 'repeat' : (work?.key ?? 'unknown'));
  return {
    chanceOf,
    sureness,
    work,
    isRepeat,
    unit,
    operation: choose('operation', OPERATIONS),
    share: choose('share', SHARES),
    inOwnWords: (choose('inOwnWords', [false, true]) && !added) || sureness.work < SURE || !work,
    isUnmeasured: choose('isUnmeasured', [false, true]),
    goesRound: choose('goesRound', [false, true]),
  };
}

/** What each mention asks for. */
export async function chooseKinds<Said extends Mention>(
  { network, words, hints, vectors, states }: TaggedText,
  mentions: readonly Said[],
): Promise<(Said & LikelyKind)[]> {
  if (mentions.length === 0) return [];
  const fits = mentions.map((mention) => fitsOf(mention, words, hints));
  const [kinds, works] = await network(
    'kind',
    vectors,
    states,
    gridOf(mentions.map(({ head }) => [head.index])),
    gridOf(mentions.map(({ name }) => indexesOf(name))),
    gridOf(mentions.map((mention) => indexesOf(topicOf(mention, words)))),
    gridOf(mentions.map(({ marks }) => indexesOf(marks.flatMap((mark) => mark.words.slice(0, 1))))),
    gridOf(mentions.map((mention) => numbered('clues', cluesOfMention(mention, hints)))),
    gridOf(fits.map((fitting) => [...fitting.keys()].map(({ key }) => rowsOf('works').get(key) ?? -1))),
    gridOf(fits.map((fitting) => [...fitting.values()])),
  );
  return mentions.map((mention, row) =>
    Object.assign(kindAt(row, kinds, works, fits[row] ?? new Map()), mention),
  );
}
