import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { priceListByTrade, type PriceListItem } from '../../../core/drafting/priceList';
import { priceSchema } from '../../../core/records/fields';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { renderKeyboardAwareScroll, useListProps } from '../../components/screenLayout';
import { SectionLabel } from '../../components/Section';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useBusiness } from '../../data/business';
import { useCatalogActions, useCatalogItems } from '../../data/catalogItems';
import { newId } from '../../data/ids';
import { useKeptState } from '../../data/keptInput';
import { useFormat } from '../../i18n/useFormat';
import { StarterRow, type TickedPrice } from './StarterRow';

const NONE_TICKED: Record<string, TickedPrice> = {};

export function CatalogueStarterScreen() {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const listProps = useListProps();
  const { business } = useBusiness();
  const { items } = useCatalogItems();
  const catalogue = useCatalogActions();
  const trades = useMemo(() => {
    const owned = new Set(items.map(({ priceBookKey }) => priceBookKey));
    return priceListByTrade(locale).map((list) => ({
      ...list,
      items: list.items.filter((job) => !owned.has(job.priceBookKey)),
    }));
  }, [items, locale]);

  const [chosenTrade, setChosenTrade] = useState(trades[0]?.trade);
  const [prices, setPrices] = useKeptState({ key: 'catalogueStarter' }, NONE_TICKED);
  const priceOf = (job: PriceListItem) => prices[job.priceBookKey];
  const ticked = trades.flatMap((list) => list.items).filter((job) => priceOf(job) !== undefined);
  const leave = useDiscardGuard(ticked.length > 0, { onLeave: () => setPrices(NONE_TICKED) });

  const jobs = trades.find(({ trade }) => trade === chosenTrade)?.items ?? [];
  const allTicked = jobs.every((job) => ticked.includes(job));

  function toggleAll() {
    const toggled = jobs.map((job) => [
      job.priceBookKey,
      allTicked ? undefined : (priceOf(job) ?? job.unitPrice),
    ]);
    setPrices({ ...prices, ...Object.fromEntries(toggled) });
  }

  async function addTicked() {
    const mispriced = ticked.find((job) => !priceSchema.safeParse(priceOf(job)).success);
    if (mispriced) {
      setChosenTrade(trades.find((list) => list.items.includes(mispriced))?.trade);
      return toast.error(t('catalogue.starter.checkPrice', { name: mispriced.name }));
    }
    await catalogue.save(
      ticked.map((job) => ({
        ...job,
        id: newId(),
        unitPrice: priceSchema.parse(priceOf(job)),
        vatRate: business.defaultVat,
      })),
    );
    leave();
    toast.success(t('catalogue.starter.added', { count: ticked.length }));
  }

  return (
    <Screen
      title={t('catalogue.starter.title')}
      scroll={false}
      footer={
        <Button
          label={t('catalogue.starter.add', { count: ticked.length })}
          disabled={ticked.length === 0}
          onPress={() => addTicked().catch(toast.error)}
        />
      }
    >
      <FlatList
        {...listProps}
        data={jobs}
        keyExtractor={(job) => job.priceBookKey}
        renderItem={({ item: job }) => (
          <StarterRow
            job={job}
            price={priceOf(job)}
            onChange={(price) => setPrices({ ...prices, [job.priceBookKey]: price })}
          />
        )}
        ListHeaderComponent={
          <>
            <Text color="muted">{t('catalogue.starter.message')}</Text>
            <FilterChips
              label={t('catalogue.starter.trade')}
              options={trades.map(({ trade, name }) => ({ value: trade, label: name }))}
              value={chosenTrade}
              onChange={setChosenTrade}
            />
            {jobs.length > 0 && (
              <SectionLabel
                title={t('catalogue.count', { count: jobs.length })}
                action={{
                  label: t(allTicked ? 'catalogue.starter.untickAll' : 'catalogue.starter.tickAll'),
                  onPress: toggleAll,
                }}
              />
            )}
          </>
        }
        ListEmptyComponent={<EmptyState icon="check-all" title={t('catalogue.starter.complete')} />}
        renderScrollComponent={renderKeyboardAwareScroll}
      />
    </Screen>
  );
}
