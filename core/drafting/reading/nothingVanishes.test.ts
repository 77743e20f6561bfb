import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf } from '../testing';

// What is said, a word that its line must have, and the line's quantity and price in euros if one was said.
const ITEMS = {
  fr: [
    ['changer le siphon', /siphon/i],
    ['ramoner la cheminée', /ramon/i],
    ['redorer le tabernacle', /tabernacle/i],
    ['démonter le vieux métier', /métier/i],
    ['sceller un gnomon', /gnomon/i],
    ['7 prises', /prise/i, 7],
    ['5 ciboires', /ciboire/i, 5],
    ['19 m² de moquette', /moquette/i, 19],
    ['13 ml de passementerie', /passementerie/i, 13],
    ['un astrolabe à 640 €', /astrolabe/i, 1, 640],
    ['un portillon à 410 €', /portillon/i, 1, 410],
  ],
  en: [
    ['replace the stopcock', /stopcock/i],
    ['sweep the chimney', /sweep/i],
    ['restore the triptych', /triptych/i],
    ['dismantle the old harmonium', /harmonium/i],
    ['7 sockets', /socket/i, 7],
    ['5 hassocks', /hassock/i, 5],
    ['19 m² of carpet', /carpet/i, 19],
    ['an astrolabe at €640', /astrolabe/i, 1, 640],
    ['a side gate at €410', /gate/i, 1, 410],
  ],
} as const;

const LINKS = {
  fr: [', ', ' + ', ' et ', '. ', '\n', ' puis '],
  en: [', ', ' + ', ' and ', '. ', '\n', ' then '],
};

test.each(['fr', 'en'] as const)(
  'every action, quantity and price said in %s ends in a line',
  async (locale) => {
    const items: readonly (readonly [string, RegExp, number?, number?])[] = ITEMS[locale];
    const lists = fc.shuffledSubarray([...items], { minLength: 2, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(lists, fc.constantFrom(...LINKS[locale]), async (list, link) => {
        const text = list.map(([said]) => said).join(link);
        const { lines } = await draftOf(text, { locale });
        const lost = list.filter(
          ([, word, quantity, euros]) =>
            !lines.some(
              ({ description, qty, unitPrice, priceOrigin }) =>
                word.test(description) &&
                (!quantity || qty === quantity * 1000 || priceOrigin === 'stated') &&
                (!euros || unitPrice === euros * 100),
            ),
        );
        expect(lost, text).toEqual([]);
      }),
      { seed: 3, numRuns: 300 },
    );
  },
);
