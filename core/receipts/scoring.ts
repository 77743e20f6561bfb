export const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

export const medianOf = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** The weights of the signs that hold, added up. */
export const weigh = (signs: [holds: boolean, weight: number][]): number =>
  sumOf(signs.map(([holds, weight]) => (holds ? weight : 0)));

/** The item with the highest score; the first of them when several tie. */
export function bestOf<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}
