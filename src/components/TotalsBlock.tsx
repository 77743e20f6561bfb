import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AmountRow } from '../../core/documents/model';
import { cents } from '../../core/money/amounts';
import type { Totals, VatMode } from '../../core/money/totals';
import { useFormat } from '../i18n/useFormat';
import { totalLabel, vatWording } from '../i18n/vatWording';
import { ChalkLine } from './ChalkLine';
import { Stack } from './Stack';
import { Text } from './Text';

interface TotalRowProps {
  label: string;
  value: string;
  main?: boolean;
  /** No money to come, so not green. */
  isVoid?: boolean;
}

export function TotalRow({ label, value, main, isVoid }: TotalRowProps) {
  return (
    <Stack row wrap gap="xs" justify="space-between" role="group" aria-label={label}>
      <Text variant={main ? 'subheading' : 'body'} color={main ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text
        variant={main ? 'figure' : 'strong'}
        color={main && !isVoid ? 'money' : 'text'}
        style={styles.value}
      >
        {value}
      </Text>
    </Stack>
  );
}

/** Rows as a document prints them. */
export function AmountRows({ rows }: { rows: AmountRow[] }) {
  const { money } = useFormat();
  return rows.map(({ label, amount }) => <TotalRow key={label} label={label} value={money(amount)} />);
}

/** Before tax, VAT by rate and with tax; without VAT, the total alone. Put it on a card. */
export function TotalsBlock({ totals, vatMode = 'standard' }: { totals: Totals; vatMode?: VatMode }) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const isDiscounted = totals.discount !== 0;
  const isTaxable = vatMode !== 'exempt';
  return (
    <Stack gap="sm">
      {isDiscounted && (
        <>
          <TotalRow
            label={t('common.totals.lines', vatWording(vatMode))}
            value={money(cents(totals.ht + totals.discount))}
          />
          <TotalRow label={t('common.totals.discount')} value={money(cents(-totals.discount))} />
        </>
      )}
      {isTaxable && <TotalRow label={t('common.totals.ht')} value={money(totals.ht)} />}
      {vatMode === 'standard' &&
        totals.rates.map(({ rate, vat }) => (
          <TotalRow key={rate} label={t('common.totals.vatAt', { rate: percent(rate) })} value={money(vat)} />
        ))}
      {vatMode === 'reverseCharge' && (
        <TotalRow label={t('common.totals.vat')} value={t('common.totals.reverseCharge')} />
      )}
      {(isDiscounted || isTaxable) && <ChalkLine />}
      <TotalRow main label={t(totalLabel(vatMode))} value={money(totals.ttc)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { marginLeft: 'auto' } });
