import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { isFollowUpDue } from '../../../core/quotes/states';
import { EmptyList } from '../../components/EmptyList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useListProps } from '../../components/screenLayout';
import { Text } from '../../components/Text';
import { useToday } from '../../components/useToday';
import { useQuotes } from '../../data/quotes';
import { FollowUpCard } from './FollowUpCard';

export function FollowUpsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { quotes, ready } = useQuotes();
  const oldestFirst = useMemo(
    () => quotes.filter((quote) => isFollowUpDue(quote, today)).reverse(),
    [quotes, today],
  );
  const count = oldestFirst.length;

  return (
    <Screen title={t('documents.followUps.title')} scroll={false}>
      <FlatList
        {...useListProps()}
        data={oldestFirst}
        ListHeaderComponent={
          count > 0 ? <Text color="muted">{t('documents.followUps.due', { count })}</Text> : null
        }
        ListEmptyComponent={
          <EmptyList ready={ready}>
            <EmptyState
              icon="bell-check-outline"
              title={t('documents.followUps.emptyTitle')}
              message={t('documents.followUps.emptyMessage')}
            />
          </EmptyList>
        }
        renderItem={({ item }) => <FollowUpCard quote={item} />}
      />
    </Screen>
  );
}
