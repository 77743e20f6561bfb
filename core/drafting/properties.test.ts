import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf, workOn } from './testing';

const check = (property, numRuns) => fc.assert(property, { seed: 20270107, numRuns });

const ITEMS = [
  (n) => [`carrelage ${n} m2`, `tiling-floor ${n} m²`],
  (n) => [`${n} prises`, `electrical-socket ${n} u`],
  (n) => [`gouttière zinc ${n} ml à 60 €`, `roofing-gutter ${n} ml at 60`],
  (n) => [`on change ${n} fenêtres`, `joinery-window ${n} u`],
  (n) => [`faut tondre ${n} mètres carrés`, `landscaping-mowing ${n} m²`],
  (n) => [`je pose ${n} mitigeurs`, `plumbing-tap ${n} u`],
];

test('unrelated tasks read the same in any order, however they are joined', async () => {
  const joins = fc.constantFrom(', ', ' + ', '\n', ' ensuite ', '. ', ' et euh ');
  const property = fc.asyncProperty(
    fc.shuffledSubarray(ITEMS, { minLength: 2 }),
    fc.integer({ min: 2, max: 30 }),
    joins,
    async (items, n, join) => {
      const rows = items.map((row, index) => row(n + index));
      expect(await workOn(rows.map(([text]) => text).join(join))).toEqual(rows.map(([, work]) => work));
    },
  );
  await check(property, 100);
});

test('a size reads the same however it is typed', async () => {
  const spellings = [
    (m, cm) => `${m},${cm}`,
    (m, cm) => `${m}.${cm} m`,
    (m, cm) => `${m}m${cm}`,
    (m, cm) => `${m} MÈTRES ${cm}`,
  ];
  const side = fc.tuple(
    fc.integer({ min: 2, max: 9 }),
    fc.integer({ min: 10, max: 99 }),
    fc.constantFrom(...spellings),
  );
  const property = fc.asyncProperty(
    side,
    side,
    fc.constantFrom(' x ', ' sur ', ' par ', ' × '),
    async (a, b, by) => {
      const [line] = (await draftOf(`moquette ${[a, b].map(([m, cm, spell]) => spell(m, cm)).join(by)}`))
        .lines;
      expect(line.qty / 1000).toBeCloseTo((a[0] + a[1] / 100) * (b[0] + b[1] / 100), 1);
    },
  );
  await check(property, 100);
});
