import { imageKeys } from '../../../core/documents/frozenMedia';
import { quoteDocument } from '../../../core/documents/quote/document';
import type { Acceptance, QuoteSnapshot } from '../../../core/records/issuedQuote';
import { printOnce, readImages } from '../documents/files';
import type { Call } from '../http/handler';
import { contentHashOf } from './revision';

export async function printQuote(
  call: Pick<Call, 'media' | 'services'>,
  snapshot: QuoteSnapshot,
  acceptance: Acceptance | null = null,
) {
  const images = await readImages(call.media, imageKeys(snapshot.business, acceptance?.signatureKey));
  const id = `${snapshot.number}_${acceptance ? 'signed' : contentHashOf(snapshot)}`;
  return printOnce(call, id, quoteDocument(snapshot, images, acceptance), images);
}
