import type { JobDescription } from '../../../../core/drafting/jobSheet';
import { numbersIn, skimJob } from '../../../../core/drafting/readJob';

export const wordsOf = ({ text, additions, answers }: JobDescription): string =>
  [text, ...additions, ...answers.map(({ answer }) => answer)].join('\n');

/** What the user really said, as far as it can be told without a model. The directory never leaves the server. */
export function evidenceIn(description: JobDescription) {
  const words = wordsOf(description);
  const { client, vatRate, depositPercent } = skimJob(description);
  // « TVA réduite » and « la moitié à la commande » state a figure with no number.
  const numbers = new Set([...numbersIn(words, description.locale), vatRate, depositPercent]);
  const ifSaid = <Figure extends number>(figure: Figure | null) => (numbers.has(figure) ? figure : null);
  return { words, client, numbers, ifSaid };
}

export type Evidence = ReturnType<typeof evidenceIn>;
