import type { CollectionName } from '../../../core/records/collections';
import type { AnyRecord, Database } from '../../services/platform/types';
import { CollectionCache } from './cache';
import { withEdit, type Edit } from './edits';
import { CollectionPull } from './pull';
import { Signal } from './signal';
import type { Storage } from './storage';

const LIST_PAUSE_MS = 300;

/** One collection as screens see it: the server's records with the unsent edits on top. */
export class CollectionView {
  readonly recordChanged = new Signal();
  /** Holds back while one record is being typed into, so that lists do not sort at each keystroke. */
  readonly listChanged = new Signal();
  readonly cache: CollectionCache;
  readonly pull: CollectionPull;
  /** Ids of records that were just saved, while their stored version is being read. */
  readonly awaitedEdits = new Set<string>();

  private readonly edits = new Map<string, Edit>();
  private readonly shown = new WeakMap<Edit, { over: AnyRecord | null; record: AnyRecord | null }>();
  private records: AnyRecord[] | null = null;
  private listTimer?: ReturnType<typeof setTimeout>;

  constructor(name: CollectionName, database: Database, storage: Storage) {
    this.cache = new CollectionCache(name, storage, this.announce);
    this.pull = new CollectionPull(name, database, storage, this.cache);
    this.pull.changed.subscribe(this.recordChanged.emit);
    this.pull.changed.subscribe(this.listChanged.emit);
  }

  /** The same object until the record changes. */
  get(id: string): AnyRecord | null {
    const confirmed = this.cache.versions.get(id)?.record ?? null;
    const edit = this.edits.get(id);
    if (!edit) return confirmed;
    let shown = this.shown.get(edit);
    if (shown?.over !== confirmed) {
      shown = { over: confirmed, record: withEdit(confirmed, edit) };
      this.shown.set(edit, shown);
    }
    return shown.record;
  }

  isPending(id: string): boolean {
    return this.edits.has(id);
  }

  /** In no particular order, with every edit so far. */
  collect(): AnyRecord[] {
    const ids = new Set([...this.cache.versions.keys(), ...this.edits.keys()]);
    return [...ids].map((id) => this.get(id)).filter((record) => record !== null);
  }

  /** The same array until `listChanged`. */
  list(): AnyRecord[] {
    return (this.records ??= this.collect());
  }

  showEdit(id: string, edit: Edit | null): void {
    const earlier = this.edits.get(id);
    const sameStanding = earlier && edit && earlier.refusal === edit.refusal;
    if (sameStanding && earlier.record === edit.record) return;
    if (edit) this.edits.set(id, edit);
    else this.edits.delete(id);

    const isTyping = sameStanding && earlier.record && edit.record && edit.collection === 'quotes';
    if (!isTyping) return this.announce();
    this.recordChanged.emit();
    clearTimeout(this.listTimer);
    this.listTimer = setTimeout(this.announce, LIST_PAUSE_MS);
  }

  readonly announce = (): void => {
    clearTimeout(this.listTimer);
    this.records = null;
    this.recordChanged.emit();
    this.listChanged.emit();
  };
}
