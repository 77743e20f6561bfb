import { useTranslation } from 'react-i18next';
import { i18n } from '.';
import { errorCodeOf } from '../../core/api/errors';
import { daysBetween, parisDay, type Day, type Instant, type Month } from '../../core/calendar/days';
import { formatDay, formatLongDay, formatMonth, formatPeriod } from '../../core/calendar/format';
import type { Period } from '../../core/calendar/periods';
import type { Cents, Thousandths } from '../../core/money/amounts';
import { formatMoney, formatPercent, formatQuantity } from '../../core/money/format';
import type { Locale } from '../../core/text/locale';

function formattersFor(locale: Locale) {
  const t = i18n.getFixedT(locale);
  return {
    locale,
    money: (amount: Cents) => formatMoney(amount, locale),
    /** "20 m²", but "4" rather than "4 each". */
    measure: ({ qty, unit }: { qty: Thousandths; unit: string }) =>
      formatQuantity(qty, locale) + (unit === 'each' ? '' : ` ${unit}`),
    percent: (percent: number) => formatPercent(percent, locale),
    day: formatDay,
    longDay: (day: Day) => formatLongDay(day, locale),
    month: (month: Month) => formatMonth(month, locale),
    period: (period: Period) => formatPeriod(period, locale),
    /** "Today", "3 days ago", then the date. */
    ago(instant: Instant, today: Day): string {
      const day = parisDay(instant);
      const count = daysBetween(day, today);
      if (count <= 1) return t(count === 1 ? 'common.yesterday' : 'common.today');
      return count <= 30 ? t('common.daysAgo', { count }) : formatDay(day);
    },
    /** The sentence for anything thrown. */
    error: (error: unknown): string => t(`errors.${errorCodeOf(error)}`),
  };
}

const FORMATTERS = { fr: formattersFor('fr'), en: formattersFor('en') };

export type Format = ReturnType<typeof formattersFor>;

/** Core's formatters, in the interface's language. */
export function useFormat(): Format {
  return FORMATTERS[useTranslation().i18n.language as Locale];
}
