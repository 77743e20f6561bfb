import { hash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import type { Instant } from '../../../core/calendar/days';
import type { Purchase, StoreName } from './services';

export const CLAIMS = 'purchaseClaims';
export const BUYERS = 'buyers';

/** The one account that a purchase unlocks, and what its store last said of it. */
export interface Claim extends Pick<Purchase, 'id' | 'plan' | 'status' | 'currentPeriodEnd' | 'renews'> {
  uid: string;
  store: StoreName;
  askedAt: Instant;
  /** When the daily job should ask again; `null` once the purchase has ended. */
  checkAt: Instant | null;
  /** Ended for good by a change of plan. */
  replaced: boolean;
}

export const claimRef = (db: Firestore, store: StoreName, purchaseId: string) =>
  db.collection(CLAIMS).doc(hash('sha256', `${store}:${purchaseId}`));

export async function claimsOf(db: Firestore, uid: string): Promise<Claim[]> {
  const { docs } = await db.collection(CLAIMS).where('uid', '==', uid).get();
  return docs.map((document) => document.data() as Claim).filter(({ replaced }) => !replaced);
}

/** What the stores know an account by. Apple takes only a UUID, so the uid's hash is laid out as one. */
export async function enrolBuyer(db: Firestore, uid: string): Promise<string> {
  const accountToken = hash('sha256', uid).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
  await db.collection(BUYERS).doc(accountToken).set({ uid });
  return accountToken;
}

export async function buyerOf(
  db: Firestore,
  accountToken: string | null | undefined,
): Promise<string | null> {
  if (!accountToken || !/^[\da-f-]{36}$/.test(accountToken)) return null;
  return (await db.collection(BUYERS).doc(accountToken).get()).get('uid') ?? null;
}
