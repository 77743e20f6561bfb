import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../core/records/quote';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useQuoteTotals, useQuoteVatMode } from '../../data/quotes';
import { useFormat } from '../../i18n/useFormat';
import { totalLabel } from '../../i18n/vatWording';

const COLUMNS = [
  { figure: 'ht', align: 'left' },
  { figure: 'vat', align: 'center' },
  { figure: 'ttc', align: 'right' },
] as const;

export function GrandTotal({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const totals = useQuoteTotals(quote);
  const vatMode = useQuoteVatMode(quote);
  return (
    <Stack row justify="space-between">
      <Text variant="strong" color="muted">
        {t(totalLabel(vatMode))}
      </Text>
      <Text variant="figure" color="money">
        {money(totals.ttc)}
      </Text>
    </Stack>
  );
}

/** The quote's totals on one line, for a sheet that hides them. */
export function LiveTotals({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const totals = useQuoteTotals(quote);
  if (useQuoteVatMode(quote) !== 'standard') return <GrandTotal quote={quote} />;
  return (
    <Stack row wrap justify="space-between" gap="sm">
      {COLUMNS.map(({ figure, align }) => (
        <Stack
          key={figure}
          style={{ flexGrow: 1 }}
          gap="none"
          role="group"
          aria-label={t(`common.totals.${figure}`)}
        >
          <Text variant="caption" color="muted" align={align}>
            {t(`common.totals.${figure}`)}
          </Text>
          <Text variant="figureSmall" color={figure === 'ttc' ? 'money' : 'text'} align={align}>
            {money(totals[figure])}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
