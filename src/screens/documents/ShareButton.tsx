import { useMutation } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PdfFile } from '../../../core/api/documents';
import {
  documentName,
  pdfFileName,
  type DocumentImages,
  type DocumentModel,
} from '../../../core/documents/model';
import { renderDocument } from '../../../core/documents/render';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { modalClosing } from '../../components/modalTurns';
import { Row, RowGroup } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { toast } from '../../components/toast';
import { useServices } from '../../services';

const WAYS = [
  ['link', 'link-variant'],
  ['pdf', 'file-send-outline'],
  ['download', 'tray-arrow-down'],
  ['print', 'printer-outline'],
] as const;
type Way = (typeof WAYS)[number][0];

interface ShareButtonProps {
  model: DocumentModel;
  images: DocumentImages;
  /** The server's PDF. Downloading and printing are done on the phone, so they work offline. */
  fetchPdf: () => Promise<PdfFile>;
  fetchLink?: () => Promise<{ link: string }>;
  onShared?: () => Promise<unknown>;
  mayOpen?: () => Promise<boolean>;
  /** What sharing will change. */
  note?: string;
}

export function ShareButton({
  model,
  images,
  fetchPdf,
  fetchLink,
  onShared,
  mayOpen,
  note,
}: ShareButtonProps) {
  const { t } = useTranslation();
  const { sharing, printer } = useServices();
  const [isOpen, setOpen] = useState(false);

  // iOS can answer while its own sheet is still up, and ours could not close from under it.
  function closeFirst() {
    setOpen(false);
    return modalClosing();
  }

  const sharePdf = (name: string, content: Uint8Array) =>
    closeFirst().then(() => sharing.shareFile({ name, content, mimeType: 'application/pdf' }));

  const ways: Record<Way, (() => Promise<void>) | undefined> = {
    link:
      fetchLink &&
      (async () => {
        const { link } = await fetchLink();
        await closeFirst();
        const outcome = await sharing.shareText(`${model.kind} – ${model.content.business.name}\n${link}`);
        if (outcome !== 'cancelled') await onShared?.();
        if (outcome === 'copied') toast.success(t('documents.share.copied'));
      }),
    async pdf() {
      const { name, base64 } = await fetchPdf();
      await sharePdf(name, toByteArray(base64));
      await onShared?.();
    },
    download: async () => sharePdf(pdfFileName(model), await printer.toPdf(renderDocument(model, images))),
    print: () => closeFirst().then(() => printer.print(renderDocument(model, images))),
  };
  const share = useMutation({
    mutationFn: async (way: Way) => ways[way]?.(),
    onError: (error) => !isOpen && toast.error(error),
  });

  async function open() {
    share.reset();
    setOpen((await mayOpen?.()) ?? true);
  }

  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        loading={share.isPending && !isOpen}
        onPress={open}
      />
      <Sheet visible={isOpen} title={documentName(model)} subtitle={note} onClose={() => setOpen(false)}>
        <ErrorNotice error={share.error} />
        <RowGroup>
          {WAYS.filter(([way]) => ways[way]).map(([way, icon]) => (
            <Row
              key={way}
              icon={icon}
              title={t(`documents.share.${way}`)}
              chevron={false}
              disabled={share.isPending}
              value={share.isPending && share.variables === way && <Spinner />}
              onPress={() => share.mutate(way)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
