import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { lazy } from '../lazy';

type Rules = readonly (readonly [RegExp, string])[];

// In order. Capitals are sounds with no letter: E is « é », A « an », I « in », S « ch », Y « ill ».
const FRENCH: Rules = [
  [/^(est|et|ai)$/, 'E'],
  [/^([cdlmst])es$/, '$1E'],
  [/^c$/, 's'],
  [/^(hi|f|m|v|ch)er$/, '$1Er'],
  [/(..[^s]|.u)[sx]$/, '$1'],
  [/(?<=[nr])c(?=age)|(?<=^[fm]a)c(?=[ao])/, 'ss'],
  [/(..)(er|ez|et|ai[st]?|aie)$/, '$1E'],
  [/([^s])ti(?=on|el|e$)/g, '$1ssi'],
  [/ph/g, 'f'],
  [/s?ch|sh/g, 'S'],
  [/h/g, ''],
  [/s?c(?=[eiyE])/g, 'ss'],
  [/ge(?=[ao])|g(?=[eiyE])/g, 'j'],
  [/qu?|ck?/g, 'k'],
  [/gu(?=[eiE])/g, 'g'],
  [/e?au/g, 'o'],
  [/(?<=^[mv])ill/, 'il'],
  [/ill|(?<=[aeu])il$/g, 'Y'],
  [/y/g, 'i'],
  [/w/g, 'ou'],
  [/oi/g, 'oua'],
  [/([aeiouE])s(?=[aeiouE])/g, '$1z'],
  [/(ai|ei|i|u)[nm](?![aeiouEnm])/g, 'I'],
  [/[ae][nm](?![aeiouEnm])/g, 'A'],
  [/om(?=[bp])/g, 'on'],
  [/[ae]i(?!i)|o?eu/g, 'E'],
  [/(?<=[aeiouAIE][^aeiouAIE]{1,2})e(?=[^aeiouAIE][aiouAIE])/g, ''],
  [/(..)([tdsxgp]|e)$/, '$1'],
  [/E/g, 'e'],
  [/Y/g, 'i'],
];

const ENGLISH: Rules = [
  [/^eye$/, 'i'],
  [/^(a|her)$/, 'er'],
  [/(..[^s])s$/, '$1'],
  [/ould/g, 'ood'],
  [/(ss|[pkf]|[cs]h)ed$/, '$1t'],
  [/(..[^td])ed$/, '$1d'],
  [/eigh|ay|ey$/g, 'ai'],
  [/igh/g, 'i'],
  [/ow|oa/g, 'ou'],
  [/^[kw](?=[nr])|^w(?=ho)|(?<=^w)h|t(?=ch)|(?<=m)b$/, ''],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/ck?|q/g, 'k'],
  [/x/g, 'ks'],
  [/ore|oor|our|aw/g, 'or'],
  [/e[ai]|ie/g, 'ee'],
  [/ue$|ew|oo/g, 'u'],
  [/a([^aeiou])e$/, 'ai$1'],
  [/(..)[aeo]([nr])$/, '$1e$2'],
  [/(..)(?:([^e])e|(in)g)$/, '$1$2$3'],
  [/ee|y/g, 'i'],
];

const LETTER_NAMES: Record<Locale, readonly string[]> = {
  fr: 'a be se de e ef je aS i ji ka el em en o pe ku er es te u ve doubleve iks igrek zed'.split(' '),
  en: 'ai bi si di i ef ji aikh i jai kai el em en ou pi ku ar es ti iu vi doubliu eks wi sed'.split(' '),
};

const withoutRepeats = (sound: string) => sound.replace(/(.)\1+/g, '$1');

/** Accents go, but not what they do to the sound: « pavé », « faïence », « ponçage ». */
const unaccented = (word: string) =>
  word
    .toLowerCase()
    .replace(/ée?/g, 'E')
    .replace(/ï/g, 'Y')
    .replace(/ç/g, 'ss')
    .replace(/[^ -~]/g, fold);

/** Roughly how a word is said, so that « par pain » can be heard as « parpaing ». */
export function soundOf(word: string, language: Locale): string {
  const rules = language === 'fr' ? FRENCH : ENGLISH;
  return withoutRepeats(rules.reduce((sound, [from, to]) => sound.replace(from, to), unaccented(word)));
}

const soundOfKnown = lazy((language: Locale) => lazy((word: string) => soundOf(word, language)));

export const joinSounds = (sounds: readonly string[]): string =>
  sounds.reduce((joined, sound) => joined + (joined.at(-1) === sound[0] ? sound.slice(1) : sound), '');

/** How a term of the vocabulary is said, with its initials spelt out: « VMC » is « vé aime c'est ». */
export function soundOfTerm(term: string, language: Locale): string {
  const spellOut = (initials: string) =>
    [...initials].map((letter) => LETTER_NAMES[language][letter.charCodeAt(0) - 'A'.charCodeAt(0)] ?? '');
  return joinSounds(
    term
      .split(/[ ’'-]/)
      .flatMap((word) => (/^[A-Z]+$/.test(word) ? spellOut(word) : soundOfKnown(language)(word))),
  );
}

const UNVOICED: Partial<Record<string, string>> = { z: 's', d: 't', b: 'p', g: 'k', v: 'f', j: 'S' };

/** What a recogniser seldom gets wrong: the consonants, whether voiced or not. */
export const skeletonOf = (sound: string): string =>
  withoutRepeats(sound.replace(/[aeiouAIzdbgvj]/g, (letter) => UNVOICED[letter] ?? ''));
