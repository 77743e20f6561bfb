import { gunzipSync, gzipSync } from 'node:zlib';
import { Timestamp } from 'firebase-admin/firestore';
import type { CollectionName, RecordOf } from '../../../core/records/collections';
import type { Account } from '../store/account';
import { recordIn } from '../store/documents';

/** A write is stamped a moment before it shows in queries, so the latest seconds are read again. */
const OVERLAP_MS = 10_000;
/** A Firestore document holds 1 MiB. */
const MOST_BYTES = 1_000_000;

interface Digest {
  upTo: Timestamp;
  gzip: Uint8Array;
}

/**
 * A whole collection for two reads: a compressed copy in one document, and what has changed since it was made.
 * `summarise` keeps the fields that the copy needs.
 */
export async function readThroughDigest<Name extends CollectionName, Entry extends { id: string }>(
  account: Account,
  collection: Name,
  summarise: (record: RecordOf<Name>) => Entry,
): Promise<Entry[]> {
  const ref = account.ref('server', `${collection}Digest`);
  const digest = await account.read<Digest>(ref);
  const known: Entry[] = digest ? JSON.parse(gunzipSync(digest.gzip).toString()) : [];
  const since = digest?.upTo ?? Timestamp.fromMillis(0);
  const changed = await account.root.collection(collection).where('updatedAt', '>', since).get();
  if (changed.empty) return known;

  const byId = new Map(known.map((entry) => [entry.id, entry]));
  for (const document of changed.docs) {
    const record = recordIn(collection, document);
    if (record) byId.set(document.id, summarise(record));
    else byId.delete(document.id);
  }
  const entries = [...byId.values()];
  const gzip = gzipSync(JSON.stringify(entries));
  const upTo = Timestamp.fromMillis(changed.readTime.toMillis() - OVERLAP_MS);
  if (gzip.length <= MOST_BYTES) await ref.set({ upTo, gzip } satisfies Digest);
  return entries;
}
