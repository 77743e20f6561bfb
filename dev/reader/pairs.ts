// Turns the corpus's catalogues into what weigh.py learns from: each item beside each task of its job.
import { shareWords } from '../../core/drafting/judging/passages';
import { workOf } from '../../core/drafting/priceBook/works';
import { indexCatalogue } from '../../core/drafting/pricing/catalogueIndex';
import { catalogueFor } from '../../core/drafting/pricing/matchCatalogue';
import { tasksOf } from '../../core/drafting/learned/tasks';
import { item } from '../../core/drafting/testing';
import { align } from './align';
import { linesOf, parseLabelled, type Labelled } from './labels';

function pairsOf(labelled: Labelled) {
  const { text, language, items } = labelled;
  const catalogue = items.map(({ name, type, unit, euros }, at) =>
    item(String(at), name, type, unit, euros || 0),
  );
  const index = indexCatalogue(catalogue, language);
  const { pieces, ruled } = align(labelled);
  return pieces.flatMap((piece) => {
    const [right] = tasksOf([piece], { text, language, locale: language });
    if (!right) return [];
    // As in a draft, the task is worded by the rules where they have the right work.
    const task =
      ruled.find(
        (one) => one.workKey === right.workKey && one.scope === right.scope && shareWords(one, right),
      ) ?? right;
    const { cluesTo } = catalogueFor(task, workOf(task.workKey), index, language, () => false);
    return items.flatMap(({ tasks }, at) => {
      const entry = index.withId(String(at));
      return entry ? { clues: cluesTo(entry), holds: tasks.includes(piece.id) } : [];
    });
  });
}

for (const line of linesOf(process.argv.slice(2)))
  if (line.includes('@@')) for (const pair of pairsOf(parseLabelled(line))) console.log(JSON.stringify(pair));
