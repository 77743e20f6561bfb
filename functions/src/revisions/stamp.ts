import { AppError } from '../../../core/api/errors';
import type { OutboxStamp } from '../../../core/api/outboxStamp';
import type { CollectionName, SyncFields } from '../../../core/records/collections';
import type { Transaction } from '../store/transaction';

/** Refuses a change made from an older revision, and returns the `lastWrites` to store with it. */
export async function checkStamp(
  transaction: Transaction,
  collection: CollectionName,
  id: string,
  stamp: OutboxStamp | undefined,
): Promise<SyncFields['lastWrites']> {
  if (!stamp) return {};
  const stored = await transaction.read<SyncFields>(transaction.ref(collection, id));
  if ((stored?.rev ?? 0) !== stamp.baseRev) throw new AppError('conflict');
  return { [stamp.deviceId]: stamp.writeId };
}
