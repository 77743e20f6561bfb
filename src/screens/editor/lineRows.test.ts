import { expect, test } from 'vitest';
import { sampleLine } from '../../../dev/accounts/samples';
import { linesOf, rowsOf } from './lineRows';

const walls = sampleLine('Walls', 2, 100, { type: 'labour' });
const paint = sampleLine('Paint', 1, 40, { type: 'supply' });
const ceiling = sampleLine('Ceiling', 1, 50, { type: 'labour' });
const rows = rowsOf([walls, paint, ceiling]);
const dragged = (...order) => linesOf(order.map((index) => rows[index]));

test('lines are grouped by type, each group under its subtotal', () => {
  expect(rows.map((row) => row.line?.description ?? `${row.type} ${row.subtotal}`)).toEqual([
    'supply 4000',
    'Paint',
    'labour 25000',
    'Walls',
    'Ceiling',
  ]);
});

test('a line dragged within its group only changes place', () => {
  expect(dragged(0, 1, 2, 4, 3)).toEqual([paint, ceiling, walls]);
});

test('a line dragged under another heading, or above the first, takes that type', () => {
  expect(dragged(0, 1, 4, 2, 3)).toEqual([paint, { ...ceiling, type: 'supply' }, walls]);
  expect(dragged(4, 0, 1, 2, 3)).toEqual([{ ...ceiling, type: 'supply' }, paint, walls]);
});
