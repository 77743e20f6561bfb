/**
 * What speaks for a reading (a weight above 0) or against it. Weights are log-odds, set by hand and then
 * fitted on labelled descriptions: 1 is a hint, and 4 is nearly proof.
 */
export type Signs<Case> = Readonly<
  Record<string, readonly [weight: number, holds: (reading: Case) => boolean]>
>;

export function weigh<Case>(signs: Signs<Case>, reading: Case): number {
  return Object.values(signs).reduce((sum, [weight, holds]) => sum + (holds(reading) ? weight : 0), 0);
}
