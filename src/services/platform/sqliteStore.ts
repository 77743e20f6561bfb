import { openDatabaseAsync } from 'expo-sqlite';
import { oneAtATime } from '../../../core/oneAtATime';
import type { DeviceStore } from './types';

const AMONG_KEYS = 'key IN (SELECT value FROM json_each(?))';
const endOf = (prefix: string) => `${prefix}\uffff`;

async function open() {
  const database = await openDatabaseAsync('cordeau.db');
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `);
  return database;
}

/** AsyncStorage stops at 6 MB on Android, which a year of quotes exceeds. */
export function sqliteStore(): DeviceStore {
  const opening = open();

  // One connection holds one transaction at a time.
  const inTurn = oneAtATime();
  const change = (work: (database: Awaited<typeof opening>) => Promise<unknown>) =>
    inTurn(async () => void (await work(await opening)));

  return {
    async get(keys) {
      const database = await opening;
      const rows = await database.getAllAsync<{ key: string; value: string }>(
        `SELECT key, value FROM entries WHERE ${AMONG_KEYS}`,
        JSON.stringify(keys),
      );
      const values = new Map(rows.map(({ key, value }) => [key, value]));
      return keys.map((key) => values.get(key) ?? null);
    },
    async rowsUnder(prefix, after, count) {
      const database = await opening;
      const rows = await database.getAllAsync<{ key: string; value: string }>(
        'SELECT key, value FROM entries WHERE key > ? AND key < ? ORDER BY key LIMIT ?',
        [after, endOf(prefix), count],
      );
      return rows.map(({ key, value }) => [key, value]);
    },
    write: (rows) =>
      change((database) =>
        database.withTransactionAsync(async () => {
          // A statement costs three trips to native code, so all the rows travel as one JSON array.
          await database.runAsync(
            'INSERT OR REPLACE INTO entries SELECT value ->> 0, value ->> 1 FROM json_each(?)',
            JSON.stringify(rows.filter(([, value]) => value !== null)),
          );
          await database.runAsync(
            `DELETE FROM entries WHERE ${AMONG_KEYS}`,
            JSON.stringify(rows.filter(([, value]) => value === null).map(([key]) => key)),
          );
        }),
      ),
    clear: (prefix) =>
      change((database) =>
        database.runAsync('DELETE FROM entries WHERE key >= ? AND key < ?', [prefix, endOf(prefix)]),
      ),
  };
}
