import type { Task } from '../jobSheet';
import { lazy } from '../lazy';
import { familyOf, isFigure, type Mark } from '../learned/piece';
import { usedValues } from '../reading/unusedFigures';
import type { Hint } from './hints';
import { rowsOf } from './vocabulary';

// Nothing is linked to a head from further than this many words, or across more other heads than these.
const REACH = 80;
const MOST_PASSED = { name: 3, other: 6 };

interface Clue {
  name: string;
  row: number;
}

/** A word that may belong to a head, with how the two stand. */
export interface Candidate {
  index: number;
  family: string;
  clues: Clue[];
}

// A long text has thousands of candidates and few different clues, so each is spelt and looked up once.
const clueOn = (topic: string) =>
  lazy((value: string | number | boolean | undefined): Clue => ({
    name: `${topic}:${value}`,
    row: rowsOf('clues').get(`${topic}:${value}`) ?? -1,
  }));
const far = clueOn('far');
const passed = clueOn('heads');
const ranked = clueOn('rank');
const role = clueOn('role');
const holds = clueOn('holds');
const ruled = lazy((sameTask: string | boolean | undefined) => clueOn(`ruled:${sameTask}`));

/** The marked words around a head. `markAt` has each word's mark, its figure's if it has two. */
export function candidatesFor(
  head: number,
  markAt: readonly (Mark | undefined)[],
  heads: ReadonlySet<number>,
  hints: readonly Hint[],
): Candidate[] {
  const own = hints[head]?.task;
  const figures = own && usedValues(own);
  const byRules = (other: Task | undefined, { value }: Mark) =>
    ruled(own && (other ? own === other : 'loose'))(figures && value > 0 && figures.includes(value));

  function walk(step: number): Candidate[] {
    const candidates: Candidate[] = [];
    const ranks = new Map<string, number>();
    let headsPassed = 0;
    let rank = 0;
    let current = markAt[head];
    let hasHead: boolean | 'own' = 'own';
    for (let distance = 1; distance <= REACH && headsPassed <= MOST_PASSED.other; distance++) {
      const index = head + step * distance;
      const mark = markAt[index];
      if (!mark || mark.role === 'excluded' || mark.role === 'old') continue;
      if (mark !== current) {
        rank = ranks.get(mark.role) ?? 0;
        ranks.set(mark.role, rank + 1);
        hasHead = mark === markAt[head] ? 'own' : mark.words.some((word) => heads.has(word.index));
        current = mark;
      }
      // A name is linked word by word. Any other mark goes by its first word.
      if (mark.role === 'name' ? headsPassed <= MOST_PASSED.name : index === mark.words[0]?.index)
        candidates.push({
          index,
          family: familyOf(mark),
          clues: [
            far(step * Math.ceil(1.5 * Math.log2(distance + 0.5))),
            passed(step * Math.min(headsPassed + 1, 5)),
            ranked(step * Math.min(rank + 1, 4)),
            byRules(hints[index]?.task, mark),
            role(mark.role),
            holds(heads.has(index) ? 'head' : hasHead),
          ],
        });
      if (heads.has(index)) headsPassed += 1;
    }
    return candidates;
  }
  return [...walk(-1).reverse(), ...walk(1)];
}

export function marksByWord(marks: readonly Mark[], length: number): (Mark | undefined)[] {
  const markAt = new Array<Mark | undefined>(length).fill(undefined);
  for (const mark of [...marks.filter((one) => !isFigure(one)), ...marks.filter(isFigure)])
    for (const { index } of mark.words) markAt[index] = mark;
  return markAt;
}
