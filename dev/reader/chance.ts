// Each round of training has its own seed, and so its own synonyms and lists.
let seed = Number(process.env.SEED ?? 1);

export const random = (): number => (seed = (seed * 48271) % 2147483647) / 2147483647;

export const pick = <Value>(values: readonly Value[]): Value | undefined =>
  values[Math.floor(random() * values.length)];
