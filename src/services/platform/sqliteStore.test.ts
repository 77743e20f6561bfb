import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { beforeEach, expect, test, vi } from 'vitest';
import { sqliteStore } from './sqliteStore';

const { Database } = await initSqlJs();
let sqlite;
beforeEach(() => void (sqlite = new Database()));

// expo-sqlite's calls, over a real SQLite.
vi.mock('expo-sqlite', () => {
  const run = async (sql, ...parameters) =>
    sqlite
      .exec(sql, parameters.flat())
      .flatMap(({ columns, values }) =>
        values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
      );
  async function withTransactionAsync(task) {
    try {
      await run('BEGIN');
      await task();
      await run('COMMIT');
    } catch (error) {
      await run('ROLLBACK');
      throw error;
    }
  }
  return {
    openDatabaseAsync: async () => ({
      execAsync: run,
      runAsync: run,
      getAllAsync: run,
      withTransactionAsync,
    }),
  };
});

test('rows are replaced and deleted, and found again after a restart', async () => {
  const store = sqliteStore();
  await store.write(Object.entries({ a: '1', b: '2' }));
  await store.write(Object.entries({ a: null, b: '3', c: '4' }));
  expect(await sqliteStore().get(['c', 'a', 'b'])).toEqual(['4', null, '3']);
});

test('any JSON comes back as it was written', async () => {
  const store = sqliteStore();
  await fc.assert(
    fc.asyncProperty(fc.json({ stringUnit: 'binary' }), async (json) => {
      await store.write([['l’été "1"', json]]);
      expect(await store.get(['l’été "1"'])).toEqual([json]);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a prefix covers its own rows and no neighbour’s', async () => {
  const store = sqliteStore();
  await store.write(Object.entries({ 'a_/1': 'mine', 'a_/é': 'mine too', 'ab/1': 'other', 'A_/1': 'other' }));
  expect(await store.rowsUnder('a_/', 'a_/', 1)).toEqual([['a_/1', 'mine']]);
  expect(await store.rowsUnder('a_/', 'a_/1', 9)).toEqual([['a_/é', 'mine too']]);
  await store.clear('a_/');
  expect((await store.rowsUnder('', '', 9)).map(([key]) => key)).toEqual(['A_/1', 'ab/1']);
});

test('writes that start together apply in order', async () => {
  const store = sqliteStore();
  await Promise.all([
    store.write([['a', '1']]),
    store.clear('a'),
    store.write([['a', '2']]),
    store.write([['a', '3']]),
  ]);
  expect(await store.get(['a'])).toEqual(['3']);
});

test('a write that does not fit changes nothing, and the next one succeeds', async () => {
  const store = sqliteStore();
  await store.write([['kept', '1']]);
  sqlite.run('PRAGMA max_page_count = 8');
  await expect(
    store.write(Object.entries({ kept: null, small: '2', large: 'x'.repeat(100_000) })),
  ).rejects.toThrow();
  await store.write([['next', '3']]);
  expect(await store.get(['kept', 'small', 'next'])).toEqual(['1', null, '3']);
});
