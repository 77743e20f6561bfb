import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_DAYS_TO_PAY } from '../../../core/api/invoices';
import type { Cents } from '../../../core/money/amounts';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TotalRow } from '../../components/TotalsBlock';
import { useKeptForm, useKeptState } from '../../data/keptInput';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const USUAL_TERMS = [0, 8, 30, 45, 60];

interface IssueSheetProps<Typed extends FieldValues, Terms> {
  quoteId: string;
  kind: 'final' | 'deposit';
  amount: Cents;
  form: UseFormReturn<Typed, unknown, Terms>;
  issue: (terms: Terms & { daysToPay: number }) => Promise<{ invoiceId: string }>;
  onClose: () => void;
  children: ReactNode;
}

/** The last look before an invoice takes its number. */
export function IssueSheet<Typed extends FieldValues, Terms>({
  quoteId,
  kind,
  amount,
  form,
  issue,
  onClose,
  children,
}: IssueSheetProps<Typed, Terms>) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const key = `invoice/${kind}/${quoteId}`;
  const forget = useKeptForm({ key }, form);
  const [daysToPay, setDaysToPay] = useKeptState({ key: `${key}/days` }, DEFAULT_DAYS_TO_PAY[kind]);

  function close() {
    forget();
    setDaysToPay(DEFAULT_DAYS_TO_PAY[kind]);
    onClose();
  }

  const issuing = useMutation({
    mutationFn: (terms: Terms) => issue({ ...terms, daysToPay }),
    onSuccess({ invoiceId }) {
      close();
      navigation.navigate('Invoice', { invoiceId });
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
    <Sheet title={t(`invoices.kinds.${kind}`)} onClose={close} footer={footer}>
      {children}
      <ChoiceChips
        label={t('invoices.issue.terms')}
        options={USUAL_TERMS.map((value) => ({
          value,
          label: value === 0 ? t('invoices.issue.onReceipt') : t('invoices.issue.days', { days: value }),
        }))}
        value={daysToPay}
        onChange={setDaysToPay}
      />
      <Text variant="small" color="muted">
        {t('invoices.issue.forGood')}
      </Text>
    </Sheet>
  );
}
