import { expect, test } from 'vitest';
import { draftOf, workOn } from './testing';

const en = { locale: 'en' } as const;

test.each([
  ['en', 'Bathroom: take out the bath, fit a shower and tile the floor', 'Bathroom renovation'],
  ['en', 'Replace the toilet', 'Replacement of toilet'],
  ['en', 'Replace the sink and the tap, fix a leak and install a dishwasher', 'Plumbing'],
  ['fr', 'changer le chauffe-eau', 'Remplacement de chauffe-eau électrique'],
  ['fr', 'poser 4 spots dans la cuisine, ajouter 6 prises et changer le tableau électrique', 'Électricité'],
] as const)('titles a quote as a tradesperson would (%s): %s', (locale, text, title) => {
  expect(draftOf(text, { locale }).title).toBe(title);
});

test('a shower stays beside other fittings, and gives way only to its own parts', () => {
  expect(workOn('fit a shower, a toilet and a basin', en)).toHaveLength(3);
  expect(workOn('poser une douche : receveur, paroi et colonne de douche').join()).not.toContain('shower 1');
});

test('a room that was not measured has the usual size of its kind', () => {
  expect(workOn('tile the bathroom floor', en)).toEqual(['tiling-floor 5 m²']);
  expect(workOn('carreler le sol du séjour')).toEqual(['tiling-floor 25 m²']);
});

test('an aside does not repeat the name', () => {
  expect(draftOf('put up three shelves', en).lines[0]?.description).not.toContain('(');
  expect(draftOf('lay 10 m2 of oak flooring', en).lines[0]?.description).toMatch(/\(oak\)$/);
});
