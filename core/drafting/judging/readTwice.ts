import type { Locale } from '../../text/locale';
import type { Reading, Task } from '../jobSheet';
import { spanOf } from '../language/tokens';
import { readByNetwork, type LearnedReading } from '../learned/readByNetwork';
import type { Network } from '../network/network';
import type { Phrase } from '../reading/phrases';
import { phrasesIn, readByRules } from '../reading/readByRules';
import type { Scan } from '../reading/scan';
import { usedValues } from '../reading/unusedFigures';
import { figuresOf } from './evidence';
import { judge } from './judge';
import { overlap, pieceOf } from './passages';

/** What neither reader put on a line, and any figure on no line that one left over or that both had used. */
function stillUnused(ruled: Reading, learned: Reading, tasks: readonly Task[]): Reading['unusedFigures'] {
  const used = new Set(tasks.flatMap(usedValues));
  const leftBy = ({ unusedFigures }: Reading) => new Set(unusedFigures.map(({ value }) => value));
  const byRules = leftBy(ruled);
  const byNetwork = leftBy(learned);
  const usedByRules = new Set(ruled.tasks.flatMap(figuresOf));
  return [
    ...ruled.unusedFigures.filter(({ value }) => byNetwork.has(value) || !used.has(value)),
    ...learned.unusedFigures.filter(({ value }) => !byRules.has(value) && !used.has(value)),
    ...learned.tasks.flatMap((task) => {
      const value = figuresOf(task).find((figure) => usedByRules.has(figure) && !used.has(figure));
      return value ? { value, words: task.sourceWords } : [];
    }),
  ];
}

/** A task of the network's takes its part of the rules' phrases, which spares pricing a second parse. */
function withPhrases(task: Task, learned: LearnedReading, phrases: readonly Phrase[]): Task {
  const piece =
    task.phrases.length === 0 &&
    task.includes.length === 0 &&
    pieceOf(learned.tasks.find(({ sourceWords }) => sourceWords === task.sourceWords) ?? task, learned);
  if (!piece || piece.name.some(({ term }) => term.isGuessed)) return task;
  const words = [...piece.name, ...piece.marks.flatMap((mark) => mark.words)];
  return {
    ...task,
    phrases: phrases
      .filter(({ terms }) => overlap(words, [spanOf(terms)]))
      .map((phrase) => ({
        ...phrase,
        terms: phrase.terms.filter((term) => overlap(words, [term])),
        mentions: phrase.mentions.filter(({ term }) => overlap(words, [term])),
      })),
  };
}

/** Reads a text by rules and by the network, and keeps the likelier reading of each task. */
export async function readTwice(scan: Scan, locale: Locale, network: Network): Promise<Reading> {
  const phrases = phrasesIn(scan);
  const ruled = readByRules(scan, locale, phrases);
  if (scan.tokens.length === 0) return ruled;
  const learned = await readByNetwork(scan, ruled.tasks, locale, network);
  const { tasks, doubtful } = judge(ruled.tasks, learned);
  const doubtfulWork = doubtful
    .map(({ sourceWords }) => sourceWords)
    .filter((said) => !ruled.unusedFigures.some(({ words }) => said.includes(words)));
  return {
    ...ruled,
    tasks: tasks.map((task) => withPhrases(task, learned, phrases)),
    unusedFigures: tasks.length > 0 ? stillUnused(ruled, learned, tasks) : [],
    doubtfulWork,
    vatRate: ruled.vatRate ?? learned.vatRate,
    depositPercent: ruled.depositPercent ?? learned.depositPercent,
  };
}
