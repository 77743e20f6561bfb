import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { deleteAccount } from '../../core/api/accounts';
import { AppError, errorCodeOf } from '../../core/api/errors';
import { useServices } from '../services';
import { useSignOut } from './account';
import { useData } from './context';
import { useSession, useWipeAccount } from './session';

/** Kept on the device from the user's confirmation to the end, so that a killed app picks it up again. */
export interface Deletion {
  uid: string;
  appleAuthorizationCode: string | null;
}

const KEY = 'pendingDeletion';
const RETRY_MS = 10_000;

/** `undefined` until the device has been read. */
export function usePendingDeletion(): Deletion | null | undefined {
  const { deviceStore } = useServices();
  const { data, isError } = useQuery({
    queryKey: [KEY],
    queryFn: async (): Promise<Deletion | null> => JSON.parse((await deviceStore.get([KEY]))[0] ?? 'null'),
    staleTime: Infinity,
  });
  return isError ? null : data;
}

function useNoteDeletion() {
  const { deviceStore } = useServices();
  const queryClient = useQueryClient();
  return async (deletion: Deletion | null) => {
    await deviceStore.write([[KEY, deletion && JSON.stringify(deletion)]]);
    queryClient.setQueryData([KEY], deletion);
  };
}

export function useStartDeletion() {
  const { auth, signIn, connectivity } = useServices();
  const { uid } = useSession();
  const note = useNoteDeletion();
  return useMutation({
    async mutationFn() {
      if (!connectivity.isOnline()) throw new AppError('offline');
      const usesApple =
        signIn.providers.includes('apple') &&
        auth.currentUser?.providerData.some(({ providerId }) => providerId === 'apple.com');
      const appleAuthorizationCode = usesApple ? await signIn.appleAuthorizationCode() : null;
      const hasBackedOut = usesApple && !appleAuthorizationCode;
      if (uid && !hasBackedOut) await note({ uid, appleAuthorizationCode });
    },
  });
}

/** Keeps trying until the account is gone from the server and from this phone. */
export function useFinishDeletion({ uid, appleAuthorizationCode }: Deletion, onDeleted: () => void) {
  const { auth } = useServices();
  const { session, engine } = useData();
  const signOut = useSignOut();
  const wipe = useWipeAccount();
  const note = useNoteDeletion();
  const isSignedIn = session.uid === uid;

  async function deleteFromServer() {
    try {
      await engine?.call(deleteAccount, { appleAuthorizationCode });
    } catch (error) {
      // If an earlier try removed the user, reloading it ends the session.
      if (errorCodeOf(error) === 'unauthenticated') await auth.currentUser?.reload();
      throw error;
    }
    onDeleted();
    await signOut();
  }

  const { error, refetch } = useQuery({
    queryKey: ['deletion', uid, isSignedIn],
    async queryFn() {
      await (isSignedIn ? deleteFromServer() : wipe(uid).then(() => note(null)));
      return null;
    },
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
  return { error, retry: () => void refetch() };
}
