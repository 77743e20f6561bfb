import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';
import type { Quote } from '../../../core/records/quote';
import { FilterChips } from '../../components/ChoiceChips';
import { EmptyList } from '../../components/EmptyList';
import { EmptyState } from '../../components/EmptyState';
import { useListProps } from '../../components/screenLayout';
import { SearchBox } from '../../components/SearchBox';
import { useToday } from '../../components/useToday';
import { useClients } from '../../data/clients';
import { useQuotes } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { groupByStatus, searchQuotes, STATUS_FILTERS, type StatusFilter } from './quoteFilters';
import { SwipeableQuote } from './SwipeableQuote';

const renderQuote: ListRenderItem<Quote> = ({ item }) => <SwipeableQuote quote={item} />;

// Keyed by place, rows keep their gesture handlers, which are slow to set up, when the filter changes.
const placeOf = (_quote: Quote, index: number) => String(index);

function NoQuotes() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="file-document-edit-outline"
      title={t('quotes.empty.title')}
      message={t('quotes.empty.message')}
      action={{
        label: t('quotes.empty.action'),
        icon: 'microphone',
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
}

export function QuoteList() {
  const { t } = useTranslation();
  const listProps = useListProps();
  const today = useToday();
  const { quotes, ready } = useQuotes();
  const { clients } = useClients();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const searched = useDeferredValue(query);
  const groups = useMemo(
    () => groupByStatus(searchQuotes(quotes, clients, searched), today),
    [quotes, clients, searched, today],
  );

  const hasQuotes = quotes.length > 0;
  const filters = STATUS_FILTERS.map((value) => ({
    value,
    label: t(value === 'all' ? 'common.all' : `common.status.${value}`),
    count: groups[value].length,
  }));

  return (
    <FlatList
      {...listProps}
      data={groups[filter]}
      renderItem={renderQuote}
      keyExtractor={placeOf}
      ListHeaderComponent={
        hasQuotes ? (
          <>
            <SearchBox
              label={t('quotes.search')}
              placeholder={t('quotes.searchExample')}
              value={query}
              onChange={setQuery}
            />
            <FilterChips label={t('quotes.status')} options={filters} value={filter} onChange={setFilter} />
          </>
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyList ready={ready} isFiltered={hasQuotes}>
          <NoQuotes />
        </EmptyList>
      }
    />
  );
}
