import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { isFollowUpDue } from '../../../core/quotes/states';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QuoteCard } from '../../components/QuoteCard';
import { Screen } from '../../components/Screen';
import { useListProps } from '../../components/screenLayout';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useToday } from '../../components/useToday';
import { useQuotes } from '../../data/quotes';
import type { ScreenProps } from '../../navigation/routes';

export function FollowUpsScreen({ navigation }: ScreenProps<'FollowUps'>) {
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
          ready ? (
            <EmptyState
              icon="bell-check-outline"
              title={t('documents.followUps.emptyTitle')}
              message={t('documents.followUps.emptyMessage')}
            />
          ) : (
            <Skeleton />
          )
        }
        renderItem={({ item: quote }) => (
          <QuoteCard
            quote={quote}
            onPress={() => navigation.navigate('SendQuote', { quoteId: quote.id, followUp: true })}
            accessory={
              <IconButton
                icon="file-eye-outline"
                color="muted"
                label={t('documents.followUps.open', { number: quote.number })}
                onPress={() => navigation.push('Quote', { quoteId: quote.id })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
