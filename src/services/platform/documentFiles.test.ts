import { expect, test, vi } from 'vitest';
import { File, Paths } from '../testing/fileSystem';
import { documentFiles } from './documentFiles';

vi.mock('expo-file-system', () => import('../testing/fileSystem'));

test('a file is kept outside the cache, and can be written again', async () => {
  await documentFiles.write('anne', 'receipt_1', Uint8Array.of(1, 2));
  await documentFiles.write('anne', 'receipt_1', Uint8Array.of(3));
  expect(await documentFiles.read('anne', 'receipt_1')).toEqual(Uint8Array.of(3));
  expect(new File(Paths.document, 'media/anne/receipt_1').exists).toBe(true);
});

test.each(['remove', 'clear'])('%s spares other accounts, and may be repeated', async (erase) => {
  for (const folder of ['anne', 'marc']) await documentFiles.write(folder, 'logo_1', Uint8Array.of(1));
  await documentFiles[erase]('anne', 'logo_1');
  await documentFiles[erase]('anne', 'logo_1');
  expect(await documentFiles.read('anne', 'logo_1')).toBeNull();
  expect(await documentFiles.read('marc', 'logo_1')).toEqual(Uint8Array.of(1));
});
