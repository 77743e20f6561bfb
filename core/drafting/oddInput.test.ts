import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleCatalogItem } from '../../dev/accounts/samples';
import { quoteContentSchema } from '../records/quote';
import { LOCALES } from '../text/locale';
import { priceJob } from './priceJob';
import { priceListByTrade } from './priceList';
import { readJob } from './readJob';

const works = LOCALES.flatMap(priceListByTrade).flatMap(({ items }) => items.map(({ name }) => name));
const FIGURES =
  '0 1 2,5 1.250 20 -3 1e9 0,0001 999999999999 quatre-vingt-dix half m² m2 m³ ml cm h jours € % x par by';
const GLUE =
  'non no sauf except pas sans each le de à at et and puis TVA HT remise acompte chez Mme , . ; : ( / \n constructor __proto__';

const words = (maxLength: number) =>
  fc
    .array(
      fc.oneof(
        fc.constantFrom(...works),
        fc.constantFrom(...works.flatMap((name) => name.split(' '))),
        { weight: 3, arbitrary: fc.constantFrom(...FIGURES.split(' ')) },
        { weight: 2, arbitrary: fc.constantFrom(...GLUE.split(' ')) },
        fc.string({ unit: 'grapheme', maxLength: 4 }),
      ),
      { minLength: 1, maxLength, size: 'max' },
    )
    .map((parts) => parts.join(' '));

const catalogueRow = fc
  .tuple(words(4), words(1))
  .map(([name, unit]) =>
    sampleCatalogItem(name.slice(0, 200).trim() || '?', 25, { unit: unit.slice(0, 20).trim() || '?' }),
  );

const storable = quoteContentSchema.pick({
  title: true,
  lines: true,
  assumptions: true,
  questions: true,
  siteAddress: true,
});

test('any words and any catalogue give a draft that can be stored, or one that is refused as too large', () => {
  fc.assert(
    fc.property(words(40), fc.array(catalogueRow), fc.constantFrom(...LOCALES), (text, catalogue, locale) => {
      const sheet = readJob({ text, locale, additions: [], answers: [], photos: [], clients: [] });
      const draft = priceJob(sheet, { catalogue, locale, defaultVat: 10, vatMode: 'standard' });
      const issues = storable.safeParse(draft).error?.issues ?? [];
      fc.pre(!issues.some(({ message }) => message === 'tooLarge'));
      expect(issues).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
}, 60_000);
