import { createStore, del, get, getMany, promisifyRequest, set, type UseStore } from 'idb-keyval';
import type { DeviceFiles, DeviceStore } from '../../src/services/platform/types';

const under = (prefix: string, after?: string) =>
  IDBKeyRange.bound(after ?? prefix, `${prefix}\uffff`, after !== undefined);

const change = (table: UseStore, work: (rows: IDBObjectStore) => void) =>
  table('readwrite', (rows) => {
    work(rows);
    // Without this, the commit waits for the page, which may be closing.
    rows.transaction.commit();
    return promisifyRequest(rows.transaction);
  });

export function indexedDbStore(): DeviceStore {
  const table = createStore('cordeau', 'entries');
  return {
    get: async (keys) => (await getMany<string | undefined>(keys, table)).map((value) => value ?? null),
    rowsUnder: (prefix, after, count) =>
      table('readonly', async (rows) => {
        const [keys, values] = await Promise.all([
          promisifyRequest(rows.getAllKeys(under(prefix, after), count)),
          promisifyRequest(rows.getAll(under(prefix, after), count)),
        ]);
        return keys.map((key, index): [string, string] => [String(key), values[index]]);
      }),
    write: (entries) =>
      change(table, (rows) =>
        entries.forEach(([key, value]) => (value === null ? rows.delete(key) : rows.put(value, key))),
      ),
    clear: (prefix) => change(table, (rows) => rows.delete(under(prefix))),
  };
}

export function indexedDbFiles(): DeviceFiles {
  const table = createStore('cordeau-files', 'files');
  return {
    read: async (folder, name) => (await get<Uint8Array>(`${folder}/${name}`, table)) ?? null,
    write: (folder, name, bytes) => set(`${folder}/${name}`, bytes, table),
    remove: (folder, name) => del(`${folder}/${name}`, table),
    clear: (folder) => change(table, (rows) => rows.delete(under(`${folder}/`))),
  };
}
