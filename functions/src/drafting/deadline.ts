import { AppError } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';

/** Fails with `timeout` on time even if `work` ignores the signal, as OCR does. So `work` must write no result. */
export function withDeadline<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const signal = AbortSignal.timeout(LIMITS.generationSeconds * 1000);
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new AppError('timeout'));
    signal.addEventListener('abort', giveUp);
    work(signal)
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', giveUp));
  });
}
