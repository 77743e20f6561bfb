import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { quoteFigures } from '../../../core/activity/activity';
import { outstandingOf } from '../../../core/invoices/balance';
import { quotesToInvoice } from '../../../core/invoices/readiness';
import type { Invoice } from '../../../core/records/invoice';
import type { Quote } from '../../../core/records/quote';
import { EmptyState } from '../../components/EmptyState';
import { QuoteCard } from '../../components/QuoteCard';
import { Screen } from '../../components/Screen';
import { useListProps } from '../../components/screenLayout';
import { useInvoices } from '../../data/invoices';
import { useQuotes } from '../../data/quotes';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { InvoiceCard } from '../invoices/InvoiceCard';

export function ActivityRecordsScreen({ route }: ScreenProps<'ActivityRecords'>) {
  const { figure, period } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const listProps = useListProps();
  const { quotes } = useQuotes();
  const { invoices } = useInvoices();
  const records = useMemo((): (Quote | Invoice)[] => {
    if (period) return quoteFigures(quotes, period)[figure === 'quoted' ? 'issued' : 'accepted'];
    if (figure === 'toInvoice') return quotesToInvoice(quotes, invoices);
    return invoices.filter((invoice) => outstandingOf(invoice) > 0);
  }, [figure, period, quotes, invoices]);

  return (
    <Screen
      title={t(`activity.figures.${figure}`)}
      subtitle={period ? format.period(period) : t('activity.allInvoices')}
      scroll={false}
    >
      <FlatList
        {...listProps}
        data={records}
        renderItem={({ item }) =>
          'kind' in item ? <InvoiceCard invoice={item} /> : <QuoteCard quote={item} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="chart-line"
            title={t('activity.empty.title')}
            message={t(`activity.empty.${figure}`)}
          />
        }
      />
    </Screen>
  );
}
