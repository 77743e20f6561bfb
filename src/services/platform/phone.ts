import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { functionCalls } from './calls';
import { netInfoConnectivity } from './connectivity';
import { firestoreDatabase } from './database';
import { documentFiles } from './documentFiles';
import { functionMediaStore } from './mediaStore';
import { firebaseSessions } from './sessions';
import { sqliteStore } from './sqliteStore';
import type { PlatformServices } from './types';

export interface PlatformSettings {
  firebase: FirebaseOptions;
  /** Without a trailing slash: `https://europe-west1-<project>.cloudfunctions.net`. */
  functionsUrl: string;
}

export function phonePlatformServices({ firebase, functionsUrl }: PlatformSettings): PlatformServices {
  const app = initializeApp(firebase);
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return {
    auth,
    sessions: firebaseSessions(auth),
    connectivity: netInfoConnectivity(),
    deviceStore: sqliteStore(),
    deviceFiles: documentFiles,
    backendFor(uid) {
      const call = functionCalls(functionsUrl, auth, uid);
      return { database: firestoreDatabase(getFirestore(app), uid), call, mediaStore: functionMediaStore(call) };
    },
  };
}
