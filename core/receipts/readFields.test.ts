import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { INVOICES } from '../../dev/samples/invoices';
import { layOut, READING_DAY } from '../../dev/samples/synthetic';
import { TICKETS } from '../../dev/samples/tickets';
import { expenseSchema } from '../records/expense';
import { EMPTY_READING, readFields } from './readFields';

const read = (text, buyer) => readFields(layOut(text), READING_DAY, buyer);
const withTotal = (header) => read(`${header}\nARTICLE      12,00\nTOTAL        12,00`);

test.each(Object.entries({ ...TICKETS, ...INVOICES }))(
  'reads the synthetic receipt "%s"',
  (_, { text, expected }) => {
    expect(read(text)).toMatchObject(expected);
  },
);

test('keeps rows together on a sloping page', () => {
  const [page] = layOut(TICKETS.counter.text);
  const sloping = page.map((box) => ({ ...box, y: box.y + 0.12 * box.x, slope: 0.12 }));
  expect(readFields([sloping], READING_DAY)).toMatchObject(TICKETS.counter.expected);
});

describe('total', () => {
  test.each([
    ['TOTAL  1 234,56 €', 123456],
    ['TOTAL  1\u202f234,56', 123456],
    ['TOTAL  1.234,56', 123456],
    ['Total: 1,234.56', 123456],
    ['T O T A L   12€50', 1250],
    ['T0TALTTC  12, 5O', 1250],
    ['Tonal  12.50e', 1250],
    ['TOTAL ------ 12,50', 1250],
    ['Net à payer  135 €', 13500],
    ['Net à payer sans escompte  96,00', 9600],
    ['Vis  60,00\nClous  40,00\nSous-total TTC  100,00\nLivraison  12,50\nTotal  112,50', 11250],
    ['Taux  TVA   HT     TTC\nTotal  4,81  24,06  28,87', 2887],
    ['Vis  60,00\nClous  40,00\nSous-total  100,00\nPort  10,00\nTotal  110,00', 11000],
  ])('%s', (text, total) => {
    expect(read(text).totalTtc).toBe(total);
  });

  test('takes a euro sign read as a digit for what it is, once the sums confirm it', () => {
    expect(read('HT  41.256\nTVA  8.256\nTOTAL  49.506')).toMatchObject({ totalTtc: 4950, vat: 825 });
    expect(read('TOTAL  49.506')).toEqual(EMPTY_READING);
  });

  test('parts columns that ran together', () => {
    expect(read('TOTAL  49.50\nTVA 20%  41.258.2549.50')).toMatchObject({ totalTtc: 4950, vat: 825 });
  });

  test.each([
    ['cut off above the total', TICKETS.counter.text.split('#TOTAL TTC')[0]],
    ['items alone', 'POINT.P\n14/12/2026\nCIMENT  39,20\nSABLE  12,00'],
    ['a subtotal alone', 'CIMENT  39,20\nSABLE  12,00\nSOUS-TOTAL  51,20'],
    ['the first page of two', INVOICES.twoPages.text.split('---page---')[0]],
    ['a digit that the VAT contradicts', 'TOTAL HT  87,10\nTVA 20%  17,42\nTOTAL TTC  104,57'],
    ['a digit that the change contradicts', 'TOTAL  28,40\nESPECES  50,00\nRENDU  26,60'],
    ['a digit that the card payment contradicts', 'TOTAL  48,77\nCB  43,77'],
    ['a misread total paid with two cards', TICKETS.twoCards.text.replace('21,35', '26,35')],
    ['a misread total under delivery notes', INVOICES.deliveryNotes.text.replace('540,00', '545,00')],
    ['nothing', ''],
  ])('every field stays empty for %s', (_, text) => {
    expect(read(text)).toEqual(EMPTY_READING);
  });

  test('small print about refunds makes no refund', () => {
    expect(read('Avoir sous 30 jours\nTOTAL  12,00\nAucun\nremboursement').totalTtc).toBe(1200);
  });
});

describe('VAT', () => {
  test.each([
    ['only a rate', 'TOTAL  120,00\nTVA 20 % incluse'],
    ['only the two totals', 'TOTAL HT  100,00\nTOTAL TTC  120,00'],
    ['one rate of two', 'TOTAL  46,50\nCB  46,50\nTVA 10%  3,64'],
    ['an amount that fits no sum', 'TOTAL HT  87,10\nTVA  11,42\nTOTAL TTC  104,52\nCB  104,52'],
  ])('stays empty given %s, and the total is kept', (_, text) => {
    expect(read(text)).toMatchObject({ totalTtc: expect.any(Number), vat: null });
  });
});

describe('date', () => {
  test.each([
    '07/08/2026',
    '7/8/26',
    '07.08.26 14:05',
    '07-08-202614h05',
    '2026-08-07',
    'ven. 7 août 2026',
    '07 AOU 26',
    'Aug 7, 2026',
    'vendredi 7 8 2026',
    'O7/O8/2O26',
  ])('%s', (text) => {
    expect(withTotal(text).date).toBe('2026-08-07');
  });

  test.each(['Tél. 02.11.12.13.14', "Échange jusqu'au 07/08/2026", '07/08/2031', '31/02/2026'])(
    'stays empty for « %s »',
    (text) => {
      expect(withTotal(text)).toMatchObject({ date: null, totalTtc: 1200 });
    },
  );
});

describe('merchant', () => {
  test.each([
    ['LER0Y MERLlN', 'Leroy Merlin'],
    ['CASTORANA', 'Castorama'],
    ['*** Bienvenue chez BRICODEPOT ***', 'Brico Dépôt'],
    ['AU FORUM DU BATIMENT', 'Au Forum du Bâtiment'],
    ['CAFE DU CARREFOUR\n2 rue Neuve', 'Cafe du Carrefour'],
    ['AU BON CLOU\nCentre commercial Auchan', 'Au Bon Clou'],
    ['ACTION PLOMBERIE\n8 avenue Leclerc', 'Action Plomberie'],
    ['BOIS DU JURA\nboisdujura@sfr.fr', 'Bois du Jura'],
    ['TICKET DE CAISSE', null],
  ])('%j is %s', (header, merchant) => {
    expect(withTotal(header).merchant).toBe(merchant);
  });

  test("is never the user's own business", () => {
    const text = 'SARL DURAND PEINTURE\n4 rue des Prés\nCouleurs du Léon\nTOTAL TTC  12,00';
    expect(read(text, 'Durand Peinture').merchant).toBe('Couleurs du Léon');
  });
});

test('marks the fields that nothing confirms', () => {
  expect(read(TICKETS.counter.text).doubtful).toEqual([]);
  expect(read('WELDOM\n02/03/2021\nTOTAL  64,00\nDont TVA  7,10').doubtful).toEqual([
    'date',
    'totalTtc',
    'vat',
  ]);
});

test('names a currency other than the euro', () => {
  expect(read(TICKETS.abroad.text).foreignCurrency).toBe('CHF');
  expect(read('TOTAL  £12.00').foreignCurrency).toBe('GBP');
  expect(read('TOTAL EUR  12,00\nCB EUR  12,00\nSoit CHF  11,40').foreignCurrency).toBeNull();
});

test('whatever lines are mixed, what is read can be saved as an expense', () => {
  const lines = Object.values({ ...TICKETS, ...INVOICES }).flatMap(({ text }) => text.split('\n'));
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constantFrom(...lines), fc.string({ unit: 'grapheme' })), {
        maxLength: 60,
        size: 'max',
      }),
      (mixed) => {
        const found = Object.entries(read(mixed.join('\n'))).filter(([, value]) => value !== null);
        const { totalTtc = 0, vat = 0 } = expenseSchema.partial().parse(Object.fromEntries(found));
        expect(Math.abs(vat)).toBeLessThanOrEqual(Math.abs(totalTtc));
      },
    ),
    { seed: 1, numRuns: 100 },
  );
}, 30_000);
