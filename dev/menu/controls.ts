import { getAuth, GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { fakeIdToken, type Identity } from '../accounts/logins';
import { useSwitches, type Switches } from './switches';

/** What browser tests and benchmarks reach in the page, as `window.cordeauDev`. */
export const controls = {
  async signIn(identity: Identity): Promise<void> {
    await signInWithCredential(getAuth(), GoogleAuthProvider.credential(fakeIdToken(identity)));
  },
  setSwitches: (switches: Partial<Switches>): void => void useSwitches.setState(switches),
};

declare global {
  interface Window {
    cordeauDev: typeof controls;
  }
}
