import type { Task } from '../jobSheet';
import type { Span } from '../language/tokens';
import type { Word } from '../learned/words';
import { workOf } from '../priceBook/works';
import { measuredValues } from '../reading/unusedFigures';

/** What the rules made of a word. The network is told, and has learnt how far to trust it. */
export interface Hint {
  task?: Task;
  features: string[];
}

export function hintsOn(words: readonly Word[], ruled: readonly Task[]): Hint[] {
  const hints = words.map((): Hint => ({ task: undefined, features: [] }));
  const startingAt = new Map(words.map(({ start, index }) => [start, index]));
  function visit({ start, end }: Span, note: (hint: Hint, word: Word) => void): void {
    for (let at = startingAt.get(start) ?? -1, word = words[at]; word && word.start < end; word = words[++at])
      note(hints[at] ?? { features: [] }, word);
  }
  for (const task of ruled.filter(({ isPart }) => !isPart)) {
    const work = workOf(task.workKey);
    const measured = measuredValues(task);
    for (const span of task.saidAt)
      visit(span, (hint, { start, value }) => {
        if (!hint.task) hint.features.push(start === task.saidAt[0]?.start ? 'r:opens' : 'r:within');
        hint.task ??= task;
        if (value && measured.includes(value)) hint.features.push('r:measure');
        if (value === task.price?.euros) hint.features.push(`r:per:${task.price.per}`, `r:${task.scope}`);
      });
    for (const span of task.namedAt) visit(span, ({ features }) => features.push(`r:names:${work?.unit}`));
  }
  for (const hint of hints) if (hint.features.length > 1) hint.features = [...new Set(hint.features)];
  return hints;
}
