import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { AppError } from '../../../core/api/errors';
import { BLANK_BUSINESS, SINGLETON_ID, type Business } from '../../../core/records/business';
import type { CollectionName, RecordOf } from '../../../core/records/collections';
import { liveRecords, recordIn, recordsIn } from './documents';

/** Typed reads of one account's records. Tombstones read as absent. */
export class AccountReader {
  /** `users/{uid}`. */
  readonly root: DocumentReference;

  constructor(root: DocumentReference) {
    this.root = root;
  }

  /** Any collection that `COLLECTIONS` does not list is the server's own: the rules hide it from the owner. */
  ref(collection: string, id: string): DocumentReference {
    return this.root.collection(collection).doc(id);
  }

  async get<Name extends CollectionName>(collection: Name, id: string): Promise<RecordOf<Name> | null> {
    return recordIn(collection, await this.fetch(this.ref(collection, id)));
  }

  async require<Name extends CollectionName>(collection: Name, id: string): Promise<RecordOf<Name>> {
    const record = await this.get(collection, id);
    if (!record) throw new AppError('notFound');
    return record;
  }

  async list<Name extends CollectionName>(
    collection: Name,
    equal?: Partial<RecordOf<Name>>,
  ): Promise<RecordOf<Name>[]> {
    return recordsIn(collection, await this.fetchAll(liveRecords(this.root.collection(collection), equal)));
  }

  async count<Name extends CollectionName>(
    collection: Name,
    equal?: Partial<RecordOf<Name>>,
  ): Promise<number> {
    return (await liveRecords(this.root.collection(collection), equal).count().get()).data().count;
  }

  async business(): Promise<Business> {
    return (await this.get('business', SINGLETON_ID)) ?? BLANK_BUSINESS;
  }

  /** A document that only the server writes, so its shape is trusted. */
  async read<Data>(ref: DocumentReference): Promise<Data | null> {
    return ((await this.fetch(ref)).data() as Data | undefined) ?? null;
  }

  protected fetch(ref: DocumentReference): Promise<DocumentSnapshot> {
    return ref.get();
  }

  protected async fetchAll(query: Query): Promise<DocumentSnapshot[]> {
    return (await query.get()).docs;
  }
}
