import { fromByteArray } from 'base64-js';
import * as z from 'zod';

/** The owner adds and deletes these. Only the server writes `issued` files. */
export const OWNER_MEDIA_KINDS = ['logo', 'signature', 'certificate', 'photo', 'receipt'] as const;
export type OwnerMediaKind = (typeof OWNER_MEDIA_KINDS)[number];
export type MediaKind = OwnerMediaKind | 'issued';

export const MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export interface MediaFile {
  bytes: Uint8Array;
  type: MediaType;
}

/** Keys are relative to an account. A key's bytes never change: a new logo gets a new key. */
export const mediaKey = (kind: MediaKind, id: string): string => `${kind}_${id}`;

export const mediaKeySchema = z
  .string()
  .regex(new RegExp(`^(${OWNER_MEDIA_KINDS.join('|')}|issued)_[\\w-]{1,120}$`));

export const isMediaOfKind = (key: string, kind: MediaKind): boolean => key.startsWith(mediaKey(kind, ''));

export const FILE_EXTENSIONS: Record<MediaType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};

/** By its bytes, since a file's name and declared type can be wrong. */
export const isPdf = (bytes: Uint8Array): boolean => String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-';

export const dataUri = ({ bytes, type }: MediaFile): string => `data:${type};base64,${fromByteArray(bytes)}`;
