import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LIMITS } from '../limits';
import { questionSchema } from '../records/quote';
import { quoteLineSchema } from '../records/quoteLine';
import { lexiconOf } from './language/lexicon';
import * as term from './reading/term';
import { draftOf, item, workOn } from './testing';

const check = (property, numRuns) => fc.assert(property, { seed: 20270107, numRuns });
const SLOW = 120_000;

const ITEMS = [
  (n) => [`carrelage ${n} m2`, `tiling-floor ${n} m²`],
  (n) => [`${n} prises`, `electrical-socket ${n} u`],
  (n) => [`gouttière zinc ${n} ml à 60 €`, `roofing-gutter ${n} ml at 60`],
  (n) => [`on change ${n} fenêtres`, `joinery-window ${n} u`],
  (n) => [`faut tondre ${n} mètres carrés`, `landscaping-mowing ${n} m²`],
  (n) => [`je pose ${n} mitigeurs`, `plumbing-tap ${n} u`],
];

test('unrelated tasks read the same in any order, however they are joined', () => {
  const joins = fc.constantFrom(', ', ' + ', '\n', ' ensuite ', '. ', ' et euh ');
  const property = fc.property(
    fc.shuffledSubarray(ITEMS, { minLength: 2 }),
    fc.integer({ min: 2, max: 30 }),
    joins,
    (items, n, join) => {
      const rows = items.map((row, index) => row(n + index));
      expect(workOn(rows.map(([text]) => text).join(join))).toEqual(rows.map(([, work]) => work));
    },
  );
  check(property, 100);
});

test('a size reads the same however it is typed', () => {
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
  const property = fc.property(side, side, fc.constantFrom(' x ', ' sur ', ' par ', ' × '), (a, b, by) => {
    const [line] = draftOf(`moquette ${[a, b].map(([m, cm, spell]) => spell(m, cm)).join(by)}`).lines;
    expect(line.qty / 1000).toBeCloseTo((a[0] + a[1] / 100) * (b[0] + b[1] / 100), 1);
  });
  check(property, 100);
});

test.each(['fr', 'en'])(
  'any text, answer, photo and catalogue in %s give a draft that can be saved',
  (locale) => {
    const number = fc.oneof(fc.nat(30), fc.nat(3000), fc.constantFrom('0', '0,0001', '2,5', '1/0', '4x3'));
    const small = fc.constantFrom(
      'm2',
      '€',
      'x',
      'à',
      'de',
      'et',
      'non',
      'pas',
      'at',
      'no',
      '%',
      ',',
      ':',
      '\n',
      '(',
      'h',
      'ml',
    );
    const word = fc.oneof(
      fc.constantFrom(...lexiconOf(locale).entries.keys()),
      small,
      number,
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom('constructor', '__proto__', 'toString'),
    );
    const words = (maxLength) => fc.array(word, { maxLength, size: 'max' }).map((all) => all.join(' '));
    const names = fc.array(
      fc.tuple(
        words(6),
        fc.constantFrom('service', 'supply', 'labour'),
        fc.constantFrom('m²', 'u', 'h', 'sac'),
      ),
      { maxLength: 4 },
    );

    const property = fc.property(words(60), words(8), names, (text, extra, rows) => {
      const options = {
        locale,
        photos: [{ key: 'photo', text: extra }],
        catalogue: rows.map((row, id) => item(`c${id}`, ...row, 10)),
      };
      const answers = draftOf(text, options).questions.map(({ id }) => ({
        questionId: id,
        question: '',
        answer: extra,
      }));
      const { lines, questions, title, siteAddress } = draftOf(text, { ...options, answers });
      // An amount past the limit is refused later, with its own message.
      const problems = lines.flatMap((line) => quoteLineSchema.safeParse(line).error?.issues ?? []);
      expect(problems.filter(({ message, code }) => message !== 'tooLarge' && code !== 'too_big')).toEqual(
        [],
      );
      expect(
        lines.filter(({ description }) => description.trim() === '' || description.length > 500),
      ).toEqual([]);
      expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
      for (const question of questions) questionSchema.parse({ ...question, photoKey: null });
      expect(Math.max(title.length, siteAddress.length)).toBeLessThanOrEqual(200);
    });
    check(property, 250);
  },
  SLOW,
);

test.each([
  'a',
  '1 ',
  '1,',
  'non ',
  'deux ',
  '4x',
  'de la ',
  'porte ',
  'peindre ',
  'prise, ',
  'chambre pareil ',
  '5 € ',
  'carrelage 9 m2 à 4 € puis ',
  'rue ',
  'peindre la chambre, pareil dans le salon, ',
])(
  'the work on "%s" repeated grows no faster than the text',
  (unit) => {
    const steps = (length) => {
      let count = 0;
      const { says } = term;
      const spy = vi.spyOn(term, 'says', 'get').mockReturnValue((...args) => (count++, says(...args)));
      draftOf(unit.repeat(length / unit.length));
      spy.mockRestore();
      return count;
    };
    expect(steps(1600)).toBeLessThanOrEqual(2.6 * steps(800));
    expect(
      draftOf(unit.repeat(LIMITS.descriptionCharacters / unit.length)).questions.length,
    ).toBeLessThanOrEqual(3);
  },
  SLOW,
);
