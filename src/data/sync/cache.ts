import equal from 'fast-deep-equal';
import type { CollectionName } from '../../../core/records/collections';
import type { Version } from '../../services/platform/types';
import type { Storage } from './storage';

export const neverStored = (id: string): Version => ({ id, rev: 0, record: null });

/** What the server is known to hold of one collection. Rows come from the device only when asked for. */
export class CollectionCache {
  readonly versions = new Map<string, Version>();
  loaded = false;
  /** The records that are read before the others; `null` until they have been. */
  shortlist: string[] | null = null;
  private loading?: Promise<void>;

  constructor(
    private readonly name: CollectionName,
    private readonly storage: Storage,
    private readonly onChange: () => void,
  ) {}

  /** `undefined` until the device has been read. */
  peek(id: string): Version | undefined {
    return this.versions.get(id) ?? (this.loaded ? neverStored(id) : undefined);
  }

  loadAll(): Promise<void> {
    return (this.loading ??= this.readRows());
  }

  setShortlist(ids: string[]): void {
    if (equal(ids, this.shortlist)) return;
    this.shortlist = ids;
    this.storage.put(`shortlists/${this.name}`, ids);
  }

  async load(ids: string[]): Promise<void> {
    const unread = ids.filter((id) => !this.peek(id));
    if (unread.length === 0) return;
    const rows = await this.storage.get<Version>(unread.map((id) => this.keyOf(id)));
    this.adopt(unread.map((id, index) => rows[index] ?? neverStored(id)));
  }

  /** Replies and live changes arrive in any order: the higher revision wins. */
  async accept(versions: Version[]): Promise<void> {
    await this.load(versions.map(({ id }) => id));
    let changed = false;
    for (const { id, rev, record } of versions) {
      if (rev <= (this.versions.get(id)?.rev ?? 0)) continue;
      const version = { id, rev, record };
      this.versions.set(id, version);
      this.storage.put(this.keyOf(id), version);
      changed = true;
    }
    if (changed) this.onChange();
  }

  private async readRows() {
    const [shortlist] = await this.storage.get<string[]>([`shortlists/${this.name}`]);
    await this.load(shortlist ?? []);
    this.shortlist = shortlist ?? null;
    this.onChange();

    const rows = await this.storage.list<Version>(`records/${this.name}`);
    this.loaded = true;
    this.adopt(rows);
  }

  private adopt(rows: Version[]) {
    for (const row of rows) if (!this.versions.has(row.id)) this.versions.set(row.id, row);
    this.onChange();
  }

  private keyOf(id: string) {
    return `records/${this.name}/${id}`;
  }
}
