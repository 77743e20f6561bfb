import { PLANS, type Plan } from '../records/subscription';

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'fr.cordeau.app';

/** The subscription's id in both App Store Connect and the Play Console. */
export const productIdOf = (plan: Plan): string => `cordeau_${plan}_monthly`;

export const planOfProduct = (productId: string): Plan | null =>
  PLANS.find((plan) => productIdOf(plan) === productId) ?? null;
