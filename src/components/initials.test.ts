import { expect, test } from 'vitest';
import { initialsOf } from './initials';

test.each([
  ['Mme Élise Martin', 'ÉM'],
  ['M. et Mme Roux', 'R'],
  ['jean-luc de la Tour', 'JT'],
  ['Madame', 'M'],
  ['  ?', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
