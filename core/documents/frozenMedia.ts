import type { Business } from '../records/business';
import { isMediaOfKind, mediaKey } from '../records/media';

const LONGEST_ID = 120;

/** Where the server keeps its own copy of an owner's file. Documents that show one logo share one copy. */
export const frozenKey = (key: string): string =>
  isMediaOfKind(key, 'issued') ? key : mediaKey('issued', key.slice(0, LONGEST_ID));

export const withFrozenKeys = (business: Business): Business => ({
  ...business,
  logoKey: business.logoKey && frozenKey(business.logoKey),
  signatureKey: business.signatureKey && frozenKey(business.signatureKey),
  insuranceCertificateKey: business.insuranceCertificateKey && frozenKey(business.insuranceCertificateKey),
});

/** The images that a document prints. */
export const imageKeys = (business: Business, clientSignatureKey: string | null = null): string[] =>
  [business.logoKey, business.signatureKey, clientSignatureKey].filter((key) => key !== null);

/** Every file that issuing a document freezes. */
export const businessFileKeys = (business: Business): string[] =>
  [...imageKeys(business), business.insuranceCertificateKey].filter((key) => key !== null);
