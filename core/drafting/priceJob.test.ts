import { describe, expect, test } from 'vitest';
import { blankSheet, blankTask } from './jobSheet';
import { priceJob } from './priceJob';
import { draftOf, item, workOn } from './testing';

const answer = (question, text) => ({ questionId: question.id, question: question.text, answer: text });

describe('the price book', () => {
  test('shows its sums, and buys paint in whole tins', async () => {
    expect((await draftOf('peinture des murs de la chambre, 4 x 3, hauteur 2,5')).lines).toMatchObject([
      { type: 'labour', qty: 35_000, priceOrigin: 'priceBook', workings: '2 × (4 + 3) × 2,5 m = 35 m²' },
      { type: 'supply', qty: 7500, unit: 'L', workings: '35 m² × 0,2 L = 7 L, soit 3 × 2,5 L' },
    ]);
  });

  test('adds waste to the product and not to the labour', async () => {
    expect((await draftOf('carrelage 20 m2')).lines.slice(0, 2).map(({ qty }) => qty)).toEqual([
      20_000, 22_000,
    ]);
  });

  test('a larger product costs more', async () => {
    const priceOf = async (size) => (await draftOf(`chauffe-eau ${size} L`)).lines[1].unitPrice;
    expect(await priceOf(300)).toBeGreaterThan(await priceOf(100));
  });

  test.each(['carrelage 9000 m2', 'carrelage 20 m2 à 4500 € le m2'])('flags %s', async (text) => {
    expect((await draftOf(text)).lines[0].assumption).toMatch(/vérifie/);
  });
});

describe('the catalogue', () => {
  const catalogue = [
    item('walls', 'Mise en peinture murs, 2 couches', 'service', 'm²', 24),
    item('facade', 'Peinture façade', 'service', 'm²', 36),
    item('small', 'Chauffe-eau 100 L fourni posé', 'service', 'u', 700),
    item('large', 'Chauffe-eau 200 L fourni posé', 'service', 'u', 950),
    item('pvc', 'Gouttière PVC posée', 'service', 'ml', 32),
    item('floor', 'Ponçage + vitrification parquet', 'service', 'm²', 41),
    item('dial', 'Restauration de cadran solaire', 'service', 'forfait', 600),
  ];

  test.each([
    ['repeindre les murs 30 m2', 'painting-walls 30 m² from walls'],
    ['changer le cumulus 200 litres', 'plumbing-waterheater 1 u from large'],
    ['poncer et vernir le parquet 30 m2', 'flooring-varnishing 30 m² from floor'],
    ['restaurer le cadran solaire', 'restaurer-le-cadran-solaire 1 forfait from dial'],
  ])('prices by meaning: %s', async (text, work) =>
    expect(await workOn(text, { catalogue })).toEqual([work]),
  );

  test.each([
    'chauffe-eau 300 L',
    'déposer le chauffe-eau 200 L',
    'poser le chauffe-eau 200 L fourni par le client',
    'gouttière zinc 12 ml',
    'nettoyer les gouttières 12 ml',
    'peindre 3 portes',
  ])('does not price a near miss: %s', async (text) => {
    expect((await draftOf(text, { catalogue })).lines.filter(({ catalogItemId }) => catalogItemId)).toEqual(
      [],
    );
  });

  test('a labour item leaves the supplies, which an item sold by the tub can price', async () => {
    const own = [
      item('labour', 'Paint labour', 'labour', 'm²', 25),
      item('tub', 'Matt emulsion 10 L', 'supply', 'each', 89),
    ];
    expect((await draftOf('repaint 60 m² of walls', { locale: 'en', catalogue: own })).lines).toMatchObject([
      { catalogItemId: 'labour', unitPrice: 2500, vatRate: 10 },
      { catalogItemId: 'tub', qty: 2000 },
    ]);
  });

  test('an hourly rate prices labour that has no item, and a day stays a day', async () => {
    const hourly = item('hour', 'Main-d’œuvre', 'labour', 'h', 50);
    const daily = item('day', 'Journée de main-d’œuvre', 'labour', 'jour', 350);
    expect(await workOn('poser un lavabo', { catalogue: [hourly] })).toEqual([
      'plumbing-basin 2.75 h from hour',
    ]);
    expect(await workOn('élagage 2 jours', { catalogue: [hourly, daily] })).toEqual([
      'landscaping-lopping 2 jour from day',
    ]);
  });

  test('a stated price wins, and keeps the item to switch back to', async () => {
    expect((await draftOf('repeindre les murs 30 m2 à 20 € le m2', { catalogue })).lines).toMatchObject([
      { priceOrigin: 'stated', unitPrice: 2000, catalogItemId: 'walls' },
    ]);
  });

  test.each([
    'remplacer le chauffe-eau 300 L',
    'carrelage 20 m2',
    'peinture 3 couches 20 m2',
    'élagage 3 heures',
    'déplacement',
  ])('a correction saved from any line prices it next time: %s', async (text) => {
    const { lines } = await draftOf(text);
    const saved = lines.map((line) => ({
      ...item(line.id, 'Le mien', line.type, line.unit, 7),
      priceBookKey: line.priceBookKey,
    }));
    expect((await draftOf(text, { catalogue: saved })).lines).toMatchObject(
      lines.map(({ id, qty }) => ({ id, qty, unitPrice: 700, catalogItemId: id })),
    );
  });
});

test('VAT comes from the business being exempt, then the words, the item and the default', async () => {
  const catalogue = [item('sweep', 'Ramonage', 'service', 'u', 70)];
  const rateOf = async (text, options) => (await draftOf(text, options)).lines[0].vatRate;
  expect(await rateOf('ramonage TVA 5,5', { catalogue, vatMode: 'exempt' })).toBe(0);
  expect(await rateOf('ramonage TVA 5,5', { catalogue })).toBe(5.5);
  expect(await rateOf('ramonage', { catalogue })).toBe(10);
  expect(await rateOf('ramonage')).toBe(20);
});

test('a model’s estimate is the last resort before "price needed"', () => {
  const tasks = [
    { ...blankTask(), workKey: 'heating.sweeping', estimate: 1 },
    { ...blankTask(), wording: 'Dorure', estimate: 300 },
    { ...blankTask(), wording: 'Fresque' },
  ];
  const { lines } = priceJob(
    { ...blankSheet(), tasks },
    { catalogue: [], defaultVat: 20, vatMode: 'standard', locale: 'fr' },
  );
  expect(lines.map(({ priceOrigin }) => priceOrigin)).toEqual(['priceBook', 'model', 'needed']);
});

test('a price borrowed from similar work says so, and work left out on a doubt is quoted', () => {
  const tasks = [{ ...blankTask(), workKey: 'painting.gate', wording: 'Repeindre la herse' }];
  const { lines, assumptions } = priceJob(
    { ...blankSheet(), tasks, doubtfulWork: ['le pont-levis'] },
    { catalogue: [], defaultVat: 20, vatMode: 'standard', locale: 'fr' },
  );
  expect(lines[0]).toMatchObject({
    description: 'Repeindre la herse',
    assumption: expect.stringMatching(/voisin.*portail/),
  });
  expect(assumptions[0]).toMatch(/pont-levis.*non chiffré/);
});

describe('questions', () => {
  test('none when nothing is missing', async () => {
    expect((await draftOf('carrelage 60x60 sur 20 m2 et une barre de seuil')).questions).toEqual([]);
  });

  test('three at most, the costliest first', async () => {
    const { questions } = await draftOf(
      'des gouttières. une clôture. refaire la toiture. des fenêtres. des volets roulants',
    );
    expect(questions).toHaveLength(3);
    expect(questions[0].text).toMatch(/^Couverture.*surface/);
  });

  test.each(['12', '12 m²', 'douze mètres carrés', 'ça fait 4 sur 3'])(
    'the answer "%s" settles every task that shares it',
    async (text) => {
      const job = 'déposer la moquette et poser du stratifié';
      const first = await draftOf(job);
      expect(first.questions).toHaveLength(1);
      const answers = [answer(first.questions[0], text)];
      expect(await workOn(job, { answers })).toEqual([
        'flooring-carpet-removal 12 m²',
        'flooring-laminate 12 m²',
      ]);
      expect(await draftOf(job, { answers })).toMatchObject({
        questions: [],
        assumptions: [],
        lines: first.lines.map(({ id }) => ({ id })),
      });
    },
  );

  test('asks for a height that it had to assume', async () => {
    const job = 'peindre les murs de la chambre 4 x 3';
    const answers = [answer((await draftOf(job)).questions[0], '2m70')];
    expect(await workOn(job, { answers })).toEqual(['painting-walls 37.8 m²']);
  });

  test('an answer with no figure leaves the line flagged, and stays off the quote', async () => {
    const answers = [answer((await draftOf('des spots')).questions[0], 'aucune idée')];
    const [line] = (await draftOf('des spots', { answers })).lines;
    expect(line.assumption).toMatch(/non précisée/);
    expect(line.description).not.toMatch(/idée/);
  });
});

test('an addition leaves the earlier lines as they were', async () => {
  const { lines } = await draftOf('carrelage 20 m2 à 45 €');
  const added = (
    await draftOf('carrelage 20 m2 à 45 €', {
      additions: ['pas de carrelage, deux prises TVA 10'],
    })
  ).lines;
  expect(added.slice(0, 1)).toEqual(lines);
  expect(added[1]).toMatchObject({ qty: 2000, vatRate: 10 });
});

describe('photos', () => {
  const withPhoto = (text) => ({ photos: [{ key: 'photo', text }] });

  test('a plan gives a room’s area, unless one was said', async () => {
    const plan = withPhoto('SEJOUR\n28,5 m²\nCuisine 9 m²');
    expect(await workOn('carreler le séjour', plan)).toEqual(['tiling-floor 28.5 m²']);
    expect((await draftOf('carreler le séjour', plan)).photoFindings[0].text).toMatch(/séjour 28,5 m²/);
    expect(await workOn('carreler le séjour 30 m2', plan)).toEqual(['tiling-floor 30 m²']);
  });

  test('a rating plate gives the size', async () => {
    expect(
      (await draftOf('remplacer le chauffe-eau', withPhoto('Capacité 150 L\n1800 W'))).lines[1].description,
    ).toMatch(/150 L/);
  });

  test.each([
    ['peinture des murs 30 m2', ['', 'painting-preparation 30 m²', 'plastering-skim 30 m²']],
    ['remplacer le chauffe-eau', ['', 'site-difficultaccess 1 forfait', 'site-tower 1 forfait']],
  ])('a scene is shown beside a question whose answer changes the lines: %s', async (job, extras) => {
    for (const locale of ['fr', 'en']) {
      const [question] = (await draftOf(job, { ...withPhoto(''), locale })).questions;
      expect(question.photoKey).toBe('photo');
      const extraFor = async (text) =>
        (await workOn(job, { ...withPhoto(''), answers: [answer(question, text)] }))[1] ?? '';
      expect(await Promise.all(question.likelyAnswers.map(extraFor))).toEqual(extras);
    }
  });
});
