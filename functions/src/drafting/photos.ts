import { AppError, isTransient } from '../../../core/api/errors';
import type { JobDescription } from '../../../core/drafting/jobSheet';
import type { QuoteContent } from '../../../core/records/quote';
import type { Locale } from '../../../core/text/locale';
import type { Call } from '../http/handler';

type Photos = JobDescription['photos'];

const LEFT_OUT: Record<Locale, string> = {
  fr: 'Photo illisible : elle n’a pas servi au devis.',
  en: 'This photo could not be read, so the quote does not use it.',
};

async function textOf(key: string, { media, services }: Call): Promise<string | null> {
  const file = await media.get(key);
  if (!file?.type.startsWith('image/')) return null;
  if (services.jobReader.seesPhotos) return '';
  return services.ocr.readText(file.bytes).catch((error: unknown) => {
    if (error instanceof AppError && !isTransient(error.code)) return null;
    throw error;
  });
}

/** The photos that a reader can use. One that is missing or corrupt is left out, and fails no quote. */
export async function readPhotos(keys: string[], call: Call): Promise<Photos> {
  const photos = await Promise.all(keys.map(async (key) => ({ key, text: await textOf(key, call) })));
  return photos.flatMap(({ key, text }) => (text === null ? [] : [{ key, text }]));
}

export const leftOutFindings = (
  keys: string[],
  used: Photos,
  locale: Locale,
): QuoteContent['photoFindings'] =>
  keys
    .filter((key) => !used.some((photo) => photo.key === key))
    .map((photoKey) => ({ photoKey, text: LEFT_OUT[locale] }));

/** Pairs each photo with its image, for a reader that sees them. */
export async function withImages(photos: Photos, { media, services }: Call) {
  if (!services.jobReader.seesPhotos) return { photos, images: [] };
  const files = await Promise.all(photos.map(({ key }) => media.get(key)));
  return {
    photos: photos.filter((_, index) => files[index]),
    images: files.flatMap((file) => (file ? [file.bytes] : [])),
  };
}
