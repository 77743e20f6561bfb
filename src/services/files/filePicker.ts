import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { AppError } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import { isPdf, type MediaFile } from '../../../core/records/media';
import type { FilePicker, ImageOptions, Picked } from './types';

const JPEG_QUALITY = 0.8;
const CANCELLED: Picked = { status: 'cancelled' };
const DENIED: Picked = { status: 'denied' };

const unsupported = (cause: unknown): never => {
  throw new AppError('unsupportedFile', {}, { cause });
};

export function createFilePicker(readBytes: (uri: string) => Promise<Uint8Array>): FilePicker {
  async function reencode(uri: string, { maxPixels, format = 'jpeg' }: ImageOptions): Promise<MediaFile> {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync().catch(unsupported);
    const scale = Math.sqrt(maxPixels / (original.width * original.height));
    const image =
      scale < 1
        ? await context.resize({ width: Math.floor(original.width * scale) }).renderAsync()
        : original;
    const saved = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    // Bitmaps are native memory, which the garbage collector is in no hurry to free.
    for (const held of new Set([context, original, image])) held.release();
    return { bytes: await readBytes(saved.uri), type: `image/${format}` };
  }

  async function reencodeAll(assets: { uri: string }[] | null, options: ImageOptions): Promise<Picked> {
    if (!assets) return CANCELLED;
    const files: MediaFile[] = [];
    // One at a time: six full-size bitmaps would not fit in a small phone's memory.
    for (const { uri } of assets) files.push(await reencode(uri, options));
    return { status: 'picked', files };
  }

  return {
    async takePhoto(options) {
      if (!(await requestCameraPermissionsAsync()).granted) return DENIED;
      return launchCameraAsync({ mediaTypes: ['images'] }).then(
        ({ assets }) => reencodeAll(assets, options),
        // Up to Android 9, opening the camera also asks for the storage permission.
        (error: { code?: string }) =>
          error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? DENIED : unsupported(error),
      );
    },

    async chooseImages({ limit, ...options }) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }).catch(unsupported);
      if (assets?.some(({ width, height }) => width * height > LIMITS.filePixels))
        throw new AppError('imageTooLarge');
      return reencodeAll(assets, options);
    },

    async chooseDocument(options) {
      const asset = (await getDocumentAsync({ type: ['image/*', 'application/pdf'], base64: false }))
        .assets?.[0];
      if (!asset) return CANCELLED;
      if ((asset.size ?? 0) > LIMITS.fileBytes) throw new AppError('fileTooLarge');
      const bytes = await readBytes(asset.uri);
      return isPdf(bytes)
        ? { status: 'picked', files: [{ bytes, type: 'application/pdf' }] }
        : reencodeAll([asset], options);
    },
  };
}
