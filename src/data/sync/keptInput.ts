import equal from 'fast-deep-equal';
import { DAY_MS, type Instant } from '../../../core/calendar/days';
import type { Storage } from './storage';

const USUAL_LIFE_MS = 7 * DAY_MS;

export interface Slot {
  key: string;
  /** What the input was meant for, such as an invoice's balance. Once that has changed, the input is void. */
  about?: unknown;
}

interface Row extends Slot {
  value: unknown;
  until: Instant;
}

/** Input that is neither saved nor sent yet, kept on the device in case the app is killed. */
export class KeptInput {
  private readonly rows = new Map<string, Row>();

  constructor(private readonly storage: Storage) {}

  async load(): Promise<void> {
    for (const row of await this.storage.list<Row>('kept')) {
      if (row.until > Date.now()) this.rows.set(row.key, row);
      else this.storage.put(`kept/${row.key}`, null);
    }
  }

  get<Value>({ key, about }: Slot): Value | undefined {
    const row = this.rows.get(key);
    return row && row.until > Date.now() && equal(row.about, about) ? (row.value as Value) : undefined;
  }

  set(slot: Slot, value: unknown, lifeMs = USUAL_LIFE_MS): void {
    const row = { ...slot, value, until: Date.now() + lifeMs };
    this.rows.set(row.key, row);
    this.storage.put(`kept/${row.key}`, row);
  }

  forget({ key }: Slot): void {
    if (this.rows.delete(key)) this.storage.put(`kept/${key}`, null);
  }
}
