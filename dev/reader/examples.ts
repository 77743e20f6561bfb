// Turns corpus files into what train.py learns from, one JSON object per line.
import { asMeant } from '../../core/drafting/learned/asMeant';
import { FIGURE_ROLES, isFigure, OPERATIONS, SHARES, WORD_ROLES } from '../../core/drafting/learned/piece';
import type { Word } from '../../core/drafting/learned/words';
import { cluesOfMention, fitsOf, topicOf } from '../../core/drafting/network/clues';
import { featuresOf } from '../../core/drafting/network/features';
import { candidatesFor, marksByWord } from '../../core/drafting/network/linkClues';
import { hintsOn } from '../../core/drafting/network/hints';
import { UNITS } from '../../core/drafting/units';
import { align, type AlignedMark } from './align';
import { chainsFrom } from './chains';
import { random } from './chance';
import { linesOf, parseLabelled, type Labelled } from './labels';
import { listsFrom } from './lists';
import { inOtherWords } from './otherWords';

// A target that is left out of the loss.
const ANY = -1;
// Of the reworded copies, up to this many characters.
const SHARE_CHAINED = 0.25;
const LONGEST_CHAINED = 600;

const positionOf = (roles: readonly string[], mark: AlignedMark | undefined) =>
  roles.indexOf(mark?.role ?? 'none');

function exampleOf(labelled: Labelled) {
  const { language } = labelled;
  const { scan, ruled, words, marks, pieces, misheard } = align(labelled);
  const meant = asMeant(words, (word) => misheard.has(word), language);
  const mend = (word: Word) => meant[word.index] ?? word;
  const hints = hintsOn(words, ruled);
  const heads = new Set(pieces.map(({ head }) => head.index));
  const markAt = marksByWord(marks, words.length);

  // In the order of the outputs in tagWords.ts.
  const tags = words.map((word) => {
    const [mark, figure] = [false, true].map((wanted) =>
      marks.find((other) => isFigure(other) === wanted && other.words.includes(word)),
    );
    const opens = (span: AlignedMark | undefined) => (span ? Number(span.words[0] === word) : ANY);
    return [
      positionOf(WORD_ROLES, mark),
      opens(mark),
      positionOf(FIGURE_ROLES, figure),
      opens(figure),
      figure?.scale ?? ANY,
      figure?.role.startsWith('€') ? Number(figure.includesVat) : ANY,
      Number(heads.has(word.index)),
      Number(misheard.has(word)),
    ];
  });

  const mentions = pieces.map((piece) => {
    const own = new Set(
      [...piece.name, ...piece.marks.flatMap((mark) => mark.words)].map(({ index }) => index),
    );
    const isLinked = (index: number) =>
      markAt[index]?.role === 'name' ? own.has(index) : piece.marks.some((mark) => mark === markAt[index]);
    const { work, isRepeat } = piece;
    const name = piece.name.filter((word) => word === piece.head || markAt[word.index]?.role === 'name');
    const fits = fitsOf({ ...piece, head: mend(piece.head), name: name.map(mend) }, meant, hints);
    return {
      head: piece.head.index,
      name: name.map(({ index }) => index),
      topic: topicOf(piece, meant).map(({ index }) => index),
      marked: piece.marks.map((mark) => mark.words[0]?.index),
      links: candidatesFor(piece.head.index, markAt, heads, hints).map(({ index, clues, family }) => [
        index,
        Number(isLinked(index)),
        clues.map(({ name }) => name).join(' '),
        family,
      ]),
      clues: cluesOfMention(piece, hints),
      fits: Object.fromEntries([...fits].map(([{ key }, fit]) => [key, fit])),
      work: work?.key ?? (isRepeat ? 'repeat' : 'unknown'),
      // In the order of the outputs in chooseKinds.ts.
      kind: [
        UNITS.indexOf(piece.unit),
        work?.product ? OPERATIONS.indexOf(piece.operation) : ANY,
        SHARES.indexOf(piece.share),
        Number(piece.inOwnWords),
        Number(piece.isUnmeasured),
        piece.hasShape ? Number(piece.goesRound) : ANY,
      ].map((target) => (isRepeat ? ANY : target)),
    };
  });
  // A text with a mishearing is read twice: as it was heard, then as it was meant.
  const readings = meant.every((word, at) => word === words[at]) ? [words] : [words, meant];
  return {
    readings: readings.map((read) => featuresOf(read, scan, hints).map((features) => features.join(' '))),
    tags,
    mentions,
  };
}

const lines = linesOf(process.argv.slice(2));
const written = lines.map(parseLabelled);
const lists = listsFrom(lines, lines.length / 2).map(parseLabelled);
const reworded = written.map(inOtherWords);
const chained = new Set(
  reworded.filter(({ text }) => text.length < LONGEST_CHAINED && random() < SHARE_CHAINED),
);
const alone = reworded.filter((labelled) => !chained.has(labelled));
for (const labelled of [...written, ...alone, ...chainsFrom([...chained]), ...lists])
  console.log(JSON.stringify(exampleOf(labelled)));
