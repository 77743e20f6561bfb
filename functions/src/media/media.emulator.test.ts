import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { deleteMedia, getMedia, putMedia } from '../../../core/api/media';
import { DAY_MS } from '../../../core/calendar/days';
import { LIMITS } from '../../../core/limits';
import { BLANK_BUSINESS } from '../../../core/records/business';
import { anExpense, aQuote } from '../../../dev/harness/records';
import { testAccount } from '../../../dev/harness/testAccount';
import { emptyTrash } from './trash';

const pdfOf = (size) => Buffer.concat([Buffer.from('%PDF-'), randomBytes(size - 5)]).toString('base64');
const pngOf = async (width, height) =>
  (
    await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .png()
      .toBuffer()
  ).toString('base64');

test('a file at the size limit comes back whole, to its owner alone, and is deleted whole', async () => {
  const [owner, stranger] = await Promise.all([testAccount(), testAccount()]);
  const key = 'receipt_1';
  const base64 = pdfOf(LIMITS.fileBytes);
  await owner.call(putMedia, { key, base64 });
  await stranger.call(deleteMedia, { key });
  await expect(stranger.call(getMedia, { key })).rejects.toThrow('notFound');
  expect((await owner.call(getMedia, { key })).base64 === base64).toBe(true);

  await owner.call(deleteMedia, { key });
  owner.clock.now += 30 * DAY_MS;
  await emptyTrash(owner.services);
  await expect(owner.call(getMedia, { key })).rejects.toThrow('notFound');
  expect(await owner.account.root.collection('mediaChunks').listDocuments()).toEqual([]);
});

test('a deleted file stays if another phone brings its record back within 30 days', async () => {
  const { call, clock, media, put, services } = await testAccount();
  const keys = ['receipt_1', 'photo_1', 'logo_1'];
  for (const key of keys) {
    await call(putMedia, { key, base64: pdfOf(50) });
    await call(deleteMedia, { key });
  }
  clock.now += 29 * DAY_MS;
  await emptyTrash(services);
  await put('expenses', anExpense({ receiptKey: 'receipt_1' }));
  await put('quotes', aQuote({ photoKeys: ['photo_0', 'photo_1'] }));
  await put('business', { ...BLANK_BUSINESS, logoKey: 'logo_1' });
  clock.now += DAY_MS;
  await emptyTrash(services);
  for (const key of keys) expect(await media.get(key), key).not.toBeNull();
});

test('the type comes from the bytes, and a key is written once', async () => {
  const { call } = await testAccount();
  const base64 = await pngOf(10_000, 5000);
  await call(putMedia, { key: 'photo_1', base64 });
  await call(putMedia, { key: 'photo_1', base64: pdfOf(50) });
  expect(await call(getMedia, { key: 'photo_1' })).toEqual({ base64, type: 'image/png' });
});

test('each kind of bad file is refused with its cause', async () => {
  const { call } = await testAccount();
  const upload = (base64, key = 'photo_1') => call(putMedia, { key, base64 });
  await expect(upload(pdfOf(LIMITS.fileBytes + 1))).rejects.toThrow('fileTooLarge');
  await expect(upload(await pngOf(10_000, 5001))).rejects.toThrow('imageTooLarge');
  await expect(upload('')).rejects.toThrow('unsupportedFile');
  await expect(
    upload(btoa('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>')),
  ).rejects.toThrow('unsupportedFile');
  await expect(upload(pdfOf(50), 'photo_1/other/path')).rejects.toThrow('invalidInput');
});

test("an issued document's files can only be read", async () => {
  const { call, media } = await testAccount();
  await media.put('issued_1', Buffer.from('%PDF-'), 'application/pdf');
  await expect(call(putMedia, { key: 'issued_2', base64: pdfOf(50) })).rejects.toThrow('forbidden');
  await expect(call(deleteMedia, { key: 'issued_1' })).rejects.toThrow('forbidden');
  expect((await call(getMedia, { key: 'issued_1' })).type).toBe('application/pdf');
});
