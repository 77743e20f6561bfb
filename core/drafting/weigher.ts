import { lazy } from './lazy';

/** A network of one hidden layer, as dev/reader/weigh.py writes it. */
export interface Weigher {
  clues: Partial<Record<string, number[]>>;
  output: number[];
  bias: number;
}

const rowsOf = lazy(
  ({ clues }: Weigher) =>
    new Map(Object.entries(clues).map(([clue, row = []]) => [clue, Float64Array.from(row)])),
);

/** The chance that some clues give. */
export function chanceFrom(weigher: Weigher, clues: readonly string[]): number {
  const { output, bias } = weigher;
  const rows = rowsOf(weigher);
  const hidden = new Float64Array(output.length);
  for (const clue of clues) {
    const row = rows.get(clue);
    if (row)
      for (let unit = 0; unit < row.length; unit++) hidden[unit] = (hidden[unit] ?? 0) + (row[unit] ?? 0);
  }
  const score = hidden.reduce((total, value, unit) => total + Math.tanh(value) * (output[unit] ?? 0), bias);
  return 1 / (1 + Math.exp(-score));
}
