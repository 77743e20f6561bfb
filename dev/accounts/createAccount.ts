import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '../../core/records/collections';
import type { ThemeChoice, User } from '../../core/records/user';
import type { Locale } from '../../core/text/locale';
import { DELETION_NOTICES, DELETIONS } from '../../functions/src/accounts/deletion';
import type { ServerServices } from '../../functions/src/services';
import { emulatorAdmin } from '../functions/admin';
import { devServerServices } from '../functions/services';
import { testAccount } from '../harness/testAccount';
import { TEST_LOGINS, type Identity, type ProfileName } from './logins';
import { PROFILES } from './profiles';

export type Records = { [Name in CollectionName]?: RecordOf<Name>[] };

export interface AccountOptions {
  /** By default `ready`: an active Pro plan and a complete business profile. */
  profile?: ProfileName;
  /** Stored after the profile's own. */
  records?: Records;
  locale?: Locale;
  theme?: ThemeChoice;
  identity?: Identity;
}

export type DevAccount = Awaited<ReturnType<typeof testAccount>> & {
  identity: Identity;
  add(records: Records): Promise<void>;
};

const RECORDS_PER_COMMIT = 200;
let services: ServerServices | undefined;

function newIdentity(): Identity {
  const sub = `user-${randomUUID().slice(0, 13)}`;
  return { sub, email: `${sub}@example.com`, name: 'Test account' };
}

/** An account in the current stack. Its `call` runs the real handlers in this process, at `clock.now`. */
export async function createAccount(options: AccountOptions = {}): Promise<DevAccount> {
  const {
    profile = 'ready',
    records = {},
    locale = 'en',
    theme = 'system',
    identity = newIdentity(),
  } = options;
  const { sub: uid, email, name: displayName } = identity;
  services ??= devServerServices();
  const harness = await testAccount({
    uid,
    plan: null,
    services: { ...services, now: (): number => harness.clock.now },
  });

  async function add(added: Records): Promise<void> {
    for (const collection of COLLECTION_NAMES) {
      const waiting = [...(added[collection] ?? [])];
      while (waiting.length > 0) await harness.put(collection, ...waiting.splice(0, RECORDS_PER_COMMIT));
    }
  }

  const account = { ...harness, identity, add };
  const user: User = { id: uid, providerSubject: uid, email, locale, theme, createdAt: Date.now() };
  await harness.account.root.set(user);
  await services.auth.importUsers([
    {
      uid,
      email,
      displayName,
      emailVerified: true,
      providerData: [{ providerId: 'google.com', uid, email }],
    },
  ]);
  await PROFILES[profile](account);
  await add(records);
  return account;
}

/** Creates those that are missing, so that a deleted one is back at the next start. */
export async function createTestLogins(): Promise<void> {
  const { auth, db } = emulatorAdmin();
  const { users } = await auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  const isMissing = (login: Identity) => !users.some(({ email }) => email === login.email);
  // Usage is monthly, so the account at its limit is put back there at every start.
  const due = TEST_LOGINS.filter((login) => isMissing(login) || login.profile === 'atLimit');
  // Unlike a real account, a test login comes back under the same id.
  for (const name of [DELETIONS, DELETION_NOTICES])
    await Promise.all(due.map(({ sub }) => db.collection(name).doc(sub).delete()));
  await Promise.all(due.map((identity) => createAccount({ identity, profile: identity.profile })));
}
