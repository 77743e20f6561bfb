import type { Instant } from '../../../core/calendar/days';
import type { MediaFile, MediaType } from '../../../core/records/media';
import type { DeviceFiles } from '../../services/platform/types';
import type { Storage } from './storage';

export const CACHE_BYTES = 200 * 1024 * 1024;

interface FileRow {
  key: string;
  type: MediaType;
  size: number;
  usedAt: Instant;
}

/** One account's files on this phone. */
export class LocalFiles {
  constructor(
    private readonly uid: string,
    private readonly storage: Storage,
    private readonly deviceFiles: DeviceFiles,
  ) {}

  async read(key: string): Promise<MediaFile | null> {
    const [row] = await this.storage.get<FileRow>([`files/${key}`]);
    if (!row) return null;
    this.storage.put(`files/${key}`, { ...row, usedAt: Date.now() });
    const bytes = await this.deviceFiles.read(this.uid, key);
    return bytes && { bytes, type: row.type };
  }

  async write(key: string, { bytes, type }: MediaFile): Promise<void> {
    await this.deviceFiles.write(this.uid, key, bytes);
    this.storage.put(`files/${key}`, { key, type, size: bytes.length, usedAt: Date.now() } satisfies FileRow);
  }

  async remove(key: string): Promise<void> {
    this.storage.put(`files/${key}`, null);
    await this.deviceFiles.remove(this.uid, key);
  }

  /** Of the files that `isSpare`, keeps the most recently used that fit in the cache. */
  async trim(isSpare: (key: string) => boolean): Promise<void> {
    await this.storage.flush();
    const rows = await this.storage.list<FileRow>('files');
    let room = CACHE_BYTES;
    for (const { key, size } of rows.sort((a, b) => b.usedAt - a.usedAt)) {
      if (isSpare(key) && (room -= size) < 0) await this.remove(key);
    }
  }
}
