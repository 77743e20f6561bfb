import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { totalsByCategory, totalsOf } from '../../../core/expenses/summary';
import type { Expense, ExpenseCategory } from '../../../core/records/expense';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { radius, space, useTheme } from '../../theme';
import { CATEGORY_LOOKS } from './categories';

/** A period's count, total and VAT, over one bar that its categories share. */
export const ExpenseSummary = memo(function ExpenseSummary({
  title,
  expenses,
}: {
  title: string;
  expenses: Expense[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { count, total, vat } = totalsOf(expenses);
  const shares = totalsByCategory(expenses);
  const spent = shares.filter((share) => share.total > 0);
  const fillOf = (category: ExpenseCategory) => ({ backgroundColor: colors[CATEGORY_LOOKS[category].fill] });

  return (
    <Stack>
      <Stack row align="flex-end">
        <Stack grow gap="xs">
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <Text variant="small" color="muted">
            {t('expenses.count', { count })}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="figure">{format.money(total)}</Text>
          <Text variant="small" color="muted">
            {t('expenses.includingVat', { amount: format.money(vat) })}
          </Text>
        </Stack>
      </Stack>
      {spent.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {spent.map((share) => (
            <View
              key={share.category}
              style={[styles.share, fillOf(share.category), { flexGrow: share.total }]}
            />
          ))}
        </View>
      )}
      <View style={styles.legend}>
        {shares.map((share) => (
          <Stack key={share.category} row gap="xs">
            <View style={[styles.dot, fillOf(share.category)]} />
            <Text variant="caption" color="muted">
              {t(`expenses.category.${share.category}`)}{' '}
              <Text variant="badge">{format.money(share.total)}</Text>
            </Text>
          </Stack>
        ))}
      </View>
    </Stack>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: space.md, gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  share: { flexBasis: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
