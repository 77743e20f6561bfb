import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../../core/api/errors';
import { recordPayment } from '../../../core/api/invoices';
import { outstandingOf } from '../../../core/invoices/balance';
import { PAYMENT_METHODS, type Invoice } from '../../../core/records/invoice';
import { joined } from '../../../core/text/phrases';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormDate, FormMoney } from '../../components/fields/FormFields';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useToday } from '../../components/useToday';
import { useCall } from '../../data/calls';
import { useKeptForm } from '../../data/keptInput';
import { useReader } from '../../data/records';
import { BalanceStrip } from './BalanceStrip';
import { CoolingOffNotice } from './CoolingOffNotice';

const FIELD_AT_FAULT: Partial<Record<ErrorCode, 'amount' | 'date'>> = {
  paymentTooLarge: 'amount',
  futureDate: 'date',
};

export function PaymentSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation();
  const recording = useCall(recordPayment);
  const { read } = useReader();
  const form = useForm({
    resolver: zodResolver(recordPayment.input),
    defaultValues: {
      invoiceId: invoice.id,
      amount: outstandingOf(invoice),
      date: useToday(),
      method: 'transfer',
    },
  });
  const { control, handleSubmit, setError, formState } = form;
  const forget = useKeptForm({ key: `payment/${invoice.id}`, about: invoice.paid }, form);
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;

  function close() {
    forget();
    onClose();
  }

  const submit = handleSubmit((payment) =>
    recording.mutate(payment, {
      async onSuccess() {
        close();
        const wasCounted = (await read('invoices', invoice.id))?.paid === invoice.paid;
        toast.success(t(wasCounted ? 'invoices.payment.alreadyRecorded' : 'invoices.payment.recorded'));
      },
      onError({ code }) {
        const field = FIELD_AT_FAULT[code];
        if (field) setError(field, { message: `errors.${code}` }, { shouldFocus: true });
      },
    }),
  );

  const footer = (
    <>
      {recording.error && !FIELD_AT_FAULT[recording.error.code] && <ErrorNotice error={recording.error} />}
      <Button
        label={t('invoices.payment.save')}
        loading={recording.isPending}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Sheet
      title={t('invoices.payment.record')}
      subtitle={joined(invoice.number, invoice.recipient?.name)}
      dirty={formState.isDirty}
      onClose={close}
      footer={footer}
    >
      <Card>
        <BalanceStrip invoice={invoice} />
      </Card>
      <CoolingOffNotice invoice={invoice} />
      <FormMoney control={control} name="amount" label={t('invoices.payment.amount')} />
      <Stack gap="sm">
        <Text variant="label">{t('invoices.payment.method')}</Text>
        <Segmented
          label={t('invoices.payment.method')}
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`invoices.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      </Stack>
      <FormDate control={control} name="date" label={t('invoices.payment.date')} />
    </Sheet>
  );
}
