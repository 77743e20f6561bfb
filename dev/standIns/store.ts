import type { Firestore } from 'firebase-admin/firestore';
import type { AppStore, BillingServices, Purchase } from '../../functions/src/billing/services';

/** The stores' servers. The billing stand-in's proof is the purchase itself as JSON, kept here for later look-ups. */
export function devBillingServices(db: Firestore): BillingServices {
  const kept = (id: string) => db.collection('standInStore').doc(encodeURIComponent(id));
  const store: AppStore = {
    async lookUp(reference) {
      if (!reference.startsWith('{')) return ((await kept(reference).get()).data() as Purchase) ?? null;
      const purchase = JSON.parse(reference) as Purchase;
      await kept(purchase.id).set(purchase);
      return purchase;
    },
  };
  return { stores: { apple: store, google: store }, revokeAppleSignIn: async () => {} };
}
