import { useState } from 'react';
import type { Cents, Thousandths } from '../../../core/money/amounts';
import { formatNumber, formatPlainAmount, formatQuantity } from '../../../core/money/format';
import { parseMoney, parsePercent, parseQuantity, type Parsed } from '../../../core/money/parse';
import type { Locale } from '../../../core/text/locale';
import { useFormat } from '../../i18n/useFormat';
import { TextField, type FieldProps } from './TextField';
import { useTypedValue } from './useTypedValue';

interface NumberFieldProps<Value> extends FieldProps<Value | null> {
  parse: (typed: string, locale: Locale) => Parsed<Value>;
  write: (value: Value, locale: Locale) => string;
}

/** Gives `null` when empty and `NaN`, which every schema refuses, for text that is no number. */
function NumberField<Value extends number>({
  value,
  onChange,
  onBlur,
  error,
  parse,
  write,
  ...field
}: NumberFieldProps<Value>) {
  const { locale } = useFormat();
  const [text, setTyped] = useTypedValue(value, (shown) =>
    shown === null || !Number.isFinite(shown) ? '' : write(shown, locale),
  );
  const [typing, setTyping] = useState(false);

  const parsed = parse(text, locale);
  const problem = parsed.ok ? undefined : parsed.problem;
  const showsProblem = !!error || (!typing && problem !== 'required');

  function type(typed: string) {
    const read = parse(typed, locale);
    const unread = typed.trim() === '' ? null : (NaN as Value);
    const meaning = read.ok ? read.value : unread;
    setTyping(true);
    setTyped(typed, meaning);
    onChange(meaning);
  }

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      maxLength={24}
      {...field}
      value={text}
      onChange={type}
      onBlur={() => {
        setTyping(false);
        onBlur?.();
      }}
      error={showsProblem ? (problem ?? error) : undefined}
    />
  );
}

function parseWhole(typed: string): Parsed<number> {
  const digits = typed.replace(/\s/g, '');
  if (/^\d+$/.test(digits)) return { ok: true, value: Number(digits) };
  if (digits === '') return { ok: false, problem: 'required' };
  return { ok: false, problem: /^\d*[.,]\d+$/.test(digits) ? 'tooManyDecimals' : 'notANumber' };
}

export const MoneyField = (props: FieldProps<Cents | null>) => (
  <NumberField suffix="€" {...props} parse={parseMoney} write={formatPlainAmount} />
);

export const QuantityField = (props: FieldProps<Thousandths | null>) => (
  <NumberField {...props} parse={parseQuantity} write={formatQuantity} />
);

export const PercentField = (props: FieldProps<number | null>) => (
  <NumberField suffix="%" {...props} parse={parsePercent} write={formatNumber} />
);

export const IntegerField = (props: FieldProps<number | null>) => (
  <NumberField inputMode="numeric" {...props} parse={parseWhole} write={formatNumber} />
);
