import { hash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaType } from '../../../core/records/media';
import type { MediaStore } from '../media/mediaStore';
import { Account } from '../store/account';
import { wins } from '../store/documents';

/** A Firestore document holds 1 MiB. */
const CHUNK_BYTES = 1_000_000;

/** Holds the first chunk, so that a usual photo costs one read. It is written last: a file is whole or absent. */
interface Head {
  type: MediaType;
  size: number;
  digest: string;
  bytes: Uint8Array;
}

export function firestoreMedia(db: Firestore, uid: string): MediaStore {
  const account = new Account(db, uid);
  const headRef = (key: string) => account.ref('media', key);
  // Named by content, so that two uploads racing for one key cannot mix their chunks.
  const laterChunks = (key: string, { size, digest }: Head) =>
    Array.from({ length: Math.ceil(size / CHUNK_BYTES) - 1 }, (_, index) =>
      account.ref('mediaChunks', `${key}_${digest}_${index + 1}`),
    );

  return {
    async put(key, bytes, type) {
      if (await account.read(headRef(key))) return;
      const chunk = (index: number) => bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      const head: Head = { type, size: bytes.length, digest: hash('sha256', bytes), bytes: chunk(0) };
      await Promise.all(laterChunks(key, head).map((ref, index) => ref.set({ bytes: chunk(index + 1) })));
      await wins(headRef(key).create(head));
    },

    async get(key) {
      const head = await account.read<Head>(headRef(key));
      if (!head) return null;
      const later = await Promise.all(
        laterChunks(key, head).map((ref) => account.read<Pick<Head, 'bytes'>>(ref)),
      );
      const bytes = Buffer.concat([head, ...later].flatMap((part) => (part ? [part.bytes] : [])));
      return bytes.length === head.size ? { bytes, type: head.type } : null;
    },

    async delete(key) {
      const head = await account.read<Head>(headRef(key));
      if (!head) return;
      const batch = db.batch();
      for (const ref of [headRef(key), ...laterChunks(key, head)]) batch.delete(ref);
      await batch.commit();
    },
  };
}
