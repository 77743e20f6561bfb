import { createStore, del, get, getMany, promisifyRequest, set, type UseStore } from 'idb-keyval';
import type { DeviceFiles, DeviceStore } from '../../src/services/platform/types';

const under = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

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
    valuesUnder: (prefix) => table('readonly', (rows) => promisifyRequest(rows.getAll(under(prefix)))),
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
