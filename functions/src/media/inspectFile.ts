import { AppError } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import { isPdf, MEDIA_TYPES, type MediaFile } from '../../../core/records/media';

export function decodeUpload(base64: string): Buffer {
  if (Buffer.byteLength(base64, 'base64') > LIMITS.fileBytes) throw new AppError('fileTooLarge');
  return Buffer.from(base64, 'base64');
}

/** Decodes an upload, takes its type from its bytes, and refuses one that is past the limits. */
export async function inspectFile(base64: string): Promise<MediaFile> {
  const bytes = decodeUpload(base64);
  if (isPdf(bytes)) return { bytes, type: 'application/pdf' };

  const { default: sharp } = await import('sharp');
  const image = await Promise.resolve()
    .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
    .catch(() => null);
  const type = MEDIA_TYPES.find((known) => known === `image/${image?.format}`);
  if (!image || !type) throw new AppError('unsupportedFile');
  if (image.width * image.height > LIMITS.filePixels) throw new AppError('imageTooLarge');
  return { bytes, type };
}
