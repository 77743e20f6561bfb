import { useMemo } from 'react';
import { frozenKey, imageKeys } from '../../core/documents/frozenMedia';
import type { DocumentImages } from '../../core/documents/model';
import type { Business } from '../../core/records/business';
import { useBusiness } from './business';
import { useMediaUri } from './media';

/** The logo and signatures of a document, each from the moment that it is read. */
export function useDocumentImages(
  { logoKey, signatureKey }: Pick<Business, 'logoKey' | 'signatureKey'>,
  clientSignatureKey: string | null = null,
): DocumentImages {
  // The phone already holds the profile's own images, so an issued document shows them offline.
  const ownKeys = imageKeys(useBusiness().business);
  const source = (key: string | null) => ownKeys.find((own) => frozenKey(own) === key) ?? key;
  const logo = useMediaUri(source(logoKey)).uri;
  const signature = useMediaUri(source(signatureKey)).uri;
  const clientSignature = useMediaUri(clientSignatureKey).uri;
  return useMemo(() => {
    const images = [
      [logoKey, logo],
      [signatureKey, signature],
      [clientSignatureKey, clientSignature],
    ];
    return Object.fromEntries(images.filter(([, uri]) => uri));
  }, [logoKey, logo, signatureKey, signature, clientSignatureKey, clientSignature]);
}
