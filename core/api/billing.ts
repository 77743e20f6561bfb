import * as z from 'zod';
import { subscriptionSchema, type Subscription } from '../records/subscription';
import { defineEndpoint } from './endpoint';

const purchaseProofSchema = z.object({
  store: subscriptionSchema.shape.store,
  /** Apple's transaction id, or Google's purchase token. */
  reference: z.string().min(1).max(2000),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

/** Asks the store about `proof`, or without one about the account's known purchases, and updates the plan. */
export const validatePurchase = defineEndpoint<{ subscription: Subscription | null }>()({
  name: 'validatePurchase',
  host: 'api',
  input: z.object({ proof: purchaseProofSchema.nullable() }),
  withoutPlan: true,
  repeatable: true,
});

/** Comes before the store's sheet, so nobody pays while the server is out of reach. */
export const preparePurchase = defineEndpoint<{ accountToken: string }>()({
  name: 'preparePurchase',
  host: 'api',
  input: z.object({}),
  withoutPlan: true,
  repeatable: true,
});
