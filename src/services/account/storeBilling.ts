import { AppError } from '../../../core/api/errors';
import { planOfProduct, productIdOf } from '../../../core/plans/products';
import { PLANS } from '../../../core/records/subscription';
import type { StoreBillingModule } from '../../../modules/store-billing/types';
import type { Billing } from './types';

const PRODUCT_IDS = PLANS.map(productIdOf);
const DAYS_IN: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

const rankOf = (productId: string) => PRODUCT_IDS.indexOf(productId);

const daysIn = (isoPeriod: string): number =>
  [...isoPeriod.matchAll(/(\d+)([DWMY])/g)].reduce(
    (days, [, count, unit = '']) => days + Number(count) * (DAYS_IN[unit] ?? 0),
    0,
  );

const reach = <Answer>(request: Promise<Answer>): Promise<Answer> =>
  request.catch((cause: unknown) => Promise.reject(new AppError('storeUnavailable', {}, { cause })));

export function storeBilling(native: StoreBillingModule, store: Billing['store']): Billing {
  async function bestOwned() {
    const owned = (await reach(native.owned())).filter(({ productId }) => rankOf(productId) >= 0);
    return owned.sort((a, b) => rankOf(b.productId) - rankOf(a.productId))[0] ?? null;
  }

  async function getPlan() {
    const held = await bestOwned();
    return held && { store, reference: held.reference };
  }

  return {
    store,
    getPlan,

    async offers() {
      return (await reach(native.products(PRODUCT_IDS))).flatMap(({ id, displayPrice, trialPeriod }) => {
        const plan = planOfProduct(id);
        return plan ? [{ plan, price: displayPrice, trialDays: daysIn(trialPeriod ?? '') }] : [];
      });
    },

    async purchase(plan, accountToken) {
      const productId = productIdOf(plan);
      const held = await bestOwned();
      if (held?.productId === productId)
        return { status: 'paid', proof: { store, reference: held.reference } };

      const replacing = held && { ...held, immediate: rankOf(productId) > rankOf(held.productId) };
      const result = await reach(native.purchase(productId, accountToken, replacing));
      if (result.status === 'paid') return { status: 'paid', proof: { store, reference: result.reference } };
      if (result.status === 'refused') throw new AppError('purchaseRefused');
      return { status: result.status };
    },

    restore: () => reach(native.sync()).then(getPlan),
    finish: ({ reference }) => reach(native.finish(reference)),
    manage: () => reach(native.manage()),

    onChange(listener) {
      const subscription = native.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
