import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { statusOn } from '../../core/quotes/states';
import type { Quote } from '../../core/records/quote';
import { useQuoteRecipient, useQuoteTotals } from '../data/quotes';
import { useFormat } from '../i18n/useFormat';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { space } from '../theme';
import { Card } from './Card';
import { Stack } from './Stack';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { useToday } from './useToday';

interface QuoteCardProps {
  quote: Quote;
  /** Opens the quote unless given. */
  onPress?: () => void;
  /** A button of its own, in the bottom corner. */
  accessory?: ReactNode;
}

export const QuoteCard = memo(function QuoteCard({ quote, onPress, accessory }: QuoteCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useAppNavigation();
  const status = statusOn(quote, today);
  const client = useQuoteRecipient(quote)?.name;
  const totals = useQuoteTotals(quote);
  const lost = status === 'declined' || status === 'expired';
  const age = format.ago(quote.acceptedAt ?? quote.sentAt ?? quote.createdAt, today);
  return (
    <View>
      <Card style={styles.card} onPress={onPress ?? (() => navigation.push('Quote', { quoteId: quote.id }))}>
        <Stack row>
          <Text variant="subheading" color={client ? 'text' : 'muted'} numberOfLines={1} style={styles.fill}>
            {client ?? t('common.noClient')}
          </Text>
          <Text variant="figureSmall" color={lost ? 'muted' : 'money'}>
            {format.money(totals.ttc)}
          </Text>
        </Stack>
        <Text color="muted" numberOfLines={1}>
          {quote.title || t('common.untitledQuote')}
        </Text>
        <Stack row gap="sm" style={[styles.foot, !!accessory && styles.besideAccessory]}>
          <StatusBadge status={status} />
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
            {quote.number ? `${quote.number} · ${age}` : age}
          </Text>
        </Stack>
      </Card>
      {!!accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0 },
  fill: { flex: 1 },
  foot: { marginTop: space.sm },
  besideAccessory: { marginRight: space.xxl },
  accessory: { position: 'absolute', right: 0, bottom: space.xs },
});
