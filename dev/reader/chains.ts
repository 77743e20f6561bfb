// A network that has only met short texts loses its way in a long one. These are short ones, said one after another.
import { pick, random } from './chance';
import type { Labelled } from './labels';

const JOINS = {
  fr: [' ', ' ', ' ensuite ', ' bon ', ' après ', ' alors ', '. ', '\n'],
  en: [' ', ' ', ' then ', ' right ', ' also ', ' okay ', '. ', '\n'],
};
const MOST_JOINED = 10;

function joined(first: Labelled, second: Labelled): Labelled {
  const lead = first.text + (pick(JOINS[first.language]) ?? ' ');
  const lastId = Math.max(0, ...first.tasks.map(({ id }) => id));
  const renumbered = (ids: readonly number[]) => ids.map((id) => id + lastId);
  const marks = second.marks.map((mark) => ({
    ...mark,
    start: mark.start + lead.length,
    end: mark.end + lead.length,
    tasks: renumbered(mark.tasks),
  }));
  const tasks = second.tasks.map((task) => ({
    ...task,
    id: task.id + lastId,
    head: task.head + lead.length,
    repeats: renumbered(task.repeats),
  }));
  return {
    language: first.language,
    text: lead + second.text,
    marks: [...first.marks, ...marks],
    tasks: [...first.tasks, ...tasks],
    items: [],
  };
}

/** Joins neighbours of one language, which are mostly of one trade too. */
export function chainsFrom(texts: readonly Labelled[]): Labelled[] {
  return (['fr', 'en'] as const).flatMap((language) => {
    const left = texts.filter((text) => text.language === language);
    const chains: Labelled[] = [];
    while (left.length > 0)
      chains.push(left.splice(0, 3 + Math.floor(random() * (MOST_JOINED - 2))).reduce(joined));
    return chains;
  });
}
