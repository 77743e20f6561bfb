import { useData } from './context';
import type { Session } from './sync/device';

export const useSession = (): Session => useData().session;

/** For a deleted account. Signing out wipes nothing, since the phone may hold the only copy of some work. */
export const useWipeAccount = (): ((uid: string) => Promise<void>) => useData().device.wipe;
