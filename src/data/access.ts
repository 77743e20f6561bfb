import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { errorCodeOf, isTransient } from '../../core/api/errors';
import { standingOf } from '../../core/plans/standing';
import { useServices } from '../services';
import { useOnline } from './online';
import { usePulled } from './records';
import { useSession } from './session';
import { HELD_PURCHASE, reconcileAgain, useSubscription, useValidation } from './subscription';

const RECHECK_MS = 30_000;
const LAUNCH_PATIENCE_MS = 6000;

function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

function asTimePasses(listener: () => void) {
  const timer = setInterval(listener, RECHECK_MS);
  const stop = onForeground(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** Hands the server any purchase that the phone's store holds, whichever screen is open. Says if it has tried once. */
function useStoreReconciliation(): boolean {
  const { billing } = useServices();
  const validate = useValidation();
  const queryClient = useQueryClient();
  const { isFetched, refetch } = useQuery({
    queryKey: [HELD_PURCHASE, useSession().uid],
    enabled: useOnline(),
    async queryFn({ queryKey }) {
      const proof = await billing.getPlan();
      if (proof && proof.reference !== queryClient.getQueryData(queryKey)) await validate(proof);
      return proof?.reference ?? null;
    },
    refetchInterval: ({ state }) => !!state.error && isTransient(errorCodeOf(state.error)) && RECHECK_MS,
  });

  useEffect(() => onForeground(() => void refetch()), [refetch]);
  useEffect(() => billing.onChange(() => reconcileAgain(queryClient)), [billing, queryClient]);
  return isFetched;
}

/** A period that ran out with no news of its renewal is over only once the store says so. */
function useIsRenewalRefused(dueAt: number | undefined): boolean {
  const validate = useValidation();
  const online = useOnline();
  const { data } = useQuery({
    queryKey: ['renewal', useSession().uid, dueAt],
    queryFn: () => validate(null),
    enabled: online && dueAt !== undefined,
    refetchInterval: RECHECK_MS,
  });
  return data === null;
}

function useHasWaited(milliseconds: number): boolean {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), milliseconds);
    return () => clearTimeout(timer);
  }, [milliseconds]);
  return hasWaited;
}

/** `unreachable`: this phone has never read the account's plan, so it cannot say that there is none. */
export function useAccess(): 'unknown' | 'granted' | 'refused' | 'unreachable' {
  const { subscription, ready } = useSubscription();
  const { pulled, fresh } = usePulled('subscription');
  const online = useOnline();
  const standing = useSyncExternalStore(asTimePasses, () => standingOf(subscription, Date.now()));
  const isRefused = useIsRenewalRefused(
    standing === 'renewalDue' ? subscription?.currentPeriodEnd : undefined,
  );
  const hasAskedStore = useStoreReconciliation();
  const hasWaited = useHasWaited(LAUNCH_PATIENCE_MS);

  if (standing !== 'none' && !isRefused) return 'granted';
  const mayStillBeGranted = online && !hasWaited && !(fresh && hasAskedStore);
  if (!ready || mayStillBeGranted) return 'unknown';
  return pulled ? 'refused' : 'unreachable';
}
