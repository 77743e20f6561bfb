import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithin, periodOf } from '../../../core/calendar/periods';
import { isInCategory, type CategoryFilter } from '../../../core/expenses/categories';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FilterChips } from '../../components/ChoiceChips';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useToday } from '../../components/useToday';
import { useExpenses } from '../../data/expenses';
import { useFormat } from '../../i18n/useFormat';
import { useCategoryOptions } from './categories';
import { ExpenseSummary } from './ExpenseSummary';
import { rangeErrors, RangePicker, type ChosenRange } from './RangePicker';
import { useExport } from './useExport';

export function ExpenseExportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { filters } = useCategoryOptions();
  const { expenses, ready } = useExpenses();
  const [range, setRange] = useState<ChosenRange>(() => periodOf('month', today));
  const [category, setCategory] = useState<CategoryFilter>('all');

  const isValid = !Object.values(rangeErrors(range)).some(Boolean);
  const chosen = useMemo(
    () =>
      expenses.filter(
        (expense) => isValid && isWithin(expense.date, range) && isInCategory(expense, category),
      ),
    [expenses, isValid, range, category],
  );
  const { share, cancel, error, busyWith, progress } = useExport(chosen, range, category);
  const canShare = ready && isValid && !busyWith;

  function renderSummary() {
    if (!ready) return <Skeleton cards={1} />;
    if (chosen.length === 0) return <Banner message={t('expenses.export.nothing')} />;
    const title = 'kind' in range ? format.period(range) : t('expenses.export.betweenDates');
    return (
      <Card>
        <ExpenseSummary title={title} expenses={chosen} />
      </Card>
    );
  }

  const footer =
    busyWith === 'pack' ? (
      <Banner
        tone="accent"
        icon="folder-zip-outline"
        title={t('expenses.export.packing')}
        actions={[{ label: t('common.cancel'), onPress: cancel }]}
      >
        <ProgressBar value={progress} label={t('expenses.export.packing')} />
      </Banner>
    ) : (
      <>
        <ErrorNotice error={error} />
        <Button
          icon="tray-arrow-up"
          label={t('expenses.export.csv')}
          disabled={!canShare || chosen.length === 0}
          loading={busyWith === 'expenses'}
          onPress={() => share('expenses')}
        />
      </>
    );

  return (
    <Screen title={t('expenses.export.title')} footer={footer}>
      <RangePicker value={range} onChange={setRange} />
      <FilterChips
        label={t('expenses.form.category')}
        options={filters}
        value={category}
        onChange={setCategory}
      />
      {renderSummary()}
      <RowGroup>
        <Row
          icon="folder-zip-outline"
          title={t('expenses.export.pack')}
          subtitle={t('expenses.export.packHint')}
          disabled={!canShare}
          onPress={() => share('pack')}
        />
      </RowGroup>
    </Screen>
  );
}
