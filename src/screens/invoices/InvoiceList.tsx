import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { isLive, stateOn, totalOutstanding } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { searchIn, searchTextOnce } from '../../../core/text/search';
import { FilterChips } from '../../components/ChoiceChips';
import { EmptyList } from '../../components/EmptyList';
import { EmptyState } from '../../components/EmptyState';
import { useListProps } from '../../components/screenLayout';
import { SearchBox } from '../../components/SearchBox';
import { SectionLabel } from '../../components/Section';
import { useToday } from '../../components/useToday';
import { useInvoices } from '../../data/invoices';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { InvoiceCard } from './InvoiceCard';
import { ToInvoiceRow } from './ToInvoiceRow';

const FILTERS = ['all', 'overdue', 'unpaid', 'partial', 'paid'] as const;
type Filter = (typeof FILTERS)[number];

const searchTextOf = searchTextOnce(({ number, quoteNumber, title, recipient }: Invoice) => [
  number,
  quoteNumber,
  title,
  recipient?.name,
  recipient?.company,
]);

/** An overdue invoice is still unpaid or partial, and shows under both. */
const passes = (invoice: Invoice, filter: Filter, today: string): boolean =>
  filter === 'all' || stateOn(invoice, today) === filter || (isLive(invoice) && invoice.status === filter);

export function InvoiceList() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const today = useToday();
  const navigation = useAppNavigation();
  const listProps = useListProps();
  const { invoices, ready } = useInvoices();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const groups = useMemo(() => {
    const found = searchIn(invoices, query, searchTextOf);
    return new Map(FILTERS.map((value) => [value, found.filter((invoice) => passes(invoice, value, today))]));
  }, [invoices, query, today]);
  const shown = groups.get(filter) ?? [];
  const outstanding = totalOutstanding(shown);

  const header = (
    <>
      <SearchBox value={query} onChange={setQuery} placeholder={t('invoices.list.search')} />
      <FilterChips
        label={t('invoices.list.filter')}
        options={FILTERS.map((value) => ({
          value,
          label: t(`invoices.filters.${value}`),
          count: groups.get(value)?.length,
        }))}
        value={filter}
        onChange={setFilter}
      />
      {filter === 'all' && !query && <ToInvoiceRow />}
      {outstanding > 0 && <SectionLabel title={t('invoices.outstanding')} detail={money(outstanding)} />}
    </>
  );
  const empty = (
    <EmptyList ready={ready} isFiltered={invoices.length > 0}>
      <EmptyState
        icon="receipt-text-outline"
        title={t('invoices.list.emptyTitle')}
        message={t('invoices.list.emptyMessage')}
        action={{
          label: t('invoices.list.seeQuotes'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Quotes', params: { list: 'quotes' } }),
        }}
      />
    </EmptyList>
  );

  return (
    <FlatList
      {...listProps}
      data={shown}
      renderItem={({ item }) => <InvoiceCard invoice={item} />}
      ListHeaderComponent={invoices.length > 0 ? header : <ToInvoiceRow />}
      ListEmptyComponent={empty}
    />
  );
}
