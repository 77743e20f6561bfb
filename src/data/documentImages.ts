import { useMemo } from 'react';
import type { DocumentImages } from '../../core/documents/model';
import type { Business } from '../../core/records/business';
import { useMediaUri } from './media';

/** The logo and signatures of a document, each from the moment that it is read. */
export function useDocumentImages(
  { logoKey, signatureKey }: Pick<Business, 'logoKey' | 'signatureKey'>,
  clientSignatureKey: string | null = null,
): DocumentImages {
  const logo = useMediaUri(logoKey).uri;
  const signature = useMediaUri(signatureKey).uri;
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
