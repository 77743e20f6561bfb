import { AppError } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import type { Call } from '../http/handler';
import type { Transaction } from '../store/transaction';

const PACES = {
  reads: {
    most: LIMITS.readsPerMinute,
    refusal: 'rateLimited',
    windowOf: ({ now }: Call) => String(Math.floor(now / 60_000)),
  },
  emails: { most: LIMITS.emailsPerDay, refusal: 'emailLimitReached', windowOf: ({ today }: Call) => today },
} as const;

/** Counts one generation or scan (`reads`), or one email, against the pace that every plan is held to. */
export async function keepPace(
  transaction: Transaction,
  call: Call,
  pace: keyof typeof PACES,
): Promise<void> {
  const { most, refusal, windowOf } = PACES[pace];
  const ref = transaction.ref('server', pace);
  const window = windowOf(call);
  const tally = await transaction.read<{ window: string; count: number }>(ref);
  const count = tally?.window === window ? tally.count : 0;
  if (count >= most) throw new AppError(refusal);
  transaction.write(ref, { window, count: count + 1 });
}

/** As `keepPace`, for a call that has no transaction of its own. */
export const keepPaceAlone = (call: Call, pace: keyof typeof PACES): Promise<void> =>
  call.account.transact((transaction) => keepPace(transaction, call, pace));
