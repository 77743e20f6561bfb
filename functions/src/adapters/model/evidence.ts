import type { JobDescription } from '../../../../core/drafting/jobSheet';
import { readJob } from '../../../../core/drafting/readJob';

export const wordsOf = ({ text, additions, answers }: JobDescription): string =>
  [text, ...additions, ...answers.map(({ answer }) => answer)].join('\n');

/** What the user really said, as far as it can be told without a model. The directory never leaves the server. */
export function evidenceIn(description: JobDescription) {
  const words = wordsOf(description);
  const { tasks, client, vatRate, depositPercent, discountPercent } = readJob(description);
  const written = words.match(/\d+(?:[.,]\d+)?/g)?.map((digits) => Number(digits.replace(',', '.'))) ?? [];
  const understood = tasks.flatMap((task) => [task.price?.euros, task.vatRate]);
  const numbers = new Set([...written, ...understood, vatRate, depositPercent, discountPercent]);
  const ifSaid = <Figure extends number>(figure: Figure | null) => (numbers.has(figure) ? figure : null);
  return { words, client, numbers, ifSaid };
}

export type Evidence = ReturnType<typeof evidenceIn>;
