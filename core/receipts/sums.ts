import { withRole, type Figure } from './figures';
import { sumOf } from './scoring';

const MOST_PAYMENTS = 10;

/** Tendered − change, for one payment or for all of them together. */
export function settledAmounts(figures: Figure[]): number[] {
  const payments = [
    ...new Map(withRole(figures, 'cash', 'paid').map(({ row, value }) => [row, value])).values(),
  ]
    .filter(Boolean)
    .slice(-MOST_PAYMENTS);
  const changes = withRole(figures, 'change').filter(({ value }) => value > 0);
  const together = payments.length > 1 ? [sumOf(payments)] : [];
  if (changes.length === 0) return together;
  return [...payments, ...together].flatMap((tendered) => changes.map(({ value }) => tendered - value));
}

/** Deposit + what is left to pay. */
export const amountsBeforeDeposit = (figures: Figure[]): number[] =>
  withRole(figures, 'deposit')
    .filter(({ value }) => value > 0)
    .flatMap((deposit) => withRole(figures, 'due', 'balance').map(({ value }) => value + deposit.value));

/** A total, less the discount printed just under it. Rounding cash to 5 cents goes either way. */
export const amountsAfterDiscount = (figures: Figure[]): number[] =>
  withRole(figures, 'discount')
    .filter(({ value }) => value > 0)
    .flatMap((discount) =>
      withRole(figures, 'total', 'gross')
        .filter(({ row }) => row === discount.row - 1)
        .flatMap(({ value }) => [
          value - discount.value,
          ...(discount.value < 3 ? [value + discount.value] : []),
        ]),
    );

/** What the last amounts of the rows above the first total come to, without then with those that may be extras. */
export function sumsOfItems(byRow: Figure[][]): number[] {
  const lasts = byRow.flatMap(
    (figures) => figures.find(({ x }) => x === figures[figures.length - 1]?.x) ?? [],
  );
  const [firstTotal] = withRole(lasts, 'total', 'gross', 'due');
  const above = lasts.filter(({ row }) => row < (firstTotal?.row ?? 0));
  const items = above.filter(({ role }) => !role || role === 'discount');
  const sum = sumOf(items.map(({ value, negative, role }) => (negative || role ? -value : value)));
  return [sum, sum + sumOf(withRole(above, 'aside').map(({ value }) => value))];
}
