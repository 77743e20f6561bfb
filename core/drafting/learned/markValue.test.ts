import { expect, test } from 'vitest';
import { scanOf } from '../reading/scan';
import { markValue } from './markValue';
import { wordsFrom } from './words';

test.each([
  ['fr', 'deux mètres cinquante', 'H', 1, 2.5],
  ['fr', '2m5', 'H', 1, 2.5],
  ['fr', 'un quatre-vingts', 'W', 0.01, 1.8],
  ['fr', '60', 'W', 0.01, 0.6],
  ['fr', '60 cm', 'W', 1, 0.6],
  ['fr', '4 m', 'L', 0.01, 4],
  ['fr', 'une heure et demie', 'h', 1, 1.5],
  ['fr', 'une quinzaine', 'u', 1, 15],
  ['fr', '2h30', 'h', 1, 2.5],
  ['fr', 'dix pour cent', 'vat', 1, 10],
  ['fr', '1250', '€lot', 0.01, 1250],
  ['en', 'twelve fifty', '€m', 0.01, 12.5],
  ['en', 'twelve fifty', '€lot', 1, 1250],
  ['en', 'thirty five cents', '€m2', 1, 0.35],
  ['en', '10 ft 6 inches', 'L', 1, 3.2004],
  ['en', 'both sides', 'x', 1, 2],
])('%s: "%s" as %s at scale %d is %d', (language, text, role, scale, value) => {
  expect(markValue(wordsFrom(scanOf(text, language)), role, scale)).toBe(value);
});
