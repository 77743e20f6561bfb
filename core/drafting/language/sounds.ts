import type { Locale } from '../../text/locale';
import { lazy } from '../lazy';

type Rules = readonly (readonly [RegExp, string])[];

const FRENCH: Rules = [
  [/^(est|et|ai)$/, 'E'],
  [/(?<=[nr])c(?=age)|(?<=^[fm]a)c(?=[ao])/, 'ss'],
  [/^([dlmst])es$/, '$1E'],
  [/(..)(er|ez|et|ai[st]?|aie)$/, '$1E'],
  [/([^aeiou])\1e$/, '$1e'],
  [/([^s])ti(?=on|el|e$)/g, '$1ssi'],
  [/ph/g, 'f'],
  [/s?ch|sh/g, 'S'],
  [/h/g, ''],
  [/s?c(?=[eiyE])/g, 'ss'],
  [/g(?=[eiyE])/g, 'j'],
  [/qu?|ck?/g, 'k'],
  [/gu(?=[eiE])/g, 'g'],
  [/e?au/g, 'o'],
  [/y|ill/g, 'i'],
  [/w/g, 'ou'],
  [/oi/g, 'oua'],
  [/([aeiou])s(?=[aeiouE])/g, '$1z'],
  [/(ai|ei|i|u)[nm](?![aeiouEnm])/g, 'I'],
  [/[ae][nm](?![aeiouEnm])/g, 'A'],
  [/ai|ei/g, 'E'],
  [/(..)([tdsxgp]|e)$/, '$1'],
  [/E/g, 'e'],
];

const ENGLISH: Rules = [
  [/ould/g, 'ood'],
  [/(ss|[pkf]|[cs]h)ed$/, '$1t'],
  [/(..[^td])ed$/, '$1d'],
  [/igh/g, 'i'],
  [/ow|oa/g, 'ou'],
  [/^[kw](?=[nr])|^w(?=ho)/, ''],
  [/ph/g, 'f'],
  [/c(?=[eiy])/g, 's'],
  [/ck?|q/g, 'k'],
  [/ore|oor|our|aw/g, 'or'],
  [/e[ai]|ie/g, 'ee'],
  [/ue$|ew/g, 'u'],
  [/a([^aeiou])e$/, 'ai$1'],
  [/(..)[aeo]([nr])$/, '$1e$2'],
  [/y/g, 'i'],
  [/(...)(?:([^e])e|(in)g)$/, '$1$2$3'],
  [/ee/g, 'E'],
  [/oo/g, 'U'],
];

/** Roughly how a folded word is said, so that « par pain » can be heard as « parpaing ». */
export const soundOf = (word: string, language: Locale): string =>
  (language === 'fr' ? FRENCH : ENGLISH)
    .reduce((sound, [from, to]) => sound.replace(from, to), word)
    .replace(/(.)\1+/g, '$1');

/** Remembers its answers, so it is only for words of the vocabulary. */
export const soundOfKnown = lazy((language: Locale) => lazy((word: string) => soundOf(word, language)));

export const joinSounds = (sounds: readonly string[]): string =>
  sounds.reduce((joined, sound) => joined + (joined.at(-1) === sound[0] ? sound.slice(1) : sound), '');
