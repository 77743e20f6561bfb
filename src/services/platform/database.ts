import { FirebaseError } from 'firebase/app';
import {
  collection,
  deleteField,
  doc,
  FieldPath,
  increment,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import { AppError, type ErrorCode } from '../../../core/api/errors';
import { COLLECTIONS, type CollectionName } from '../../../core/records/collections';
import { userSchema } from '../../../core/records/user';
import { withDeadline } from './deadline';
import type { AnyRecord, Database, Unsubscribe, Version } from './types';

const PAGE_SIZE = 400;
const REQUEST_LIMIT_MS = 20_000;

const REFUSALS: Record<string, ErrorCode> = {
  'permission-denied': 'forbidden',
  'invalid-argument': 'invalidInput',
};

const preferencesSchema = userSchema.pick({ locale: true, theme: true });
const fieldsOf = (name: CollectionName) => Object.keys(COLLECTIONS[name].shape);

/** Records were validated on their way in. Only their own fields go on, so no timestamp gets past here. */
function decode(name: CollectionName, snapshot: DocumentSnapshot): Version {
  const { id } = snapshot;
  const stored = snapshot.data();
  if (!stored) return { id, rev: 0, record: null };
  if (stored.deleted) return { id, rev: stored.rev, record: null };
  const record = Object.fromEntries(fieldsOf(name).map((field) => [field, stored[field]]));
  return { id, rev: stored.rev, record: record as AnyRecord };
}

function encode(name: CollectionName, { id, rev, record }: Version) {
  const fields = record ?? Object.fromEntries(fieldsOf(name).map((field) => [field, deleteField()]));
  return { ...fields, id, rev, deleted: record === null, updatedAt: serverTimestamp() };
}

export function firestoreDatabase(firestore: Firestore, uid: string): Database {
  const user = doc(firestore, 'users', uid);

  /** Unlike `setDoc`, a transaction fails when offline instead of joining a second queue, in memory. */
  const request = <Result>(work: (transaction: Transaction) => Promise<Result>) =>
    withDeadline(runTransaction(firestore, work, { maxAttempts: 1 }), REQUEST_LIMIT_MS).catch((cause) => {
      const refusal = cause instanceof FirebaseError ? REFUSALS[cause.code] : undefined;
      throw new AppError(refusal ?? 'unavailable', {}, { cause });
    });

  return {
    watch(name, since, watcher) {
      let newest = since;
      let stop: Unsubscribe;
      const watchPage = (after: Timestamp | DocumentSnapshot) => {
        const page = query(collection(user, name), orderBy('updatedAt'), startAfter(after), limit(PAGE_SIZE));
        const unreported = new Map<string, DocumentSnapshot>();
        stop = onSnapshot(
          page,
          { includeMetadataChanges: true },
          (snapshot) => {
            for (const change of snapshot.docChanges()) unreported.set(change.doc.id, change.doc);
            if (snapshot.metadata.fromCache) return;
            const versions = [...unreported.values()].map((changed) => decode(name, changed));
            unreported.clear();
            const last = snapshot.docs.at(-1);
            if (last) newest = Math.ceil(last.get('updatedAt').toMillis());
            const caughtUp = snapshot.size < PAGE_SIZE;
            if (last && !caughtUp) {
              stop();
              watchPage(last);
            }
            watcher.next({ versions, newest, caughtUp });
          },
          watcher.error,
        );
      };
      watchPage(Timestamp.fromMillis(since));
      return () => stop();
    },

    // `getDocFromServer` may answer from a listener that is a moment behind.
    read: (name, id) =>
      request(async (transaction) => {
        const snapshot = await transaction.get(doc(user, name, id));
        return { ...decode(name, snapshot), lastWrites: snapshot.get('lastWrites') ?? {} };
      }),

    write: (name, version, { deviceId, writeId }, growth = 0) =>
      request(async (transaction) => {
        const fields = encode(name, version);
        transaction.set(
          doc(user, name, version.id),
          { ...fields, lastWrites: { [deviceId]: writeId } },
          { mergeFields: [...Object.keys(fields), new FieldPath('lastWrites', deviceId)] },
        );
        if (name === 'catalogItems' && growth !== 0)
          transaction.set(
            doc(user, 'tallies', name),
            { count: increment(growth), itemId: version.id },
            { merge: true },
          );
      }),

    watchPreferences: (watcher) =>
      onSnapshot(
        user,
        (snapshot) => {
          const preferences = preferencesSchema.safeParse(snapshot.data());
          if (preferences.success) watcher.next(preferences.data);
        },
        watcher.error,
      ),

    writePreferences: (preferences) =>
      request(async (transaction) => void transaction.update(user, preferences)),

    watchDeletion: (onDeleted) =>
      onSnapshot(doc(firestore, 'deletedAccounts', uid), (notice) => notice.exists() && onDeleted()),
  };
}
