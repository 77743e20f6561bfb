import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { currentAddresses, PROJECT_ID } from '../addresses';
import { pointAtStack } from '../launcher/emulatorEnvironment';

/** The Admin SDK, which here can reach nothing but the current stack's emulators. */
export function emulatorAdmin() {
  pointAtStack(currentAddresses().ports.app);
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { db: getFirestore(app), auth: getAuth(app) };
}
