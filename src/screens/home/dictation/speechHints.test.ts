import { expect, test } from 'vitest';
import { transcribe } from '../../../../core/api/drafting';
import { speechHints } from './speechHints';

test('hints are the latest clients, then the catalogue’s trade words', () => {
  const clients = [
    { name: 'Le Goff', createdAt: 1 },
    { name: 'Benali', createdAt: 2 },
  ];
  const items = [{ name: 'Pose de BA13' }, { name: 'Ragréage fibré' }, { name: 'Ragréage au m²' }];
  expect(speechHints(clients, items)).toEqual(['Benali', 'Le Goff', 'ragréage', 'ba13', 'fibré']);
});

test('a large account gives a short list that the server accepts', () => {
  const many = (name) =>
    Array.from({ length: 5000 }, (_, createdAt) => ({ name: name + createdAt, createdAt }));
  const hints = speechHints([...many('Client'), { name: 'x'.repeat(120), createdAt: 9999 }], many('ref'));
  expect(transcribe.input.shape.hints.parse(hints)).toHaveLength(100);
  expect(hints).toEqual(expect.arrayContaining(['Client4999', 'ref0']));
});
