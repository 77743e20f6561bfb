import { expect, type Page } from '@playwright/test';
import { COLLECTION_NAMES } from '../../core/records/collections';

/** The keys of everything that the browser's databases hold. */
export const storedKeys = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(await result(database.transaction(store).objectStore(store).getAllKeys()));
    }
    return keys.join();
  });

export const wholeAccountCached = (page: Page) =>
  expect
    .poll(async () => (await storedKeys(page)).match(/\/cursors\//g)?.length)
    .toBe(COLLECTION_NAMES.length);
