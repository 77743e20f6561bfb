import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import type { CollectionName, RecordChange, RecordOf, SyncFields } from '../../../core/records/collections';
import { wins } from './documents';
import { AccountReader } from './reader';

type LastWrites = SyncFields['lastWrites'];
type Replacement = (current: DocumentSnapshot) => object | null;

/** Collects writes, then commits them only if no written document changed since it was read. Reads do not see them. */
export class Transaction extends AccountReader {
  readonly changes: RecordChange[] = [];
  private readonly seen = new Map<string, Promise<DocumentSnapshot>>();
  private readonly writes = new Map<string, Replacement>();

  /** `lastWrites` names the write, when it came from a phone's outbox. */
  put<Name extends CollectionName>(collection: Name, record: RecordOf<Name>, lastWrites?: LastWrites): void {
    this.revise(collection, record.id, record, lastWrites);
  }

  /** Leaves a tombstone, which is how other phones learn of the deletion. */
  remove(collection: CollectionName, id: string, lastWrites?: LastWrites): void {
    this.revise(collection, id, null, lastWrites);
  }

  /** Replaces one of the server's own documents; `null` deletes it. */
  write(ref: DocumentReference, data: object | null): void {
    this.writes.set(ref.path, () => data);
  }

  get hasWrites(): boolean {
    return this.writes.size > 0;
  }

  async commit(): Promise<boolean> {
    const { firestore } = this.root;
    const batch = firestore.batch();
    await Promise.all(
      [...this.writes].map(async ([path, replace]) => {
        const current = await this.fetch(firestore.doc(path));
        const data = replace(current);
        const unchanged = { lastUpdateTime: current.updateTime };
        if (!current.exists) {
          if (data) batch.create(current.ref, data);
        } else if (data) {
          // Only `update` takes a precondition, and it merges: dropped fields are cleared by name.
          const cleared = Object.keys(current.data() ?? {}).map((field) => [field, FieldValue.delete()]);
          batch.update(current.ref, { ...Object.fromEntries(cleared), ...data }, unchanged);
        } else batch.delete(current.ref, unchanged);
      }),
    );
    return wins(batch.commit());
  }

  private revise(
    collection: CollectionName,
    id: string,
    record: object | null,
    lastWrites?: LastWrites,
  ): void {
    this.writes.set(this.ref(collection, id).path, (current) => {
      const rev = Number(current.get('rev') ?? 0) + 1;
      this.changes.push({ collection, id, rev, record } as RecordChange);
      return {
        ...record,
        id,
        rev,
        deleted: !record,
        updatedAt: FieldValue.serverTimestamp(),
        lastWrites: { ...current.get('lastWrites'), ...lastWrites },
      };
    });
  }

  protected override fetch(ref: DocumentReference): Promise<DocumentSnapshot> {
    const document = this.seen.get(ref.path) ?? super.fetch(ref);
    this.seen.set(ref.path, document);
    return document;
  }

  protected override async fetchAll(query: Query): Promise<DocumentSnapshot[]> {
    const documents = await super.fetchAll(query);
    for (const document of documents) {
      if (!this.seen.has(document.ref.path)) this.seen.set(document.ref.path, Promise.resolve(document));
    }
    return documents;
  }
}
