import { AppError } from '../../../core/api/errors';
import { monthOf } from '../../../core/calendar/days';
import { hasRoom, type Allowance } from '../../../core/plans/plans';
import type { Usage } from '../../../core/records/subscription';
import type { Call } from '../http/handler';
import { expiryOf } from '../http/once';
import type { Transaction } from '../store/transaction';
import { keepPace } from './pace';

export function requireRoom({ plan }: Call, allowance: Allowance, used: number): void {
  if (!plan) throw new AppError('planRequired');
  if (!hasRoom(plan, allowance, used)) throw new AppError('limitReached', { allowance, plan });
}

/** Reserves one unit of the month's allowance before `work`, and gives it back if `work` fails. */
export async function withAllowance<Result>(
  call: Call,
  allowance: Exclude<Allowance, 'clients'>,
  work: () => Promise<Result>,
): Promise<Result> {
  const usageIn = async (transaction: Transaction, id: string): Promise<Usage> =>
    (await transaction.get('usage', id)) ?? { id, aiQuotes: 0, receiptScans: 0 };
  // A call that the platform killed gives nothing back, so its retry takes the unit over.
  const reservation = call.account.ref('requests', `${allowance}_${call.requestId}`);

  const month = await call.account.transact(async (transaction) => {
    const [usage, earlier] = await Promise.all([
      usageIn(transaction, monthOf(call.today)),
      transaction.read<{ month: string }>(reservation),
      keepPace(transaction, call, 'reads'),
    ]);
    if (earlier) return earlier.month;
    requireRoom(call, allowance, usage[allowance]);
    transaction.put('usage', { ...usage, [allowance]: usage[allowance] + 1 });
    transaction.write(reservation, { month: usage.id, expiresAt: expiryOf(call) });
    return usage.id;
  });
  try {
    return await work();
  } catch (error) {
    await call.account.transact(async (transaction) => {
      const usage = await usageIn(transaction, month);
      transaction.put('usage', { ...usage, [allowance]: Math.max(0, usage[allowance] - 1) });
      transaction.write(reservation, null);
    });
    throw error;
  }
}
