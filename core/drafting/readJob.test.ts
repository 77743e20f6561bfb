import { describe, expect, test } from 'vitest';
import { numbersIn } from './readJob';
import { draftOf, workOn } from './testing';
import { understand } from './understand';

const reads = (rows, locale = 'fr') =>
  test.each(rows)('%s', async (text, ...work) => expect(await workOn(text, { locale })).toEqual(work));

describe('speech', () => {
  reads([
    ['euh faut tondre quatre-vingt-quinze mètres carrés', 'landscaping-mowing 95 m²'],
    ['une cloison de trois mètres vingt deux mètres cinquante de haut', 'plastering-partition 8 m²'],
    ['le plafond cinq mètres sur trois mètres cinquante deux couches', 'painting-ceiling 17.5 m²'],
    ['du stratifié vingt mètres carrés non pardon vingt-deux', 'flooring-laminate 22 m²'],
    ['on pose quatre prises ah non cinq j’oubliais le couloir', 'electrical-socket 5 u'],
    ['trois fenêtres en bois non en alu', 'joinery-aluminiumwindow 3 u'],
    ['on repeint les murs 40 mètres carrés pas le plafond', 'painting-walls 40 m²'],
    ['je change le lavabo la baignoire on n’y touche pas', 'plumbing-basin 1 u'],
    ['un portillon et un portail non finalement laisse tomber le portail', 'landscaping-sidegate 1 u'],
    ['douze mètres de câble la tranchée c’est le maçon', 'electrical-cable 12 ml'],
    ['un mur en par pain de dix mètres sur deux', 'masonry-blockwall 20 m²'],
    ['le tableau est dans le garage on rajoute deux spots le client est pressé', 'electrical-spotlight 2 u'],
  ]);
  reads(
    [
      ['paint the sealing it’s four point five by four sorry by three', 'painting-ceiling 13.5 m²'],
      ['two new taps but we’re not doing the bath', 'plumbing-tap 2 each'],
      ['take the old carpet up twenty square metres', 'flooring-carpet-removal 20 m²'],
      ['fifteen metres of cable the farmer’s digging the trench', 'electrical-cable 15 m'],
    ],
    'en',
  );
});

describe('typing', () => {
  reads([
    ['carelage sdb 4x3,5', 'tiling-floor 14 m²'],
    ['cloison 4m x 2m50', 'plastering-partition 10 m²'],
    [
      '- 3 PC\n- 2 VR\n- evac gravats',
      'electrical-socket 3 u',
      'joinery-rollershutter 2 u',
      'site-waste 1 forfait',
    ],
    ['wc : chgt mecanisme', 'plumbing-flush 1 u'],
    [
      'Bonjour, nous souhaiterions faire remplacer la moquette (12 m²) par du stratifié. Merci, M. Garnier 06 12 34 56 78',
      'flooring-carpet-removal 12 m²',
      'flooring-laminate 12 m²',
    ],
  ]);

  test('reads the other language, and writes the quote in its own', async () => {
    expect((await draftOf('repaint the walls in the bedroom, 20 m²')).lines[0].description).toMatch(
      /^Peinture des murs.*chambre$/,
    );
  });
});

describe('measures', () => {
  reads([
    ['chambre 4x3 h 2,5 avec une porte et une fenêtre, peinture des murs', 'painting-walls 31.8 m²'],
    ['gazon en rouleau 12 x 9 m moins la terrasse 4 x 3', 'landscaping-turf 96 m²'],
    ['parquet entrée 6 m2 + couloir 7 m2 = 13 m2', 'flooring-floating 13 m²'],
    ['démoussage deux pans de 12 m sur 5', 'roofing-demossing 120 m²'],
    ['béton 0,9 x 0,3 x 0,2 m à 200 € le m3', 'masonry-concrete 0.054 m³ at 200'],
    ['chauffe-eau 200 L', 'plumbing-waterheater 1 u'],
    ['monter une armoire trois portes', 'handyman-wardrobe 1 u'],
    [
      'bureau 4 sur 3 on arrache la moquette on met du stratifié et des plinthes',
      'flooring-carpet-removal 12 m²',
      'flooring-laminate 12 m²',
      'flooring-skirting 14 ml',
    ],
    [
      'plafond de la chambre à peindre 4 sur 3, pareil dans le bureau 3 sur 3',
      'painting-ceiling 12 m²',
      'painting-ceiling 9 m²',
    ],
    ['quatre chambres, trois prises par chambre', 'electrical-socket 12 u'],
  ]);
  reads([['laminate, room is ten foot by ten foot', 'flooring-laminate 9.29 m²']], 'en');
});

describe('what is to be done', () => {
  reads([
    ['repeindre trois portes et deux radiateurs', 'painting-doors 3 u', 'painting-radiators 2 u'],
    ['poncer et lasurer six volets', 'painting-shutters 6 u'],
    ['le cumulus est percé faut le changer', 'plumbing-waterheater 1 u'],
    ['remplacer la baignoire par un receveur', 'plumbing-bath-removal 1 u', 'plumbing-showertray 1 u'],
    ['volet roulant bloqué', 'joinery-shutterrepair 1 u'],
    ['le WC fuit, changer le mécanisme', 'plumbing-flush 1 u'],
    ['cloison 10 m2 en BA13 sur rails avec la laine, bandes comprises', 'plastering-partition 10 m²'],
    ['rénovation salle de bain : receveur, meuble vasque', 'plumbing-showertray 1 u', 'plumbing-vanity 1 u'],
  ]);

  test.each([
    ['poser un mitigeur', ['labour', 'supply']],
    ['poser un mitigeur fourni par le client', ['labour']],
    ['poser son mitigeur', ['labour']],
    ['un mitigeur, fourniture seule', ['supply']],
  ])('who supplies: %s', async (text, types) =>
    expect((await draftOf(text)).lines.map(({ type }) => type)).toEqual(types),
  );
});

describe('stated prices', () => {
  reads([
    ['carrelage 20 m2 à 45 € du mètre', 'tiling-floor 20 m² at 45'],
    ['carrelage 20 m2 900 €', 'tiling-floor 1 forfait at 900'],
    ['tableau électrique 1 320 € TTC, TVA 10', 'electrical-consumerunit 1 u at 1200'],
    ['débouchage une heure et demie à 58 de l’heure', 'plumbing-unblocking 1.5 h at 58'],
    ['chauffe-eau 480 €, pose 260 €', 'plumbing-waterheater 1 u at 480', 'plumbing-waterheater 1 u at 260'],
    ['ponçage + vitrification 40 m2 à 36 €', 'flooring-sanding 40 m² at 36'],
    ['6 paires de volets à peindre, 85 € le battant', 'painting-shutters 12 u at 85'],
    ['poser 2 étagères et un miroir, 3 h à 40 €', 'site-labour 3 h at 40'],
    ['terrasse bois 20 m2, budget du client 3000 €', 'landscaping-decking 20 m²'],
  ]);
  reads(
    [
      ['fence 20m at twelve fifty a metre', 'landscaping-rigidfence 20 m at 12.5'],
      ['three windows at six fifty each', 'joinery-window 3 each at 650'],
      ['half a day assembling a wardrobe, my day rate’s 260', 'handyman-wardrobe 0.5 day at 260'],
    ],
    'en',
  );

  test('a VAT rate is for the job, or for the task that it was said with', async () => {
    const ratesOf = async (text) => (await draftOf(text)).lines.map(({ vatRate }) => vatRate);
    expect(await ratesOf('ramonage, déplacement, TVA à dix')).toEqual([10, 10]);
    expect(await ratesOf('ramonage TVA 5,5. Déplacement TVA 10.')).toEqual([5.5, 10]);
    expect(await ratesOf('ramonage, pas de TVA')).toEqual([0]);
  });
});

describe('nothing vanishes', () => {
  reads([
    ['euh faut restaurer un cadran solaire', '?Restaurer un cadran solaire 1 forfait'],
    ['fabriquer quatre tonneaux', '?Fabriquer tonneaux 4 u'],
    ['deux prises + tatamis 40 m2', 'electrical-socket 2 u', '?Tatamis 40 m²'],
  ]);

  test.each([
    '',
    'allô oui je suis dans le camion laisse la porte ouverte bisous',
    'comment je change le logo sur mes devis ?',
    'reminder: van insurance 640 due on the 15th',
  ])('a text that is no job gives no line: %s', async (text) =>
    expect(await draftOf(text)).toMatchObject({ lines: [], questions: [] }),
  );
});

describe('who and where', () => {
  const clients = [
    { id: 'a', name: 'Sophie Lefèvre', company: '' },
    { id: 'b', name: 'Paul Martin', company: '' },
    { id: 'c', name: 'Anne Martin', company: '' },
  ];

  test('finds the client, the address and the deposit, and orders nothing from them', async () => {
    const text = 'chez madame lefevre 12 rue des Tuiles à Nantes, deux prises, acompte de 30 %';
    expect(await draftOf(text, { clients })).toMatchObject({
      client: { id: 'a' },
      siteAddress: '12 rue des Tuiles à Nantes',
      depositPercent: 30,
    });
    expect(await workOn(text)).toEqual(['electrical-socket 2 u']);
  });

  test('does not choose between two clients of one name', async () => {
    expect((await draftOf('M. Martin : deux prises', { clients })).client).toEqual({
      id: null,
      name: 'M. Martin',
    });
    expect((await draftOf('deux prises pour Paul Martin', { clients })).client.id).toBe('b');
  });
});

test('says what it has understood so far', () => {
  expect(understand('cuisine : peindre le plafond 4 x 3 et un ramonage', 'fr')).toMatchObject([
    { label: 'Peinture du plafond', place: 'cuisine', measure: '12 m²' },
    { label: 'Ramonage de conduit', measure: '' },
  ]);
});

test('lists the numbers that were said, in digits or words', () => {
  expect(numbersIn('mille deux cent soixante et onze euros, 2m50', 'fr')).toEqual(
    expect.arrayContaining([1271, 2.5]),
  );
});
