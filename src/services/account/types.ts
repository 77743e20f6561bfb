import type { AuthCredential } from 'firebase/auth';
import type { PurchaseProof } from '../../../core/api/billing';
import type { Plan } from '../../../core/records/subscription';

export type Provider = 'apple' | 'google';

/** The phone's own account pickers. Each resolves to `null` when the user closes it. */
export interface ProviderSignIn {
  providers: Provider[];
  credentialFrom(provider: Provider): Promise<AuthCredential | null>;
  /** What the server needs to revoke Sign in with Apple when an account is deleted. */
  appleAuthorizationCode(): Promise<string | null>;
  /** Makes the next sign-in ask for an account again. */
  forget(): Promise<void>;
}

export interface Offer {
  plan: Plan;
  /** A month's price, as the store writes it. */
  price: string;
  /** 0 when this user has no free trial. */
  trialDays: number;
}

export type PurchaseOutcome =
  | { status: 'paid'; proof: PurchaseProof }
  /** `pending`: the store waits for a payment or an approval, and `onChange` reports the end. */
  | { status: 'pending' | 'cancelled' };

/**
 * The phone's app store. It grants nothing: its proofs go to the server, which asks the store itself.
 * Failures are `AppError`s, `storeUnavailable` or `purchaseRefused`.
 */
export interface Billing {
  store: PurchaseProof['store'];
  offers(): Promise<Offer[]>;
  /** The plan that the phone's store account holds, read without any prompt. */
  getPlan(): Promise<PurchaseProof | null>;
  /** Subscribes, or changes the plan held. `accountToken` ties the purchase to a Cordeau account. */
  purchase(plan: Plan, accountToken: string): Promise<PurchaseOutcome>;
  /** Like `getPlan`, after a fresh look that may ask for the store's password. */
  restore(): Promise<PurchaseProof | null>;
  /** Tells the store that the server has dealt with the purchase. */
  finish(proof: PurchaseProof): Promise<void>;
  /** Reports purchases that end outside `purchase`. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
  /** Opens the store's page where a subscription is cancelled. */
  manage(): Promise<void>;
}

export interface CrashReports {
  report(error: unknown): void;
}

export interface AccountServices {
  signIn: ProviderSignIn;
  billing: Billing;
  crashReports: CrashReports;
  /** The publisher's pages, which both stores require beside a subscription. */
  legalUrls: { terms: string; privacy: string };
}
