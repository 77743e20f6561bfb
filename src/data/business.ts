import { BLANK_BUSINESS, SINGLETON_ID, type Business } from '../../core/records/business';
import type { MediaFile } from '../../core/records/media';
import { useEngine } from './context';
import { usePulled, useRecord } from './records';

const FILE_FIELDS = {
  logo: 'logoKey',
  signature: 'signatureKey',
  certificate: 'insuranceCertificateKey',
} as const;
export type BusinessFile = keyof typeof FILE_FIELDS;

/** A blank profile until one is saved. */
export function useBusiness() {
  const { record, ready } = useRecord('business', SINGLETON_ID);
  return { business: record ?? BLANK_BUSINESS, ready };
}

export const useVatMode = () => useBusiness().business.vatMode;

export function useIsNewBusiness(): boolean {
  const { record, ready } = useRecord('business', SINGLETON_ID);
  return usePulled('business').pulled && ready && !record;
}

export function useBusinessActions() {
  const { read, save, media } = useEngine();

  /** Resolves to the profile as it was before. */
  async function update(change: Partial<Business>): Promise<Business> {
    const before = (await read('business', SINGLETON_ID)) ?? BLANK_BUSINESS;
    save('business', { ...before, ...change });
    return before;
  }

  /** Issued documents hold their own copy of the file that this replaces. */
  async function setFile(kind: BusinessFile, file: MediaFile | null): Promise<void> {
    const field = FILE_FIELDS[kind];
    const replaced = (await update({ [field]: file && (await media.add(kind, file)) }))[field];
    if (replaced) media.remove(replaced);
  }

  return { update, setFile };
}
