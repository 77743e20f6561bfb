import { expect, test } from 'vitest';
import { Storage } from './storage';
import { TestPhone } from './testing/phone';
import { MemoryServer } from './testing/server';

test.each([0, 249, 250, 251, 1000])('a folder of %i rows is listed whole, each row once', async (length) => {
  const storage = new Storage(new TestPhone(new MemoryServer()).newProcess().deviceStore, 'device');
  const rows = Array.from({ length }, (_, index) => index);
  rows.forEach((row) => storage.put(`wanted/${row}`, row));
  storage.put('wantedToo/1', -1);
  await storage.flush();
  expect((await storage.list<number>('wanted')).sort((a, b) => a - b)).toEqual(rows);
});
