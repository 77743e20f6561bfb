import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readerNetwork } from '../../../functions/src/adapters/readerNetwork';
import { blankSheet, blankTask } from '../jobSheet';
import { readByNetwork } from '../learned/readByNetwork';
import { priceJob } from '../priceJob';
import { readByRules } from '../reading/readByRules';
import { scanOf } from '../reading/scan';
import { draftOf, item, workOn } from '../testing';
import { extentOf } from './aspects';

const reads = (rows) =>
  test.each(rows)('%s: %s', async (locale, text, work) =>
    expect(await workOn(text, { locale })).toEqual(work),
  );

describe('what only tells the story makes no line', () => {
  reads([
    [
      'fr',
      'le chauffe-eau il marche bien on le laisse tranquille par contre dans la buanderie faut un adoucisseur et six mètres d’évacuation en PVC de 40 jusqu’à la colonne',
      ['plumbing-softener 1 u', 'plumbing-wastepipe 6 ml'],
    ],
    [
      'en',
      'jet wash the drive before the party it’s plain concrete slabs twelve metres by four there’s a tap right there and they don’t want it sealed afterwards',
      ['landscaping-terracecleaning 48 m²'],
    ],
  ]);
});

describe('nothing vanishes from unpunctuated speech', () => {
  reads([
    [
      'fr',
      'un étudiant qui vient d’arriver près de la gare il a trois bibliothèques Ikea à assembler et deux miroirs à mettre au mur il a tout acheté même les chevilles',
      ['handyman-furniture 3 u', 'handyman-mirror 2 u'],
    ],
  ]);

  test('work that the price book lacks keeps its words and its measure', async () => {
    const text =
      'le club du village veut qu’on refasse le feutre de sa piste de quilles dix-huit mètres sur deux et il faut aussi changer les trois prises de la buvette';
    expect((await draftOf(text)).lines.slice(0, 2)).toMatchObject([
      { description: expect.stringContaining('feutre'), qty: 36_000 },
      { id: 'electrical-socket-1-work', qty: 3000 },
    ]);
  });
});

test('a count and a price joined by « x » are no size', async () => {
  expect(
    await workOn('atelier, prix HT posé\ncable 3G6 22ml x 9,50\ndisj 32A 3 x 41\nprise étanche 5 x 64'),
  ).toEqual(['electrical-cable 22 ml at 9.5', 'electrical-breaker 3 u at 41', 'electrical-socket 5 u at 64']);
});

test('an underlay that has its own line is not supplied again with the floor', async () => {
  const { lines } = await draftOf('stratifié 20 m2. Sous-couche liège 20 m2 à 9 € le m2');
  expect(lines.filter(({ description }) => /sous-couche/i.test(description))).toHaveLength(1);
});

test('an hourly item for other work is no general rate', async () => {
  const catalogue = [item('snow', 'Déneigement de toiture', 'labour', 'h', 70)];
  expect(await workOn('poser un lavabo', { catalogue })).toEqual(['plumbing-basin 1 u']);
});

test.each([
  ['déplacement 46 km à 0,80', 'site-travel 46 u at 0.8'],
  ['DEBOUCHAGE 2H30 A 60 HT', 'plumbing-unblocking 2.5 h at 60'],
])('a rate as it is typed: %s', async (text, work) => expect(await workOn(text)).toEqual([work]));

const quantitiesIn = async (text, locale) =>
  (await workOn(text, { locale })).map((line) => line.replace(/^.*? (?=[\d.]+ \S+( at .*)?$)/, ''));

test.each([
  [
    'fr',
    'le locataire est parti et il faut reboucher une trentaine de trous dans le séjour puis changer deux interrupteurs qui sont cassés avant que le suivant arrive',
    ['30 u', '2 u'],
  ],
  [
    'fr',
    'crédence derrière l’évier 240 x 60 cm en faïence 10x20 déjà achetée par la cliente, pose seule, le support est prêt et bien plan',
    ['1.44 m²'],
  ],
  [
    'fr',
    'abri 4x3m. decaissement sur 30cm a 65€/m3 evac comprise, puis dalle BA ep 15 a 98€/m2. ht',
    ['3.6 m³ at 65', '12 m² at 98'],
  ],
  [
    'en',
    'driveway 10 x 3m, crushed stone 20cm deep @ 58/m3 delivered. level + compact 300 fixed. already dug out by the owner',
    ['6 m³ at 58', '1 job at 300'],
  ],
  [
    'en',
    'lock on the shed has seized so drilling it out is sixty euros flat and then four spare keys cut at eight fifty each all of that before tax',
    ['1 job at 60', '4 each at 8.5'],
  ],
  [
    'en',
    'stairs: 4 shelves @ 60 ea. wall panelling on landing 6 lm @ 105/m. supplied + fitted, HT, vat 10',
    ['4 each at 60', '6 m at 105'],
  ],
  ['en', 'it’s all in feet, the study is twelve by ten, lay laminate', ['11.15 m²']],
  [
    'fr',
    'alors chez le notaire je pose trente mètres de câble réseau catégorie six à deux quarante le mètre et puis je change huit poignées de porte à dix-sept quatre-vingt-dix pièce',
    ['30 ml at 2.4', '8 u at 17.9'],
  ],
  ['en', 'insulate the rafters, both slopes are seven metres by four', ['56 m²']],
  ['en', 'smoke alarms: 6 rooms x 2 each', ['12 each']],
  ['fr', 'tonte 3 passages par mois pendant 5 mois à 40€ le passage', ['15 u at 40']],
  ['fr', 'plinthes sur 11 m ah j’oubliais le placard ça fait 13 m en tout', ['13 ml']],
  ['en', 'salle de jeux, VAT 20. 2 sockets €120 each fitted. prices include vat', ['2 each at 100']],
  ['en', 'rewire the house 6k', ['1 job at 6000']],
  ['fr', 'carrelage 30 m² à 320 € la journée', ['1 jour at 320']],
])('figures keep their value and their unit: %s, %s', async (locale, text, quantities) =>
  expect(await quantitiesIn(text, locale)).toEqual(quantities),
);

describe('work that is ruled out makes no line, and the rest stays', () => {
  reads([
    [
      'fr',
      'pose de parquet flottant 20 m² et plinthes 18 ml, finalement pas de plinthes',
      ['flooring-floating 20 m²'],
    ],
    [
      'fr',
      'la cuisine 22 mètres carrés de murs en peinture lessivable et le plafond 9 mètres carrés non laisse tomber le plafond',
      ['painting-walls 22 m²'],
    ],
    ['en', 'don’t tile the walls, just the floor 8 m2', ['tiling-floor 8 m²']],
  ]);
});

describe('a job’s one price is for all its work', () => {
  reads([
    [
      'en',
      'replace the gas boiler with a condensing combi and add a wireless thermostat 4200 euros',
      ['heating-gasboiler 1 each at 4200'],
    ],
    [
      'en',
      'Trim 30 metres of laurel hedge and take away the cuttings, 280 euros.',
      ['landscaping-hedgetrimming 1 job at 280'],
    ],
  ]);
});

describe('another sum is not the price of the work', () => {
  reads([
    [
      'fr',
      'un autre peintre lui a demandé 900 € pour ça, moi je fais la peinture des murs 40 m²',
      ['painting-walls 40 m²'],
    ],
    [
      'en',
      'paint the lounge walls 40 m2, parking is 15 a day outside',
      ['painting-walls 40 m²', 'site-parking 1 day at 15'],
    ],
    ['en', 'parking is round the back, fit 3 sockets', ['electrical-socket 3 each']],
  ]);
});

test('labour and supplies in the user’s own words are told apart', async () => {
  const { lines } = await draftOf(
    'la boulangerie veut que je refasse les joints des quatre hublots de son fournil ils sont tout secs et ça laisse passer l’air depuis cet hiver',
  );
  const descriptions = lines.map(({ description }) => description);
  expect(descriptions).toEqual([...new Set(descriptions)]);
});

test.each([
  'mettre des détecteurs de fumée un par logement',
  'monsieur Aubry en a assez de sortir son tuyau tous les soirs il veut un arrosage automatique enterré pour la pelouse de devant et le potager',
])('an article is no quantity, which is asked for: %s', async (text) =>
  expect((await draftOf(text)).questions).toHaveLength(1),
);

describe('the network multiplies and adds only what was meant so', () => {
  const extentsByNetwork = async (text, locale) => {
    const scan = scanOf(text, locale);
    const { tasks } = await readByNetwork(scan, readByRules(scan, locale).tasks, locale, readerNetwork);
    return tasks.map(extentOf);
  };
  test.each([
    ['fr', 'ravalement façade 90 m² sur deux étages', [90]],
    ['fr', 'maison sur trois niveaux, 140 m² de parquet à poncer', [140]],
    ['fr', 'deux étages de 45 m² de parquet à poncer', [90]],
    ['fr', 'haie de 15 m avec 30 lauriers', [15]],
    ['fr', 'cinq fenêtres PVC à changer : trois à l’étage, deux en bas', [5]],
    ['en', 'precast window sills: 4 front, 3 back, 1 side', [8]],
    ['en', 'about a dozen slipped slates to replace', [12]],
    ['fr', 'gouttière en zinc onze mètres de chaque côté', [22]],
  ])('%s: %s', async (locale, text, extents) =>
    expect(await extentsByNetwork(text, locale)).toEqual(extents),
  );
});

test('what stays is no count of the work', async () => {
  const text =
    'PAC air/eau 11kW à la place de la chaudiere fioul (à déposer), on garde les 9 radiateurs. désembouage du réseau. tva 5.5';
  expect(await workOn(text)).toContain('heating-heatpump 1 u');
});

test('a corrected count is no price', async () => {
  const text =
    'patio out the back five metres by four dig it out put a sub base down and lay sandstone slabs and along the side a row of lavender twelve plants no go on make it fifteen';
  expect(await workOn(text, { locale: 'en' })).toContain('landscaping-shrubs 15 each');
});

test('an hourly rate is charged once, for the time that was said', async () => {
  const text =
    'y a une fuite sous l’évier je change le siphon et les deux flexibles une heure et demie de main d’œuvre à 58 euros les pièces y en a pour 34 euros en tout et 30 de déplacement c’est du hors taxe';
  expect((await workOn(text)).filter((line) => line.endsWith('at 58'))).toEqual(['site-labour 1.5 h at 58']);
});

describe('a site visit of several minutes', () => {
  const [painter, , plumber] = readFileSync('dev/bench/support/dictations.txt', 'utf8').split('\n');

  test('keeps the work of its first rooms', async () => {
    expect(await workOn(painter)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^site-protection .* at 180$/),
        expect.stringMatching(/^painting-wallpaper-?removal 30 m²$/),
        'painting-radiators 2 u at 95',
      ]),
    );
  });

  test('does not take the days that the job will last for its labour', () => {
    const { tasks } = readByRules(scanOf(plumber, 'fr'), 'fr');
    expect(tasks.map(({ workKey }) => workKey)).not.toContain('site.labour');
  });
});

test.each([
  ['deux chambres à repeindre, 64 m² de murs', ['painting-walls 64 m²']],
  [
    'terrain de 25 m sur 18, on clôture les deux grands côtés et le fond en panneaux rigides',
    ['landscaping-rigidfence 68 ml'],
  ],
])('%s', async (text, work) => expect(await workOn(text)).toEqual(work));

test('a rate with no area assumes that of the step before it, and says so', async () => {
  const task = (workKey, more) => ({ ...blankTask(), workKey, ...more });
  const tasks = [
    task('painting.facade', { measures: [{ value: 155, unit: 'm2', times: 1 }] }),
    task('painting.primer', { price: { euros: 6, per: 'm2', includesVat: false } }),
  ];
  const { lines } = priceJob(
    { ...blankSheet(), tasks },
    { catalogue: [], defaultVat: 20, vatMode: 'standard', locale: 'fr' },
  );
  expect(lines.at(-1)).toMatchObject({ qty: 155_000, assumption: expect.stringContaining('155') });
});
