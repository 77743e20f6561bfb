const SILENCE_DECIBELS = -55;
const LOUD_DECIBELS = -15;

/** From 0 to 1, as the ear hears it. `fullScale` is the largest value that a sample can take. */
export function loudness(samples: Int16Array | Float32Array, fullScale: number): number {
  let power = 0;
  for (const sample of samples) power += (sample / fullScale) ** 2 / samples.length;
  const decibels = 10 * Math.log10(power);
  return Math.min(1, Math.max(0, (decibels - SILENCE_DECIBELS) / (LOUD_DECIBELS - SILENCE_DECIBELS)));
}
