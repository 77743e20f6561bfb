import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getInvoicePdf } from '../../../core/api/invoices';
import { invoiceDocument } from '../../../core/documents/invoice/document';
import type { Invoice } from '../../../core/records/invoice';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useCall } from '../../data/calls';
import { useDocumentImages } from '../../data/documentImages';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentView } from '../documents/DocumentView';
import { ShareButton } from '../documents/ShareButton';
import { InvoiceGate } from './InvoiceGate';

function Preview({ invoice, onSend }: { invoice: Invoice; onSend: () => void }) {
  const { t } = useTranslation();
  const pdf = useCall(getInvoicePdf);
  const images = useDocumentImages(invoice.business);
  const model = useMemo(() => invoiceDocument(invoice), [invoice]);
  const footer = (
    <Stack row gap="sm">
      <ShareButton
        model={model}
        images={images}
        fetchPdf={() => pdf.mutateAsync({ invoiceId: invoice.id })}
      />
      {!invoice.cancelledBy && <Button grow icon="send-outline" label={t('common.send')} onPress={onSend} />}
    </Stack>
  );
  return (
    <Screen title={t('documents.preview.title')} subtitle={invoice.number} scroll={false} footer={footer}>
      <DocumentView model={model} images={images} />
    </Screen>
  );
}

export const InvoicePreviewScreen = ({ route: { params }, navigation }: ScreenProps<'InvoicePreview'>) => (
  <InvoiceGate invoiceId={params.invoiceId}>
    {(invoice) => <Preview invoice={invoice} onSend={() => navigation.replace('SendInvoice', params)} />}
  </InvoiceGate>
);
