// Lays a description's labels on the words as the engine cuts them.
import type { Span } from '../../core/drafting/language/tokens';
import { workOf } from '../../core/drafting/priceBook/works';
import { quantityOf } from '../../core/drafting/pricing/quantity';
import { markValue } from '../../core/drafting/learned/markValue';
import { measuresOf } from '../../core/drafting/learned/measures';
import {
  FIGURE_ROLES,
  OPERATIONS,
  SCALES,
  SHARES,
  WORD_ROLES,
  type Mark,
  type Piece,
} from '../../core/drafting/learned/piece';
import { readByRules } from '../../core/drafting/reading/readByRules';
import { openText } from '../../core/drafting/openText';
import { wordsFrom, type Word } from '../../core/drafting/learned/words';
import type { Labelled, LabelledTask } from './labels';

export interface AlignedMark extends Mark {
  tasks: number[];
  /** The position in `SCALES` that gives the labelled value, or -1. */
  scale: number;
}

export interface AlignedPiece extends Piece {
  id: number;
  /** Whether `goesRound` decides its quantity. */
  hasShape: boolean;
}

const isClose = (a: number, b: number): boolean => Math.abs(a - b) <= 0.015 * b;

function pieceOf(task: LabelledTask, head: Word, name: Word[], marks: Mark[]): AlignedPiece {
  const [work, unit] = [workOf(task.key), task.unit ?? 'lot'];
  const [over, round] = [false, true].map((goesRound) =>
    isClose(
      quantityOf(measuresOf(marks, unit, goesRound), unit, work?.shape)?.value ?? 0,
      task.quantity ?? NaN,
    ),
  );
  return {
    id: task.id,
    head,
    name,
    marks,
    work,
    unit,
    inOwnWords: task.inOwnWords,
    isRepeat: task.repeats.length > 0,
    operation: OPERATIONS.findLast((flag) => task.flags.includes(flag)) ?? 'fit',
    share: SHARES.find((flag) => task.flags.includes(flag)) ?? 'both',
    isUnmeasured: task.quantity === null,
    goesRound: over === round ? work?.shape === 'walls' || work?.shape === 'perimeter' : round === true,
    hasShape: over !== round,
  };
}

export function align({ text, language, marks: labels, tasks }: Labelled) {
  const { scan } = openText(text, { locale: language, clients: [] });
  const words = wordsFrom(scan);
  const within = ({ start, end }: Span) => words.filter((word) => word.end > start && word.start < end);
  const headOf = (id: number) =>
    words.find(({ end }) => end > (tasks.find((task) => task.id === id)?.head ?? NaN));

  const marks = labels.flatMap((label): AlignedMark[] => {
    const [covered, figure] = [within(label), FIGURE_ROLES.find((role) => role === label.role)];
    const role = figure ?? WORD_ROLES.find((name) => name === label.role);
    if (!role || covered.length === 0) return [];
    const values = figure ? SCALES.map((scale) => markValue(covered, figure, scale)) : [];
    const scale = values.findIndex((value) => isClose(value, label.value ?? NaN));
    const value = values[scale] ?? values[0] ?? 0;
    return [
      { role, words: covered, value, includesVat: label.includesVat === true, tasks: label.tasks, scale },
    ];
  });

  const pieces = tasks.flatMap((task) => {
    const [head, own] = [headOf(task.id), marks.filter((mark) => mark.tasks.includes(task.id))];
    // « Pareil » is named by the heads of what it repeats.
    const named = new Set([
      head,
      ...task.repeats.map(headOf),
      ...own.flatMap((mark) => (mark.role === 'name' ? mark.words : [])),
    ]);
    const name = words.filter((word) => named.has(word));
    return head
      ? pieceOf(
          task,
          head,
          name,
          own.filter(({ role }) => role !== 'name'),
        )
      : [];
  });
  const misheard = new Set(labels.filter(({ role }) => role === 'misheard').flatMap(within));
  return { scan, ruled: readByRules(scan, language).tasks, words, marks, pieces, misheard };
}
