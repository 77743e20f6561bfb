import { onAuthStateChanged, signOut, type Auth } from 'firebase/auth';
import type { Sessions } from './types';

export const firebaseSessions = (auth: Auth): Sessions => ({
  watch: (listener) =>
    onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email ?? '' })),
  async end(uid) {
    await auth.authStateReady();
    if (auth.currentUser?.uid === uid) await signOut(auth);
  },
});
