import { useTranslation } from 'react-i18next';
import { depositRows } from '../../../core/documents/quote/document';
import type { VatRate } from '../../../core/money/amounts';
import type { VatMode } from '../../../core/money/totals';
import { sharedVatRate } from '../../../core/quotes/lines';
import { isLocked } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { Card } from '../../components/Card';
import { toast } from '../../components/toast';
import { AmountRows, TotalsBlock } from '../../components/TotalsBlock';
import { useQuoteTotals } from '../../data/quotes';
import { useFormat } from '../../i18n/useFormat';
import { VatChoice } from '../catalogue/ItemChoices';
import { useQuoteEditing } from './useQuoteEditing';

export function QuoteTotals({ quote, vatMode }: { quote: Quote; vatMode: VatMode }) {
  const { t } = useTranslation();
  const { locale, percent } = useFormat();
  const { change } = useQuoteEditing(quote.id);
  const totals = useQuoteTotals(quote);
  const shared = sharedVatRate(quote.lines);

  const setRates = (rateOf: (line: QuoteLine) => VatRate) =>
    change(({ lines }) => ({ lines: lines.map((line) => ({ ...line, vatRate: rateOf(line) })) }));

  function applyToAll(rate: VatRate) {
    if (shared === null) {
      const earlier = new Map(quote.lines.map(({ id, vatRate }) => [id, vatRate]));
      toast.undo(t('editor.vat.changed', { rate: percent(rate) }), () =>
        setRates(({ id, vatRate }) => earlier.get(id) ?? vatRate),
      );
    }
    setRates(() => rate);
  }

  return (
    <Card>
      {vatMode === 'standard' && !isLocked(quote) && (
        <VatChoice
          label={t('editor.vat.label')}
          note={shared === null ? t('editor.vat.mixed') : undefined}
          value={shared}
          onChange={applyToAll}
        />
      )}
      <TotalsBlock totals={totals} vatMode={vatMode} />
      <AmountRows rows={depositRows({ ...quote, totals, locale })} />
    </Card>
  );
}
