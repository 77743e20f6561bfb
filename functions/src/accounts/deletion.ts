import { DAY_MS } from '../../../core/calendar/days';
import { SINGLETON_ID } from '../../../core/records/business';
import { BUYERS, CLAIMS } from '../billing/claims';
import type { DailyJob } from '../daily';
import { MEDIA_TRASH } from '../media/trash';
import { PUBLIC_LINKS } from '../public/links';
import type { ServerServices } from '../services';
import { Account } from '../store/account';
import { forEachDocument } from '../store/forEachDocument';
import { isUserNotFound } from './requireUser';

export const DELETIONS = 'deletions';

/** Tells the account's other phones to erase their copy. It holds nothing but the account's random id. */
export const DELETION_NOTICES = 'deletedAccounts';
const NOTICE_LIFE_MS = 365 * DAY_MS;

/** What an account has outside `users/{uid}`. Each document there names it in `uid`. */
const SHARED_COLLECTIONS = [PUBLIC_LINKS, BUYERS, CLAIMS, MEDIA_TRASH];

/** Longer than an ID token and the call that it started can last. */
const LAST_WRITE_MS = 2 * 3_600_000;

async function erase({ db, auth, now }: ServerServices, uid: string): Promise<void> {
  const account = new Account(db, uid);
  await auth.deleteUser(uid).catch((error) => isUserNotFound(error) || Promise.reject(error));
  // Without a plan, neither the rules nor the functions let another phone add records.
  await account.ref('subscription', SINGLETON_ID).delete();
  for (const collection of SHARED_COLLECTIONS)
    await forEachDocument(db.collection(collection).where('uid', '==', uid), ({ ref }) => ref.delete());
  await db.recursiveDelete(account.root);
  await db
    .collection(DELETION_NOTICES)
    .doc(uid)
    .set({ expiresAt: new Date(now() + NOTICE_LIFE_MS) });
}

/** Notes the request first, so that the daily job finishes whatever is interrupted. */
export async function eraseAccount(services: ServerServices, uid: string): Promise<void> {
  await services.db.collection(DELETIONS).doc(uid).set({ requestedAt: services.now() });
  await erase(services, uid);
}

export const finishDeletions: DailyJob = (services) =>
  forEachDocument(services.db.collection(DELETIONS), async (request) => {
    await erase(services, request.id);
    if (services.now() - request.get('requestedAt') > LAST_WRITE_MS) await request.ref.delete();
  });
