import equal from 'fast-deep-equal';
import { isRefusal } from '../../../core/api/errors';
import { copyAsDraft } from '../../../core/quotes/drafts';
import type { CollectionName } from '../../../core/records/collections';
import type { Quote } from '../../../core/records/quote';
import type { AnyRecord, Backend, Version } from '../../services/platform/types';
import { neverStored } from './cache';
import { deliver } from './delivery';
import { editKey, resolve, sameContent, type Edit, type WritableCollection } from './edits';
import { Queue } from './queue';
import type { Storage } from './storage';
import type { CollectionView } from './view';

/** Saves that follow each other this closely reach the server as one write. */
const TYPING_PAUSE_MS = 700;

interface OutboxOptions {
  backend: Backend;
  storage: Storage;
  newId(): string;
  viewOf(collection: CollectionName): CollectionView;
  onConflictCopy(copyId: string, originalId: string): void;
}

/** The owner's changes on their way to the server: one entry per record, however often it was saved. */
export class Outbox {
  readonly queue: Queue<Edit>;
  private deviceId = '';

  constructor(private readonly options: OutboxOptions) {
    const { storage, viewOf } = options;
    this.queue = new Queue({
      storage,
      folder: 'outbox',
      concurrency: 6,
      advance: (key) => this.send(key),
      onChange: (edit, isQueued) => viewOf(edit.collection).showEdit(edit.id, isQueued ? edit : null),
    });
  }

  async load(): Promise<void> {
    const { storage, newId } = this.options;
    const [[deviceId]] = await Promise.all([storage.get<string>(['deviceId']), this.queue.load()]);
    this.deviceId = deviceId ?? newId();
    if (!deviceId) storage.put('deviceId', this.deviceId);
  }

  /** `seen` is the server's version that the user had in front of them. */
  add(collection: WritableCollection, seen: Version, record: AnyRecord | null): void {
    const key = editKey(collection, seen.id);
    const earlier = this.queue.jobs.get(key) ?? { key, collection, id: seen.id, base: seen, attempt: null };
    this.queue.postpone(key, TYPING_PAUSE_MS);
    this.queue.set({ ...earlier, record, refusal: null });
  }

  /** Replaces an edit of a quote by a new draft that holds it. */
  moveToNewDraft(quote: Quote): string {
    const copy = copyAsDraft(quote, this.options.newId(), Date.now());
    this.add('quotes', neverStored(copy.id), copy);
    this.queue.delete(editKey('quotes', quote.id));
    return copy.id;
  }

  private async send(key: string) {
    const { backend, storage, newId, viewOf } = this.options;
    const edit = this.queue.jobs.get(key);
    if (!edit) return;
    if (!edit.attempt && equal(edit.base.record, edit.record)) return this.queue.delete(key);
    const attempt = edit.attempt ?? { writeId: newId(), record: edit.record };
    if (!edit.attempt) this.queue.set({ ...edit, attempt });
    await storage.flush();

    const { stored, current } = await deliver(backend, this.deviceId, edit, attempt).catch((error) => {
      if (isRefusal(error)) this.update(key, { attempt: null });
      throw error;
    });
    await viewOf(edit.collection).cache.accept([current]);

    // The user may have kept typing meanwhile.
    const latest = this.queue.jobs.get(key);
    if (latest?.attempt?.writeId !== attempt.writeId) return;
    if (!stored) this.rebase(latest, current);
    else if (sameContent(edit.collection, latest.record, attempt.record)) this.queue.delete(key);
    else this.update(key, { base: stored, attempt: null });
  }

  private rebase(edit: Edit, current: Version) {
    const resolution = resolve(edit, current.record);
    switch (resolution.action) {
      case 'send':
        return this.update(edit.key, { base: current, record: resolution.record, attempt: null });
      case 'drop':
        return this.queue.delete(edit.key);
      case 'keepBoth':
        return this.options.onConflictCopy(this.moveToNewDraft(resolution.quote), edit.id);
    }
  }

  private update(key: string, change: Partial<Edit>) {
    const edit = this.queue.jobs.get(key);
    if (edit) this.queue.set({ ...edit, ...change });
  }
}
