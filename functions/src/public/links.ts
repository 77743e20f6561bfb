import { randomBytes } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';

export const PUBLIC_LINKS = 'publicLinks';

/** Stored under its token. Deleting an account finds its links by `uid`. */
export interface PublicLink {
  uid: string;
  quoteId: string;
}

export const linkRef = (db: Firestore, token: string) => db.collection(PUBLIC_LINKS).doc(token);

/** Hexadecimal, since messaging apps cut a link short at a final dash or underscore. */
export const newToken = (): string => randomBytes(16).toString('hex');
