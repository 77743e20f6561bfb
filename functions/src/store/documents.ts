import {
  GrpcStatus,
  type CollectionReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import { AppError } from '../../../core/api/errors';
import { COLLECTIONS, type CollectionName, type RecordOf } from '../../../core/records/collections';

/** Rules cannot look inside a quote's lines, so whatever an owner wrote is validated as it is read. */
export function recordIn<Name extends CollectionName>(
  collection: Name,
  document: DocumentSnapshot,
): RecordOf<Name> | null {
  if (!document.exists || document.get('deleted')) return null;
  const parsed = COLLECTIONS[collection].safeParse({ ...document.data(), id: document.id });
  if (!parsed.success) {
    throw new AppError('invalidInput', {
      field: [collection, ...(parsed.error.issues[0]?.path ?? [])].join('.'),
    });
  }
  return parsed.data as RecordOf<Name>;
}

export const recordsIn = <Name extends CollectionName>(collection: Name, documents: DocumentSnapshot[]) =>
  documents.flatMap((document): RecordOf<Name>[] => {
    const record = recordIn(collection, document);
    return record ? [record] : [];
  });

/** Equality filters only, so no composite index is needed. */
export const liveRecords = (collection: CollectionReference, equal: object = {}): Query =>
  Object.entries(equal).reduce(
    (query, [field, value]) => query.where(field, '==', value),
    collection.where('deleted', '==', false),
  );

const LOST_RACE: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Whether a conditional write went through; `false` when someone else wrote first. */
export const wins = (write: Promise<unknown>): Promise<boolean> =>
  write.then(
    () => true,
    (error: { code?: unknown }) => (LOST_RACE.includes(error.code) ? false : Promise.reject(error)),
  );
