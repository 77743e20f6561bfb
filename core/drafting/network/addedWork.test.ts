import { expect, test, vi } from 'vitest';
import { workOn } from '../testing';

vi.mock('../trades/landscaping', async (original) => {
  const { landscaping } = await original();
  const things = { ...landscaping.things, windsock: ['biroute', 'windsock'] };
  const windsock = { when: 'windsock', fr: 'biroute', en: 'windsock', unit: 'u', labour: 90, product: 140 };
  return { landscaping: { ...landscaping, things, works: { ...landscaping.works, windsock } } };
});

test.each([
  ['fr', 'poser 2 biroutes', 'u'],
  [
    'en',
    'been up at the flying club this morning and the secretary wants me to supply and fit two windsocks before the open day in June if I can',
    'each',
  ],
])('work added to a trade’s file is read with no new training: %s, %s', async (locale, text, unit) => {
  expect(await workOn(text, { locale })).toEqual([`landscaping-windsock 2 ${unit}`]);
});
