import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { expect, test, vi } from 'vitest';
import { LIMITS } from '../../../core/limits';
import { createFilePicker } from './filePicker';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: vi.fn(async () => ({ granted: true })),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));

// A file's address is also its content, and an image's is its size, as in `40x30`.
const bitmaps = vi.hoisted(() => new Set());
vi.mock('expo-image-manipulator', () => {
  function bitmap(width, height) {
    if (!height) throw new Error('Could not load the image');
    const saveAsync = async ({ format }) => ({ uri: `${width}x${height}.${format}` });
    const image = { width, height, saveAsync, release: () => bitmaps.delete(image) };
    bitmaps.add(image);
    return image;
  }
  const context = (width, height) => ({
    renderAsync: async () => bitmap(width, height),
    resize: (size) => context(size.width, Math.floor((height * size.width) / width)),
    release() {},
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: (uri) => context(...uri.split('x').map(Number)) },
  };
});

const bytesOf = (text) => new TextEncoder().encode(text);
const picker = createFilePicker(async (uri) => bytesOf(uri));
const SMALL = { maxPixels: 120_000, limit: 2 };
const picked = (type, ...contents) => ({
  status: 'picked',
  files: contents.map((text) => ({ type, bytes: bytesOf(text) })),
});

test('large images are scaled down, small ones keep their size, and no bitmap stays in memory', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: '4000x3000' }, { uri: '40x30' }] });
  expect(await picker.chooseImages({ ...SMALL, format: 'png' })).toEqual(
    picked('image/png', '400x300.png', '40x30.png'),
  );
  expect(bitmaps.size).toBe(0);
});

test('a photo is a JPEG', async () => {
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: '3000x4000' }] });
  expect(await picker.takePhoto(SMALL)).toEqual(picked('image/jpeg', '300x400.jpeg'));
});

test.each([
  ['takePhoto', launchCameraAsync],
  ['chooseImages', launchImageLibraryAsync],
  ['chooseDocument', getDocumentAsync],
])('%s can be cancelled', async (source, open) => {
  open.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker[source](SMALL)).toEqual({ status: 'cancelled' });
});

test('refusing the camera, or the storage that an old Android asks for next, is a denial', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await picker.takePhoto(SMALL)).toEqual({ status: 'denied' });
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await picker.takePhoto(SMALL)).toEqual({ status: 'denied' });
});

test('an image past the pixel limit is refused before it is decoded', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'huge', width: LIMITS.filePixels + 1, height: 1 }],
  });
  await expect(picker.chooseImages(SMALL)).rejects.toMatchObject({ code: 'imageTooLarge' });
});

test.each([
  [{ uri: '%PDF-1.7', size: LIMITS.fileBytes }, picked('application/pdf', '%PDF-1.7')],
  [{ uri: '%PDF-1.7', size: LIMITS.fileBytes + 1 }, 'fileTooLarge'],
  [{ uri: '40x30' }, picked('image/jpeg', '40x30.jpeg')],
  [{ uri: 'a spreadsheet' }, 'unsupportedFile'],
])('the document %j is judged by its bytes and size', async (asset, outcome) => {
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
  expect(await picker.chooseDocument(SMALL).catch(({ code }) => code)).toEqual(outcome);
});
