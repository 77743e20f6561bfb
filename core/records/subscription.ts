import * as z from 'zod';
import { idSchema, instantSchema } from './fields';

/** Cheapest first. */
export const PLANS = ['essential', 'pro', 'business'] as const;
export type Plan = (typeof PLANS)[number];

export const subscriptionSchema = z.object({
  id: idSchema,
  plan: z.enum(PLANS),
  /** A plan that is cancelled but paid up, or in the store's grace period, is still `active`. */
  status: z.enum(['active', 'trialing', 'past_due', 'canceled']),
  currentPeriodEnd: instantSchema,
  renews: z.boolean(),
  store: z.enum(['apple', 'google']),
  externalCustomerId: z.string(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const usageSchema = z.object({
  /** The month in Paris, `YYYY-MM`. */
  id: idSchema,
  aiQuotes: z.int().nonnegative(),
  receiptScans: z.int().nonnegative(),
});
export type Usage = z.infer<typeof usageSchema>;
