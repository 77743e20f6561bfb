import { Platform } from 'react-native';
import { StoreBilling } from '../../../modules/store-billing';
import type { AppSettings } from '../settings';
import { sentryCrashReports } from './crashReports';
import { phoneSignIn } from './signIn';
import { storeBilling } from './storeBilling';
import type { AccountServices } from './types';

export const phoneAccountServices = (settings: AppSettings): AccountServices => ({
  crashReports: sentryCrashReports(settings.SENTRY_DSN),
  signIn: phoneSignIn({
    webClientId: settings.GOOGLE_WEB_CLIENT_ID,
    iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
  }),
  billing: storeBilling(StoreBilling, Platform.OS === 'ios' ? 'apple' : 'google'),
  legalUrls: { terms: settings.TERMS_URL, privacy: settings.PRIVACY_URL },
});
