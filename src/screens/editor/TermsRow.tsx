import { useTranslation } from 'react-i18next';
import { isLocked } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import { joined } from '../../../core/text/phrases';
import { Row, RowGroup } from '../../components/Row';
import { useFormat } from '../../i18n/useFormat';

/** The optional terms, folded into one row that says which are set. */
export function TermsRow({ quote, onPress }: { quote: Quote; onPress: () => void }) {
  const { t } = useTranslation();
  const { percent, locale } = useFormat();
  const summary = joined(
    quote.discountPercent && `${t('editor.terms.discountPercent')} ${percent(quote.discountPercent)}`,
    quote.depositPercent && `${t('editor.terms.depositPercent')} ${percent(quote.depositPercent)}`,
    quote.siteAddress.split('\n')[0],
    quote.expectedStart,
    quote.expectedDuration,
    quote.wasteStatement && t('editor.terms.wasteStatement'),
    quote.note && t('editor.terms.note'),
    quote.locale !== locale && t(`common.language.${quote.locale}`),
  );

  const locked = isLocked(quote);
  if (locked && summary === '') return null;
  return (
    <RowGroup>
      <Row
        icon="tune-variant"
        title={t('editor.terms.title')}
        subtitle={summary || t('editor.terms.hint')}
        onPress={locked ? undefined : onPress}
      />
    </RowGroup>
  );
}
