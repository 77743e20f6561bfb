import { useTranslation } from 'react-i18next';
import { isWithin, PERIOD_KINDS, periodOf, type Period } from '../../core/calendar/periods';
import { useFormat } from '../i18n/useFormat';
import { IconButton } from './IconButton';
import { Segmented } from './Segmented';
import { Stack } from './Stack';
import { Text } from './Text';
import { useToday } from './useToday';

export function PeriodPicker({ value, onChange }: { value: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const step = (offset: number) => onChange(periodOf(value.kind, value.from, offset));
  return (
    <Stack gap="sm">
      <Segmented
        label={t('common.period.label')}
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`common.period.${kind}`) }))}
        value={value.kind}
        onChange={(kind) => onChange(periodOf(kind, isWithin(today, value) ? today : value.from))}
      />
      <Stack row justify="space-between">
        <IconButton
          icon="chevron-left"
          variant="secondary"
          label={t('common.period.earlier')}
          onPress={() => step(-1)}
        />
        <Text variant="subheading" aria-live="polite">
          {format.period(value)}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="secondary"
          label={t('common.period.later')}
          disabled={value.to >= today}
          onPress={() => step(1)}
        />
      </Stack>
    </Stack>
  );
}
