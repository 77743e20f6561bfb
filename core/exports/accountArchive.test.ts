import { strFromU8, strToU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { AppError } from '../api/errors';
import { accountArchive, mediaKeysIn } from './accountArchive';

const found = (label) => ({
  label,
  fetch: async () => ({ path: `files/${label}.jpg`, bytes: strToU8(label) }),
});
const failing = (label, code) => ({ label, fetch: () => Promise.reject(new AppError(code)) });

async function unpack(attachments, onProgress = () => {}) {
  const chunks = [];
  const account = { readMe: 'Lisez-moi', records: { clients: [{ name: 'Œuvre & Fils' }] }, attachments };
  await accountArchive(account, onProgress)((chunk) => chunks.push(chunk));
  const files = Object.entries(unzipSync(Buffer.concat(chunks)));
  return Object.fromEntries(files.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

test('files are found at any depth, once each, and never in users’ text', () => {
  const records = {
    quotes: [{ title: 'photo_title', photoKeys: ['photo_a', 'photo_b'], priceBookKey: 'paint.walls' }],
    acceptances: [
      { signatureKey: 'issued_s', snapshot: { business: { logoKey: 'issued_l', signatureKey: null } } },
    ],
    issuedQuotes: [{ snapshot: { business: { logoKey: 'issued_l' } } }],
  };
  expect(mediaKeysIn(records)).toEqual(['photo_a', 'photo_b', 'issued_s', 'issued_l']);
});

test('the archive holds the records and every file, and lists those that no longer exist', async () => {
  const progress = [];
  const files = await unpack([...'abcd'].map(found).concat(failing('gone', 'notFound'), found('e')), (step) =>
    progress.push(step),
  );
  expect(JSON.parse(files['records/clients.json'])).toEqual([{ name: 'Œuvre & Fils' }]);
  expect([...'abcde'].map((name) => files[`files/${name}.jpg`]).join('')).toBe('abcde');
  expect(files['missing.txt']).toBe('gone');
  expect(progress.at(-1)).toEqual({ done: 6, total: 6, missing: 1 });
});

test.each(['offline', 'unavailable', 'unauthenticated'])('%s fails the export', async (code) => {
  await expect(unpack([found('a'), failing('b', code)])).rejects.toMatchObject({ code });
});
