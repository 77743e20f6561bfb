import { describe, expect, test } from 'vitest';
import { centsToEuros, thousandthsToUnits } from '../../money/amounts';
import { draftOf } from '../testing';

const linesOf = async (text: string) =>
  (await draftOf(text, { locale: /\b(the|and|for|at|each|fitted)\b/.test(text) ? 'en' : 'fr' })).lines;

/** Every line as "quantity × price", or "estimate" where the price is not the user's. */
const sums = async (text: string) =>
  (await linesOf(text))
    .map(({ qty, unitPrice, priceOrigin }) =>
      priceOrigin === 'stated' ? `${thousandthsToUnits(qty)} × ${centsToEuros(unitPrice)}` : 'estimate',
    )
    .join(', ');

describe('no stated price is lost', () => {
  test.each([
    ['mitigeur de la cuisine 140, siphon 35, déplacement 30, tout HT', '1 × 140, 1 × 35, 1 × 30'],
    ['boiler service 95, magnetic filter 160 fitted', '1 × 95, 1 × 160'],
    ['poêle à granulés 3 450, tubage 780. HT', '1 × 3450, 1 × 780'],
    ['dépose 450, plomberie 1200, prix HT', '1 × 450, 1 × 1200'],
    ['un insert 1800 euros le tubage 650', '1 × 1800, 1 × 650'],
    ['une journée à 350 pour nettoyer le jardin plus 60 de déchetterie', '1 × 350, 1 × 60'],
    ['plinthes 28 ml, annoncé 60 euros le mètre', '28 × 60'],
    ['fit 6 sockets and 2 switches. sockets are 60 each, switches 45', '6 × 60, 2 × 45'],
    ['skim 2 ceilings 180 each', '2 × 180'],
    ['clinique véto : ragréage 43 m2 à 14 €', '43 × 14'],
  ])('%s', async (text, expected) => expect(await sums(text)).toBe(expected));

  test('beside a time, a sum for a bare name is for supplies', async () => {
    expect((await linesOf('half a day at 300 a day to fix the gate, hinges 24')).at(-1)).toMatchObject({
      type: 'supply',
      description: expect.stringContaining('hinge'),
      unitPrice: 2400,
    });
  });
});

test.each([
  'muret agglos 20, 12 ml x 0,80 ht',
  'peinture : murs 85, plafonds 32',
  'faïence de la cuisine jusqu’à 1,20',
  'couvrir 60 m2 en tuiles 13 au mètre carré',
])('a size is no price: %s', async (text) => expect(await sums(text)).toMatch(/^(estimate(, )?)+$/));

describe('nothing is charged twice', () => {
  test.each([
    ['peinture murs 60 m2 à 22 €, plafond 20 m2 à 26 €, total 1840 € HT', '60 × 22, 20 × 26'],
    ['remplacer le WC 350 € au lieu de 400 €', '1 × 350'],
    ['carrelage 15 m2, j’avais dit 70 € le m2 mais mets 75', '15 × 75'],
    ['1200 euros pour la dépose de la baignoire et la pose du receveur', '1 × 1200'],
    ['couverture en tuiles 90 m2, 128 € le m2 tout inclus (dépose, lattage, échafaudage)', '90 × 128'],
    ['Fuite au jardin. Tranchée 16 ml à 38 €, tuyau PE 16 ml à 9 €', '16 × 38, 16 × 9'],
    ['peindre 7 portes à 110 € pièce on est à dix de TVA', '7 × 110'],
    ['deux lavabos avec leur robinet à 310 pièce', '2 × 310'],
    ['détartrage du ballon et changement de l’anode, prix global 220 €', '1 × 220'],
  ])('%s', async (text, expected) => expect(await sums(text)).toBe(expected));
});

test.each([
  'débouchage 110 et déplacement 44 € TTC, TVA 10',
  'unblock the sink for 110 and the call-out is 44, both including the 10% VAT',
])('tax said once is taken off every price: %s', async (text) =>
  expect(await sums(text)).toBe('1 × 100, 1 × 40'),
);

test('supply and fitting can each have their rate of VAT', async () => {
  const lines = await linesOf('poser une climatisation, TVA à 20 sur le matériel et 10 sur la pose');
  expect(lines.map(({ type, vatRate }) => `${type} ${vatRate}`)).toEqual(['labour 10', 'supply 20']);
});

test('a fitter’s rate promises no supplies', async () => {
  expect(
    (await linesOf('pose de carrelage 20 m2 à 42 € le m2')).map(({ description }) => description),
  ).toEqual([expect.stringMatching(/^Pose de carrelage/)]);
});

describe('who supplies', () => {
  const supplies = async (text: string) => (await linesOf(text)).filter(({ type }) => type === 'supply');

  test.each([
    'la peinture est fournie par le client, murs 40 m2 et plafond 12 m2',
    'brancher le thermostat que la cliente a reçu',
    'poser une baignoire + un lavabo livrés par le client',
    'poser 4 prises et 2 interrupteurs, matériaux client',
    'hang the client’s 2 brass pendants',
  ])('the client: %s', async (text) => {
    expect(await linesOf(text)).not.toEqual([]);
    expect(await supplies(text)).toEqual([]);
  });

  test('a part that is already there leaves the product to supply', async () => {
    expect(await supplies('poser un sèche-serviettes le câble est déjà là')).toHaveLength(1);
  });
});
