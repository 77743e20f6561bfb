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

test.each([
  ['en', 'Full bathroom renovation, 6 square metres', ['plumbing-bathroom 6 m²']],
  ['en', 'Replace three windows with double glazing', ['joinery-window 3 each']],
  ['en', 'Paint a 16 m2 bedroom', ['painting-walls 40 m²']],
  ['en', 'Tile the bathroom walls and floor', ['tiling-wall 15 m²', 'tiling-floor 5 m²']],
  ['en', 'replace the sink tile the floor 6 m2', ['plumbing-sink 1 each', 'tiling-floor 6 m²']],
  ['fr', 'Aménager les combles 35 m²', ['plastering-loftconversion 35 m²']],
  ['fr', 'peinture murs 20 ㎡\rcarrelage 8 ㎡', ['painting-walls 20 m²', 'tiling-floor 8 m²']],
] as const)('reads a plain request (%s): %s', (locale, text, work) => {
  expect(workOn(text, { locale })).toEqual(work);
});
