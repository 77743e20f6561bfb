import type { DeviceStore } from '../../services/platform/types';
import { Signal } from './signal';

const FORMAT = 'v1';
const ROWS_PER_PAGE = 250;
const RETRY_MS = 5000;

export const DEVICE_SCOPE = 'device';
export const accountScope = (uid: string): string => `accounts/${uid}`;

/**
 * JSON rows under one scope of the device store. Whatever is put within one tick is written in one
 * transaction, and transactions keep their order, so a killed app finds a state that it really was in.
 */
export class Storage {
  readonly changed = new Signal();
  /** The last write failed. Its rows wait in memory for the next. */
  full = false;

  private readonly prefix: string;
  private readonly unwritten = new Map<string, unknown>();
  private lastWrite = Promise.resolve();
  private retry?: ReturnType<typeof setTimeout>;
  private isWriteDue = false;
  private closed = false;

  constructor(
    private readonly store: DeviceStore,
    scope: string,
  ) {
    this.prefix = `${FORMAT}/${scope}/`;
  }

  async get<Row>(keys: string[]): Promise<(Row | null)[]> {
    const unwritten = keys.map((key) => this.unwritten.get(key) as Row | null | undefined);
    const values = await this.store.get(keys.map((key) => this.prefix + key));
    return values.map((value, index) =>
      unwritten[index] === undefined ? JSON.parse(value ?? 'null') : unwritten[index],
    );
  }

  /** Reads by pages, so that the screen, other reads and writes do not wait behind thousands of rows. */
  async list<Row>(folder: string): Promise<Row[]> {
    const prefix = `${this.prefix}${folder}/`;
    const rows: Row[] = [];
    for (let after: string | undefined = prefix; after;) {
      const page: [string, string][] = await this.store.rowsUnder(prefix, after, ROWS_PER_PAGE);
      for (const [, value] of page) rows.push(JSON.parse(value));
      after = page[ROWS_PER_PAGE - 1]?.[0];
    }
    return rows;
  }

  /** `null` deletes the row. */
  put(key: string, row: unknown): void {
    if (this.closed) return;
    this.unwritten.set(key, row);
    void this.flush();
  }

  /** Resolves once everything put so far was written, or could not be. */
  flush(): Promise<void> {
    if (!this.isWriteDue) this.lastWrite = this.lastWrite.then(() => this.writeRows());
    this.isWriteDue = true;
    return this.lastWrite;
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.flush();
    clearTimeout(this.retry);
  }

  async erase(): Promise<void> {
    await this.close();
    await this.store.clear(this.prefix);
  }

  private async writeRows() {
    this.isWriteDue = false;
    const rows = [...this.unwritten];
    if (rows.length === 0) return;
    clearTimeout(this.retry);
    const wasFull = this.full;
    try {
      await this.store.write(
        rows.map(([key, row]) => [this.prefix + key, row === null ? null : JSON.stringify(row)]),
      );
      for (const [key, row] of rows) if (this.unwritten.get(key) === row) this.unwritten.delete(key);
      this.full = false;
    } catch {
      this.full = true;
      this.retry = setTimeout(() => void this.flush(), RETRY_MS);
    }
    if (this.full !== wasFull) this.changed.emit();
  }
}
