import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'axios';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { FUNCTIONS_REGION } from '../../../core/api/endpoint';
import type { AppSettings } from '../settings';
import { functionCalls } from './calls';
import { netInfoConnectivity } from './connectivity';
import { firestoreDatabase } from './database';
import { documentFiles } from './documentFiles';
import { functionMediaStore } from './mediaStore';
import { firebaseSessions } from './sessions';
import { sqliteStore } from './sqliteStore';
import type { PlatformServices } from './types';

export function phonePlatformServices(settings: AppSettings): PlatformServices {
  const projectId = settings.FIREBASE_PROJECT_ID;
  const app = initializeApp({
    projectId,
    apiKey: settings.FIREBASE_API_KEY,
    appId: settings.FIREBASE_APP_ID,
  });
  const functions = create({ baseURL: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net` });
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return {
    auth,
    sessions: firebaseSessions(auth),
    connectivity: netInfoConnectivity(),
    deviceStore: sqliteStore(),
    deviceFiles: documentFiles,
    backendFor(uid) {
      const call = functionCalls(functions, auth, uid);
      return {
        database: firestoreDatabase(getFirestore(app), uid),
        call,
        mediaStore: functionMediaStore(call),
      };
    },
  };
}
