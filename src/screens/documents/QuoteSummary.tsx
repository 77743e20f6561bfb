import { useTranslation } from 'react-i18next';
import { depositRows } from '../../../core/documents/quote/document';
import { lineTotal } from '../../../core/money/totals';
import { groupByType } from '../../../core/quotes/lines';
import type { QuoteSnapshot } from '../../../core/records/issuedQuote';
import { joined } from '../../../core/text/phrases';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { AmountRows, TotalsBlock } from '../../components/TotalsBlock';
import { useFormat } from '../../i18n/useFormat';

/** More would push the pad out of reach; the whole document is one tap away. */
const LINES_SHOWN = 20;

export function QuoteSummary({ snapshot }: { snapshot: QuoteSnapshot }) {
  const { t } = useTranslation();
  const { money, measure, longDay } = useFormat();
  const { business, recipient, number, title, lines, totals, vatMode, validUntil } = snapshot;
  const asPrinted = groupByType(lines).flatMap(({ rows }) => rows);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="overline" color="muted">
          {joined(business.name, number)}
        </Text>
        {!!title && <Text variant="heading">{title}</Text>}
        <Text variant="small" color="muted">
          {t('documents.sign.addressedTo', { name: recipient?.company || recipient?.name })}
          {'\n'}
          {t('documents.sign.validUntil', { day: longDay(validUntil) })}
        </Text>
      </Stack>
      <Divider />
      {asPrinted.slice(0, LINES_SHOWN).map((line, index) => (
        <Stack key={index} row align="baseline">
          <Stack grow gap="none">
            <Text>{line.description}</Text>
            <Text variant="caption" color="muted">
              {`${measure(line)} × ${money(line.unitPrice)}`}
            </Text>
          </Stack>
          <Text variant="strong">{money(lineTotal(line))}</Text>
        </Stack>
      ))}
      {lines.length > LINES_SHOWN && (
        <Text color="muted">{t('documents.sign.moreLines', { count: lines.length - LINES_SHOWN })}</Text>
      )}
      <Divider />
      <TotalsBlock totals={totals} vatMode={vatMode} />
      <AmountRows rows={depositRows(snapshot)} />
    </Card>
  );
}
