import { useTranslation } from 'react-i18next';
import { lineTotal } from '../../../core/money/totals';
import type { PriceOrigin, QuoteLine } from '../../../core/records/quoteLine';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';

const ESTIMATE = { name: 'estimate', tone: 'neutral' } as const;
const PRICE_BADGES = {
  catalogue: { name: 'catalogue', tone: 'money' },
  stated: { name: 'stated', tone: 'info' },
  needed: { name: 'needed', tone: 'danger' },
  priceBook: ESTIMATE,
  model: ESTIMATE,
  manual: null,
} as const satisfies Record<PriceOrigin, object | null>;

interface LineSummaryProps {
  line: QuoteLine;
  showsVat: boolean;
  /** Shows where the price came from and what was assumed. */
  flagged?: boolean;
}

export function LineSummary({ line, showsVat, flagged }: LineSummaryProps) {
  const { t } = useTranslation();
  const { money, measure, percent } = useFormat();
  const priced = line.priceOrigin !== 'needed';
  const badge = flagged && PRICE_BADGES[line.priceOrigin];
  return (
    <>
      <Text variant="strong" color={line.description ? 'text' : 'danger'}>
        {line.description || t('editor.lines.undescribed')}
      </Text>
      <Stack row gap="sm">
        <Stack row wrap grow gap="xs" style={{ columnGap: space.sm }}>
          <Text variant="small" color="muted">
            {measure(line)}
            {priced && ` × ${money(line.unitPrice)}`}
            {showsVat && ` · ${t('common.totals.vatAt', { rate: percent(line.vatRate) })}`}
          </Text>
          {!!badge && <Badge label={t(`editor.badge.${badge.name}`)} tone={badge.tone} />}
        </Stack>
        {priced && (
          <Text variant="figureSmall" color="money">
            {money(lineTotal(line))}
          </Text>
        )}
      </Stack>
      {flagged && line.assumption !== '' && (
        <Stack row gap="xs" align="flex-start">
          <Icon name="flag-variant" size={16} color="warning" />
          <Stack grow>
            <Text variant="small" color="warning">
              {line.assumption}
            </Text>
          </Stack>
        </Stack>
      )}
    </>
  );
}
