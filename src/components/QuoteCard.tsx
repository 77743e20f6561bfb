import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { statusOn } from '../../core/quotes/states';
import type { Quote } from '../../core/records/quote';
import { joined } from '../../core/text/phrases';
import { useQuoteRecipient, useQuoteTotals } from '../data/quotes';
import { useFormat } from '../i18n/useFormat';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { DocumentCard } from './DocumentCard';
import { StatusBadge } from './StatusBadge';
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
    <DocumentCard
      client={client}
      title={quote.title || t('common.untitledQuote')}
      amount={totals.ttc}
      isVoid={lost}
      badge={<StatusBadge status={status} />}
      caption={joined(quote.number, age)}
      onPress={onPress ?? (() => navigation.push('Quote', { quoteId: quote.id }))}
      accessory={accessory}
    />
  );
});
