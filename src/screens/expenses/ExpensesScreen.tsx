import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { CategoryFilter } from '../../../core/expenses/categories';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/ChoiceChips';
import { EmptyList } from '../../components/EmptyList';
import { EmptyState } from '../../components/EmptyState';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useListProps } from '../../components/screenLayout';
import { SearchBox } from '../../components/SearchBox';
import { useToday } from '../../components/useToday';
import { useExpenses } from '../../data/expenses';
import { useWaitingReceipts } from '../../data/receipts';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { makeStyles, radius, space } from '../../theme';
import { useCategoryOptions } from './categories';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSummary } from './ExpenseSummary';
import { listItems, type ListItem } from './listItems';
import { ReceiptCapture } from './ReceiptCapture';

export function ExpensesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const listProps = useListProps();
  const { filters } = useCategoryOptions();
  const { expenses, ready } = useExpenses();
  const waiting = useWaitingReceipts();
  const [category, setCategory] = useState<CategoryFilter>('all');
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const items = useMemo(() => listItems(expenses, category, searched), [expenses, category, searched]);

  const review = (receiptKey?: string) => navigation.navigate('Expense', { receiptKey });

  const renderItem = ({ item }: { item: ListItem }) =>
    'month' in item ? (
      <View style={[styles.slice, styles.month]}>
        <ExpenseSummary title={format.month(item.month)} expenses={item.expenses} />
      </View>
    ) : (
      <View style={[styles.slice, item.endsMonth && styles.last]}>
        <ExpenseRow expense={item.expense} />
      </View>
    );

  const empty = (
    <EmptyList ready={ready} isFiltered={expenses.length > 0}>
      <EmptyState
        icon="receipt-text-outline"
        title={t('expenses.empty.title')}
        message={t('expenses.empty.message')}
      />
    </EmptyList>
  );

  return (
    <Screen
      title={t('common.tabs.Expenses')}
      scroll={false}
      actions={
        <Button
          compact
          variant="text"
          icon="tray-arrow-up"
          label={t('expenses.export.action')}
          onPress={() => navigation.navigate('ExpenseExport')}
        />
      }
    >
      <FlatList
        {...listProps}
        data={items}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        ListEmptyComponent={empty}
        ListHeaderComponent={
          <>
            <ReceiptCapture onCaptured={review} onManual={() => review()} />
            {waiting.length > 0 && (
              <RowGroup>
                {waiting.map(({ key, addedAt }) => (
                  <Row
                    key={key}
                    icon="receipt-clock-outline"
                    tone="warning"
                    title={t('expenses.capture.waiting')}
                    subtitle={t('expenses.capture.waitingHint', { when: format.ago(addedAt, today) })}
                    onPress={() => review(key)}
                  />
                ))}
              </RowGroup>
            )}
            {expenses.length > 0 && (
              <>
                <SearchBox value={query} onChange={setQuery} placeholder={t('expenses.searchPlaceholder')} />
                <FilterChips
                  label={t('expenses.form.category')}
                  options={filters}
                  value={category}
                  onChange={setCategory}
                />
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}

// A month looks like one card, but is cut into slices so that the list can recycle its rows.
const useStyles = makeStyles(({ colors }) => ({
  slice: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderTopWidth: 0 },
  month: {
    padding: space.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { marginBottom: space.lg, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
