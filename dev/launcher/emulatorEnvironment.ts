import { LOOPBACK, portsFrom, PROJECT_ID } from '../addresses';

/** Sends the Firebase libraries of this process, and of those that it starts, to one stack's emulators. */
export function pointAtStack(base: number): void {
  const ports = portsFrom(base);
  Object.assign(process.env, {
    CORDEAU_PORT: String(base),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    // Google's libraries would otherwise probe the network to learn whether they run in its cloud.
    METADATA_SERVER_DETECTION: 'none',
  });
}
