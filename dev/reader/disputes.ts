// Turns the two readers' disagreements on corpus files into what the judge learns from. The network must not
// have been trained on these files.
import type { Task } from '../../core/drafting/jobSheet';
import { differences, withAspects } from '../../core/drafting/judging/aspects';
import { evidenceOn, type Matter } from '../../core/drafting/judging/evidence';
import { pairIn, passagesOf } from '../../core/drafting/judging/passages';
import { readByNetwork } from '../../core/drafting/learned/readByNetwork';
import { tasksOf } from '../../core/drafting/learned/tasks';
import { readerNetwork } from '../../functions/src/adapters/readerNetwork';
import { align } from './align';
import { faultsOf } from './faults';
import { linesOf, parseLabelled, type Labelled } from './labels';
import { listsFrom } from './lists';

async function disputesIn(labelled: Labelled) {
  const { text, language } = labelled;
  const { scan, ruled: withParts, pieces } = align(labelled);
  const right = tasksOf(pieces, { text, language, locale: language });
  const allRuled = withParts.filter(({ isPart }) => !isPart);
  const reading = await readByNetwork(scan, withParts, language, readerNetwork);
  const passages = passagesOf({ ruled: allRuled, learned: reading.tasks });

  return passages.flatMap((passage) => {
    const { ruled, learned } = passage;
    const elsewhere = reading.tasks.filter((task) => !learned.includes(task));
    const verdict = (matter: Matter, byRules: Task[][], byNetwork: Task[][]) => {
      const fewest = (options: Task[][]) =>
        Math.min(...options.map((tasks) => faultsOf([...elsewhere, ...tasks], right)));
      const gain = fewest(byRules) - fewest(byNetwork);
      return Math.abs(gain) < 0.05
        ? []
        : { clues: evidenceOn(passage, allRuled, reading)(matter), holds: gain > 0 };
    };
    const pair = pairIn(passage);
    if (!pair) return verdict('tasks', [ruled], [learned]);
    const { ruled: first, learned: second } = pair;
    return differences(first, second).flatMap((aspect) =>
      verdict(
        aspect,
        [ruled, [withAspects(second, first, [aspect])]],
        [learned, [withAspects(first, second, [aspect])]],
      ),
    );
  });
}

async function main() {
  const lines = linesOf(process.argv.slice(2));
  for (const line of [...lines, ...listsFrom(lines, lines.length / 2)])
    for (const dispute of await disputesIn(parseLabelled(line))) console.log(JSON.stringify(dispute));
}

void main();
