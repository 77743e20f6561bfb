export interface Tensor {
  data: Float32Array | Int32Array;
  dims: readonly number[];
}

/** Runs one stage of the reader's network, which dev/reader/network.py defines. Inputs and outputs are in its order. */
export type Network = (
  stage: 'embed' | 'tag' | 'link' | 'kind',
  ...inputs: Tensor[]
) => Promise<[Tensor, Tensor]>;

export const listOf = (values: readonly number[]): Tensor => ({
  data: new Int32Array(values),
  dims: [values.length],
});

/** Lists of unequal lengths, filled out with -1. */
export function gridOf(lists: readonly (readonly number[])[]): Tensor {
  const width = lists.reduce((most, { length }) => Math.max(most, length), 1);
  const data = new Int32Array(lists.length * width).fill(-1);
  lists.forEach((list, row) => {
    for (let at = 0; at < list.length; at++) data[row * width + at] = list[at] ?? -1;
  });
  return { data, dims: [lists.length, width] };
}

/** Reads a row of an output one choice after another, each as the chances of its options. */
export function choicesIn({ data, dims: [, width = 0] }: Tensor, row: number): (options: number) => number[] {
  let start = row * width;
  return (options) => {
    const chances = new Array<number>(options);
    for (let at = 0; at < options; at++) chances[at] = data[start++] ?? 0;
    return chances;
  };
}

export const likeliest = <Option>(
  options: readonly [Option, ...Option[]],
  chances: readonly number[],
): Option => options[chances.indexOf(Math.max(...chances))] ?? options[0];
