import { useTranslation } from 'react-i18next';
import { isPreparedByAi } from '../../../core/quotes/drafts';
import { isFlaggedOnLine } from '../../../core/quotes/lines';
import type { Quote } from '../../../core/records/quote';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { haptics } from '../../components/haptics';
import { Row, RowGroup } from '../../components/Row';
import { Text } from '../../components/Text';
import { useQuoteCommands } from '../quotes/useQuoteCommands';

export function LockedNotice({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { duplicate } = useQuoteCommands(quote);
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      title={t('editor.locked.title')}
      message={t('editor.locked.message')}
      actions={[duplicate]}
    />
  );
}

export function ReviewNotice({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  if (!isPreparedByAi(quote) || quote.reviewed) return null;

  const count = quote.lines.filter(
    ({ priceOrigin }) => priceOrigin === 'priceBook' || priceOrigin === 'model',
  ).length;
  const assumptions = quote.assumptions.filter((text) => !isFlaggedOnLine(text, quote.lines));

  return (
    <Banner
      tone="accent"
      icon="creation"
      title={t('editor.review.title')}
      message={count > 0 ? t('editor.review.estimates', { count }) : t('editor.review.hint')}
    >
      {assumptions.map((assumption) => (
        <Text key={assumption} variant="small">{`• ${assumption}`}</Text>
      ))}
    </Banner>
  );
}

/** It comes after the lines and totals that it vouches for. */
export function ReviewButton({ quote, onConfirm }: { quote: Quote; onConfirm: () => void }) {
  const { t } = useTranslation();
  if (!isPreparedByAi(quote)) return null;
  if (quote.reviewed)
    return quote.number === null && <Banner tone="money" title={t('editor.review.confirmed')} />;

  function confirm() {
    haptics.success();
    onConfirm();
  }

  return <Button variant="tonal" icon="check" label={t('editor.review.confirm')} onPress={confirm} />;
}

export function UnpricedNotice({ quote, onOpen }: { quote: Quote; onOpen: (line: QuoteLine) => void }) {
  const { t } = useTranslation();
  const unpriced = quote.lines.filter(({ priceOrigin }) => priceOrigin === 'needed');
  const [next] = unpriced;
  if (!next) return null;
  return (
    <RowGroup>
      <Row
        icon="alert-circle-outline"
        tone="danger"
        title={t('editor.unpriced.title', { count: unpriced.length })}
        subtitle={next.description}
        onPress={() => onOpen(next)}
      />
    </RowGroup>
  );
}
