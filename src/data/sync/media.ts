import { AppError } from '../../../core/api/errors';
import type { Instant } from '../../../core/calendar/days';
import { LIMITS } from '../../../core/limits';
import { isMediaOfKind, mediaKey, type MediaFile, type OwnerMediaKind } from '../../../core/records/media';
import type { DeviceFiles, MediaStore } from '../../services/platform/types';
import { LocalFiles } from './localFiles';
import { Queue, type Job } from './queue';
import { Signal } from './signal';
import type { Storage } from './storage';

/** Longer than any offer to undo. */
export const UNDO_GRACE_MS = 60_000;

export interface Transfer extends Job {
  action: 'upload' | 'delete';
}

/** On this phone only, until the user confirms what it belongs to. */
export interface HeldFile {
  key: string;
  addedAt: Instant;
}

interface MediaOptions {
  uid: string;
  storage: Storage;
  deviceFiles: DeviceFiles;
  mediaStore: MediaStore;
  newId(): string;
  /** Rejects while that is not known. */
  isInUse(key: string): Promise<boolean>;
}

export function collectionOfFile(key: string) {
  if (isMediaOfKind(key, 'receipt')) return 'expenses';
  return isMediaOfKind(key, 'photo') ? 'quotes' : 'business';
}

export const holdsFile = (record: object, key: string): boolean => Object.values(record).flat().includes(key);

/** An account's images and PDFs: on the device first, then on the server. */
export class MediaLibrary {
  readonly changed = new Signal();
  readonly queue: Queue<Transfer>;
  readonly progress = new Map<string, number>();
  held: HeldFile[] = [];
  private readonly local: LocalFiles;
  private loading?: Promise<void>;

  constructor(private readonly options: MediaOptions) {
    const { uid, storage, deviceFiles } = options;
    this.local = new LocalFiles(uid, storage, deviceFiles);
    this.queue = new Queue({
      storage,
      folder: 'transfers',
      concurrency: 2,
      advance: (key) => this.send(key),
    });
    this.queue.changed.subscribe(this.changed.emit);
  }

  load(): Promise<void> {
    return (this.loading ??= this.queue.load().then(async () => {
      this.held = await this.options.storage.list<HeldFile>('held');
      this.changed.emit();
    }));
  }

  /** Resolves with the file's key once it is safe on the device. With `hold`, it waits for `upload`. */
  readonly add = async (kind: OwnerMediaKind, file: MediaFile, { hold = false } = {}): Promise<string> => {
    if (file.bytes.length > LIMITS.fileBytes) throw new AppError('fileTooLarge');
    const key = mediaKey(kind, this.options.newId());
    await this.load();
    await this.keep(key, file).catch((cause) => {
      throw new AppError('deviceFull', {}, { cause });
    });
    if (hold) this.setHeld(key, { key, addedAt: Date.now() });
    else this.queue.set({ key, action: 'upload', refusal: null });
    await this.options.storage.flush();
    return key;
  };

  /** Sends a file that was added with `hold`. */
  readonly upload = (key: string): void => {
    if (!this.isHeld(key)) return;
    this.setHeld(key, null);
    this.queue.set({ key, action: 'upload', refusal: null });
  };

  /** An export passes `keep: false`, so that years of files do not fill the phone. */
  readonly read = async (key: string, { keep = true } = {}): Promise<MediaFile> => {
    const local = await this.local.read(key);
    if (local) return local;
    const file = await this.options.mediaStore.get(key);
    // The server still has it if the phone has no room.
    if (keep) await this.keep(key, file).catch(() => undefined);
    return file;
  };

  /** Within `afterMs`, `cancelRemoval` brings the file back. */
  readonly remove = (key: string, { afterMs = 0 } = {}): void => {
    if (this.isHeld(key)) {
      this.setHeld(key, null);
      return void this.local.remove(key);
    }
    this.queue.postpone(key, afterMs);
    this.queue.set({ key, action: 'delete', refusal: null });
  };

  /** The removal may have replaced an upload, and sending a file twice does no harm. */
  readonly cancelRemoval = (key: string): void => {
    this.queue.postpone(key, 0);
    this.queue.set({ key, action: 'upload', refusal: null });
  };

  /** Rejects with an `AppError` if a file cannot be sent now; it stays queued. */
  readonly whenUploaded = async (keys: string | string[]): Promise<void> => {
    await this.load();
    await this.queue.finish([keys].flat().filter((key) => this.queue.jobs.get(key)?.action === 'upload'));
  };

  private isHeld(key: string) {
    return this.held.some((file) => file.key === key);
  }

  private setHeld(key: string, file: HeldFile | null) {
    this.held = [...this.held.filter((other) => other.key !== key), ...(file ? [file] : [])];
    this.options.storage.put(`held/${key}`, file);
    this.changed.emit();
  }

  /** Never drops a file that the server lacks, nor the logo and signature that a preview needs offline. */
  private async makeRoom() {
    await this.load();
    await this.local.trim(
      (key) => collectionOfFile(key) !== 'business' && !this.isHeld(key) && !this.queue.jobs.has(key),
    );
  }

  private async keep(key: string, file: MediaFile) {
    await this.makeRoom();
    await this.local.write(key, file);
  }

  private async send(key: string) {
    const { mediaStore, isInUse } = this.options;
    const action = this.queue.jobs.get(key)?.action;
    const isStillWanted = () => this.queue.jobs.get(key)?.action === action;
    if (action === 'delete') {
      if (await isInUse(key)) return this.cancelRemoval(key);
      await mediaStore.delete(key);
      if (isStillWanted()) await this.local.remove(key);
    } else {
      const file = await this.local.read(key);
      if (file) await this.put(key, file);
    }
    if (isStillWanted()) this.queue.delete(key);
  }

  private async put(key: string, { bytes, type }: MediaFile) {
    try {
      await this.options.mediaStore.put(key, bytes, type, (fraction) => {
        this.progress.set(key, fraction);
        this.changed.emit();
      });
    } finally {
      this.progress.delete(key);
    }
  }
}
