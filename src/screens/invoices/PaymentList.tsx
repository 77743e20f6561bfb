import { useTranslation } from 'react-i18next';
import { reversePayment } from '../../../core/api/invoices';
import type { Invoice, Payment, PaymentMethod } from '../../../core/records/invoice';
import { joined } from '../../../core/text/phrases';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { toast } from '../../components/toast';
import { useCall } from '../../data/calls';
import { usePayments } from '../../data/invoices';
import { useFormat } from '../../i18n/useFormat';

const ICONS: Record<PaymentMethod, IconName> = {
  transfer: 'bank-outline',
  cash: 'cash',
  cheque: 'checkbook',
  card: 'credit-card-outline',
};

export function PaymentList({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  const payments = usePayments(invoice.id);
  const reversing = useCall(reversePayment);
  const reason = invoice.cancelledBy ? 'refund' : 'mistake';

  async function reverse({ id, amount }: Payment) {
    const isSure = await confirm({
      title: t(`invoices.reverse.${reason}.title`, { amount: money(amount) }),
      message: t('invoices.reverse.message'),
      confirmLabel: t(`invoices.reverse.${reason}.action`),
      cancelLabel: t('common.back'),
    });
    if (isSure) reversing.mutate({ paymentId: id }, { onError: toast.error });
  }

  function reverseButton(payment: Payment) {
    const press = { disabled: reversing.isPending, onPress: () => void reverse(payment) };
    return reason === 'refund' ? (
      <Button {...press} compact variant="secondary" label={t('invoices.reverse.refunded')} />
    ) : (
      <IconButton {...press} icon="undo-variant" color="muted" label={t('invoices.reverse.mistake.action')} />
    );
  }

  if (payments.length === 0) return null;
  return (
    <Section title={t('invoices.payment.list')}>
      <RowGroup>
        {payments.map((payment) => {
          const stands = !payment.reverses && !payments.some(({ reverses }) => reverses === payment.id);
          return (
            <Row
              key={payment.id}
              icon={payment.reverses ? 'undo-variant' : ICONS[payment.method]}
              tone={stands ? 'money' : 'neutral'}
              title={money(payment.amount)}
              subtitle={joined(
                t(payment.reverses ? 'invoices.reverse.entry' : `invoices.methods.${payment.method}`),
                day(payment.date),
              )}
              trailing={stands && reverseButton(payment)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
