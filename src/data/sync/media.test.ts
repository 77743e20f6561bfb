import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LIMITS } from '../../../core/limits';
import { anExpense } from '../../../dev/harness/records';
import { CACHE_BYTES } from './localFiles';
import { TestPhone } from './testing/phone';
import { MemoryServer } from './testing/server';

const photo = { bytes: new Uint8Array([1, 2, 3]), type: 'image/jpeg' };
let server: MemoryServer;
let phone: TestPhone;

const settle = () => vi.advanceTimersByTimeAsync(60_000);
const add = async (options = {}, file = photo) =>
  (await Promise.all([phone.engine.media.add('receipt', file, options), vi.advanceTimersByTimeAsync(10)]))[0];

beforeEach(() => {
  vi.useFakeTimers();
  server = new MemoryServer();
  phone = new TestPhone(server);
});
afterEach(() => vi.useRealTimers());

test('a file added while the store fails stays readable and queued across a restart', async () => {
  server.media.faults.media = 'failing';
  const key = await add();
  const { media, unsent } = phone.restart();
  await settle();
  expect(await media.read(key)).toEqual(photo);
  expect(unsent.status()).toMatchObject({ unsent: 1, delayed: 1, refused: 0 });

  server.media.faults.media = 'normal';
  await settle();
  expect([...server.media.files]).toEqual([[key, photo]]);
  expect(unsent.status().unsent).toBe(0);
});

test('a slow upload reports its progress', async () => {
  server.media.faults.media = 'slow';
  const key = await add();
  expect(phone.engine.media.progress.get(key)).toBe(0.5);
});

test('a held file stays off the server until it is confirmed, and leaves nothing if abandoned', async () => {
  const [kept, abandoned] = [await add({ hold: true }), await add({ hold: true })];
  const { media } = phone.restart();
  await settle();
  expect(media.held.map(({ key }) => key)).toEqual([kept, abandoned]);
  expect(server.media.files.size).toBe(0);

  media.upload(kept);
  media.remove(abandoned);
  await settle();
  expect([...server.media.files.keys()]).toEqual([kept]);
  expect(phone.files.size).toBe(1);
});

test('a removal undone in time keeps a file that was not uploaded yet', async () => {
  phone.setOnline(false);
  const key = await add();
  phone.engine.media.remove(key, { afterMs: 30_000 });
  phone.setOnline(true);
  await vi.advanceTimersByTimeAsync(5000);
  phone.engine.media.cancelRemoval(key);
  await settle();
  expect(server.media.files.get(key)).toEqual(photo);

  phone.engine.media.remove(key, { afterMs: 30_000 });
  await settle();
  expect([server.media.files.size, phone.files.size]).toEqual([0, 0]);
});

test('a receipt goes with its expense, unless the deletion loses to an edit from another phone', async () => {
  const keys = { edited: await add(), untouched: await add() };
  for (const [id, receiptKey] of Object.entries(keys))
    server.put('expenses', id, anExpense({ id, receiptKey }));
  await settle();

  phone.setOnline(false);
  for (const [id, receiptKey] of Object.entries(keys)) {
    phone.engine.remove('expenses', id);
    phone.engine.media.remove(receiptKey);
  }
  server.put('expenses', 'edited', { ...server.get('expenses', 'edited'), merchant: 'Cedeo' });
  phone.setOnline(true);
  await settle();
  expect([...server.media.files.keys()]).toEqual([keys.edited]);
});

test('past 200 MB the least recently opened files leave the phone, unless the server lacks them', async () => {
  const large = { ...photo, bytes: new Uint8Array(CACHE_BYTES / 20) };
  const isOnPhone = (key) => phone.files.has(`owner/${key}`);
  const [held, reopened, forgotten] = [await add({ hold: true }), await add(), await add()];
  phone.setOnline(false);
  for (let count = 0; count < 25; count++) await add({}, large);
  expect(phone.files.size).toBe(28);

  phone.setOnline(true);
  await settle();
  await phone.engine.media.read(reopened);
  await add();
  expect([held, reopened, forgotten].map(isOnPhone)).toEqual([true, true, false]);
  expect(phone.files.size).toBe(22);
  expect((await Promise.all([phone.engine.media.read(forgotten), settle()]))[0]).toEqual(photo);
});

test('a file past the limit, or with no room on the phone, is refused', async () => {
  const sized = (length) => ({ ...photo, bytes: new Uint8Array(length) });
  await expect(add({}, sized(LIMITS.fileBytes))).resolves.toMatch(/^receipt_/);
  await expect(add({}, sized(LIMITS.fileBytes + 1))).rejects.toMatchObject({ code: 'fileTooLarge' });
  phone.isFull = true;
  await expect(add()).rejects.toMatchObject({ code: 'deviceFull' });
});
