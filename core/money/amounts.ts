declare const scale: unique symbol;

/** An amount of money, in whole euro cents. */
export type Cents = number & { readonly [scale]: 'cents' };
/** A quantity, in whole thousandths of its unit. */
export type Thousandths = number & { readonly [scale]: 'thousandths' };

export const VAT_RATES = [0, 5.5, 10, 20] as const;
export type VatRate = (typeof VAT_RATES)[number];

// Adding zero turns -0 into 0.
export const cents = (whole: number): Cents => (whole + 0) as Cents;
export const thousandths = (whole: number): Thousandths => (whole + 0) as Thousandths;

// 1.005 * 100 is 100.49999999999999 in binary; 15 digits drop that noise before rounding.
const roundScaled = (value: number, factor: number): number =>
  Math.sign(value) * Math.round(Number((Math.abs(value) * factor).toPrecision(15)));

export const eurosToCents = (euros: number): Cents => cents(roundScaled(euros, 100));
export const centsToEuros = (amount: Cents): number => amount / 100;
export const unitsToThousandths = (units: number): Thousandths => thousandths(roundScaled(units, 1000));
export const thousandthsToUnits = (quantity: Thousandths): number => quantity / 1000;

export const sumCents = (amounts: readonly Cents[]): Cents =>
  cents(amounts.reduce((sum: number, amount) => sum + amount, 0));

/** `amount × numerator ÷ denominator` for integers, exactly. Halves round away from zero. */
export function shareOf(amount: Cents, numerator: number, denominator: number): Cents {
  const sign = Math.sign(amount * numerator * denominator);
  const divisor = BigInt(Math.abs(denominator));
  const product = BigInt(Math.abs(amount)) * BigInt(Math.abs(numerator));
  return cents(sign * Number((2n * product + divisor) / (2n * divisor)));
}

/** `percent` may have two decimals. */
export const percentOf = (amount: Cents, percent: number): Cents =>
  shareOf(amount, Math.round(percent * 100), 10_000);
