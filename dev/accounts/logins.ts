/** What the Auth emulator accepts, as JSON, in place of a Google or Apple ID token. */
export interface Identity {
  sub: string;
  email: string;
  name: string;
}

export type ProfileName = 'new' | 'established' | 'atLimit' | 'lapsed' | 'ready' | 'unsubscribed';

export interface TestLogin extends Identity {
  profile: ProfileName;
  description: string;
}

const login = (profile: ProfileName, sub: string, name: string, description: string): TestLogin => ({
  profile,
  sub,
  email: `${sub}@example.com`,
  name,
  description,
});

/** An account's uid is its `sub`. */
export const TEST_LOGINS = [
  login('established', 'established', 'Established business', 'A painter with months of work'),
  login('new', 'new', 'New account', 'An active plan and nothing else'),
  login('atLimit', 'at-limit', 'At the limit', 'Essential, with its 30 AI quotes used'),
  login('lapsed', 'lapsed', 'Lapsed plan', 'Cancelled and expired'),
];

/** For `GoogleAuthProvider.credential`, or Apple's equivalent. */
export const fakeIdToken = ({ sub, email, name }: Identity): string =>
  JSON.stringify({ sub, email, name, email_verified: true });

/** Browser tests list their own accounts under this localStorage key. */
export const EXTRA_LOGINS_STORAGE_KEY = 'cordeau-dev-logins';

/** The accounts that the sign-in stand-in offers. */
export const offeredLogins = (): TestLogin[] => [
  ...(JSON.parse(localStorage.getItem(EXTRA_LOGINS_STORAGE_KEY) ?? '[]') as TestLogin[]),
  ...TEST_LOGINS,
];
