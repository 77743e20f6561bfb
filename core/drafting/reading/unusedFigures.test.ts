import { expect, test } from 'vitest';
import { blankTask } from '../jobSheet';
import { draftOf } from '../testing';
import { phrasesOf } from './readByRules';
import { unusedFigures } from './unusedFigures';

test.each([
  ['fr', 'carrelage 20 m2 et 14 ml', /14 ml.*aucune ligne/],
  ['fr', 'carrelage 20 m2, 3 m3', /3 m3.*aucune ligne/],
  ['fr', 'lessivage 60 m2, ponçage 150', /ponçage 150.*aucune ligne/],
  ['en', 'paint the walls 40 m2. The landing is 9 m2. Replace the toilet', /The landing is 9 m2.*on no line/],
])('a figure that reaches no line is reported, and not asked about: %s, %s', async (locale, text, report) => {
  expect(await draftOf(text, { locale })).toMatchObject({
    assumptions: [expect.stringMatching(report)],
    questions: [],
  });
});

test('so is one in an addition', async () => {
  expect((await draftOf('changer le WC', { additions: ['carrelage 20 m2 et 14 ml'] })).assumptions).toEqual([
    expect.stringContaining('14 ml'),
  ]);
});

test.each([
  'peinture 30 m2 à 25 € non 28 €',
  'carrelage 60 x 60 sur 4 m par 3, soit 12 m2',
  'poser 4 prises, le tableau est à 5 m',
  'peinture murs 40 m2, on ne fait pas le plafond de 12 m2',
  'changer le WC 300 €, le lavabo 200 €, total 500 €',
])('nothing is reported of a draft that is right: %s', async (text) => {
  expect((await draftOf(text)).assumptions).toEqual([]);
});

test('a price that no task carries is reported', () => {
  const text = 'changer le WC 300 €, le lavabo 200 €';
  const task = { ...blankTask(), price: { euros: 300, per: 'lot', includesVat: false } };
  expect(unusedFigures(phrasesOf(text, 'fr'), [], [task], text)).toEqual([
    { value: 200, words: 'le lavabo 200 €' },
  ]);
});

test.each([
  ['fr', 'changer le WC, acompte 200 €'],
  ['fr', 'changer le WC, remise de 200 €'],
  ['fr', 'changer le WC avec 200 € d’acompte'],
  ['en', 'replace the toilet, deposit of 200 euros'],
])('a deposit or a discount in euros prices no work, and is reported: %s, %s', async (locale, text) => {
  const { lines, assumptions } = await draftOf(text, { locale });
  expect(lines.map(({ priceOrigin }) => priceOrigin)).toEqual(['priceBook', 'priceBook']);
  expect(assumptions).toEqual([expect.stringContaining('200')]);
});

test('a price stays a price beside a deposit in percent', async () => {
  expect(await draftOf('changer le WC 400 € acompte 30 %')).toMatchObject({
    depositPercent: 30,
    lines: [{ unitPrice: 40_000 }],
  });
});
