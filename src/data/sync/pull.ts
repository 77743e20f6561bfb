import type { Instant } from '../../../core/calendar/days';
import type { CollectionName } from '../../../core/records/collections';
import type { ChangePage, Database, Unsubscribe } from '../../services/platform/types';
import { retryDelay } from './backoff';
import type { CollectionCache } from './cache';
import { Signal } from './signal';
import type { Storage } from './storage';

/** A write is stamped a moment before it commits, so it may appear after one with a later stamp. */
const SETTLING_MS = 3000;

const FIRST_PAGE_PATIENCE_MS = 15_000;

interface Cursor {
  since: Instant;
  /** The whole collection has reached this phone at least once. */
  pulled: boolean;
}

/** Follows one collection's changes on the server, from where this phone last stopped. */
export class CollectionPull {
  readonly changed = new Signal();
  /** Caught up with the server since the app opened. */
  fresh = false;

  private cursor: Cursor = { since: 0, pulled: false };
  private watches = 0;
  private caughtUpWatch = 0;
  private failures = 0;
  private pages = Promise.resolve();
  private unwatch?: Unsubscribe;
  private patience?: ReturnType<typeof setTimeout>;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly name: CollectionName,
    private readonly database: Database,
    private readonly storage: Storage,
    private readonly cache: CollectionCache,
  ) {}

  get pulled(): boolean {
    return this.cursor.pulled;
  }

  /** On a new phone an empty cache says nothing yet. Offline, or with a silent server, it is all there is. */
  get isFirstUnderWay(): boolean {
    return !this.pulled && this.patience !== undefined;
  }

  async load(): Promise<void> {
    const [stored] = await this.storage.get<Cursor>([`cursors/${this.name}`]);
    if (stored) this.cursor = stored;
  }

  start(): void {
    this.endWatch();
    this.awaitFirstPull();
    const watch = this.watches;
    this.unwatch = this.database.watch(this.name, this.cursor.since, {
      next: (page) => {
        this.pages = this.pages.then(() => this.take(page, watch)).catch(() => this.startLater());
      },
      error: () => this.startLater(),
    });
  }

  stop(): void {
    this.endWatch();
    this.losePatience();
  }

  /** Resolves once the cache holds everything that the server had when this was called. */
  refresh(): Promise<void> {
    this.start();
    const watch = this.watches;
    return this.changed.until(() => this.caughtUpWatch >= watch);
  }

  private awaitFirstPull() {
    clearTimeout(this.patience);
    if (!this.pulled) this.patience = setTimeout(() => this.losePatience(), FIRST_PAGE_PATIENCE_MS);
  }

  private losePatience() {
    clearTimeout(this.patience);
    this.patience = undefined;
    this.changed.emit();
  }

  private endWatch() {
    this.watches += 1;
    this.unwatch?.();
    this.unwatch = undefined;
    clearTimeout(this.timer);
  }

  private startLater() {
    if (!this.unwatch) return;
    this.stop();
    this.timer = setTimeout(() => this.start(), retryDelay(++this.failures));
  }

  private async take({ versions, newest, caughtUp }: ChangePage, watch: number) {
    await this.cache.accept(versions);
    if (watch !== this.watches) return;
    this.failures = 0;
    this.advance(newest - SETTLING_MS, caughtUp);
    this.awaitFirstPull();
    clearTimeout(this.timer);
    if (!caughtUp) return;
    if (newest > this.cursor.since) this.timer = setTimeout(() => this.advance(newest, true), SETTLING_MS);
    if (this.caughtUpWatch === watch) return;
    this.caughtUpWatch = watch;
    this.fresh = true;
    this.changed.emit();
  }

  private advance(since: Instant, caughtUp: boolean) {
    if (since <= this.cursor.since && (this.pulled || !caughtUp)) return;
    this.cursor = { since: Math.max(since, this.cursor.since), pulled: this.pulled || caughtUp };
    this.storage.put(`cursors/${this.name}`, this.cursor);
  }
}
