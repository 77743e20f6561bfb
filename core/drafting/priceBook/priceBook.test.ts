import { expect, test } from 'vitest';
import { catalogItemSchema } from '../../records/catalogItem';
import { LOCALES } from '../../text/locale';
import { CUES } from '../language/grammar';
import { kindOfIdea } from '../language/lexicon';
import { MEASURE_WORDS } from '../language/measureWords';
import { priceListByTrade } from '../priceList';
import { draftOf } from '../testing';
import { TRADES } from './trades';
import { listedWorks, workOf } from './works';

test('every idea that a work names is in the vocabulary', () => {
  const ideas = listedWorks().flatMap(({ when, covers = '' }) => `${when} ${covers}`.split(/[ ,|~]+/));
  const isFigure = (idea) => idea === 'format' || idea.replace(/^\d+/, '') in MEASURE_WORDS;
  expect(ideas.filter((idea) => idea && !kindOfIdea(idea) && !isFigure(idea) && !(idea in CUES))).toEqual([]);
});

test('every preparation is a kind of work', () => {
  const keys = Object.values(TRADES).flatMap(({ preparation = {} }) => Object.values(preparation));
  expect(keys.filter((key) => !workOf(key))).toEqual([]);
});

test.each(LOCALES)('the price list in %s is ready to become catalogue items', (locale) => {
  const items = priceListByTrade(locale).flatMap((list) => list.items);
  expect(items.length).toBeGreaterThan(600);
  expect(new Set(items.map(({ name, unit }) => name + unit)).size).toBe(items.length);
  expect(
    items.filter(
      (item) =>
        item.unitPrice <= 0 || !catalogItemSchema.safeParse({ ...item, id: 'a', vatRate: 20 }).success,
    ),
  ).toEqual([]);
});

test('a trade’s signs and jargon are ideas of the vocabulary', () => {
  const ideas = Object.values(TRADES).flatMap(({ signs = '', jargon = {} }) =>
    [signs, ...Object.keys(jargon)].join(' ').split(' '),
  );
  expect(ideas.filter((idea) => idea && !kindOfIdea(idea) && !(idea in MEASURE_WORDS))).toEqual([]);
});

test('a line names the member of a family of products that was said', async () => {
  const [line] = (await draftOf('poser un urinoir')).lines;
  expect(line.description).toBe('Pose d’urinoir');
});

test('a staircase that is priced by the step asks how many there are', async () => {
  expect((await draftOf('carreler l’escalier')).questions).toHaveLength(1);
  expect((await draftOf('carreler l’escalier, 12 marches')).questions).toHaveLength(0);
});
