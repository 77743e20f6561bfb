import { describe, expect, test } from 'vitest';
import type { Locale } from '../../text/locale';
import { draftOf, workOn } from '../testing';

const reads = (rows: [Locale, string, string[]][]) =>
  test.each(rows)('%s: %s', async (locale, text, work) =>
    expect((await workOn(text, { locale })).sort()).toEqual(work),
  );

describe('what the client paid for materials is not the laying price', () => {
  reads([
    ['fr', 'pose de carrelage 20 m², le client fournit le carrelage à 35 € le m²', ['tiling-floor 20 m²']],
    ['fr', 'pose de carrelage 20 m² elle a acheté son carrelage à 35 euros le m²', ['tiling-floor 20 m²']],
    ['fr', 'carrelage 20 m² fourni par le client, il l’a payé 25 € le m²', ['tiling-floor 20 m²']],
    ['fr', 'carrelage à 35 € le m² acheté par le client, pose 20 m² à 45 €', ['tiling-floor 20 m² at 45']],
    ['fr', 'pose du carrelage acheté par le client à 35 € le m², 20 m²', ['tiling-floor 20 m² at 35']],
    ['fr', 'carrelage 20 m², le client fournit le carrelage, 35 € le m²', ['tiling-floor 20 m² at 35']],
    [
      'en',
      'lay 20 m² of tiles the client bought the tiles at 35 euros a square metre',
      ['tiling-floor 20 m²'],
    ],
    ['en', 'lay customer supplied tiles at 35 euros per m², 20 m²', ['tiling-floor 20 m² at 35']],
    ['en', '20 m² customer supplied tiles at 35 euros per m²', ['tiling-floor 20 m² at 35']],
  ]);

  test('the sum is quoted in the assumptions', async () => {
    const { assumptions } = await draftOf(
      'pose de carrelage 20 m², le client fournit le carrelage à 35 € le m²',
    );
    expect(JSON.stringify(assumptions)).toContain('35 €');
  });
});

describe('a price corrected in words', () => {
  reads([
    ['en', 'paint walls 40 m² at twelve euros, no, twelve fifty', ['painting-walls 40 m² at 12.5']],
    ['fr', 'peinture murs 40 m² à douze euros non douze cinquante', ['painting-walls 40 m² at 12.5']],
  ]);
});

describe('a participle after its thing asks for that action', () => {
  test.each<[Locale, string, string]>([
    ['en', 'gutters cleared, 20 metres', 'clear the gutters, 20 metres'],
    ['en', 'two radiators bled', 'bleed two radiators'],
    ['en', '3 doors painted', 'paint 3 doors'],
    ['fr', 'gouttières nettoyées 20 ml', 'nettoyer les gouttières 20 ml'],
    ['fr', 'haie taillée 20 m, cheminée ramonée', 'tailler la haie 20 m, ramoner la cheminée'],
    ['fr', 'gouttières déjà nettoyées, démoussage 80 m²', 'démoussage 80 m²'],
    ['en', 'gutters cleared last year, paint 3 doors', 'paint 3 doors'],
  ])('%s: %s', async (locale, text, order) => {
    expect(await workOn(order, { locale })).not.toEqual([]);
    expect(await workOn(text, { locale })).toEqual(await workOn(order, { locale }));
  });
});

describe('actions said after a list of surfaces are for them all', () => {
  const work = ['painting-ceiling 12 m²', 'painting-walls 40 m²', 'painting-washing 52 m²'];
  reads([
    ['fr', 'murs 40 m² plafond 12 m² : lessivage et peinture', work],
    ['en', 'walls 40 m², ceiling 12 m²: wash and paint', work],
    ['fr', 'murs 40 m², plafond 12 m² : lessivage', ['painting-washing 52 m²']],
    ['fr', 'murs 40 m², sol 12 m² : enduit, ragréage', ['plastering-skim 40 m²', 'tiling-levelling 12 m²']],
    [
      'fr',
      'murs 40 m², plafond 12 m² : lessivage et peinture à 20 € le m²',
      ['painting-ceiling 12 m² at 20', 'painting-walls 40 m² at 20'],
    ],
  ]);
});

describe('an area is asked for, and not taken from what is beside it', () => {
  test.each<[Locale, string, string]>([
    ['fr', 'un mur en papier peint 9 m², les trois autres en peinture', 'painting-wallpaper 9 m²'],
    ['fr', 'papier peint sur un mur 9 m², peindre les trois autres', 'painting-wallpaper 9 m²'],
    ['en', 'wallpaper one wall 9 m², paint the other three', 'painting-wallpaper 9 m²'],
    ['en', 'paint the facade 120 m² and the exterior trim', 'painting-facade 120 m²'],
    ['en', 'paint the house exterior 120 m² plus trim', 'painting-facade 120 m²'],
    ['fr', 'peinture façade 120 m² et les boiseries extérieures', 'painting-facade 120 m²'],
  ])('%s: %s', async (locale, text, measured) => {
    const work = await workOn(text, { locale });
    expect(work).toHaveLength(2);
    expect(work.filter((line) => line.endsWith(measured.replace(/^\S+/, '')))).toEqual([measured]);
    expect((await draftOf(text, { locale })).questions).toHaveLength(1);
  });
});

describe('a room at an all-in rate', () => {
  reads([
    ['en', 'bathroom renovation with a walk in shower, 3 by 2 metres', ['plumbing-bathroom 6 m²']],
    ['en', 'bathroom renovation 7 m² with a walk in shower 120 x 90', ['plumbing-bathroom 7 m²']],
    ['fr', 'rénovation de salle de bain avec douche à l’italienne, 6 m²', ['plumbing-bathroom 6 m²']],
    ['fr', 'rénovation salle de bain 6 m² avec douche et meuble vasque', ['plumbing-bathroom 6 m²']],
    ['en', 'bathroom renovation 6 m2, with a walk in shower', ['plumbing-bathroom 6 m²']],
    [
      'fr',
      'rénovation salle de bain 6000 € avec douche à l’italienne, 1500 €',
      ['plumbing-bathroom 1 forfait at 6000', 'tiling-wetroom 1 u at 1500'],
    ],
    [
      'fr',
      'rénovation salle de bain 6 m² avec douche à l’italienne en supplément, 1500 euros',
      ['plumbing-bathroom 6 m²', 'tiling-wetroom 1 u at 1500'],
    ],
    ['en', 'finish the basement, 50 m2', ['plastering-basementconversion 50 m²']],
    ['en', 'finish the basement floor with epoxy 50 m2', ['flooring-resin 50 m²']],
    ['fr', 'sous-sol à aménager 50 m²', ['plastering-basementconversion 50 m²']],
    ['fr', 'aménager le sous-sol, 50 m²', ['plastering-basementconversion 50 m²']],
  ]);
});

describe('a remark that something is on site', () => {
  test.each<[Locale, string, boolean]>([
    ['fr', 'pose de 4 spots, les fils sont déjà là', true],
    ['fr', 'pose carrelage 20 m², la colle est déjà là', true],
    ['en', 'lay 20 m² of laminate, the underlay is already on site', true],
    ['fr', 'pose de 4 spots, ils sont déjà là', false],
  ])('%s: %s', async (locale, text, isSupplied) => {
    expect((await draftOf(text, { locale })).lines.some(({ id }) => id.endsWith('-supply'))).toBe(isSupplied);
  });
});

describe('a noun that is also a verb starts new work before an article', () => {
  reads([
    [
      'en',
      'kitchen 12 m² paint the ceiling tile the floor',
      ['painting-ceiling 12 m²', 'tiling-floor 12 m²'],
    ],
    ['fr', 'je peins le plafond carrelle le sol 12 m²', ['painting-ceiling 12 m²', 'tiling-floor 12 m²']],
  ]);
});

test.each([
  ['fr', 'baignoire à émailler', '?Baignoire à émailler 1 forfait'],
  ['fr', 'portail à galvaniser', '?Portail à galvaniser 1 forfait'],
  ['en', 'bath to be enamelled', '?Bath to be enamelled 1 job'],
])('unknown work on a thing is not priced as a new one: %s, %s', async (locale, text, line) =>
  expect(await workOn(text, { locale })).toEqual([line]),
);

test.each([
  ['réglage de placard 2 x 3h à 38€/h', /6 h at 38$/],
  ['soufflage des allées 60 m²', /^landscaping-leafclearing/],
  ['soufflage 80 m² R7', /^insulation-blownloft 80/],
])('%s', async (text, line) => expect(await workOn(text)).toEqual([expect.stringMatching(line)]));
