import type { Locale } from '../text/locale';
import type { Cents, Thousandths } from './amounts';

// Not Intl: its output differs between Hermes, browsers and Node, and its French thousands
// separator (U+202F) is missing from Archivo. Screen and PDF must print the same characters.
const NO_BREAK_SPACE = '\u00a0';
const SEPARATORS = { fr: { group: NO_BREAK_SPACE, decimal: ',' }, en: { group: ',', decimal: '.' } };

function localise(plain: string, locale: Locale, grouped: boolean): string {
  const { group, decimal } = SEPARATORS[locale];
  const [whole = '', fraction] = plain.split('.');
  return (grouped ? whole.replace(/\B(?=(\d{3})+$)/g, group) : whole) + (fraction ? decimal + fraction : '');
}

/** « 1 234,50 € » or "€1,234.50". */
export function formatMoney(amount: Cents, locale: Locale): string {
  const sign = amount < 0 ? '-' : '';
  const digits = localise((Math.abs(amount) / 100).toFixed(2), locale, true);
  return locale === 'fr' ? `${sign}${digits}${NO_BREAK_SPACE}€` : `${sign}€${digits}`;
}

/** « 1234,50 »: for a field or a spreadsheet cell. */
export const formatPlainAmount = (amount: Cents, locale: Locale): string =>
  localise((amount / 100).toFixed(2), locale, false);

/** Three decimals at most, without trailing zeros or grouping. */
export const formatNumber = (value: number, locale: Locale): string =>
  localise(String(Number(value.toFixed(3))), locale, false);

export const formatQuantity = (quantity: Thousandths, locale: Locale): string =>
  formatNumber(quantity / 1000, locale);

export const formatPercent = (percent: number, locale: Locale): string =>
  formatNumber(percent, locale) + (locale === 'fr' ? `${NO_BREAK_SPACE}%` : '%');
