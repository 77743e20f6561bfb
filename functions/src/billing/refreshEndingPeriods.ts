import { DAY_MS } from '../../../core/calendar/days';
import type { DailyJob } from '../daily';
import { forEachDocument } from '../store/forEachDocument';
import { CLAIMS, type Claim } from './claims';
import { settlePurchase } from './settlePurchase';

/** Catches the renewals and endings whose notification never came. */
export const refreshEndingPeriods: DailyJob = (services) =>
  forEachDocument(
    services.db
      .collection(CLAIMS)
      .where('checkAt', '<=', services.now() + DAY_MS)
      .orderBy('checkAt'),
    async (document) => {
      const { store, id, currentPeriodEnd } = document.data() as Claim;
      const isKnown = await settlePurchase(services, { store, reference: id });
      if (!isKnown && currentPeriodEnd < services.now()) await document.ref.update({ checkAt: null });
    },
  );
