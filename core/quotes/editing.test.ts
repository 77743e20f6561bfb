import { describe, expect, test } from 'vitest';
import { SAMPLE_BUSINESS, sampleClient, sampleLine, sampleQuote } from '../../dev/accounts/samples';
import { editQuote, isEmptyDraft } from './editing';

const edit = (change, quote = sampleQuote()) => editQuote(quote, change, SAMPLE_BUSINESS);
const lines = (length) => Array.from({ length }, () => sampleLine('Socket', 1, 10));

describe('editing a quote', () => {
  test('recomputes its totals', () => {
    expect(edit({ lines: [sampleLine('Walls', 3, 100)] }).totals).toMatchObject({
      ht: 30000,
      vat: 6000,
      ttc: 36000,
    });
  });

  test('takes 300 lines and refuses 301', () => {
    expect(edit({ lines: lines(300) }).lines).toHaveLength(300);
    expect(() => edit({ lines: lines(301) })).toThrow('tooManyLines');
  });

  test('takes €10 million and refuses a cent more, discounted or not', () => {
    const costing = (euros) => [sampleLine('Tower', 1, euros, { vatRate: 0 })];
    expect(edit({ lines: costing(10_000_000) }).totals.ttc).toBe(1_000_000_000);
    expect(() => edit({ lines: costing(10_000_000.01) })).toThrow('amountTooLarge');
    expect(() => edit({ lines: costing(10_000_000.01), discountPercent: 100 })).toThrow('amountTooLarge');
  });

  test('drops an assumption once it is settled on its line, and keeps the general ones', () => {
    const line = sampleLine('Walls', 35, 20, { assumption: '2.5 m high' });
    const quote = sampleQuote({ lines: [line], assumptions: ['Walls – 2.5 m high', 'Easy access'] });
    expect(edit({ title: 'Hall' }, quote).assumptions).toEqual(quote.assumptions);
    expect(edit({ lines: [{ ...line, assumption: '' }] }, quote).assumptions).toEqual(['Easy access']);
  });

  test('is refused once it is signed', () => {
    expect(() => edit({ title: 'Other' }, sampleQuote({ status: 'accepted' }))).toThrow('quoteLocked');
  });
});

test.each([
  [{}, true],
  [{ client: sampleClient() }, true],
  [{ recipient: sampleClient() }, false],
  [{ title: 'Roof' }, false],
  [{ transcript: 'redo the roof' }, false],
  [{ photoKeys: ['photos/a'] }, false],
  [{ note: 'Call first' }, false],
  [{ lines: lines(1) }, false],
  [{ number: 'Q-2027-0001' }, false],
])('a draft is empty only while it holds no work of the user’s (case %#)', (fields, empty) => {
  expect(isEmptyDraft(sampleQuote({ title: '', lines: [], ...fields }))).toBe(empty);
});
