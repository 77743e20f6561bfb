import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { APP_ID } from '../../core/plans/products';
import { readSettings } from '../../core/settings';
import { firestoreMedia } from './adapters/firestoreMedia';
import { createOcr } from './adapters/ocr/createOcr';
import { appleSignInRevoker } from './adapters/stores/appleSignIn';
import { appleStore } from './adapters/stores/appleStore';
import { googleStore, playAccessToken } from './adapters/stores/googleStore';
import { createFunctions } from './createFunctions';
import { createDraftingServices } from './drafting/settings';
import { createDeliveryServices } from './quotes/settings';
import type { ServerServices } from './services';
import { REQUIRED_SETTINGS, SECRETS, serverSettingsSchema } from './settings';

// As parameters, they stop a deploy that lacks one.
Object.keys(REQUIRED_SETTINGS).forEach((name) => defineString(name));
const secrets = Object.keys(SECRETS).map((name) => defineSecret(name));

function productionServices(): ServerServices {
  const settings = readSettings(serverSettingsSchema, process.env);
  const app = initializeApp();
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    now: Date.now,
    mediaOf: (uid) => firestoreMedia(db, uid),
    ocr: createOcr(),
    ...createDraftingServices(settings),
    ...createDeliveryServices(settings),
    stores: {
      apple: appleStore({
        bundleId: APP_ID,
        issuerId: settings.APPLE_ISSUER_ID,
        key: { id: settings.APPLE_PURCHASE_KEY_ID, pem: settings.APPLE_PURCHASE_KEY },
      }),
      google: googleStore({ packageName: APP_ID, accessToken: playAccessToken() }),
    },
    revokeAppleSignIn: appleSignInRevoker({
      bundleId: APP_ID,
      teamId: settings.APPLE_TEAM_ID,
      key: { id: settings.APPLE_SIGN_IN_KEY_ID, pem: settings.APPLE_SIGN_IN_KEY },
    }),
  };
}

export const { api, reading, documents, publicQuote, daily, appleNotifications, googleNotifications } =
  createFunctions(productionServices, secrets);
