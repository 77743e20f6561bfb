import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysBetween } from '../../../core/calendar/days';
import { isLive, outstandingOf, refundDueOf, stateOn } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useToday } from '../../components/useToday';
import { useInvoice } from '../../data/invoices';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CoolingOffNotice } from './CoolingOffNotice';
import { CreditButton } from './CreditButton';
import { InvoiceAgainButton } from './InvoiceAgainButton';
import { InvoiceBadge } from './InvoiceBadge';
import { InvoiceGate } from './InvoiceGate';
import { InvoiceLinks } from './InvoiceLinks';
import { InvoiceSummary } from './InvoiceSummary';
import { InvoiceTotals } from './InvoiceTotals';
import { PaymentList } from './PaymentList';
import { PaymentSheet } from './PaymentSheet';

function InvoiceDetail({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const today = useToday();
  const navigation = useAppNavigation();
  const [isPaying, setPaying] = useState(false);
  const invoiceId = invoice.id;
  const isOwed = outstandingOf(invoice) > 0;
  const isOverdue = stateOn(invoice, today) === 'overdue';
  const awaitsSending = invoice.sentAt === null && invoice.paid === 0 && !isOverdue;
  // A credit note shows what is left to do about the invoice that it cancels.
  const billed = useInvoice(invoice.cancels?.id ?? invoiceId).invoice ?? invoice;
  const refund = refundDueOf(billed);

  return (
    <Screen
      title={invoice.number}
      subtitle={t(`invoices.kinds.${invoice.kind}`)}
      actions={invoice.kind !== 'credit' && <InvoiceBadge invoice={invoice} />}
      footer={
        isOwed && (
          <Button
            variant={awaitsSending ? 'secondary' : 'primary'}
            icon="cash-plus"
            label={t('invoices.payment.record')}
            onPress={() => setPaying(true)}
          />
        )
      }
    >
      {isOverdue && (
        <Banner
          tone="warning"
          title={t('invoices.late', { count: daysBetween(invoice.dueDate, today) })}
          actions={[
            {
              label: t('invoices.remind'),
              onPress: () => navigation.navigate('SendInvoice', { invoiceId, reminder: true }),
            },
          ]}
        />
      )}
      {refund > 0 && (
        <Banner
          tone="warning"
          title={t('invoices.refund.title', { amount: money(refund) })}
          message={t('invoices.refund.message')}
        />
      )}
      <InvoiceSummary invoice={invoice} />
      <Stack row align="stretch">
        <Button
          grow
          variant="secondary"
          label={t('documents.actions.preview')}
          onPress={() => navigation.navigate('InvoicePreview', { invoiceId })}
        />
        {!invoice.cancelledBy && (
          <Button
            grow
            variant={awaitsSending ? 'primary' : 'secondary'}
            icon="send-outline"
            label={t('common.send')}
            onPress={() => navigation.navigate('SendInvoice', { invoiceId })}
          />
        )}
      </Stack>
      {isOwed && <CoolingOffNotice invoice={invoice} />}
      <PaymentList invoice={billed} />
      {billed.cancelledBy && <InvoiceAgainButton cancelled={billed} />}
      <InvoiceTotals invoice={invoice} />
      <InvoiceLinks invoice={invoice} />
      {isLive(invoice) && <CreditButton invoice={invoice} />}
      {isPaying && <PaymentSheet invoice={invoice} onClose={() => setPaying(false)} />}
    </Screen>
  );
}

export const InvoiceScreen = ({ route }: ScreenProps<'Invoice'>) => (
  <InvoiceGate invoiceId={route.params.invoiceId}>
    {(invoice) => <InvoiceDetail invoice={invoice} />}
  </InvoiceGate>
);
