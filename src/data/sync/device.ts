import equal from 'fast-deep-equal';
import { oneAtATime } from '../../../core/oneAtATime';
import type { PlatformServices, Preferences, SignedInUser, Unsubscribe } from '../../services/platform/types';
import { SyncEngine } from './engine';
import { PreferenceStore } from './preferences';
import { Signal } from './signal';
import { accountScope, DEVICE_SCOPE, Storage } from './storage';

export type Session =
  { status: 'unknown' | 'signedOut'; uid: null; email: '' } | ({ status: 'signedIn' } & SignedInUser);

/** Who is signed in on this phone, and that account's engine. */
export class Device {
  readonly changed = new Signal();
  readonly preferences: PreferenceStore;
  session: Session = { status: 'unknown', uid: null, email: '' };
  engine: SyncEngine | null = null;

  private readonly storage: Storage;
  /** The accounts that have a copy on this phone, each with the end of the watch for its deletion. */
  private readonly accounts = new Map<string, Unsubscribe>();
  private unfollow?: Unsubscribe;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly services: Omit<PlatformServices, 'auth'>,
    private readonly newId: () => string,
    defaults: Preferences,
  ) {
    this.storage = new Storage(services.deviceStore, DEVICE_SCOPE);
    this.preferences = new PreferenceStore(this.storage, defaults);
  }

  /** The last account opens from the device at once; Firebase confirms or ends its session later. */
  start(): Unsubscribe {
    void this.inTurn(async () => {
      const [[last], uids] = await Promise.all([
        this.storage.get<SignedInUser>(['session']),
        this.storage.list<string>('accounts'),
        this.preferences.load(),
      ]);
      if (last) await this.switchTo(last);
      uids.forEach((uid) => this.wipeOnceDeleted(uid));
    });
    const unwatch = this.services.sessions.watch((user) => void this.inTurn(() => this.switchTo(user)));
    return () => {
      unwatch();
      void this.inTurn(() => {
        this.accounts.forEach((unwatchAccount) => unwatchAccount());
        this.accounts.clear();
        return this.closeAccount();
      });
    };
  }

  /** Removes an account's records, unsent work and files from this phone. */
  readonly wipe = (uid: string): Promise<void> =>
    this.inTurn(async () => {
      if (this.session.uid === uid) await this.switchTo(null);
      await new Storage(this.services.deviceStore, accountScope(uid)).erase();
      await this.services.deviceFiles.clear(uid);
      this.accounts.get(uid)?.();
      this.accounts.delete(uid);
      this.storage.put(`accounts/${uid}`, null);
      await this.storage.flush();
    });

  /** Only the server's word will do: a session also ends for reasons that must cost nobody their unsent work. */
  private wipeOnceDeleted(uid: string) {
    if (this.accounts.has(uid)) return;
    const { backendFor, sessions } = this.services;
    const unwatch = backendFor(uid).database.watchDeletion(
      () => void sessions.end(uid).finally(() => this.wipe(uid)),
    );
    this.accounts.set(uid, unwatch);
    this.storage.put(`accounts/${uid}`, uid);
  }

  private async switchTo(user: SignedInUser | null) {
    const session: Session = user
      ? { status: 'signedIn', ...user }
      : { status: 'signedOut', uid: null, email: '' };
    const closing = session.uid !== this.session.uid && this.closeAccount();
    if (user && !this.engine) {
      const backend = this.services.backendFor(user.uid);
      this.engine = new SyncEngine({ ...this.services, uid: user.uid, backend, newId: this.newId });
      this.unfollow = this.preferences.follow(backend.database);
      this.wipeOnceDeleted(user.uid);
    }
    if (!equal(session, this.session)) this.session = session;
    this.storage.put('session', user);
    this.changed.emit();
    await closing;
  }

  private async closeAccount() {
    const { engine } = this;
    this.engine = null;
    this.unfollow?.();
    await engine?.close();
  }
}
