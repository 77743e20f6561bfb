import { OAuthProvider } from 'firebase/auth';
import { AppError } from '../../core/api/errors';
import type { AccountServices } from '../../src/services/account/types';
import { fakeIdToken } from '../accounts/logins';
import { applySwitch, useSwitches } from '../menu/switches';
import { chooseAccount } from './accountChooser';
import { devBilling } from './billing';

export const devAccountServices = (): AccountServices => ({
  signIn: {
    providers: ['apple', 'google'],
    async credentialFrom(provider) {
      await applySwitch('signIn');
      if (useSwitches.getState().airplaneMode) throw new AppError('offline');
      const identity = await chooseAccount();
      return identity && new OAuthProvider(`${provider}.com`).credential({ idToken: fakeIdToken(identity) });
    },
    appleAuthorizationCode: async () => 'stand-in',
    forget: async () => {},
  },
  billing: devBilling,
  crashReports: { report: (error) => console.error(error) },
  legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
});
