import { getAuth } from 'firebase/auth';
import type { PurchaseProof } from '../../core/api/billing';
import { AppError } from '../../core/api/errors';
import { DAY_MS } from '../../core/calendar/days';
import { PLANS, type Plan, type Subscription } from '../../core/records/subscription';
import type { Purchase } from '../../functions/src/billing/services';
import type { Billing } from '../../src/services/account/types';
import { applySwitch, useSwitches } from '../menu/switches';

const PRICES: Record<Plan, string> = { essential: '14,99 €', pro: '29,99 €', business: '59,99 €' };

/** Each Cordeau account has a store account of its own. */
const purchaseId = () => `cordeau-dev-purchase-${getAuth().currentUser?.uid}`;

function proofOf(plan: Plan, status: Subscription['status'], accountToken: string | null): PurchaseProof {
  const isPaidUp = status === 'active' || status === 'trialing';
  const purchase: Purchase = {
    id: purchaseId(),
    plan,
    status,
    currentPeriodEnd: Date.now() + (isPaidUp ? 30 : -1) * DAY_MS,
    renews: status !== 'canceled',
    accountToken,
    replaces: null,
  };
  return { store: 'google', reference: JSON.stringify(purchase) };
}

async function reachStore() {
  await Promise.all([applySwitch('billing'), getAuth().authStateReady()]);
  if (useSwitches.getState().airplaneMode || !navigator.onLine) throw new AppError('storeUnavailable');
  return useSwitches.getState();
}

async function heldPlan(): Promise<PurchaseProof | null> {
  const { storePlan, storeStatus } = await reachStore();
  if (storePlan) return proofOf(storePlan, storeStatus, null);
  return JSON.parse(localStorage.getItem(purchaseId()) ?? 'null');
}

export const devBilling: Billing = {
  store: 'google',
  async offers() {
    await reachStore();
    return PLANS.map((plan) => ({ plan, price: PRICES[plan], trialDays: 0 }));
  },
  getPlan: heldPlan,
  restore: heldPlan,
  async purchase(plan, accountToken) {
    const { purchase } = await reachStore();
    if (purchase === 'cancelled') return { status: 'cancelled' };
    if (purchase === 'refused') return { status: 'paid', proof: { store: 'google', reference: 'unknown' } };
    const proof = proofOf(plan, 'active', accountToken);
    localStorage.setItem(purchaseId(), JSON.stringify(proof));
    useSwitches.setState({ storePlan: null, storeStatus: 'active' });
    return { status: 'paid', proof };
  },
  finish: async () => {},
  onChange: () => () => {},
  manage: async () => alert('A phone opens its store here. The dev menu sets the plan and its status.'),
};
