import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { CatalogItem } from '../../../core/records/catalogItem';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyList } from '../../components/EmptyList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useListProps } from '../../components/screenLayout';
import { SearchBox } from '../../components/SearchBox';
import { searchCatalogue, useCatalogItems } from '../../data/catalogItems';
import type { ScreenProps } from '../../navigation/routes';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';

export function CatalogueScreen({ navigation }: ScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  const { items, ready } = useCatalogItems();
  const listProps = useListProps();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ item?: CatalogItem } | null>(null);
  const searched = useDeferredValue(query);
  const shown = useMemo(() => searchCatalogue(items, searched), [items, searched]);

  const hasItems = items.length > 0;
  const starter = {
    label: t('catalogue.starter.title'),
    icon: 'lightning-bolt' as const,
    onPress: () => navigation.navigate('CatalogueStarter'),
  };
  const empty = (
    <EmptyList ready={ready} isFiltered={hasItems}>
      <EmptyState
        icon="tag-multiple-outline"
        title={t('catalogue.empty.title')}
        message={t('catalogue.empty.message')}
        action={starter}
      />
    </EmptyList>
  );

  return (
    <Screen
      title={t('catalogue.title')}
      subtitle={hasItems ? t('catalogue.count', { count: items.length }) : undefined}
      scroll={false}
      footer={
        <Button
          icon="plus"
          variant={hasItems ? 'primary' : 'secondary'}
          label={t('catalogue.add')}
          onPress={() => setEditing({})}
        />
      }
    >
      <FlatList
        {...listProps}
        data={shown}
        renderItem={({ item }) => (
          <Card flush>
            <ItemRow item={item} onPress={() => setEditing({ item })} />
          </Card>
        )}
        ListHeaderComponent={
          hasItems ? (
            <>
              <SearchBox label={t('catalogue.search')} value={query} onChange={setQuery} />
              {query === '' && (
                <Button {...starter} label={t('catalogue.starter.more')} variant="dashed" compact />
              )}
            </>
          ) : undefined
        }
        ListEmptyComponent={empty}
      />
      {editing && <ItemSheet item={editing.item} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
