import { useIsMutating, useMutation } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { useState } from 'react';
import { exportQuotePdf, registerUser } from '../../core/api/accounts';
import type { PdfFile } from '../../core/api/documents';
import { getInvoicePdf } from '../../core/api/invoices';
import {
  accountArchive,
  mediaKeysIn,
  type ArchiveProgress,
  type Attachment,
} from '../../core/exports/accountArchive';
import { COLLECTION_NAMES } from '../../core/records/collections';
import { FILE_EXTENSIONS } from '../../core/records/media';
import { useServices } from '../services';
import { useEngine } from './context';
import { usePreferences } from './preferences';
import type { SyncEngine } from './sync/engine';

const mutationKey = ['exportAccount'];

async function allRecords({ refresh, readAll }: SyncEngine): Promise<Record<string, unknown>> {
  await Promise.all(COLLECTION_NAMES.map(refresh));
  return Object.fromEntries(
    await Promise.all(COLLECTION_NAMES.map(async (name) => [name, await readAll(name)])),
  );
}

function images({ media }: SyncEngine, records: unknown): Attachment[] {
  const heldKeys = media.held.map(({ key }) => key);
  return mediaKeysIn({ records, heldKeys }).map((key) => ({
    label: key,
    async fetch() {
      const { bytes, type } = await media.read(key, { keep: false });
      return { path: `files/${key}.${FILE_EXTENSIONS[type]}`, bytes };
    },
  }));
}

const pdf = (label: string, print: () => Promise<PdfFile>): Attachment => ({
  label,
  fetch: () =>
    print().then(({ name, base64 }) => ({ path: `documents/${name}`, bytes: toByteArray(base64) })),
});

async function documents(engine: SyncEngine): Promise<Attachment[]> {
  const [quotes, invoices] = await Promise.all([engine.readAll('issuedQuotes'), engine.readAll('invoices')]);
  return [
    ...quotes.map(({ id, snapshot }) =>
      pdf(snapshot.number ?? id, () => engine.call(exportQuotePdf, { quoteId: id })),
    ),
    ...invoices.map(({ id, number }) => pdf(number, () => engine.call(getInvoicePdf, { invoiceId: id }))),
  ];
}

export const useIsExporting = (): boolean => useIsMutating({ mutationKey }) > 0;

/** Works without a plan, and includes what this phone has not sent yet. */
export function useAccountExport() {
  const engine = useEngine();
  const { sharing } = useServices();
  const { locale, theme } = usePreferences();
  const [progress, setProgress] = useState<ArchiveProgress>();
  const { mutate, error } = useMutation({
    mutationKey,
    async mutationFn({ name, readMe }: { name: string; readMe: string }) {
      setProgress(undefined);
      const user = await engine.call(registerUser, { locale, theme });
      const records = { user, ...(await allRecords(engine)) };
      const attachments = [...(await documents(engine)), ...images(engine, records)];
      const content = accountArchive({ readMe, records, attachments }, setProgress);
      await sharing.shareFile({ name, mimeType: 'application/zip', content });
    },
  });
  return { start: mutate, isRunning: useIsExporting(), progress, missing: progress?.missing ?? 0, error };
}
