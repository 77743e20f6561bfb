import { useTranslation } from 'react-i18next';
import { sendInvoice } from '../../../core/api/invoices';
import { invoiceDocument } from '../../../core/documents/invoice/document';
import { invoiceLetter } from '../../../core/documents/invoice/letters';
import type { Invoice } from '../../../core/records/invoice';
import { useCall } from '../../data/calls';
import { useClient } from '../../data/clients';
import type { ScreenProps } from '../../navigation/routes';
import { LetterScreen } from '../documents/LetterScreen';
import { InvoiceGate } from './InvoiceGate';

function InvoiceLetter({ invoice, reminder }: { invoice: Invoice; reminder: boolean }) {
  const { t } = useTranslation();
  const sending = useCall(sendInvoice);
  const { client, ready } = useClient(invoice.clientId);
  if (!ready) return null;
  return (
    <LetterScreen
      title={t(reminder ? 'invoices.remind' : `invoices.send.${invoice.kind}`)}
      model={invoiceDocument(invoice)}
      prepared={invoiceLetter(invoice, reminder, client?.email)}
      client={client}
      send={(letter) => sending.mutateAsync({ ...letter, invoiceId: invoice.id, reminder })}
    />
  );
}

export const SendInvoiceScreen = ({ route: { params } }: ScreenProps<'SendInvoice'>) => (
  <InvoiceGate invoiceId={params.invoiceId}>
    {(invoice) => <InvoiceLetter invoice={invoice} reminder={params.reminder ?? false} />}
  </InvoiceGate>
);
