import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf, workOn } from './testing';

const en = { locale: 'en' } as const;

test.each([
  ['en', 'Bathroom: take out the bath, fit a shower and tile the floor', 'Bathroom renovation'],
  ['en', 'Replace the toilet', 'Replacement of toilet'],
  ['en', 'Replace the sink and the tap, fix a leak and install a dishwasher', 'Plumbing'],
  ['fr', 'changer le chauffe-eau', 'Remplacement de chauffe-eau électrique'],
  ['fr', 'poser 4 spots dans la cuisine, ajouter 6 prises et changer le tableau électrique', 'Électricité'],
] as const)('titles a quote as a tradesperson would (%s): %s', async (locale, text, title) => {
  expect((await draftOf(text, { locale })).title).toBe(title);
});

test('a shower stays beside other fittings, and gives way only to its own parts', async () => {
  expect(await workOn('fit a shower, a toilet and a basin', en)).toHaveLength(3);
  expect((await workOn('poser une douche : receveur, paroi et colonne de douche')).join()).not.toContain(
    'shower 1',
  );
});

test('a room that was not measured has the usual size of its kind', async () => {
  expect(await workOn('tile the bathroom floor', en)).toEqual(['tiling-floor 5 m²']);
  expect(await workOn('lay laminate in three bedrooms', en)).toEqual(['flooring-laminate 36 m²']);
  expect(await workOn('carreler le sol du séjour')).toEqual(['tiling-floor 25 m²']);
});

test('an aside does not repeat the name', async () => {
  expect((await draftOf('put up three shelves', en)).lines[0]?.description).not.toContain('(');
  expect((await draftOf('lay 10 m2 of oak flooring', en)).lines[0]?.description).toMatch(/\(oak\)$/);
});

test.each([
  ['en', 'Full bathroom renovation, 6 square metres', ['plumbing-bathroom 6 m²']],
  ['en', 'Replace three windows with double glazing', ['joinery-window 3 each']],
  ['en', 'Paint a 16 m2 bedroom', ['painting-walls 40 m²']],
  ['en', 'Tile the bathroom walls and floor', ['tiling-wall 15 m²', 'tiling-floor 5 m²']],
  ['en', 'replace the sink tile the floor 6 m2', ['plumbing-sink 1 each', 'tiling-floor 6 m²']],
  ['en', 'Redo the kitchen and the bathroom', ['joinery-kitchenrenovation 10 m²', 'plumbing-bathroom 5 m²']],
  [
    'en',
    'In the bathroom, swap the sink and paint the ceiling',
    ['plumbing-basin 1 each', 'painting-ceiling 5 m²'],
  ],
  ['fr', 'Peinture séjour 25 m² murs et plafond', ['painting-walls 50 m²', 'painting-ceiling 25 m²']],
  ['en', 'add two radiators, paint the bedroom', ['heating-radiator 2 each', 'painting-walls 35 m²']],
  ['fr', 'peindre le plafond, changer le tableau', ['painting-ceiling 15 m²', 'electrical-consumerunit 1 u']],
  ['fr', 'Aménager les combles 35 m²', ['plastering-loftconversion 35 m²']],
  ['fr', 'peinture murs 20 ㎡\rcarrelage 8 ㎡', ['painting-walls 20 m²', 'tiling-floor 8 m²']],
] as const)('reads a plain request (%s): %s', async (locale, text, work) => {
  expect(await workOn(text, { locale })).toEqual(work);
});

test.each([
  ['en', 'Quote for John Smith, replace the kitchen tap', 'John Smith'],
  ['fr', 'Devis pour Pierre Martin : changer le robinet', 'Pierre Martin'],
] as const)('a client named without a title is no line (%s): %s', async (locale, text, name) => {
  expect((await draftOf(text, { locale })).client).toEqual({ id: null, name });
  expect(await workOn(text, { locale })).toHaveLength(1);
});

const REQUESTS = [
  ['electrical-rewiring', 'refaire l’électricité', 'rewire the house'],
  ['plumbing-shower', 'poser une douche', 'fit a shower'],
  ['plumbing-toilet', 'remplacer le WC', 'replace the toilet'],
  ['heating-gasboiler', 'changer la chaudière', 'replace the boiler'],
  ['painting-ceiling', 'peindre le plafond', 'paint the ceiling'],
  ['joinery-window', 'remplacer trois fenêtres', 'replace three windows'],
  ['roofing-guttercleaning', 'nettoyer les gouttières', 'clean the gutters'],
  ['insulation-blownloft', 'isoler les combles', 'insulate the loft'],
  ['landscaping-mowing', 'tondre la pelouse', 'mow the lawn'],
  ['landscaping-hedgetrimming', 'tailler les haies', 'trim the hedge'],
  ['flooring-skirting', 'poser des plinthes', 'fit skirting boards'],
];

test('a plain request keeps its work in any list, with or without punctuation', async () => {
  const lists = fc.shuffledSubarray(REQUESTS, { minLength: 1, maxLength: 3 });
  const links = fc.constantFrom([', ', ', '], [' et ', ' and '], [' ', ' ']);
  const keysOf = async (text, locale) => (await workOn(text, { locale })).map((line) => line.split(' ')[0]);
  await fc.assert(
    fc.asyncProperty(lists, links, async (list, [inFrench, inEnglish]) => {
      const keys = list.map(([key]) => key);
      expect(await keysOf(list.map((request) => request[1]).join(inFrench), 'fr')).toEqual(keys);
      expect(await keysOf(list.map((request) => request[2]).join(inEnglish), 'en')).toEqual(keys);
    }),
    { seed: 20270107, numRuns: 150 },
  );
});
