import { expect, test } from 'vitest';
import { mergeLines } from './mergeLines';
import { draftOf } from './testing';

const before = (await draftOf('carrelage')).lines;
const after = (await draftOf('carrelage 30 m2 et un ramonage')).lines;
const [labour, tiles, adhesive] = before;

test('an untouched draft becomes the new one', () => {
  expect(mergeLines(before, before, after)).toEqual(after);
});

test('an edited field stays, and the rest of its line follows the re-run', () => {
  const [merged] = mergeLines(before, [{ ...labour, unitPrice: 5000, priceOrigin: 'manual' }], after);
  expect(merged).toMatchObject({ unitPrice: 5000, priceOrigin: 'manual', qty: 30_000, assumption: '' });
});

test('keeps the user’s order, additions and deletions', () => {
  const own = { ...labour, id: 'own' };
  const ids = mergeLines(before, [adhesive, own, labour], after).map(({ id }) => id);
  expect(ids).toEqual([adhesive.id, 'own', labour.id, after.at(-1).id]);
});

test('a line that the re-run drops stays only if it was edited', () => {
  const edited = { ...tiles, description: 'Mes carreaux' };
  expect(mergeLines(before, [labour, edited], [])).toEqual([edited]);
});
