import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { eurosToCents, shareOf } from './amounts';
import { formatMoney, formatPlainAmount, formatQuantity } from './format';
import { parseMoney, parsePercent, parseQuantity } from './parse';
import { computeTotals, lineTotal } from './totals';

const line = (qty, unitPrice, vatRate) => ({ qty, unitPrice, vatRate });

describe('totals', () => {
  test('3 × €100 at 20 % is €360', () => {
    expect(computeTotals([line(3000, 10_000, 20)])).toMatchObject({ ht: 30_000, vat: 6000, ttc: 36_000 });
  });

  test('VAT is rounded once per rate, not per line', () => {
    expect(computeTotals(Array(3).fill(line(1000, 1005, 10))).vat).toBe(302);
  });

  test('halves round away from zero, without binary noise', () => {
    expect(lineTotal(line(500, 201, 20))).toBe(101);
    expect(shareOf(-201, 1, 2)).toBe(-101);
    expect(eurosToCents(1.005)).toBe(101);
    expect(shareOf(999_999_999, 999_999_999, 999_999_999)).toBe(999_999_999);
  });

  test('a discount comes off the base of each rate', () => {
    expect(computeTotals([line(1000, 50_000, 20), line(1000, 100_005, 10)], { discountPercent: 10 })).toEqual(
      {
        discount: 15_001,
        ht: 135_004,
        vat: 18_000,
        ttc: 153_004,
        rates: [
          { rate: 10, base: 90_004, vat: 9000 },
          { rate: 20, base: 45_000, vat: 9000 },
        ],
      },
    );
  });

  test.each(['exempt', 'reverseCharge'])('%s charges no VAT whatever the lines say', (vatMode) => {
    expect(computeTotals([line(2000, 10_000, 20)], { vatMode })).toMatchObject({ vat: 0, ttc: 20_000 });
  });

  test('the printed rows always add up', () => {
    const anyLine = fc.record({
      qty: fc.integer({ min: 1, max: 500_000 }),
      unitPrice: fc.nat(2_000_000),
      vatRate: fc.constantFrom(0, 5.5, 10, 20),
    });
    fc.assert(
      fc.property(fc.array(anyLine), fc.nat(100), (lines, discountPercent) => {
        const totals = computeTotals(lines, { discountPercent });
        expect(totals.ht + totals.discount).toBe(lines.reduce((sum, each) => sum + lineTotal(each), 0));
        expect(computeTotals([...lines].reverse(), { discountPercent })).toEqual(totals);
      }),
      { seed: 1 },
    );
  });
});

describe('typed numbers', () => {
  test.each(['fr', 'en'])('2,5 at 1 250,50 is 3,126.25 in %s', (locale) => {
    for (const typed of ['2,5', '2.5']) {
      const qty = parseQuantity(typed, locale).value;
      expect(lineTotal({ qty, unitPrice: parseMoney('1 250,50', locale).value })).toBe(312_625);
    }
  });

  test.each([
    ['1.250,50', 'en', 125_050],
    ['1,250.50', 'fr', 125_050],
    ['1,250', 'en', 125_000],
    ['1.250', 'fr', 125_000],
    ['12€50', 'fr', 1250],
    [' 12 euros', 'fr', 1200],
    [',5', 'fr', 50],
    ['12,', 'fr', 1200],
    ['-8,40 €', 'fr', -840],
    ['10 000 000', 'fr', 1_000_000_000],
  ])('reads "%s" (%s)', (typed, locale, value) =>
    expect(parseMoney(typed, locale)).toEqual({ ok: true, value }),
  );

  test.each([
    ['', 'required'],
    ['douze', 'notANumber'],
    ['1,2,3', 'notANumber'],
    [',', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1,250', 'ambiguousNumber'],
    ['0,125', 'tooManyDecimals'],
    ['10 000 000,01', 'tooLarge'],
  ])('refuses "%s" as %s', (typed, problem) =>
    expect(parseMoney(typed, 'fr')).toEqual({ ok: false, problem }),
  );

  test('a quantity keeps three decimals, unless they could be thousands', () => {
    expect(parseQuantity('1,250', 'fr').value).toBe(1250);
    expect(parseQuantity('0.054', 'fr').value).toBe(54);
    expect(parseQuantity('1,250', 'en').problem).toBe('ambiguousNumber');
  });

  test('a percentage stops at 100', () => {
    expect(parsePercent('5,5 %', 'fr').value).toBe(5.5);
    expect(parsePercent('101', 'fr').problem).toBe('tooLarge');
  });

  test('whatever is printed reads back the same', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.constantFrom('fr', 'en'), (value, locale) => {
        expect(parseMoney(formatMoney(value, locale), locale).value).toBe(value);
        expect(parseMoney(formatPlainAmount(value, locale), locale).value).toBe(value);
        expect(parseQuantity(formatQuantity(value, locale), locale).value).toBe(value);
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('any text gives an integer or a problem', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789., -€e'), maxLength: 30 }), (typed) => {
        const parsed = parseMoney(typed, 'fr');
        expect(parsed.ok ? Number.isSafeInteger(parsed.value) : Boolean(parsed.problem)).toBe(true);
      }),
      { seed: 3, numRuns: 2000 },
    );
  });
});

test('money prints with characters that the bundled font has', () => {
  expect(formatMoney(123_450, 'fr')).toBe('1\u00a0234,50\u00a0€');
  expect(formatMoney(-123_450, 'en')).toBe('-€1,234.50');
});
