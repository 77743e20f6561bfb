import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { quoteFigures } from '../../../core/activity/activity';
import { periodOf } from '../../../core/calendar/periods';
import { totalOutstanding } from '../../../core/invoices/balance';
import { FigureTile } from '../../components/FigureTile';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { useToday } from '../../components/useToday';
import { useVatMode } from '../../data/business';
import { useInvoices } from '../../data/invoices';
import { useQuotes } from '../../data/quotes';
import { useFormat } from '../../i18n/useFormat';
import { vatWording } from '../../i18n/vatWording';
import type { ScreenProps } from '../../navigation/routes';
import { ActivityChart } from './ActivityChart';

const UNKNOWN = '–';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const vatMode = useVatMode();
  const today = useToday();
  const [period, setPeriod] = useState(() => periodOf('month', today));
  const { quotes, ready } = useQuotes();
  const owed = useInvoices();
  const figures = useMemo(() => quoteFigures(quotes, period), [quotes, period]);
  const { issued, accepted, quotedAmount, acceptanceRate } = figures;
  const opening = (figure: 'quoted' | 'accepted') => () =>
    navigation.navigate('ActivityRecords', { figure, period });

  return (
    <Screen title={t('activity.title')}>
      <PeriodPicker value={period} onChange={setPeriod} />
      {ready ? (
        <>
          <Stack row wrap>
            <FigureTile
              icon="chart-line"
              tone="money"
              label={t('activity.quotedAmount')}
              value={money(quotedAmount)}
              detail={t('activity.beforeTax', vatWording(vatMode))}
              onPress={opening('quoted')}
            />
            <FigureTile
              icon="send-outline"
              tone="info"
              label={t('activity.figures.quoted')}
              value={String(issued.length)}
              onPress={opening('quoted')}
            />
          </Stack>
          <Stack row wrap>
            <FigureTile
              icon="check-decagram-outline"
              label={t('activity.acceptanceRate')}
              value={acceptanceRate === null ? UNKNOWN : percent(acceptanceRate)}
              detail={t('activity.acceptedOf', { accepted: accepted.length, count: issued.length })}
              onPress={opening('accepted')}
            />
            <FigureTile
              icon="timer-sand"
              tone="warning"
              label={t('activity.figures.outstanding')}
              value={owed.ready ? money(totalOutstanding(owed.invoices)) : UNKNOWN}
              detail={t('activity.allInvoices')}
              onPress={() => navigation.navigate('ActivityRecords', { figure: 'outstanding' })}
            />
          </Stack>
          <ActivityChart period={period} figures={figures} />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
