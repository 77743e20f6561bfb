import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { booked, isLive, outstandingOf, refundDueOf } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { joined } from '../../../core/text/phrases';
import { DocumentCard } from '../../components/DocumentCard';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { InvoiceBadge } from './InvoiceBadge';

export const InvoiceCard = memo(function InvoiceCard({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  const navigation = useAppNavigation();
  const outstanding = outstandingOf(invoice);
  const refund = refundDueOf(invoice);

  function whatMatters(): string {
    if (refund > 0) return t('invoices.card.refund', { amount: money(refund) });
    if (outstanding === 0) return day(invoice.issueDate);
    return invoice.paid > 0
      ? t('invoices.card.left', { amount: money(outstanding) })
      : t('invoices.card.due', { day: day(invoice.dueDate) });
  }

  return (
    <DocumentCard
      client={invoice.recipient?.name}
      title={
        joined(invoice.kind === 'deposit' ? t('invoices.deposit.short') : null, invoice.title) ||
        invoice.quoteNumber
      }
      amount={booked(invoice, invoice.totals.ttc)}
      isVoid={!isLive(invoice)}
      badge={<InvoiceBadge invoice={invoice} />}
      caption={joined(invoice.number, whatMatters())}
      onPress={() => navigation.push('Invoice', { invoiceId: invoice.id })}
    />
  );
});
