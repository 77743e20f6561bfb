import { describe, expect, test } from 'vitest';
import { tokenize } from '../language/tokens';
import { draftOf } from '../testing';

const workLines = async (text, locale = 'fr') =>
  (await draftOf(text, { locale })).lines.filter(({ id }) => id.endsWith('-work'));

/** Each row is a description, then the quantity of each of its tasks. None may be a guess. */
const measures = (rows, locale = 'fr') =>
  test.each(rows)('%s', async (text, ...quantities) =>
    expect((await workLines(text, locale)).map(({ qty, assumption }) => assumption || qty / 1000)).toEqual(
      quantities,
    ),
  );

describe('numbers and their units', () => {
  measures([
    ['parquet flottant six mètres sur quatre vingt', 25.2],
    ['repeindre une demi-douzaine de portes', 6],
    ['tonte de 8 ares', 800],
    ['1/2h de main d’œuvre à 60 €/h', 0.5],
    ['terrain 40 x 25 : grillage 1m50 tout le tour', 130],
    ['gouttière zinc onze mètres devant et neuf derrière', 20],
    ['moquette un peu moins de vingt mètres carrés', 20],
    ['moquette quatre mètres zéro cinq sur deux', 8.1],
    ['ragréage sur 12 m² et du stratifié sur vingt', 12, 20],
    ['faïence sur 3 murs de 80 sur 2 m de haut', 4.8],
    ['allée de 10 m sur 2 en pavés de 10 par 10', 20],
    ['gouttière zinc 2 x 9 m', 18],
    ['poser porte 204x73 x4', 4],
    ['peinture plafond salon 20 m2 chambre 11 cuisine 8', 39],
    ['je pose quarante mètres de carrelage', 40],
  ]);
  measures(
    [
      [`carpet 10'6" x 10'`, 9.75],
      ['laminate 3000 x 4200', 12.6],
      [
        'the long wall is in a right old state after all these years so it needs a skim five metres by two point four',
        12,
      ],
      [
        'lay laminate five metres by two they have had the place a good few years now and never got round to it hang on it’s six metres not five',
        12,
      ],
      ['tile the walls eighteen square metres and the floor four and a half', 18, 4.5],
    ],
    'en',
  );
  test.each(['run 25mm MDPE to the barn', 'sleeper edging 250x125 along the patio'])(
    '%s has a product size and no length',
    async (text) => expect((await draftOf(text, { locale: 'en' })).questions).toHaveLength(1),
  );
});

describe('corrections', () => {
  measures([
    ['peinture murs 28 m² et plafond 11 m², non les murs c’est 33', 33, 11],
    ['carrelage sol c’est pas 15 m² c’est 19', 19],
    ['carrelage sol 19 m² et non 15 m²', 19],
    ['moquette 17,6 m² on arrondit à 18', 18],
    ['moquette 17 m² mets 18', 18],
    ['poser 6 à 8 spots', 8],
    ['repeindre 5 ou 6 portes', 6],
    ['poser un spot non trois', 3],
    ['moquette, sur le plan c’est 20 m² mais en vrai 23 m²', 23],
    ['peinture des murs 36 m² et le plafond disons 14 m²', 36, 14],
  ]);
});

describe('a measure counts once', () => {
  measures([
    ['poser 7 prises dont 3 dans la cuisine', 7],
    ['deux détecteurs de fumée un en bas un en haut', 2],
    ['moquette 16 m², oui 16 m²', 16],
    ['changer 2 des 7 fenêtres', 2],
    ['il y a déjà 3 prises on en rajoute 4', 4],
    ['remplacer 5 convecteurs par 3 radiateurs à inertie', 3],
    ['tranchée 11 ml, drain + gravier 11 ml', 11],
    ['gouttière zinc 21 m : 12 m devant, 9 m derrière', 21],
    ['stratifié salon 20 m², chambre 12 m², bureau 8 m²', 40],
    ['4 prises dans le salon, 2 dans la chambre, 2 dans la cuisine', 8],
  ]);
  measures(
    [
      ['there are nine windows but only paint four of them', 4],
      ['replace the radiators there’s six of them no seven there’s one in the hall', 7],
    ],
    'en',
  );
});

describe('figures that are not the job’s', () => {
  measures([
    ['peinture murs 30 m², devis valable 15 jours', 30],
    ['ragréage 18 m² séchage 48 h', 18],
    ['dans 10 jours on repeint le plafond 16 m²', 16],
    ['stratifié 18 m², la cliente a acheté 20 m²', 18],
    ['gouttière pvc 15 m en barres de 4 m', 15],
    ['poser 3 prises, 12345678900012 prises', 3],
  ]);
  test.each([
    'maison de 110 m², carreler le sol de la salle de bain',
    'terrain de 900 m² ils veulent une terrasse en bois',
  ])('%s asks for the area', async (text) => expect((await draftOf(text)).questions).toHaveLength(1));
  test('a run of digits is one word, however long', () => {
    expect(tokenize('7'.repeat(20_000), 'fr')).toMatchObject([{ value: null }]);
  });
});

describe('a measure said for one of several', () => {
  measures([
    ['gouttière zinc 10 m devant et pareil derrière', 20],
    ['peindre les murs du couloir, 6 m de long, 2,5 de haut, des deux côtés', 30],
    ['mur en parpaings deux de cinq mètres et un de trois sur deux mètres de haut', 26],
    ['poser des spots, 2 rangées de 5', 10],
    ['tailler la haie deux côtés de 18 m et un de 11', 47],
    ['peindre les deux murs qui font 10 m chacun sur 2,40 m', 48],
    ['main d’œuvre 4j x 2 gars à 240 €/j', 8],
    ['un radiateur dans le bureau et deux dans le salon', 3],
    ['changer la fenêtre du bureau et celle du salon', 2],
    ['une applique de chaque côté du miroir', 2],
    ['un détecteur de fumée dans le bureau, le salon et le couloir', 3],
    ['changer le mitigeur dans les 2 salles de bain', 2],
    ['tonte 2 passages par mois pendant 6 mois à 80 € le passage', 12],
    ['changer 4 fenêtres et mettre un volet roulant sur chacune', 4, 4],
  ]);
  measures(
    [
      ['fit three sockets in each of the four bedrooms', 12],
      ['new guttering, 3 runs of 7m', 21],
    ],
    'en',
  );
});

describe('a measure shared by tasks', () => {
  measures([
    ['La chambre fait 11 m², le salon 26 m². Moquette dans la chambre et stratifié dans le salon', 11, 26],
    ['Moquette dans la chambre et stratifié dans le salon. La chambre fait 11 m² et le salon 26 m²', 11, 26],
    ['peinture murs 30 m² et plafond 10 m², sous-couche partout', 30, 10, 40],
    ['stratifié 30 m² avec ragréage sur la moitié', 30, 15],
    ['on change les gouttières et les planches de rive, 18 m', 18, 18],
    ['Hauteur sous plafond 2,60. Peinture murs chambre 4x3. Papier peint salon 5x5', 36.4, 52],
  ]);
  test('one wall of a room is a quarter of them, and is flagged', async () => {
    expect(await workLines('salon 5x3 h 2,5 papier peint sur un seul mur')).toMatchObject([
      { qty: 10_000, assumption: expect.stringContaining('longueur moyenne') },
    ]);
  });
});

test.each([
  ['poser du stratifié', '14 + 8', 22],
  ['poser du stratifié', '24 en 8 mm', 24],
  ['poser une clôture', '35 en 1,80 de haut', 35],
  ['terrasse en bois de 6 m de long', '4', 24],
  ['terrasse en bois de 6 m de long', '21', 21],
  ['poser des prises', 'neuf', 9],
  ['poser des prises', 'deux par chambre, 4 chambres', 8],
  ['peindre les murs de la chambre 4x3', '2,60 sur les 4 murs', 36.4],
  ['peindre les murs de la chambre 4x3', '2600', 36.4],
])('« %s », answered with « %s »', async (text, answer, quantity) => {
  const [{ id: questionId, text: question }] = (await draftOf(text)).questions;
  const { lines } = await draftOf(text, { answers: [{ questionId, question, answer }] });
  expect(lines.find(({ id }) => id.endsWith('-work'))).toMatchObject({
    qty: Math.round(quantity * 1000),
    assumption: '',
  });
});

describe('a space after a decimal comma', () => {
  measures([
    ['carrelage 10, 5 m2', 10.5],
    ['poser des plinthes sur 8, 50 m', 8.5],
    ['moquette chambre 2, 9 m2', 9],
    ['carrelage 60 x 60, 5 m2', 5],
    ['mur en agglos de 20, 8 m2', 8],
    ['gouttière zinc 25, 8 m', 8],
  ]);
  measures([['tile the floor 10, 5 m2', 10.5]], 'en');
});

describe('a unit said once for a list of steps or of faces', () => {
  measures([
    ['lessivage 60 m2, enduit 20', 60, 20],
    ['ravalement façade nord 45 sud 45 est 30 m2', 120],
    ['ravalement façade est 30 m2, ouest 35, nord 45', 110],
  ]);
  measures(
    [
      ['wash down 60 m2, skim 20', 60, 20],
      ['render north wall 45 south 45 east 30 m2', 120],
    ],
    'en',
  );
});

describe('making something smaller or larger', () => {
  measures([
    ['haie 40 m à rabattre de 3 m à 2 m', 40],
    ['haie 25 m à rabattre de 3 m', 25],
    ['tailler la haie de 40 m à 2 m', 40],
    ['taille de 30 m de haie', 30],
    ['agrandir la terrasse de 20 m² de 8 m²', 8],
    ['agrandir la terrasse de 20 m² à 28 m²', 8],
    ['prolonger la clôture de 30 m de 12 m', 12],
  ]);
  measures(
    [
      ['40 m hedge to cut back from 3 m to 2 m', 40],
      ['extend the 20 m2 patio by 8 m2', 8],
      ['extend the patio from 20 m2 to 28 m2', 8],
    ],
    'en',
  );
});
