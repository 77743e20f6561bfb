import type { Task } from '../jobSheet';
import { asMeant } from '../learned/asMeant';
import { FIGURE_ROLES, SCALES, WORD_ROLES } from '../learned/piece';
import { wordsFrom, type Word } from '../learned/words';
import type { Scan } from '../reading/scan';
import { featuresOf } from './features';
import { hintsOn, type Hint } from './hints';
import { choicesIn, gridOf, type Network, type Tensor } from './network';
import { numbered } from './vocabulary';

// The chance from which a word is taken for another that sounds like it.
const MISHEARD = 0.7;
// In words: a longer text is not worth tagging again for one word put right.
const LONGEST_REREAD = 250;

/** What the network makes of a word. Every number is a chance. */
export interface Tagged {
  word: Word;
  roles: number[];
  opensMark: number;
  figureRoles: number[];
  opensFigure: number;
  scales: number[];
  includesVat: number;
  isHead: number;
  isMisheard: number;
}

export interface TaggedText {
  network: Network;
  /** With what was misheard put right. */
  words: Word[];
  hints: Hint[];
  tagged: Tagged[];
  /** Each word alone, and each in the light of the whole text. */
  vectors: Tensor;
  states: Tensor;
}

function taggedAt(tags: Tensor, word: Word): Tagged {
  const next = choicesIn(tags, word.index);
  const yes = () => next(2)[1] ?? 0;
  return {
    word,
    roles: next(WORD_ROLES.length),
    opensMark: yes(),
    figureRoles: next(FIGURE_ROLES.length),
    opensFigure: yes(),
    scales: next(SCALES.length),
    includesVat: yes(),
    isHead: yes(),
    isMisheard: yes(),
  };
}

export async function tagWords(scan: Scan, ruled: readonly Task[], network: Network): Promise<TaggedText> {
  const asHeard = wordsFrom(scan);
  const hints = hintsOn(asHeard, ruled);
  const read = async (words: Word[]) => {
    const [vectors] = await network(
      'embed',
      gridOf(featuresOf(words, scan, hints).map((features) => numbered('features', features))),
    );
    const [tags, states] = await network('tag', vectors);
    return { network, words, hints, tagged: words.map((word) => taggedAt(tags, word)), vectors, states };
  };
  const heard = await read(asHeard);
  const meant = asMeant(
    asHeard,
    ({ index }) => (heard.tagged[index]?.isMisheard ?? 0) > MISHEARD,
    scan.language,
  );
  if (meant.every((word, at) => word === asHeard[at])) return heard;
  const meansOtherwise = meant.some(({ term }, at) => term.senses !== asHeard[at]?.term.senses);
  return meansOtherwise && meant.length <= LONGEST_REREAD
    ? read(meant)
    : {
        ...heard,
        words: meant,
        tagged: heard.tagged.map((one, at) => ({ ...one, word: meant[at] ?? one.word })),
      };
}
