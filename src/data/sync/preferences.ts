import type { Database, Preferences, Unsubscribe } from '../../services/platform/types';
import { retryDelay } from './backoff';
import { Signal } from './signal';
import type { Storage } from './storage';

interface StoredPreferences {
  chosen: Partial<Preferences>;
  /** Chosen on this phone, and not yet in the user's record. */
  unsent: Partial<Preferences>;
}

/** Language and theme. They belong to the phone, so that they hold when signed out, and follow the account. */
export class PreferenceStore {
  readonly changed = new Signal();
  current: Preferences;

  private stored: StoredPreferences = { chosen: {}, unsent: {} };
  private database: Database | null = null;
  private isSending = false;

  constructor(
    private readonly storage: Storage,
    private readonly defaults: Preferences,
  ) {
    this.current = defaults;
  }

  async load(): Promise<void> {
    const [stored] = await this.storage.get<StoredPreferences>(['preferences']);
    if (stored) this.apply(stored);
  }

  choose(choice: Partial<Preferences>): void {
    const { chosen, unsent } = this.stored;
    this.apply({ chosen: { ...chosen, ...choice }, unsent: { ...unsent, ...choice } });
    void this.send();
  }

  follow(database: Database): Unsubscribe {
    let unwatch: Unsubscribe;
    let timer: ReturnType<typeof setTimeout>;
    const watch = (failures: number) => {
      unwatch = database.watchPreferences({
        next: (theirs) => {
          const { unsent } = this.stored;
          this.database = database;
          this.apply({ chosen: { ...theirs, ...unsent }, unsent });
          void this.send();
        },
        error: () => (timer = setTimeout(() => watch(failures + 1), retryDelay(failures + 1))),
      });
    };
    watch(0);
    return () => {
      this.database = null;
      clearTimeout(timer);
      unwatch();
    };
  }

  private async send() {
    if (this.isSending) return;
    this.isSending = true;
    let failures = 0;
    while (this.database && Object.keys(this.stored.unsent).length > 0) {
      const { unsent } = this.stored;
      try {
        await this.database.writePreferences(unsent);
        if (this.stored.unsent === unsent) this.apply({ ...this.stored, unsent: {} });
      } catch {
        await new Promise((again) => setTimeout(again, retryDelay(++failures)));
      }
    }
    this.isSending = false;
  }

  private apply(stored: StoredPreferences) {
    this.stored = stored;
    this.storage.put('preferences', stored);
    const next = { ...this.defaults, ...stored.chosen };
    if (next.locale === this.current.locale && next.theme === this.current.theme) return;
    this.current = next;
    this.changed.emit();
  }
}
