import { describe, expect, test } from 'vitest';
import { workOn } from '../testing';
import { tokenize } from '../language/tokens';
import { recognise } from './recognise';

const ideasIn = (text, language) =>
  recognise(tokenize(text, language), text, language).flatMap(({ ideas }) => ideas);

describe('a word takes its sense from the trade being spoken of', () => {
  test.each([
    ['fr', 'changer 10 tuiles et poser 2 chatières', 'roofing-roofvent 2 u'],
    ['fr', 'changer la serrure et poser 2 chatières', 'handyman-catflap 2 u'],
    ['fr', 'changer le mitigeur et poser un bac 120x80', 'plumbing-showertray 1 u'],
    ['fr', 'poser 4 prises et 6 ml de moulure', 'electrical-trunking 6 ml'],
    ['fr', 'poser une rosace et 6 ml de moulure', 'plastering-cornice 6 ml'],
    ['fr', 'tailler 20 m de haie et planter 3 chênes', 'landscaping-trees 3 u'],
    ['en', 'regrout 8 m2 and fit 5 m of edging', 'tiling-trim 5 m'],
    ['en', 'turf 80 m2 and fit 5 m of edging', 'landscaping-edging 5 m'],
  ])('%s: %s', async (locale, text, work) => expect(await workOn(text, { locale })).toContain(work));
});

describe('a term split into other words is heard', () => {
  test.each([
    ['fr', 'refaire le chêne eau et le faîtage', 'gutter'],
    ['fr', 'poser de la faille anse', 'tile'],
    ['fr', 'un strate y fier gris', 'laminate'],
    ['fr', 'changer la vé aime c’est et deux prises', 'ventilation'],
    ['fr', 'trente mètres de poly styrène', 'foamBoard'],
    ['fr', 'le des caisses ment de la cour', 'dig'],
    ['fr', 'peindre après avoir fait des tapisser', 'remove'],
    ['en', 'a boiler and a new flew liner', 'flueLiner'],
  ])('%s: %s', (language, text, idea) => expect(ideasIn(text, language)).toContain(idea));

  test('without the words on either side', () => {
    expect(ideasIn('un lait sivage à 4 euros', 'fr')).toEqual(
      expect.arrayContaining(['indefinite', 'wash', 'at']),
    );
  });
});

test.each([
  ['fr', 'un piano de cuisson', 'cabinet'],
  ['fr', 'des pièges à collier', 'utilityRoom'],
  ['fr', 'je descends tout à la cave', 'wastePipe'],
  ['fr', 'du carrelage sur un mètre au mur', 'named'],
  ['fr', 'le robinet fuit et elle veut un évier', 'washingMachine'],
  ['fr', 'tailler la haie avec Boris', 'stoneFeature'],
  ['fr', 'la fenêtre que son fils a cassée', 'cabinet'],
  ['en', 'two sockets, they have got power', 'circuit'],
  ['fr', 'la colle est dans mes prix', 'commission'],
  ['fr', 'le chêne a le jet d’eau pourri', 'lop'],
  ['fr', 'le tapissier viendra', 'wallpaper'],
  ['en', 'screw new boards to the joists', 'showerScreen'],
  ['en', 'the trough needs bedding', 'skirting'],
])('ordinary words are left as they are in %s: %s', (language, text, idea) => {
  expect(ideasIn(text, language)).not.toContain(idea);
});
