import { useTranslation } from 'react-i18next';
import { MONTH_NAMES } from '../../../core/calendar/format';
import type { DayRange, Period } from '../../../core/calendar/periods';
import { quoteFigures, slicesOf, type QuoteFigures } from '../../../core/activity/activity';
import { Badge } from '../../components/Badge';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

export function ActivityChart({ period, figures }: { period: Period; figures: QuoteFigures }) {
  const { t } = useTranslation();
  const { money, locale } = useFormat();

  const nameOf = ({ from, to }: DayRange): string =>
    period.kind === 'month'
      ? `${Number(from.slice(8))}–${Number(to.slice(8))}`
      : (MONTH_NAMES[locale][Number(from.slice(5, 7)) - 1] ?? '');
  const slices = slicesOf(period).map((slice) => ({
    name: nameOf(slice),
    ...quoteFigures(figures.issued, slice),
  }));

  return (
    <Card>
      <Text variant="subheading">{t('activity.chart')}</Text>
      <BarChart
        label={slices.map(({ name, quotedAmount }) => `${name}: ${money(quotedAmount)}`).join('; ')}
        bars={slices.map(({ name, quotedAmount, acceptedAmount }) => ({
          label: period.kind === 'year' ? name.charAt(0).toUpperCase() : name,
          value: quotedAmount,
          part: acceptedAmount,
        }))}
      />
      {figures.issued.length > 0 ? (
        <Stack row wrap gap="sm">
          <Badge
            tone="accent"
            icon="circle"
            label={t('activity.legend.quoted', { amount: money(figures.quotedAmount) })}
          />
          <Badge
            tone="money"
            icon="circle"
            label={t('activity.legend.accepted', { amount: money(figures.acceptedAmount) })}
          />
        </Stack>
      ) : (
        <Text variant="small" color="muted">
          {t('activity.empty.quoted')}
        </Text>
      )}
    </Card>
  );
}
