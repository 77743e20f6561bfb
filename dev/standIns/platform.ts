import { create } from 'axios';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../core/api/errors';
import { functionCalls } from '../../src/services/platform/calls';
import { firestoreDatabase } from '../../src/services/platform/database';
import { functionMediaStore } from '../../src/services/platform/mediaStore';
import { firebaseSessions } from '../../src/services/platform/sessions';
import type { Connectivity, PlatformServices } from '../../src/services/platform/types';
import { currentAddresses, PROJECT_ID } from '../addresses';
import { faultHeaders, useSwitches } from '../menu/switches';
import { indexedDbFiles, indexedDbStore } from './browserStorage';
import { emptyDeviceAfterEmulatorReset } from './emulatorReset';

function browserConnectivity(): Connectivity {
  const isOnline = () => navigator.onLine && !useSwitches.getState().airplaneMode;
  const online = createStore(isOnline);
  const update = () => online.setState(isOnline());
  addEventListener('online', update);
  addEventListener('offline', update);
  useSwitches.subscribe(update);
  return { isOnline: online.getState, subscribe: online.subscribe };
}

/** The real transports, aimed at the emulators, with the browser's storage in place of the phone's. */
export function devPlatformServices(): PlatformServices {
  const { host, ports, authUrl, functionsUrl } = currentAddresses();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);

  const deviceStore = indexedDbStore();
  emptyDeviceAfterEmulatorReset(auth, deviceStore);

  const connectivity = browserConnectivity();
  const followNetwork = () => void (connectivity.isOnline() ? enableNetwork : disableNetwork)(firestore);
  if (!connectivity.isOnline()) followNetwork();
  connectivity.subscribe(followNetwork);

  const unlessOffline = <Value>(value: Value) => {
    if (!connectivity.isOnline()) throw new AppError('offline');
    return value;
  };
  /** Airplane mode stops a request from leaving, and loses the reply of one that has left. */
  const overRadio =
    <Arguments extends unknown[], Result>(request: (...parts: Arguments) => Promise<Result>) =>
    async (...parts: Arguments) =>
      unlessOffline(await request(...unlessOffline(parts)));

  const functions = create({ baseURL: functionsUrl });
  functions.interceptors.request.use((request) => {
    request.headers.set(faultHeaders());
    return request;
  });

  return {
    auth,
    sessions: firebaseSessions(auth),
    connectivity,
    deviceStore,
    deviceFiles: indexedDbFiles(),
    backendFor(uid) {
      const database = firestoreDatabase(firestore, uid);
      const call = overRadio(functionCalls(functions, auth, uid));
      return {
        database: {
          ...database,
          read: overRadio(database.read),
          write: overRadio(database.write),
          writePreferences: overRadio(database.writePreferences),
        },
        call,
        mediaStore: functionMediaStore(call),
      };
    },
  };
}
