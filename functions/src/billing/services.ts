import type { Subscription } from '../../../core/records/subscription';

export type StoreName = Subscription['store'];

/** A subscription as its store describes it now. */
export interface Purchase extends Pick<Subscription, 'plan' | 'status' | 'currentPeriodEnd' | 'renews'> {
  /** The same through renewals, and itself a reference that `lookUp` accepts. */
  id: string;
  /** What the app gave the store at the time of purchase. */
  accountToken: string | null;
  /** The purchase that a change of plan ended. */
  replaces: string | null;
  /** Present until it has been called: Google refunds a purchase that is not acknowledged in three days. */
  acknowledge?: () => Promise<void>;
}

export interface AppStore {
  /** Three outcomes: a purchase, `null` when the store knows of none, or a `storeUnavailable` rejection. */
  lookUp(reference: string): Promise<Purchase | null>;
}

export interface BillingServices {
  stores: Record<StoreName, AppStore>;
  revokeAppleSignIn(authorizationCode: string): Promise<void>;
}
