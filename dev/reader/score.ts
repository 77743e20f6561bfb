// Scores the reader on corpus files. With --misses, it prints each description that it reads otherwise than its labels.
import { parseArgs } from 'node:util';
import { quantityOf } from '../../core/drafting/pricing/quantity';
import { measuresOf } from '../../core/drafting/learned/measures';
import { isPrice, type Piece } from '../../core/drafting/learned/piece';
import { readByNetwork } from '../../core/drafting/learned/readByNetwork';
import { readerNetwork } from '../../functions/src/adapters/readerNetwork';
import { align } from './align';
import { linesOf, parseLabelled } from './labels';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' } },
});

const ASPECTS: Record<string, (piece: Piece, labelled: Piece) => unknown> = {
  work: ({ work, isRepeat }) => work?.key ?? (isRepeat ? 'repeat' : 'unknown'),
  quantity: ({ marks, goesRound }, { unit, work }) =>
    (quantityOf(measuresOf(marks, unit, goesRound), unit, work?.shape)?.value ?? 1).toFixed(1),
  price: ({ marks }) =>
    marks
      .filter(isPrice)
      .map(({ value, role, includesVat }) => `${value}${role}${includesVat ? 'ttc' : ''}`)
      .join(),
  share: ({ share }) => share,
  removal: ({ operation, work }) => operation === 'remove' && work?.product !== undefined,
};

const tallies = new Map<string, boolean[]>();

function tally(name: string, isRight: boolean): boolean {
  if (!tallies.get(name)?.push(isRight)) tallies.set(name, [isRight]);
  return isRight;
}

async function faultsIn(line: string): Promise<string[]> {
  const labelled = parseLabelled(line);
  const { scan, ruled, pieces } = align(labelled);
  const read = new Set((await readByNetwork(scan, ruled, labelled.language, readerNetwork)).pieces);
  const take = (isIt: (piece: Piece) => boolean) =>
    [...read].find((piece) => isIt(piece) && read.delete(piece));
  const faults = pieces
    .map((wanted) => ({ wanted, exact: take(({ head }) => head.index === wanted.head.index) }))
    .flatMap(({ wanted, exact }) => {
      const found = exact ?? take(({ head }) => wanted.name.some(({ index }) => index === head.index));
      if (!tally('tasks found', !!found) || !found) return `lost ${wanted.head.raw}`;
      return Object.entries(ASPECTS)
        .filter(([name, of]) => !tally(name, of(found, wanted) === of(wanted, wanted)))
        .map(([name, of]) => `${name} of ${wanted.head.raw}: ${String(of(found, wanted))}`);
    });
  tally('jobs with no added task', read.size === 0);
  return [...faults, ...[...read].map(({ head, work }) => `added ${head.raw} ${work?.key}`)];
}

async function main() {
  for (const line of linesOf(positionals)) {
    const faults = await faultsIn(line);
    if (!tally('jobs read exactly', faults.length === 0) && values.misses)
      console.log(`${line.split(' @@')[0]}\n  ✗ ${faults.join('; ')}`);
  }
  console.log(
    [...tallies]
      .map(([name, all]) => `${name} ${((100 * all.filter(Boolean).length) / all.length).toFixed(1)} %`)
      .join(', '),
  );
}

void main();
