import type { Auth } from 'firebase/auth';
import type { Endpoint, InputOf, OutputOf, Reply } from '../../../core/api/endpoint';
import type { Instant } from '../../../core/calendar/days';
import type { CollectionName, RecordOf } from '../../../core/records/collections';
import type { MediaFile, MediaType } from '../../../core/records/media';
import type { User } from '../../../core/records/user';

export type Unsubscribe = () => void;

export interface SignedInUser {
  uid: string;
  email: string;
}

export interface Sessions {
  /** Silent until Firebase has restored its session, which can take long on a poor network. */
  watch(listener: (user: SignedInUser | null) => void): Unsubscribe;
  /** Signs out, if the session is this account's. */
  end(uid: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface DeviceStore {
  get(keys: string[]): Promise<(string | null)[]>;
  /** Up to `count` rows in the order of their keys, past `after`: `prefix` at first, then the last key read. */
  rowsUnder(prefix: string, after: string, count: number): Promise<[key: string, value: string][]>;
  /** All or nothing. `null` deletes. */
  write(rows: [key: string, value: string | null][]): Promise<void>;
  clear(prefix: string): Promise<void>;
}

/** Files that the system never reclaims, in one folder per account. */
export interface DeviceFiles {
  read(folder: string, name: string): Promise<Uint8Array | null>;
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  remove(folder: string, name: string): Promise<void>;
  clear(folder: string): Promise<void>;
}

export type AnyRecord = RecordOf<CollectionName>;

/** A record at one revision. `record` is `null` for a tombstone, and at revision 0, before it exists. */
export interface Version {
  id: string;
  rev: number;
  record: AnyRecord | null;
}

export interface ChangePage {
  versions: Version[];
  /** Server time of the newest change so far. */
  newest: Instant;
  caughtUp: boolean;
}

export interface WriteStamp {
  deviceId: string;
  writeId: string;
}

export type Preferences = Pick<User, 'locale' | 'theme'>;

export interface Watcher<Value> {
  next(value: Value): void;
  /** The watch has ended. */
  error(): void;
}

/** Failures are `AppError`s: `forbidden` when the rules refuse. */
export interface Database {
  watch(collection: CollectionName, since: Instant, watcher: Watcher<ChangePage>): Unsubscribe;
  read(collection: CollectionName, id: string): Promise<Version & { lastWrites: Record<string, string> }>;
  /** Succeeds only if `version.rev` follows the stored revision. `growth` is 1 if it adds a record, -1 if it deletes one. */
  write(collection: CollectionName, version: Version, stamp: WriteStamp, growth?: number): Promise<void>;
  /** Silent until the server has created the user's record. */
  watchPreferences(watcher: Watcher<Preferences>): Unsubscribe;
  writePreferences(preferences: Partial<Preferences>): Promise<void>;
  /** Works without a session. */
  watchDeletion(onDeleted: () => void): Unsubscribe;
}

export type ProgressListener = (fraction: number) => void;

export interface CallOptions {
  requestId: string;
  onProgress?: ProgressListener;
}

/** Rejects with an `AppError` when no reply comes. */
export type CallFunction = <Called extends Endpoint>(
  endpoint: Called,
  input: InputOf<Called>,
  options: CallOptions,
) => Promise<Reply<OutputOf<Called>>>;

export interface MediaStore {
  put(key: string, bytes: Uint8Array, type: MediaType, onProgress?: ProgressListener): Promise<void>;
  get(key: string): Promise<MediaFile>;
  delete(key: string): Promise<void>;
}

/** The server as one account reaches it. It never sends with another account's token. */
export interface Backend {
  database: Database;
  call: CallFunction;
  mediaStore: MediaStore;
}

export interface PlatformServices {
  auth: Auth;
  sessions: Sessions;
  connectivity: Connectivity;
  deviceStore: DeviceStore;
  deviceFiles: DeviceFiles;
  backendFor(uid: string): Backend;
}
