import { isDeepStrictEqual } from 'node:util';
import * as logger from 'firebase-functions/logger';
import type { PurchaseProof } from '../../../core/api/billing';
import type { Instant } from '../../../core/calendar/days';
import { isEntitled } from '../../../core/plans/plans';
import { SINGLETON_ID } from '../../../core/records/business';
import { PLANS, type Subscription } from '../../../core/records/subscription';
import type { ServerServices } from '../services';
import { Account } from '../store/account';
import type { Transaction } from '../store/transaction';
import { buyerOf, claimRef, claimsOf, type Claim } from './claims';

const subscriptionOf = ({ id, store, plan, status, currentPeriodEnd, renews }: Claim): Subscription => ({
  id: SINGLETON_ID,
  plan,
  status,
  currentPeriodEnd,
  renews,
  store,
  externalCustomerId: id,
});

/** An account may hold several purchases: its plan is the highest that is paid up, or else the last to have ended. */
async function putBestPlan(transaction: Transaction, claims: Claim[], now: Instant): Promise<void> {
  const rank = (candidate: Subscription) => (isEntitled(candidate, now) ? PLANS.indexOf(candidate.plan) : -1);
  const [best] = claims
    .map(subscriptionOf)
    .sort((a, b) => rank(b) - rank(a) || b.currentPeriodEnd - a.currentPeriodEnd);
  const current = await transaction.get('subscription', SINGLETON_ID);
  const next = best ?? (current && { ...current, status: 'canceled' as const, renews: false });
  if (next && !isDeepStrictEqual(next, current)) transaction.put('subscription', next);
}

/**
 * Asks the store about a purchase and brings its owner's plan into line. The owner is the account that
 * paid, or else the one that claimed it first, or else `claimant`.
 *
 * Resolves to the owner's uid, or to `null` when there is no such purchase or nobody to give it to.
 * If the store cannot say, it rejects and nothing has changed.
 */
export async function settlePurchase(
  { db, stores, now }: ServerServices,
  { store, reference }: PurchaseProof,
  claimant?: Account,
): Promise<string | null> {
  const askedAt = now();
  const purchase = await stores[store].lookUp(reference);
  if (!purchase) return null;

  const { accountToken, replaces, acknowledge, ...state } = purchase;
  const ref = claimRef(db, store, purchase.id);
  const buyer = await buyerOf(db, accountToken);
  const uid: string | undefined = buyer ?? (await ref.get()).get('uid') ?? claimant?.uid;
  if (!uid) return null;

  const checkAt = state.status === 'canceled' ? null : state.currentPeriodEnd;
  const claim: Claim = {
    ...state,
    uid,
    store,
    askedAt,
    checkAt: acknowledge ? askedAt : checkAt,
    replaced: false,
  };
  const accountOf = (owner: string) => (owner === claimant?.uid ? claimant : new Account(db, owner));

  const { owner, formerOwner } = await accountOf(uid).transact(async (transaction) => {
    const earlier = await transaction.read<Claim>(ref);
    if (earlier && (earlier.replaced || earlier.askedAt > askedAt || (earlier.uid !== uid && !buyer)))
      return { owner: earlier.uid };
    transaction.write(ref, claim);

    const old = replaces ? await transaction.read<Claim>(claimRef(db, store, replaces)) : null;
    if (old) {
      const ended: Claim = { ...old, status: 'canceled', renews: false, checkAt: null, replaced: true };
      transaction.write(claimRef(db, store, old.id), ended);
    }
    const others = (await claimsOf(db, uid)).filter(({ id }) => id !== claim.id && id !== replaces);
    await putBestPlan(transaction, [claim, ...others], now());
    return { owner: uid, formerOwner: (earlier ?? old)?.uid };
  });

  // One store account can pay again for another Cordeau account, which takes the purchase from the first.
  if (formerOwner && formerOwner !== owner) {
    await accountOf(formerOwner).transact(async (transaction) =>
      putBestPlan(transaction, await claimsOf(db, formerOwner), now()),
    );
  }
  // The claim stays due until the store reports it acknowledged, so the daily job tries again.
  await acknowledge?.().catch(() => logger.warn('A purchase is granted but not yet acknowledged'));
  return owner;
}
