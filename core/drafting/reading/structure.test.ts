import { describe, expect, test } from 'vitest';
import { draftOf, workOn } from '../testing';

const kindsOf = async (text: string, locale: Locale) =>
  (await workOn(text, { locale })).map((line) => line.replace(/ [\d.]+ \S+$/, ''));

const reads = (rows: [Locale, string, string[]][]) =>
  test.each(rows)('%s: %s', async (locale, text, kinds) =>
    expect(await kindsOf(text, locale)).toEqual(kinds),
  );

describe('what is only named makes no line', () => {
  reads([
    ['fr', 'y a une baignoire un lavabo et un wc on change juste le lavabo', ['plumbing-basin']],
    ['fr', 'ils ont fait changer les fenêtres l’an dernier faut repeindre le portail', ['painting-gate']],
    ['fr', 'ils se chauffent avec un poêle je rajoute quatre prises', ['electrical-socket']],
    ['fr', 'je change la serrure la porte ferme bien', ['handyman-lock']],
    ['fr', 'volet roulant : moteur à remplacer', ['joinery-shuttermotor']],
    ['fr', 'murs en briques 30 m² : enduit plâtre', ['plastering-plaster']],
    ['en', 'he mentioned a pergola but just mow the lawn 200 m²', ['landscaping-mowing']],
    ['en', 'the toilet keeps running so a new fill valve', ['plumbing-flush']],
  ]);
});

describe('what is ruled out, and what only seems so', () => {
  reads([
    ['fr', 'six prises l’interphone c’est au syndic on n’y touche pas', ['electrical-socket']],
    ['fr', 'démoussage 80 m² et n’oublie pas l’échafaudage', ['roofing-demossing', 'site-scaffold']],
    ['fr', 'je lui fabrique une étagère', ['joinery-shelving']],
    ['fr', 'il reste à poser les plinthes 20 ml', ['flooring-skirting']],
    ['en', 'skim the ceiling 12 m², her husband will do the painting', ['plastering-ceilingskim']],
    ['en', 'bleed the radiators she asked about a new boiler but it doesn’t need one', ['heating-bleeding']],
  ]);
});

describe('work that stays beside its neighbour', () => {
  reads([
    [
      'fr',
      'il manque des prises j’en rajoute cinq et un variateur',
      ['electrical-socket', 'electrical-dimmer'],
    ],
    [
      'fr',
      'on arrache le lino 20 m² on met de la moquette',
      ['flooring-vinylsheet-removal', 'flooring-carpet'],
    ],
    ['fr', 'il a acheté la porte je la pose et je fournis la serrure', ['joinery-door', 'handyman-lock']],
    [
      'fr',
      'un mur en papier peint 9 m² les trois autres en blanc velours',
      ['painting-wallpaper', 'painting-walls'],
    ],
    ['en', 'patio 40 sqm jet wash it and repoint', ['landscaping-terracecleaning', 'masonry-repointing']],
    ['en', 'The lock has packed up. Fit a new lock, 3 keys', ['handyman-lock']],
  ]);
});

describe('what only introduces the work', () => {
  reads([
    ['fr', 'pour faire un dressing je monte une cloison 9 m²', ['plastering-partition']],
    ['fr', 'je tire une ligne pour le congélateur c’est à huit mètres du tableau', ['electrical-circuit']],
  ]);
});

describe('a verb used as another word', () => {
  reads([
    ['fr', 'poser un projecteur à détection', ['electrical-outdoorlight']],
    ['fr', 'lessivage 40 m² avant relocation', ['painting-washing']],
    ['en', 'plane the connecting door', ['joinery-doortrimming']],
    ['en', 'kitchen tap beyond repair, swap for a pull-out type', ['plumbing-tap']],
  ]);
});

describe('what is left unsaid', () => {
  reads([
    [
      'fr',
      'murs 45 m² et plafond 18 m² en blanc, 3 portes, 2 radiateurs',
      ['painting-walls', 'painting-ceiling', 'painting-doors', 'painting-radiators'],
    ],
    ['fr', 'ravalement 60 m² + 8 volets', ['masonry-facaderenovation', 'painting-shutters']],
    [
      'fr',
      'y a de la moquette dans les deux chambres on l’enlève et on met du stratifié 24 m²',
      ['flooring-carpet-removal', 'flooring-laminate'],
    ],
    [
      'fr',
      'je dépose la chaudière et je mets une gaz murale 25 kW',
      ['heating-gasboiler-removal', 'heating-gasboiler'],
    ],
    ['fr', 'entrée 5 m² : primaire et carrelage', ['tiling-floorprimer', 'tiling-floor']],
    [
      'fr',
      'repeindre les murs et le plafond du salon 5 m sur 4 et les murs de la chambre',
      ['painting-walls', 'painting-ceiling', 'painting-walls'],
    ],
    [
      'en',
      'stain block on the ceiling 15 m² then two coats of white',
      ['painting-primer', 'painting-ceiling'],
    ],
    ['en', 'stud wall 3 x 2.4, skim both sides', ['plastering-partition', 'plastering-skim']],
    ['en', 'the circulating pump is dead so a new one', ['heating-circulator']],
  ]);
});

describe('work that the price book lacks', () => {
  reads([
    ['fr', 'poser deux prises un gnomon lumineux', ['electrical-socket', '?Gnomon lumineux']],
    ['fr', 'virer le vieux pétrin', ['?Déposer le vieux pétrin']],
    ['fr', 'on calfate la barque', ['?Calfater la barque']],
    ['en', 'the old mangle has to come out', ['?Remove mangle']],
    [
      'en',
      'regild the weathercock and inlay a brass compass rose in the narthex',
      ['?Regild the weathercock', '?Inlay a brass compass rose in the narthex'],
    ],
  ]);
});

test.each([
  ['pas en bon état', true],
  ['not great', true],
  ['pas de fissures', false],
])('a wall in a photo that is "%s" needs preparing: %s', async (answer, needsPreparing) => {
  const [text, photos] = ['peindre les murs 30 m²', [{ key: 'photo', text: '' }]];
  const answers = (await draftOf(text, { photos })).questions.map(({ id, text: question }) => ({
    questionId: id,
    question,
    answer,
  }));
  expect(await workOn(text, { photos, answers })).toHaveLength(needsPreparing ? 2 : 1);
});
