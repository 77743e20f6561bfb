import { onAuthStateChanged, type Auth } from 'firebase/auth';
import type { DeviceStore } from '../../src/services/platform/types';

const STALE_KEY = 'cordeau-dev-stale-device';

/** A test login keeps its uid when the emulators' data is deleted, but its records start again at revision 1. */
export function emptyDeviceAfterEmulatorReset(auth: Auth, deviceStore: DeviceStore): void {
  if (localStorage.getItem(STALE_KEY))
    void deviceStore.clear('').then(() => localStorage.removeItem(STALE_KEY));

  onAuthStateChanged(auth, (user) => {
    const created = user?.metadata.creationTime;
    if (!created) return;
    const key = `cordeau-dev-created-${user.uid}`;
    const known = localStorage.getItem(key) ?? created;
    localStorage.setItem(key, created);
    if (known === created) return;
    localStorage.setItem(STALE_KEY, 'yes');
    location.reload();
  });
}
