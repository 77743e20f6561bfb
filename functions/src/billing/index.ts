import { preparePurchase, validatePurchase } from '../../../core/api/billing';
import { AppError } from '../../../core/api/errors';
import { SINGLETON_ID } from '../../../core/records/business';
import { requireUser } from '../accounts/requireUser';
import { handle } from '../http/handler';
import { claimsOf, enrolBuyer } from './claims';
import { refreshEndingPeriods } from './refreshEndingPeriods';
import { settlePurchase } from './settlePurchase';

export const billingHandlers = [
  handle(preparePurchase, async (_, call) => {
    const { uid } = await requireUser(call);
    return { accountToken: await enrolBuyer(call.services.db, uid) };
  }),

  handle(validatePurchase, async ({ proof }, call) => {
    const { account, services } = call;
    await requireUser(call);
    if (proof) {
      const owner = await settlePurchase(services, proof, account);
      if (owner !== account.uid) throw new AppError(owner ? 'purchaseOwnedElsewhere' : 'purchaseRefused');
    } else {
      for (const { store, id } of await claimsOf(services.db, account.uid))
        await settlePurchase(services, { store, reference: id }, account);
    }
    return { subscription: await account.get('subscription', SINGLETON_ID) };
  }),
];

export const billingJobs = [refreshEndingPeriods];
