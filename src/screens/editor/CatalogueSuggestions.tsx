import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CatalogItem } from '../../../core/records/catalogItem';
import { RowGroup } from '../../components/Row';
import { searchCatalogue } from '../../data/catalogItems';
import { ItemRow } from '../catalogue/ItemRow';

const SHORTEST_QUERY = 2;
const MOST_SUGGESTIONS = 3;

interface CatalogueSuggestionsProps {
  items: CatalogItem[];
  typed: string;
  onPick: (item: CatalogItem) => void;
}

export function CatalogueSuggestions({ items, typed, onPick }: CatalogueSuggestionsProps) {
  const { t } = useTranslation();
  // The shortest name that holds every word typed is the closest one.
  const suggestions = useMemo(
    () =>
      typed.length < SHORTEST_QUERY
        ? []
        : searchCatalogue(items, typed)
            .sort((a, b) => a.name.length - b.name.length)
            .slice(0, MOST_SUGGESTIONS),
    [items, typed],
  );
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={t('editor.line.suggestions')}>
      <RowGroup>
        {suggestions.map((item) => (
          <ItemRow key={item.id} item={item} onPress={onPick} />
        ))}
      </RowGroup>
    </View>
  );
}
