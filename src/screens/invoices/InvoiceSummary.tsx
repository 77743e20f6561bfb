import { useTranslation } from 'react-i18next';
import { parisDay } from '../../../core/calendar/days';
import { booked, isLive } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TotalRow } from '../../components/TotalsBlock';
import { useFormat } from '../../i18n/useFormat';
import { BalanceStrip } from './BalanceStrip';

export function InvoiceSummary({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { longDay, money } = useFormat();
  const { recipient, title, sentAt, lastReminderAt } = invoice;
  const dates = [
    ['issued', invoice.issueDate],
    ['due', isLive(invoice) && invoice.dueDate],
    ['sent', sentAt !== null && parisDay(sentAt)],
    ['reminded', lastReminderAt !== null && parisDay(lastReminderAt)],
  ] as const;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading">{recipient?.name ?? invoice.number}</Text>
        {!!recipient?.company && <Text variant="label">{recipient.company}</Text>}
        {!!title && <Text color="muted">{title}</Text>}
      </Stack>
      {isLive(invoice) ? (
        <BalanceStrip invoice={invoice} />
      ) : (
        <Text variant="figureMedium" color="muted">
          {money(booked(invoice, invoice.totals.ttc))}
        </Text>
      )}
      <Stack gap="xs">
        {dates.map(
          ([name, day]) =>
            day && <TotalRow key={name} label={t(`invoices.dates.${name}`)} value={longDay(day)} />,
        )}
      </Stack>
    </Card>
  );
}
