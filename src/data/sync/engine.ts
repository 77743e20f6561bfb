import { resultOf, type Endpoint, type InputOf, type OutputOf } from '../../../core/api/endpoint';
import { AppError, isRefusal } from '../../../core/api/errors';
import { DAY_MS } from '../../../core/calendar/days';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '../../../core/records/collections';
import { withDeadline } from '../../services/platform/deadline';
import type {
  AnyRecord,
  Backend,
  CallOptions,
  PlatformServices,
  Unsubscribe,
} from '../../services/platform/types';
import { neverStored } from './cache';
import { editKey, type WritableCollection } from './edits';
import { KeptInput } from './keptInput';
import { collectionOfFile, holdsFile, MediaLibrary } from './media';
import { Outbox } from './outbox';
import { accountScope, Storage } from './storage';
import { UnsentWork } from './unsentWork';
import { CollectionView } from './view';

const REFRESH_LIMIT_MS = 15_000;
/** Any later, the same letter or amount is meant as a new one. */
const RETRY_WINDOW_MS = DAY_MS;

export interface EngineOptions extends Pick<
  PlatformServices,
  'connectivity' | 'deviceStore' | 'deviceFiles'
> {
  uid: string;
  backend: Backend;
  newId(): string;
}

/** One account's data on this phone, kept in step with the server. It knows neither React nor Firebase. */
export class SyncEngine {
  readonly storage: Storage;
  readonly media: MediaLibrary;
  readonly unsent: UnsentWork;
  readonly kept: KeptInput;
  /** The outbox and the cursors have been read from the device. */
  readonly opened: Promise<void>;
  isOpen = false;

  private readonly views: Record<CollectionName, CollectionView>;
  private readonly outbox: Outbox;
  private unwatchNetwork?: Unsubscribe;
  private waitingChanges = 0;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: EngineOptions) {
    const { uid, backend, deviceStore, deviceFiles, newId } = options;
    const storage = new Storage(deviceStore, accountScope(uid));
    const views = COLLECTION_NAMES.map((name) => [name, new CollectionView(name, backend.database, storage)]);
    this.storage = storage;
    this.kept = new KeptInput(storage);
    this.views = Object.fromEntries(views);
    this.media = new MediaLibrary({
      uid,
      storage,
      deviceFiles,
      mediaStore: backend.mediaStore,
      newId,
      isInUse: (key) => this.isFileInUse(key),
    });
    this.outbox = new Outbox({
      backend,
      storage,
      newId,
      viewOf: (name) => this.view(name),
      onConflictCopy: (copyId, originalId) => this.unsent.noteConflictCopy({ copyId, originalId }),
    });
    this.unsent = new UnsentWork(storage, this.outbox, this.media, this.views.subscription);
    this.opened = this.open();
  }

  view(collection: CollectionName): CollectionView {
    return this.views[collection];
  }

  readonly read = async <Name extends CollectionName>(collection: Name, id: string) => {
    await Promise.all([this.opened, this.lastChange, this.view(collection).cache.load([id])]);
    return this.view(collection).get(id) as RecordOf<Name> | null;
  };

  readonly readAll = async <Name extends CollectionName>(collection: Name) => {
    await Promise.all([this.opened, this.lastChange, this.view(collection).cache.loadAll()]);
    return this.view(collection).collect() as RecordOf<Name>[];
  };

  /** As `readAll`, for an export, which must fail rather than leave out what this phone has yet to receive. */
  readonly readComplete = async <Name extends CollectionName>(collection: Name) => {
    await this.opened;
    const { fresh, pulled } = this.view(collection).pull;
    if (this.options.connectivity.isOnline() ? !fresh : !pulled) await this.refresh(collection);
    return this.readAll(collection);
  };

  readonly save = <Name extends WritableCollection>(collection: Name, record: RecordOf<Name>): void =>
    this.change(collection, record.id, record);

  readonly remove = (collection: WritableCollection, id: string): void => this.change(collection, id, null);

  /**
   * Sends a record's unsent changes now, and rejects with an `AppError` if the server does not have them.
   * A quote's client goes with it; if that is refused, the quote still has its own recipient.
   */
  readonly whenSynced = async (collection: WritableCollection, id: string): Promise<void> => {
    await Promise.all([this.opened, this.lastChange]);
    const clientId = collection === 'quotes' && (await this.read('quotes', id))?.clientId;
    const copies = () => this.unsent.conflictCopies.filter(({ originalId }) => originalId === id).length;
    const copiesBefore = copies();
    await Promise.all([
      this.outbox.queue.finish([editKey(collection, id)]),
      clientId &&
        this.whenSynced('clients', clientId).catch((error) => isRefusal(error) || Promise.reject(error)),
    ]);
    if (copies() > copiesBefore) throw new AppError('conflict');
  };

  readonly refresh = async (collection: CollectionName): Promise<void> => {
    await this.opened;
    this.requireConnection();
    await withDeadline(this.view(collection).pull.refresh(), REFRESH_LIMIT_MS);
  };

  /** By the time it settles, the records that the function wrote are in the cache. */
  async call<Called extends Endpoint>(
    endpoint: Called,
    input: InputOf<Called>,
    options: CallOptions = { requestId: this.options.newId() },
  ): Promise<OutputOf<Called>> {
    this.requireConnection();
    const reply = await this.options.backend.call(endpoint, input, options);
    const { changes } = reply;
    // Loading first lets all the changes reach the screen together.
    await Promise.all(changes.map(({ collection, id }) => this.view(collection).cache.load([id])));
    await Promise.all(changes.map((change) => this.view(change.collection).cache.accept([change])));
    return resultOf(reply);
  }

  /** Until it is known to have succeeded, the same call keeps its request id: on any screen, and after a restart. */
  async callOnce<Called extends Endpoint>(
    endpoint: Called,
    input: InputOf<Called>,
    about?: unknown,
  ): Promise<OutputOf<Called>> {
    await this.opened;
    const slot = { key: `${endpoint.name}/${JSON.stringify(input)}`, about };
    const requestId = this.kept.get<string>(slot) ?? this.options.newId();
    this.kept.set(slot, requestId, RETRY_WINDOW_MS);
    await this.storage.flush();
    const result = await this.call(endpoint, input, { requestId });
    this.kept.forget(slot);
    return result;
  }

  /** Stops all traffic. The account's data stays on the device. */
  async close(): Promise<void> {
    await Promise.all([this.opened, this.lastChange]);
    this.unwatchNetwork?.();
    this.setOnline(false);
    await this.storage.close();
  }

  private async open() {
    const views = Object.values(this.views);
    const parts = [this.outbox, this.media, this.unsent, this.kept, ...views.map(({ pull }) => pull)];
    await Promise.all(parts.map((part) => part.load()));

    const { connectivity } = this.options;
    this.unwatchNetwork = connectivity.subscribe(() => this.setOnline(connectivity.isOnline()));
    this.setOnline(connectivity.isOnline());
    this.isOpen = true;
    views.forEach((view) => view.announce());
  }

  private setOnline(online: boolean) {
    for (const { pull } of Object.values(this.views)) {
      if (online) pull.start();
      else pull.stop();
    }
    this.outbox.queue.setOnline(online);
    this.media.queue.setOnline(online);
  }

  /** A copy of a quote shares its photos, and a deletion may yet lose to another phone's edit. */
  private async isFileInUse(key: string) {
    const records = await this.readAll(collectionOfFile(key));
    const edits = [...this.outbox.queue.jobs.values()];
    if (edits.some(({ base }) => base.record && holdsFile(base.record, key)))
      throw new AppError('unavailable');
    return records.some((record) => holdsFile(record, key));
  }

  private requireConnection() {
    if (!this.options.connectivity.isOnline()) throw new AppError('offline');
  }

  /** Applies at once, unless the record's stored version must be read first; order is kept either way. */
  private change(collection: WritableCollection, id: string, record: AnyRecord | null) {
    const { cache, awaitedEdits } = this.view(collection);
    const add = () => this.outbox.add(collection, cache.peek(id) ?? neverStored(id), record);
    if (this.isOpen && this.waitingChanges === 0 && cache.peek(id)) return add();
    this.waitingChanges += 1;
    awaitedEdits.add(id);
    this.lastChange = Promise.allSettled([this.opened, this.lastChange, cache.load([id])]).then(() => {
      this.waitingChanges -= 1;
      awaitedEdits.delete(id);
      add();
    });
  }
}
