import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { anExpense } from '../../dev/harness/records';
import { csvFile } from './csv';
import { addExpenseFiles, expensesCsv, exportName, summaryCsv } from './expenses';
import { fileNamePart, zipContent } from './zip';

const linesOf = (bytes) => new TextDecoder().decode(bytes).trimEnd().split('\r\n');

const expenses = [
  anExpense({
    date: '2026-04-01',
    merchant: 'Café "Chez Léa"; Nantes',
    totalTtc: 1850,
    vat: null,
    category: 'meals',
  }),
  anExpense({ date: '2026-03-20', totalTtc: -1250, vat: -208, receiptKey: 'receipt_lost' }),
  anExpense({ date: '2026-03-04', totalTtc: 123_450, vat: 20_575, receiptKey: 'receipt_a' }),
];

async function unzipped(fill) {
  const chunks = [];
  await zipContent(fill)((chunk) => chunks.push(chunk));
  return unzipSync(new Uint8Array(Buffer.concat(chunks)));
}

describe('the expense CSV', () => {
  test('in French has a byte order mark, semicolons and decimal commas', () => {
    const bytes = expensesCsv(expenses, 'fr');
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(linesOf(bytes)).toEqual([
      'Date;Fournisseur;Catégorie;Total TTC;TVA',
      '2026-03-04;Point.P;Matériaux;"1234,50";"205,75"',
      '2026-03-20;Point.P;Matériaux;"-12,50";"-2,08"',
      '2026-04-01;"Café ""Chez Léa""; Nantes";Repas;"18,50";',
    ]);
  });

  test('in English has commas and decimal points', () => {
    const [header, , refund] = linesOf(expensesCsv(expenses, 'en'));
    expect(header).toBe('Date,Merchant,Category,Total with tax,VAT');
    expect(refund).toBe('2026-03-20,Point.P,Materials,-12.50,-2.08');
  });

  test.each(['=1+1', '+33 Bois', '-20% Déco', '@SUM(A1)', '  =A1', '＝A1'])(
    'keeps %s as text',
    (merchant) => {
      expect(linesOf(csvFile([[merchant, -100]], 'fr'))[0].replaceAll('"', '')).toBe(`'${merchant};-1,00`);
    },
  );

  test('gives back any text in one cell, never as a formula', () => {
    const awkward = fc.string({ unit: fc.constantFrom(...'=+-@"\';,\t\r\n aé1') });
    const holds = fc.property(
      awkward,
      fc.constantFrom(['fr', ';'], ['en', ',']),
      (text, [locale, delimiter]) => {
        const file = new TextDecoder().decode(csvFile([['a', text, 'z']], locale));
        const [row] = Papa.parse(file, { delimiter, newline: '\r\n' }).data;
        expect(row).toEqual(['a', expect.toBeOneOf([text, `'${text}`]), 'z']);
        expect(row[1]).not.toMatch(/^\s*[=+\-@]/);
      },
    );
    fc.assert(holds, { seed: 4, numRuns: 500 });
  });

  test('is named after its period and filter', () => {
    const march = { from: '2026-03-01', to: '2026-03-31' };
    expect(exportName('expenses', march, 'materials', 'fr')).toBe(
      'depenses_materiaux_2026-03-01_2026-03-31.csv',
    );
  });
});

test('the summary adds up by month and category, net of refunds', () => {
  expect(linesOf(summaryCsv(expenses, 'en'))).toEqual([
    'Month,Category,Count,Total before tax,VAT,Total with tax',
    '2026-03,Materials,2,1018.33,203.67,1222.00',
    '2026-03,Total,2,1018.33,203.67,1222.00',
    '2026-04,Meals,1,18.50,0.00,18.50',
    '2026-04,Total,1,18.50,0.00,18.50',
    'Total,Materials,2,1018.33,203.67,1222.00',
    'Total,Meals,1,18.50,0.00,18.50',
    'Total,Total,3,1036.83,203.67,1240.50',
  ]);
});

test('the pack names each receipt, keeps twins apart and lists the expenses that have none', async () => {
  const photo = { bytes: new Uint8Array([1, 2, 3]), type: 'image/jpeg' };
  const readReceipt = async (key) => (key === 'receipt_a' ? photo : null);
  let lost;
  const files = await unzipped(async (add) => {
    lost = await addExpenseFiles(add, [...expenses, expenses[2]], { locale: 'en', readReceipt });
  });
  expect(Object.keys(files)).toEqual([
    'expenses.csv',
    'expense-summary.csv',
    'receipts/2026-03-04_point-p_1234.50.jpg',
    'receipts/2026-03-04_point-p_1234.50_2.jpg',
    'expenses-without-receipt.csv',
  ]);
  expect(files['receipts/2026-03-04_point-p_1234.50.jpg']).toEqual(photo.bytes);
  expect(linesOf(files['expenses-without-receipt.csv'])).toHaveLength(3);
  expect(lost).toBe(1);
});

describe('an archive', () => {
  test('writes each file out before the next is read', async () => {
    let written = 0;
    await zipContent(async (add) => {
      add('first.jpg', new Uint8Array(50_000));
      expect(written).toBeGreaterThan(50_000);
    })((chunk) => (written += chunk.length));
  });

  test('is refused at the first file that its format cannot count', { timeout: 30_000 }, async () => {
    let added = 0;
    const endless = zipContent(async (add) => {
      for (; ; added++) add(`${added}.jpg`, new Uint8Array(0));
    });
    await expect(endless(() => undefined)).rejects.toMatchObject({ code: 'exportTooLarge' });
    expect(added).toBe(65_535);
  });

  test('takes no path from a merchant’s name', () => {
    expect(fileNamePart('../../Brico Dépôt: n°2\\')).toBe('brico-depot-n-2');
  });
});
