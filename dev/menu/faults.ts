import { AppError, type ErrorCode } from '../../core/api/errors';

export const BEHAVIOURS = ['normal', 'slow', 'failing'] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

const FAILURES = {
  signIn: 'offline',
  billing: 'storeUnavailable',
  media: 'unavailable',
  generation: 'generationFailed',
  receiptReading: 'unavailable',
  mail: 'emailFailed',
} satisfies Record<string, ErrorCode>;
export type Switched = keyof typeof FAILURES;

export type Faults = Record<Switched, Behaviour> & { slowMs: number };

export const NO_FAULTS: Faults = {
  signIn: 'normal',
  billing: 'normal',
  media: 'normal',
  generation: 'normal',
  receiptReading: 'normal',
  mail: 'normal',
  slowMs: 4000,
};

/** Carries a browser's faults to the dev functions, which apply them to that request alone. */
export const FAULTS_HEADER = 'x-cordeau-faults';

export async function applyFault(faults: Faults, service: Switched): Promise<void> {
  if (faults[service] === 'slow') await new Promise((resolve) => setTimeout(resolve, faults.slowMs));
  if (faults[service] === 'failing') throw new AppError(FAILURES[service]);
}
