import { DAY_MS } from '../../../core/calendar/days';
import { businessFileKeys } from '../../../core/documents/frozenMedia';
import { isMediaOfKind } from '../../../core/records/media';
import type { DailyJob } from '../daily';
import type { Call } from '../http/handler';
import { Account } from '../store/account';
import { forEachDocument } from '../store/forEachDocument';

export const MEDIA_TRASH = 'mediaTrash';
/** How long another phone's offline edit has to bring a deleted record back whole. */
export const TRASH_MS = 30 * DAY_MS;

/** The file stays readable until the trash is emptied. */
export async function trashFile({ account: { uid }, now, services }: Call, key: string): Promise<void> {
  await services.db
    .collection(MEDIA_TRASH)
    .doc(`${uid}_${key}`)
    .set({ uid, key, dueAt: now + TRASH_MS });
}

async function isInUse(account: Account, key: string): Promise<boolean> {
  if (isMediaOfKind(key, 'receipt')) return (await account.count('expenses', { receiptKey: key })) > 0;
  if (!isMediaOfKind(key, 'photo')) return businessFileKeys(await account.business()).includes(key);
  const quotes = account.root.collection('quotes').where('photoKeys', 'array-contains', key);
  return !(await quotes.limit(1).get()).empty;
}

export const emptyTrash: DailyJob = ({ db, mediaOf, now }) =>
  forEachDocument(db.collection(MEDIA_TRASH).where('dueAt', '<=', now()).orderBy('dueAt'), async (entry) => {
    const { uid, key } = entry.data();
    if (!(await isInUse(new Account(db, uid), key))) await mediaOf(uid).delete(key);
    await entry.ref.delete();
  });
