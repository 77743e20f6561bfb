import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../core/records/invoice';
import { MissingRecord } from '../../components/MissingRecord';
import { useInvoice } from '../../data/invoices';

export function InvoiceGate({
  invoiceId,
  children,
}: {
  invoiceId: string;
  children: (invoice: Invoice) => ReactNode;
}) {
  const { t } = useTranslation();
  const { invoice, ready } = useInvoice(invoiceId);
  return invoice ? children(invoice) : <MissingRecord title={t('invoices.kinds.final')} gone={ready} />;
}
