import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { anExpense } from '../../../dev/harness/records';
import { TestPhone } from './testing/phone';
import { MemoryServer } from './testing/server';

let server: MemoryServer;
let phone: TestPhone;

const settle = () => vi.advanceTimersByTimeAsync(60_000);

async function exported() {
  const ids = phone.engine.readComplete('expenses').then(
    (records) => records.map(({ id }) => id),
    ({ code }) => code,
  );
  await settle();
  return ids;
}

beforeEach(() => {
  vi.useFakeTimers();
  server = new MemoryServer();
  server.put('expenses', 'e', anExpense());
  phone = new TestPhone(server);
});
afterEach(() => vi.useRealTimers());

test('a new phone with no connection refuses to export what it has never received', async () => {
  phone.setOnline(false);
  expect(await exported()).toBe('offline');
  phone.setOnline(true);
  expect(await exported()).toEqual(['e']);
});

test('a phone that has the records exports them offline', async () => {
  await settle();
  phone.setOnline(false);
  phone.restart();
  expect(await exported()).toEqual(['e']);
});

test('an export right after launch holds what another phone added meanwhile', async () => {
  await settle();
  phone.newProcess();
  server.put('expenses', 'later', anExpense({ id: 'later' }));
  phone.restart();
  expect(await exported()).toEqual(expect.arrayContaining(['e', 'later']));
});
