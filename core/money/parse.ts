import { LIMITS } from '../limits';
import type { Locale } from '../text/locale';
import type { Cents, Thousandths } from './amounts';

export type NumberProblem = 'required' | 'notANumber' | 'ambiguousNumber' | 'tooManyDecimals' | 'tooLarge';
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: NumberProblem };

const refuse = (problem: NumberProblem) => ({ ok: false, problem }) as const;

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const ONE_GROUP_OR_THREE_DECIMALS = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Reads a number as people type it, with either decimal mark, into an integer of 10^-decimals. */
function parseScaled(typed: string, locale: Locale, decimals: number, largest: number): Parsed<number> {
  const signed = typed
    .replace(/[\s'’]/g, '')
    .replace(/(\d)€(\d\d)$/, '$1,$2')
    .replace(/€|eur(os?)?$|%$/i, '');
  if (signed === '') return refuse('required');
  const text = signed.replace(/^[-−+]/, '');

  let shape = GROUPED.test(text) ? GROUPED : PLAIN;
  const loneMark = ONE_GROUP_OR_THREE_DECIMALS.exec(text)?.[1];
  if (loneMark) {
    // "1,250": the language and the field's precision must agree on what it means.
    const isDecimalMark = loneMark === (locale === 'fr' ? ',' : '.');
    if (isDecimalMark !== decimals >= 3) return refuse('ambiguousNumber');
    shape = isDecimalMark ? PLAIN : GROUPED;
  }
  const parts = shape.exec(text);
  if (!parts || !/\d/.test(text)) return refuse('notANumber');

  const fraction = parts[parts.length - 1] ?? '';
  if (/[1-9]/.test(fraction.slice(decimals))) return refuse('tooManyDecimals');
  const size = Number(
    (parts[1] ?? '').replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  if (size > largest) return refuse('tooLarge');
  return { ok: true, value: /^[-−]/.test(signed) && size > 0 ? -size : size };
}

export const parseMoney = (typed: string, locale: Locale) =>
  parseScaled(typed, locale, 2, LIMITS.amountCents) as Parsed<Cents>;

export const parseQuantity = (typed: string, locale: Locale) =>
  parseScaled(typed, locale, 3, LIMITS.quantityThousandths) as Parsed<Thousandths>;

export function parsePercent(typed: string, locale: Locale): Parsed<number> {
  const parsed = parseScaled(typed, locale, 2, 10_000);
  return parsed.ok ? { ok: true, value: parsed.value / 100 } : parsed;
}
