import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { extentOf } from '../../core/drafting/judging/aspects';
import { tasksOf } from '../../core/drafting/learned/tasks';
import { namesOf } from '../../core/drafting/network/vocabulary';
import { workOf } from '../../core/drafting/priceBook/works';
import { inProject } from '../launcher/paths';
import { align } from './align';
import { linesOf, parseLabelled } from './labels';
import { listsFrom } from './lists';

const files = readdirSync(inProject('dev/reader/corpus'), { recursive: true }).filter((name) =>
  name.endsWith('.txt'),
);
const lines = linesOf(files.map((name) => inProject('dev/reader/corpus', name)));

function faultOf(line) {
  try {
    parseLabelled(line);
    return [];
  } catch ({ message }) {
    return `${message}: ${line}`;
  }
}

test('every line of the corpus, and every list made from it, is well labelled', () => {
  expect([...lines, ...listsFrom(lines, 2000)].flatMap(faultOf)).toEqual([]);
}, 60_000);

test('the network chooses only among works of the price book', () => {
  expect(namesOf('works').filter((key) => !workOf(key))).toEqual(['repeat', 'unknown']);
});

const examples = readFileSync(inProject('docs/corpus-labels.md'), 'utf8').match(/^(fr|en) .* ## 1 .*/gm);

test.each(examples)('the marks give the labelled quantities: %s', (line) => {
  const labelled = parseLabelled(line);
  const setting = { ...labelled, locale: labelled.language };
  const quantities = align(labelled).pieces.map(
    (piece) => tasksOf([piece], setting).map(extentOf)[0] ?? null,
  );
  expect(quantities).toEqual(labelled.tasks.map(({ quantity }) => quantity && expect.closeTo(quantity)));
});
