import { useTranslation } from 'react-i18next';
import { periodOf, type DayRange, type Period } from '../../../core/calendar/periods';
import { daySchema } from '../../../core/records/fields';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Stack } from '../../components/Stack';
import { useToday } from '../../components/useToday';

export type ChosenRange = Period | DayRange;

const dayError = (day: string) => (daySchema.safeParse(day).success ? undefined : 'invalidDate');

export function rangeErrors({ from, to }: DayRange) {
  const backwards = !dayError(from) && to < from ? 'expenses.export.endBeforeStart' : undefined;
  return { from: dayError(from), to: dayError(to) ?? backwards };
}

/** A month, quarter or year, or any two dates. */
export function RangePicker({
  value,
  onChange,
}: {
  value: ChosenRange;
  onChange: (range: ChosenRange) => void;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const { from, to } = value;
  const errors = rangeErrors(value);
  const switchTo = (range: ChosenRange, label: string) => (
    <Button compact variant="text" icon="calendar-range" label={label} onPress={() => onChange(range)} />
  );

  if ('kind' in value) {
    return (
      <Stack gap="none">
        <PeriodPicker value={value} onChange={onChange} />
        {switchTo({ from, to }, t('expenses.export.chooseDates'))}
      </Stack>
    );
  }
  return (
    <Stack gap="xs">
      <Stack row align="flex-start">
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            grow
            shortcuts={false}
            label={t(`expenses.export.${end}`)}
            value={value[end]}
            error={errors[end]}
            onChange={(day) => onChange({ from, to, [end]: day })}
          />
        ))}
      </Stack>
      {switchTo(periodOf('month', errors.from ? today : from), t('expenses.export.choosePeriod'))}
    </Stack>
  );
}
