import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_TRANSCRIPT, hear, textOf } from './transcript';

const interim = (text) => ({ type: 'interim', text });
const final = (text) => ({ type: 'final', text });
const end = { type: 'end', problem: null };
const heard = (events) => textOf(events.reduce(hear, EMPTY_TRANSCRIPT));

test.each([
  [
    'a revised opening replaces',
    [interim('pain'), interim('pain the'), interim('paint the hall')],
    'paint the hall',
  ],
  [
    'a restart keeps words that had no final result',
    [interim('paint the'), end, end, final(' hall')],
    'paint the hall',
  ],
  ['an empty result loses nothing', [interim('paint'), interim(''), final(''), interim('it')], 'paint it'],
  [
    'a final result sent twice counts once',
    [interim('two'), final('two coats'), final('Two coats.')],
    'two coats',
  ],
  [
    'words really said twice are kept',
    [final('a new tap'), interim('a'), final('a new tap')],
    'a new tap a new tap',
  ],
  ['a short repeat is no echo', [final('deux'), interim('deux mètres')], 'deux deux mètres'],
  [
    'fresh words after an echo add to it',
    [final('fit a tap'), interim('fit a tap'), interim('and a sink')],
    'fit a tap and a sink',
  ],
])('%s', (_, events, text) => expect(heard(events)).toBe(text));

test('however speech is cut, revised, echoed and restarted, each word appears once and in order', () => {
  const word = fc.constantFrom('mur', 'deux', 'mètres', 'et', 'la', 'porte', '2,5');
  const utterance = fc.record({
    words: fc.array(word, { minLength: 1, maxLength: 6 }),
    misheard: fc.boolean(),
    sentTwice: fc.boolean(),
  });
  const session = fc.record({
    utterances: fc.array(utterance, { maxLength: 4 }),
    cumulative: fc.boolean(),
    cutShort: fc.boolean(),
  });

  function* eventsOf({ utterances, cumulative, cutShort }) {
    const settled = [];
    for (const [index, { words, misheard, sentTwice }] of utterances.entries()) {
      const say = (some) => [...(cumulative && settled.length >= 3 ? settled : []), ...some].join(' ');
      if (misheard) yield interim(say(['euh']));
      for (let count = 1; count <= words.length; count++) yield interim(say(words.slice(0, count)));
      if (cutShort && index === utterances.length - 1) break;
      yield* Array(sentTwice ? 2 : 1).fill(final(say(words)));
      settled.push(...words);
    }
    yield end;
  }

  fc.assert(
    fc.property(fc.array(session, { maxLength: 5 }), (sessions) => {
      const said = sessions.flatMap(({ utterances }) => utterances.flatMap(({ words }) => words));
      expect(heard(sessions.flatMap((one) => [...eventsOf(one)]))).toBe(said.join(' '));
    }),
    { seed: 1, numRuns: 500 },
  );
});
