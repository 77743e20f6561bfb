import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { preparePurchase, validatePurchase, type PurchaseProof } from '../../core/api/billing';
import { AppError, errorCodeOf, isTransient } from '../../core/api/errors';
import { monthOf, type Day } from '../../core/calendar/days';
import { isEntitled, type Allowance } from '../../core/plans/plans';
import { SINGLETON_ID } from '../../core/records/business';
import type { Plan } from '../../core/records/subscription';
import { useServices } from '../services';
import { withDeadline } from '../services/platform/deadline';
import { useCall } from './calls';
import { useOnline } from './online';
import { useRecord, useRecords } from './records';
import { useSession } from './session';

const OFFERS_LIMIT_MS = 15_000;
const OFFERS_RETRY_MS = 5000;

export function useSubscription() {
  const { record, ready } = useRecord('subscription', SINGLETON_ID);
  return { subscription: record, ready };
}

export function useUsage(today: Day): Record<Allowance, number> {
  const { record } = useRecord('usage', monthOf(today));
  const { records: clients } = useRecords('clients');
  return {
    aiQuotes: record?.aiQuotes ?? 0,
    receiptScans: record?.receiptScans ?? 0,
    clients: clients.length,
  };
}

/** The store's own prices. It keeps asking while the store is `unreachable`. */
export function useOffers() {
  const { billing } = useServices();
  const online = useOnline();
  const { data, errorUpdatedAt, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['offers', useSession().uid],
    queryFn: () => withDeadline(billing.offers(), OFFERS_LIMIT_MS),
    enabled: online,
    refetchInterval: ({ state }) => state.status === 'error' && OFFERS_RETRY_MS,
  });
  return {
    offers: data,
    unreachable: !online || errorUpdatedAt > dataUpdatedAt,
    retry: () => void refetch(),
  };
}

/** Resolves to the account's subscription if, after asking the store, the server finds it paid up. */
export function useValidation() {
  const { billing } = useServices();
  const { mutateAsync } = useCall(validatePurchase);
  return async (proof: PurchaseProof | null) => {
    const { subscription } = await mutateAsync({ proof });
    // The store offers an unfinished purchase again at the next launch.
    if (proof) await billing.finish(proof).catch(() => undefined);
    return isEntitled(subscription, Date.now()) ? subscription : null;
  };
}

/** Its data is the reference of the last purchase that the server took. */
export const HELD_PURCHASE = 'heldPurchase';

export function reconcileAgain(queryClient: QueryClient): void {
  queryClient.setQueriesData({ queryKey: [HELD_PURCHASE] }, null);
  void queryClient.invalidateQueries({ queryKey: [HELD_PURCHASE] });
}

export function usePurchase() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const prepare = useCall(preparePurchase);
  const validate = useValidation();

  // A store account holds one plan, so buying here would end that of the other Cordeau account.
  async function refuseIfHeldElsewhere() {
    const held = await billing.getPlan();
    const answer = held && (await validate(held).catch(errorCodeOf));
    if (answer === 'purchaseOwnedElsewhere') throw new AppError(answer);
  }

  return useMutation({
    async mutationFn(plan: Plan) {
      const [{ accountToken }] = await Promise.all([prepare.mutateAsync({}), refuseIfHeldElsewhere()]);
      const outcome = await billing.purchase(plan, accountToken);
      if (outcome.status !== 'paid') return outcome.status;
      try {
        const subscription = await validate(outcome.proof);
        if (!subscription) throw new AppError('purchaseRefused');
        return subscription.plan === plan ? 'started' : 'scheduled';
      } catch (error) {
        if (!isTransient(errorCodeOf(error))) throw error;
        // The user has paid, so the reconciliation takes over until the server answers.
        reconcileAgain(queryClient);
        return 'unconfirmed';
      }
    },
  });
}

export function useRestore() {
  const { billing } = useServices();
  const validate = useValidation();
  return useMutation({ mutationFn: async () => validate(await billing.restore()) });
}
