import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { chooseFirstNumber } from '../../../core/api/numbering';
import { yearOf } from '../../../core/calendar/days';
import { documentNumber, SERIES, type Series } from '../../../core/records/counter';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormInteger } from '../../components/fields/FormFields';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useToday } from '../../components/useToday';
import { useCall } from '../../data/calls';
import { useKeptForm } from '../../data/keptInput';
import { useCounter } from '../../data/numbering';

function FirstNumberForm({ series, next }: { series: Series; next: number }) {
  const { t } = useTranslation();
  const choose = useCall(chooseFirstNumber);
  const form = useForm({ resolver: zodResolver(chooseFirstNumber.input), values: { series, next } });
  useKeptForm({ key: `numbering/${series}`, about: next }, form);
  const save = form.handleSubmit((choice) =>
    choose.mutate(choice, { onSuccess: () => toast.success(t('common.saved')) }),
  );
  return (
    <>
      <FormInteger control={form.control} name="next" label={t('business.numbering.startAt')} />
      <ErrorNotice error={choose.error} />
      {form.formState.isDirty && (
        <Button compact label={t('common.save')} loading={choose.isPending} onPress={() => void save()} />
      )}
    </>
  );
}

function SeriesCard({ series, year }: { series: Series; year: number }) {
  const { t } = useTranslation();
  const { next, started, ready } = useCounter(series, year);
  const name = t(`business.numbering.series.${series}`);

  return (
    <Card role="group" aria-label={name}>
      <Stack gap="none">
        <Text variant="label" color="muted">
          {name}
        </Text>
        <Text variant="figure">{documentNumber(series, year, next)}</Text>
      </Stack>
      {started && <Badge icon="lock-outline" label={t('business.numbering.started', { year })} />}
      {ready && !started && <FirstNumberForm series={series} next={next} />}
    </Card>
  );
}

export function NumberingScreen() {
  const { t } = useTranslation();
  const year = yearOf(useToday());
  return (
    <Screen title={t('business.numbering.title')}>
      <Text color="muted">{t('business.numbering.message')}</Text>
      {SERIES.map((series) => (
        <SeriesCard key={series} series={series} year={year} />
      ))}
    </Screen>
  );
}
