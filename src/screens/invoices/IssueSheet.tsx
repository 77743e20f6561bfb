import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_DAYS_TO_PAY } from '../../../core/api/invoices';
import { dueDateOf, payableFromOf } from '../../../core/invoices/issue';
import type { Cents } from '../../../core/money/amounts';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TotalRow } from '../../components/TotalsBlock';
import { useToday } from '../../components/useToday';
import type { QuoteFile } from '../../data/issuedQuotes';
import { useKeptForm, useKeptState } from '../../data/keptInput';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MissingDetails } from './MissingDetails';

const USUAL_TERMS = [0, 8, 30, 45, 60];

interface IssueSheetProps<Typed extends FieldValues, Terms> {
  kind: 'final' | 'deposit';
  file: QuoteFile;
  amount: Cents;
  form: UseFormReturn<Typed, unknown, Terms>;
  issue: (terms: Terms & { daysToPay: number }) => Promise<{ invoiceId: string }>;
  onClose: () => void;
  children: ReactNode;
}

/** The last look before an invoice takes its number. */
export function IssueSheet<Typed extends FieldValues, Terms>({
  kind,
  file,
  amount,
  form,
  issue,
  onClose,
  children,
}: IssueSheetProps<Typed, Terms>) {
  const { t } = useTranslation();
  const { money, longDay } = useFormat();
  const navigation = useAppNavigation();
  const key = `invoice/${kind}/${file.quote.id}`;
  const forget = useKeptForm({ key }, form);
  const [daysToPay, setDaysToPay] = useKeptState({ key: `${key}/days` }, DEFAULT_DAYS_TO_PAY[kind]);
  const today = useToday();
  const dueDate = dueDateOf(today, daysToPay, file.acceptance && payableFromOf(file.acceptance));

  function close() {
    forget();
    setDaysToPay(DEFAULT_DAYS_TO_PAY[kind]);
    onClose();
  }

  const issuing = useMutation({
    mutationFn: (terms: Terms) => issue({ ...terms, daysToPay }),
    onSuccess({ invoiceId }) {
      close();
      navigation.push('Invoice', { invoiceId });
    },
  });
  const submit = form.handleSubmit((terms) => issuing.mutate(terms));

  const footer = (
    <>
      <ErrorNotice error={issuing.error} />
      <TotalRow main label={t('invoices.issue.amount')} value={money(amount)} />
      <Button label={t(`invoices.issue.${kind}`)} loading={issuing.isPending} onPress={() => void submit()} />
    </>
  );
  return (
    <Sheet
      title={t(`invoices.kinds.${kind}`)}
      subtitle={t('invoices.issue.forGood')}
      onClose={close}
      footer={footer}
    >
      <MissingDetails file={file} />
      {children}
      <Stack gap="sm">
        <Text variant="label">{t('invoices.issue.terms')}</Text>
        <Segmented
          label={t('invoices.issue.terms')}
          options={USUAL_TERMS.map((value) => ({ value, label: String(value) }))}
          value={daysToPay}
          onChange={setDaysToPay}
        />
        <Text variant="small" color="muted">
          {dueDate === today
            ? t('invoices.issue.onReceipt')
            : t('invoices.issue.due', { day: longDay(dueDate) })}
        </Text>
      </Stack>
    </Sheet>
  );
}
