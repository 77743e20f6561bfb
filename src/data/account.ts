import { useMutation, useQuery } from '@tanstack/react-query';
import { signInWithCredential, signOut } from 'firebase/auth';
import { registerUser } from '../../core/api/accounts';
import { AppError } from '../../core/api/errors';
import { useServices } from '../services';
import type { Provider } from '../services/account/types';
import { useCall } from './calls';
import { useEngine } from './context';
import { useOnline } from './online';
import { usePreferences } from './preferences';
import { useSession } from './session';

export function useSignIn() {
  const { auth, signIn, connectivity } = useServices();
  return useMutation({
    async mutationFn(provider: Provider) {
      if (!connectivity.isOnline()) throw new AppError('offline');
      const credential = await signIn.credentialFrom(provider);
      if (credential) await signInWithCredential(auth, credential);
    },
  });
}

export function useSignOut(): () => Promise<void> {
  const { auth, signIn } = useServices();
  return async () => {
    await signOut(auth);
    await signIn.forget().catch(() => undefined);
  };
}

/** Has the server write the User record, once for each account on this phone. */
export function useRegistration(): void {
  const { storage } = useEngine();
  const { locale, theme } = usePreferences();
  const register = useCall(registerUser);
  useQuery({
    queryKey: ['registration', useSession().uid],
    enabled: useOnline(),
    retry: true,
    async queryFn() {
      const [isRegistered] = await storage.get<true>(['registered']);
      if (!isRegistered) await register.mutateAsync({ locale, theme });
      storage.put('registered', true);
      return true;
    },
  });
}
