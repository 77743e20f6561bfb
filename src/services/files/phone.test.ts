import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { expect, test, vi } from 'vitest';
import { File } from '../testing/fileSystem';
import { phoneFileServices } from './phone';

vi.mock('expo-file-system', () => import('../testing/fileSystem'));
vi.mock('expo-linking', () => ({ openSettings: vi.fn(), openURL: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('react-native', () => ({ Share: { share: vi.fn(), sharedAction: 'sharedAction' } }));
vi.mock('./filePicker', () => ({ createFilePicker: vi.fn() }));

const { sharing } = phoneFileServices();

async function share(name, content) {
  await sharing.shareFile({ name, mimeType: 'application/zip', content });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a file is shared under its name, whole, and stays until the next share', async () => {
  const first = await share('mars.zip', async (write) =>
    [[1, 2], [], [3]].forEach((chunk) => write(Uint8Array.from(chunk))),
  );
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/mars\.zip$/),
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
  expect(await first.bytes()).toEqual(Uint8Array.of(1, 2, 3));
  await share('avril.zip', Uint8Array.of(4, 5));
  expect(first.exists).toBe(false);
  expect(await (await share('avril.zip', Uint8Array.of(6))).bytes()).toEqual(Uint8Array.of(6));
});

test('a file that could not be finished is not shared', async () => {
  shareAsync.mockClear();
  await expect(share('mars.zip', () => Promise.reject(new Error('cancelled')))).rejects.toThrow('cancelled');
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
])('a text whose sheet ends in %s is %s', async (action, outcome) => {
  Share.share.mockResolvedValue({ action });
  expect(await sharing.shareText('Devis')).toBe(outcome);
});
