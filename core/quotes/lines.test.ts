import { describe, expect, test } from 'vitest';
import { sampleCatalogItem, sampleLine } from '../../dev/accounts/samples';
import { catalogItemSchema } from '../records/catalogItem';
import { PRICE_ORIGINS } from '../records/quoteLine';
import { catalogueCounterpart, catalogueItemFrom, filledFromCatalogue, fitsInCatalogue } from './catalogue';
import { editLine, sharedVatRate, valuesOfLine, withLine, withLineMoved, withoutLine } from './lines';

const estimate = sampleLine('Paint walls', 35, 20, {
  type: 'labour',
  unit: 'm²',
  priceOrigin: 'priceBook',
  priceBookKey: 'painting.walls:labour',
  workings: '14 × 2.5 m = 35 m²',
  assumption: 'Walls 2.5 m high',
});
const typed = (change, line = estimate) => editLine(line, { ...valuesOfLine(line), ...change });

describe('editing a line', () => {
  test.each(PRICE_ORIGINS)('changes nothing when nothing is typed (%s price)', (priceOrigin) => {
    expect(typed({}, { ...estimate, priceOrigin })).toEqual({ ...estimate, priceOrigin });
  });

  test('a corrected price is the user’s own, and still names the estimate that it replaces', () => {
    expect(typed({ unitPrice: 2400 })).toEqual({ ...estimate, unitPrice: 2400, priceOrigin: 'manual' });
  });

  test('another quantity drops the workings and the assumption', () => {
    expect(typed({ qty: 30_000 })).toEqual({ ...estimate, qty: 30_000, workings: '', assumption: '' });
  });

  test('another unit cuts the tie to a price per m², but another spelling does not', () => {
    expect(typed({ unit: 'h' })).toMatchObject({ priceOrigin: 'manual', priceBookKey: null });
    expect(typed({ unit: 'M2' })).toEqual({ ...estimate, unit: 'M2' });
  });

  test('a needed price is settled by typing one, even zero, and by nothing else', () => {
    const unpriced = { ...estimate, unitPrice: 0, priceOrigin: 'needed' };
    expect(typed({ unitPrice: 0 }, unpriced).priceOrigin).toBe('manual');
    expect(typed({ qty: 1000, unit: 'h' }, unpriced).priceOrigin).toBe('needed');
  });
});

describe('a line and the catalogue', () => {
  const item = sampleCatalogItem('My walls', 25, { priceBookKey: estimate.priceBookKey });

  test('saving a line gives a valid item that replaces the same estimate', () => {
    const saved = catalogueItemFrom({ ...estimate, description: 'x'.repeat(500) }, 'id');
    expect(catalogItemSchema.parse(saved)).toMatchObject({
      unitPrice: 2000,
      priceBookKey: estimate.priceBookKey,
    });
  });

  test('an item saved from a prepared line leaves out the room', () => {
    const line = { ...estimate, description: 'Paint walls – bedroom' };
    expect(catalogueItemFrom({ ...line, aiGenerated: true }, 'id').name).toBe('Paint walls');
    expect(catalogueItemFrom(line, 'id').name).toBe(line.description);
  });

  test('its counterpart prices the same work in the same unit', () => {
    const hourly = sampleCatalogItem('Paint walls', 45, { unit: 'h' });
    expect(catalogueCounterpart({ ...estimate, catalogItemId: hourly.id }, [hourly, item])).toBe(item);
    expect(
      catalogueCounterpart({ ...estimate, priceBookKey: null }, [sampleCatalogItem('Tiling', 40)]),
    ).toBeUndefined();
  });

  test('the catalogue takes its 5,000th item, refuses one more, and can still be changed', () => {
    const full = Array.from({ length: 5000 }, (_, index) => ({ ...item, id: `item-${index}` }));
    expect(fitsInCatalogue(full.slice(1), [item])).toBe(true);
    expect(fitsInCatalogue(full, [item])).toBe(false);
    expect(fitsInCatalogue(full, [{ ...full[0], unitPrice: 1 }])).toBe(true);
  });

  test('a suggestion fills the line and keeps its quantity', () => {
    expect(filledFromCatalogue(sampleLine('my', 3, 0), item)).toMatchObject({
      description: 'My walls',
      qty: 3000,
      unit: 'm²',
      unitPrice: 2500,
      vatRate: 10,
      priceOrigin: 'catalogue',
      catalogItemId: item.id,
    });
  });
});

describe('a quote’s lines', () => {
  const lines = ['labour', 'supply', 'labour'].map((type) => sampleLine(type, 1, 1, { type }));
  const [first, supply, last] = lines;

  test('move within their type, and stop at its ends', () => {
    expect(withLineMoved(lines, last.id, -1)).toEqual([last, supply, first]);
    expect(withLineMoved(lines, first.id, -1)).toEqual(lines);
    expect(withLineMoved(lines, supply.id, 1)).toEqual(lines);
  });

  test('take a deleted line back at its place, once', () => {
    const restored = withLine(withoutLine(lines, supply.id), supply, 1);
    expect(withLine(restored, supply, 1)).toEqual(lines);
  });

  test('share a VAT rate only when all have it', () => {
    expect([lines, [...lines, { ...first, vatRate: 10 }], []].map(sharedVatRate)).toEqual([20, null, null]);
  });
});
