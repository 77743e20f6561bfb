import equal from 'fast-deep-equal';
import { isEntitled } from '../../../core/plans/plans';
import { SINGLETON_ID } from '../../../core/records/business';
import type { Subscription } from '../../../core/records/subscription';
import { asQuote, type Edit } from './edits';
import type { MediaLibrary, Transfer } from './media';
import type { Outbox } from './outbox';
import type { Refusal } from './queue';
import { Signal } from './signal';
import type { Storage } from './storage';
import type { CollectionView } from './view';

export type UnsentItem = Edit | Transfer;

export const isEdit = (item: UnsentItem): item is Edit => 'collection' in item;

/** Two phones edited one quote: `copyId` is the draft that holds this phone's version. */
export interface ConflictCopy {
  copyId: string;
  originalId: string;
}

export interface SyncStatus {
  /** Edits and files that the server does not have, refused ones included. */
  unsent: number;
  refused: number;
  /** Unsent for want of a connection or of an answer. */
  delayed: number;
  conflicts: number;
  deviceFull: boolean;
}

/** What has not reached the server, and what the user can do about it. */
export class UnsentWork {
  readonly changed = new Signal();
  conflictCopies: ConflictCopy[] = [];

  private listed: UnsentItem[] | null = null;
  private counted: { items: UnsentItem[]; status: SyncStatus } | null = null;
  private lastSubscription: unknown = null;

  constructor(
    private readonly storage: Storage,
    private readonly outbox: Outbox,
    private readonly media: MediaLibrary,
    private readonly subscription: CollectionView,
  ) {
    for (const source of [storage, outbox.queue, media.queue])
      source.changed.subscribe(() => this.announce());
    subscription.recordChanged.subscribe(() => this.resumeWithPlan());
  }

  async load(): Promise<void> {
    [this.conflictCopies] = await Promise.all([
      this.storage.list<ConflictCopy>('conflicts'),
      this.subscription.cache.load([SINGLETON_ID]),
    ]);
  }

  /** Deleting a file is housekeeping, not the user's work. */
  readonly items = (): UnsentItem[] =>
    (this.listed ??= [
      ...this.outbox.queue.jobs.values(),
      ...[...this.media.queue.jobs.values()].filter(({ action }) => action === 'upload'),
    ]);

  /** The same object until a figure changes. */
  readonly status = (): SyncStatus => {
    const items = this.items();
    if (this.counted?.items === items) return this.counted.status;
    const status = {
      unsent: items.length,
      refused: items.filter(({ refusal }) => refusal).length,
      delayed: items.filter((item) => !item.refusal && this.queueOf(item).lastFailure(item.key)).length,
      conflicts: this.conflictCopies.length,
      deviceFull: this.storage.full,
    };
    this.counted = {
      items,
      status: this.counted && equal(this.counted.status, status) ? this.counted.status : status,
    };
    return this.counted.status;
  };

  /** The rules give no reason, but the phone knows when the plan has lapsed, and what else they refuse. */
  readonly reasonFor = (item: UnsentItem, { code }: Refusal): Refusal['code'] => {
    if (code !== 'forbidden') return code;
    if (!this.isEntitled()) return 'planRequired';
    return isEdit(item) && item.collection === 'catalogItems' && !item.base.record ? 'catalogueFull' : code;
  };

  readonly retry = (item: UnsentItem): void => this.queueOf(item).retry(item.key);

  readonly discard = (item: UnsentItem): void => this.queueOf(item).delete(item.key);

  /** Returns the new draft's id, or `null` if the edit holds no quote. */
  readonly keepAsDraft = ({ collection, record }: Edit): string | null => {
    const quote = asQuote(collection, record);
    return quote && this.outbox.moveToNewDraft(quote);
  };

  noteConflictCopy(copy: ConflictCopy): void {
    this.conflictCopies = [...this.conflictCopies, copy];
    this.storage.put(`conflicts/${copy.copyId}`, copy);
    this.announce();
  }

  readonly dismissConflictCopy = (copyId: string): void => {
    this.conflictCopies = this.conflictCopies.filter((copy) => copy.copyId !== copyId);
    this.storage.put(`conflicts/${copyId}`, null);
    this.announce();
  };

  private isEntitled() {
    return isEntitled(this.subscription.get(SINGLETON_ID) as Subscription | null, Date.now());
  }

  /** A renewal or an upgrade may lift what was refused. */
  private resumeWithPlan() {
    const subscription = this.subscription.get(SINGLETON_ID);
    if (subscription === this.lastSubscription) return;
    this.lastSubscription = subscription;
    if (this.isEntitled())
      this.items()
        .filter(({ refusal }) => refusal)
        .forEach(this.retry);
  }

  private queueOf(item: UnsentItem) {
    return isEdit(item) ? this.outbox.queue : this.media.queue;
  }

  private announce() {
    this.listed = null;
    this.changed.emit();
  }
}
