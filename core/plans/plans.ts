import type { Instant } from '../calendar/days';
import { PLANS, type Plan, type Subscription } from '../records/subscription';

export const ALLOWANCES = ['aiQuotes', 'receiptScans', 'clients'] as const;
export type Allowance = (typeof ALLOWANCES)[number];

/** Quotes and scans are per month; clients are a total. */
export const PLAN_LIMITS: Record<Plan, Record<Allowance, number>> = {
  essential: { aiQuotes: 30, receiptScans: 30, clients: 100 },
  pro: { aiQuotes: 100, receiptScans: 150, clients: Infinity },
  business: { aiQuotes: Infinity, receiptScans: Infinity, clients: Infinity },
};

/** firestore.rules applies the same test. */
export const isEntitled = (subscription: Subscription | null | undefined, now: Instant): boolean =>
  (subscription?.status === 'active' || subscription?.status === 'trialing') &&
  subscription.currentPeriodEnd > now;

export const hasRoom = (plan: Plan, allowance: Allowance, used: number): boolean =>
  used < PLAN_LIMITS[plan][allowance];

/** The cheapest plan that allows more than `plan` does. */
export const planThatLifts = (plan: Plan, allowance: Allowance): Plan =>
  PLANS.find((other) => PLAN_LIMITS[other][allowance] > PLAN_LIMITS[plan][allowance]) ?? 'business';
