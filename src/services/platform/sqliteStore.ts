import { openDatabaseAsync } from 'expo-sqlite';
import type { DeviceStore } from './types';

const UNDER_PREFIX = 'key >= ? AND key < ?';
const boundsOf = (prefix: string) => [prefix, `${prefix}\uffff`];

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
  let lastChange: Promise<unknown> = opening;
  const inTurn = (change: (database: Awaited<typeof opening>) => Promise<unknown>) => {
    const done = lastChange.then(async () => void (await change(await opening)));
    lastChange = done.catch(() => undefined);
    return done;
  };

  return {
    async get(keys) {
      const database = await opening;
      const rows = await database.getAllAsync<{ key: string; value: string }>(
        'SELECT key, value FROM entries WHERE key IN (SELECT value FROM json_each(?))',
        JSON.stringify(keys),
      );
      const values = new Map(rows.map(({ key, value }) => [key, value]));
      return keys.map((key) => values.get(key) ?? null);
    },
    async valuesUnder(prefix) {
      const database = await opening;
      const rows = await database.getAllAsync<{ value: string }>(
        `SELECT value FROM entries WHERE ${UNDER_PREFIX}`,
        boundsOf(prefix),
      );
      return rows.map(({ value }) => value);
    },
    write: (rows) =>
      inTurn((database) =>
        database.withTransactionAsync(async () => {
          for (const [key, value] of rows) {
            if (value === null) await database.runAsync('DELETE FROM entries WHERE key = ?', key);
            else await database.runAsync('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, value);
          }
        }),
      ),
    clear: (prefix) =>
      inTurn((database) => database.runAsync(`DELETE FROM entries WHERE ${UNDER_PREFIX}`, boundsOf(prefix))),
  };
}
