import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { lazy } from '../lazy';
import { ABBREVIATIONS } from './grammar';
import { baseForm } from './inflections';

export interface Span {
  start: number;
  end: number;
}

export const spanOf = (parts: readonly Span[]): Span => ({
  start: parts[0]?.start ?? 0,
  end: parts.at(-1)?.end ?? 0,
});

/** A word, a number or a mark. */
export interface Token extends Span {
  raw: string;
  folded: string;
  /** What it is looked up by. */
  key: string;
  value: number | null;
}

const LETTER = 'A-Za-zÀ-ÖÙ-öù-ÿŒœ\\u0300-\\u036f';
// A space groups thousands only where it can't be two numbers: « 1 450 € », but « 2 200 litres ».
const SPACED_THOUSANDS = String.raw`(?<![\w/-])(?:\d{1,3}(?:[\u00a0\u202f]\d{3}| 000)|\d\d? \d{3}(?=(?:,\d\d)? ?(?:€|eur|ht\b|ttc|hors t|m2|m²)))(?:,\d\d)?(?!\d)`;
const TOKEN = new RegExp(
  String.raw`${SPACED_THOUSANDS}|\d{13,}|\d{1,12}(?:,\d{3}\.\d+|\.\d{3},\d+|[.,]\d{1,6})?|mm?(?:[²³]|[23](?!\d))|[cm]?m(?=x ?\d)|[${LETTER}]+|[-=]>|\r(?!\n)|[\n\u2028\u2029]|\S`,
  'gi',
);
const PLAIN_FORMS: Partial<Record<string, string>> = {
  '\r': '\n',
  '\u2028': '\n',
  '\u2029': '\n',
  '㎡': 'm²',
  '㎥': 'm³',
};
const SAME_AS: Record<Locale, Partial<Record<string, string>>> = {
  fr: { '\n': '.', '&': 'et' },
  en: { '\n': '.', '&': 'and' },
};
// More than twelve digits are one word, such as a registration number, and no value.
const NUMBER = /^\d(?!\d{12})/;
const WORD = new RegExp(`^[${LETTER}]`);

export const isWord = (text: string): boolean => WORD.test(text);

function valueOf(digits: string, language: Locale): number {
  const grouped = language === 'en' ? /^[1-9]\d{0,2},\d{3}(\.|$)/ : /^[1-9]\d{0,2}\.\d{3}$/;
  const ungrouped = grouped.test(digits) || /[.,].*[.,]/.test(digits) ? digits.replace(/[.,]/, '') : digits;
  return Number(ungrouped.replace(/\s/g, '').replace(',', '.'));
}

/** Apostrophes, the hyphen of « chauffe-eau » and the dot of « env. » separate nothing. */
function isSilent(mark: string, start: number, text: string, previous: Token | undefined): boolean {
  if (/['’«»“”_]/.test(mark)) return true;
  if (previous?.end !== start) return false;
  // « 4 m. x 6 m. »
  if (mark === '.' && previous.raw === 'm' && text.startsWith(' x ', start + 1)) return true;
  if (mark === '-') return /\S/.test(text[start + 1] ?? '');
  return mark === '.' && (ABBREVIATIONS.has(previous.folded) || previous.raw === 'M');
}

/** "12' x 10'", but not "the 70's" */
const isFootMark = (mark: string, start: number, text: string) =>
  (mark === "'" || mark === '’') && /\d/.test(text[start - 1] ?? '') && text[start + 1] !== 's';

/** How many words a warm process remembers anything of. */
export const MOST_WORDS_KEPT = 20_000;

/** The forms under which a word is compared and looked up. */
export const formsOf = lazy((language: Locale) =>
  lazy((raw: string) => {
    const folded = fold(raw);
    return { folded, key: (raw.length === 1 && SAME_AS[language][raw]) || baseForm(folded, language) };
  }, MOST_WORDS_KEPT),
);

export function tokenize(text: string, language: Locale): Token[] {
  const tokens: Token[] = [];
  for (const { 0: written, index: start } of text.matchAll(TOKEN)) {
    const raw = (written.length === 1 && PLAIN_FORMS[written]) || written;
    if (language === 'en' && isFootMark(raw, start, text)) {
      tokens.push({ raw, folded: 'ft', key: 'ft', value: null, start, end: start + 1 });
      continue;
    }
    if (raw.length === 1 && isSilent(raw, start, text, tokens.at(-1))) continue;
    const value = NUMBER.test(raw) ? valueOf(raw, language) : null;
    const { folded, key } = formsOf(language)(raw);
    tokens.push({
      raw,
      folded,
      key: value === null ? key : String(value),
      value,
      start,
      end: start + written.length,
    });
  }
  return tokens;
}

const TELLTALE_WORDS: Record<Locale, RegExp> = {
  fr: /\b(les?|la|des?|du|une?|et|dans|avec|sur|faut|pas|est|murs?|poser?|peinture|changer|remplacer|repeindre)\b/gi,
  en: /(?<![à-ÿ])\b(the|and|of|with|in|to|for|is|new|walls?|fit|paint|repaint|replace|supply|install|at|by|per|each|only|old|vat|days?|labour|floors?|doors?|\w{3,}ed)\b(?![à-ÿ])/gi,
};

/** The language that a text is written in, which need not be the app's. */
export function languageOf(text: string, locale: Locale): Locale {
  const other = locale === 'fr' ? 'en' : 'fr';
  const signs = (language: Locale) => text.match(TELLTALE_WORDS[language])?.length ?? 0;
  return signs(other) > 2 * signs(locale) ? other : locale;
}
