import { PLANS, type Plan } from '../records/subscription';

/** The subscription's id in both App Store Connect and the Play Console. */
export const productIdOf = (plan: Plan): string => `cordeau_${plan}_monthly`;

export const planOfProduct = (productId: string): Plan | null =>
  PLANS.find((plan) => productIdOf(plan) === productId) ?? null;
