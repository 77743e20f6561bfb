import type { PdfFile } from '../../../core/api/documents';
import { businessFileKeys, frozenKey } from '../../../core/documents/frozenMedia';
import { pdfFileName, type DocumentImages, type DocumentModel } from '../../../core/documents/model';
import { renderDocument } from '../../../core/documents/render';
import type { Business } from '../../../core/records/business';
import { dataUri, mediaKey } from '../../../core/records/media';
import type { Call } from '../http/handler';
import type { MediaStore } from '../media/mediaStore';

/** Copies a business's files to the keys that `withFrozenKeys` names, where the owner cannot change them. */
export async function freezeFiles(media: MediaStore, business: Business): Promise<void> {
  await Promise.all(
    businessFileKeys(business).map(async (key) => {
      const file = key !== frozenKey(key) && (await media.get(key));
      if (file) await media.put(frozenKey(key), file.bytes, file.type);
    }),
  );
}

export async function readImages(media: MediaStore, keys: string[]): Promise<DocumentImages> {
  const files = await Promise.all(keys.map((key) => media.get(key)));
  return Object.fromEntries(files.flatMap((file, index) => (file ? [[keys[index], dataUri(file)]] : [])));
}

export interface PrintedDocument {
  model: DocumentModel;
  bytes: Uint8Array;
}

/** Prints a document the first time, then returns the same bytes. `id` must change whenever the content does. */
export async function printOnce(
  { media, services }: Pick<Call, 'media' | 'services'>,
  id: string,
  model: DocumentModel,
  images: DocumentImages,
): Promise<PrintedDocument> {
  const key = mediaKey('issued', `pdf_${id}`);
  const kept = await media.get(key);
  if (kept) return { model, bytes: kept.bytes };
  const bytes = await services.pdf.render(renderDocument(model, images));
  await media.put(key, bytes, 'application/pdf');
  return { model, bytes };
}

export const asPdfFile = ({ model, bytes }: PrintedDocument): PdfFile => ({
  name: pdfFileName(model),
  base64: Buffer.from(bytes).toString('base64'),
});
