import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { sampleCatalogItem } from '../../dev/accounts/samples';
import { LIMITS } from '../limits';
import { quoteContentSchema } from '../records/quote';
import { LOCALES } from '../text/locale';
import { lexiconOf } from './language/lexicon';
import { priceListByTrade } from './priceList';
import * as term from './reading/term';
import { draftOf } from './testing';

const SLOW = 120_000;
const works = LOCALES.flatMap(priceListByTrade).flatMap(({ items }) => items.map(({ name }) => name));
const vocabulary = LOCALES.flatMap((locale) => [...lexiconOf(locale).entries.keys()]);
const FIGURES =
  '0 1 2,5 1.250 20 -3 1e9 0,0001 999999999999 quatre-vingt-dix half m² m2 m³ ml cm h jours € % x par by';
const GLUE =
  'non no sauf except pas sans each le de à at et and puis TVA HT remise acompte chez Mme , . ; : ( / \n constructor __proto__';

const words = (maxLength: number) =>
  fc
    .array(
      fc.oneof(
        fc.constantFrom(...works),
        fc.constantFrom(...vocabulary),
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

test(
  'any words, photo, answer and catalogue give a draft that can be stored, or one refused as too large',
  async () => {
    await fc.assert(
      fc.asyncProperty(
        words(40),
        words(8),
        fc.array(catalogueRow),
        fc.constantFrom(...LOCALES),
        async (text, extra, catalogue, locale) => {
          const options = { locale, catalogue, photos: [{ key: 'photo', text: extra }] };
          const first = await draftOf(text, options);
          const answers = first.questions.map(({ id }) => ({ questionId: id, question: '', answer: extra }));
          for (const draft of [first, await draftOf(text, { ...options, answers })]) {
            const questions = draft.questions.map((question) => ({ ...question, photoKey: null }));
            const issues = storable.safeParse({ ...draft, questions }).error?.issues ?? [];
            fc.pre(!issues.some(({ message }) => message === 'tooLarge'));
            expect(issues).toEqual([]);
            expect(new Set(draft.lines.map(({ id }) => id)).size).toBe(draft.lines.length);
          }
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  },
  SLOW,
);

test.each([
  'a',
  '1 ',
  '1,',
  'non ',
  'deux ',
  '4x',
  'de la ',
  'porte ',
  'peindre ',
  'prise, ',
  'chambre pareil ',
  '5 € ',
  'carrelage 9 m2 à 4 € puis ',
  'rue ',
  'peindre la chambre, pareil dans le salon, ',
])(
  'the work on "%s" repeated grows no faster than the text',
  async (unit) => {
    const steps = async (length) => {
      let count = 0;
      const { says } = term;
      const spy = vi.spyOn(term, 'says', 'get').mockReturnValue((...args) => (count++, says(...args)));
      await draftOf(unit.repeat(length / unit.length));
      spy.mockRestore();
      return count;
    };
    expect(await steps(1600)).toBeLessThanOrEqual(2.6 * (await steps(800)));
    expect(
      (await draftOf(unit.repeat(LIMITS.descriptionCharacters / unit.length))).questions.length,
    ).toBeLessThanOrEqual(3);
  },
  SLOW,
);
