import { useTranslation } from 'react-i18next';
import { outstandingOf } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

export function BalanceStrip({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { paid, totals } = invoice;
  const figures = [
    { label: t('invoices.total'), amount: totals.ttc, color: 'text' },
    { label: t('invoices.received'), amount: paid, color: 'money' },
    {
      label: t('invoices.outstanding'),
      amount: outstandingOf(invoice),
      color: invoice.status === 'paid' ? 'muted' : 'accent',
    },
  ] as const;
  return (
    <>
      <Stack row wrap gap="sm" justify="space-between">
        {figures.map(({ label, amount, color }) => (
          <Stack key={label} gap="none" role="group" aria-label={label}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="figureSmall" color={color}>
              {money(amount)}
            </Text>
          </Stack>
        ))}
      </Stack>
      <ProgressBar
        value={totals.ttc > 0 ? paid / totals.ttc : 1}
        label={t('invoices.received')}
        color="money"
      />
    </>
  );
}
