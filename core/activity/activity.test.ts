import { expect, test } from 'vitest';
import { periodOf } from '../calendar/periods';
import { quoteFigures, slicesOf } from './activity';

const march = periodOf('month', '2027-03-15');
const quote = (issueDate, status, ht) => ({ issueDate, status, totals: { ht } });

test('a period counts the quotes first issued in it, whatever became of them', () => {
  const figures = quoteFigures(
    [
      quote(null, 'draft', 1),
      quote('2027-02-28', 'accepted', 10),
      quote('2027-03-01', 'accepted', 100),
      quote('2027-03-20', 'expired', 1000),
      quote('2027-03-31', 'declined', 10_000),
    ],
    march,
  );
  expect(figures).toMatchObject({ quotedAmount: 11_100, acceptedAmount: 100, acceptanceRate: 33 });
});

test('an empty period has no acceptance rate', () =>
  expect(quoteFigures([], march).acceptanceRate).toBeNull());

test('the bars of a chart cover the period exactly', () => {
  expect(slicesOf(march).slice(-2)).toEqual([
    { from: '2027-03-22', to: '2027-03-28' },
    { from: '2027-03-29', to: '2027-03-31' },
  ]);
  expect(slicesOf(periodOf('month', '2027-02-01'))).toHaveLength(4);
  expect(slicesOf(periodOf('year', '2027-02-01'))).toHaveLength(12);
});
