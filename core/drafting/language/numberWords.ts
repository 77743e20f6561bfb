import type { Locale } from '../../text/locale';
import { NUMBER_WORDS } from './measureWords';
import type { Token } from './tokens';

interface Reading {
  value: number;
  next: number;
}

// There are never many of these, so « trois mètres cinquante deux couches » holds no 52.
const FEW_OF = /^(couches?|vantaux|battants|rangees|faces|pans|coats?|sides)$/;

/** The largest number that can still be added after this one: « soixante » takes « douze ». */
function roomAfter(value: number, language: Locale): number {
  if (language === 'fr' && (value === 60 || value === 80)) return 19;
  return value >= 20 || (language === 'fr' && value === 10) ? 9 : 0;
}

/** In « trois mètres vingt deux mètres cinquante de haut », « deux » begins the height. */
function startsNextFigure(tokens: readonly Token[], from: number, at: number, language: Locale): boolean {
  const wordAt = (index: number) => NUMBER_WORDS[language].get(tokens[index]?.folded ?? '') ?? 0;
  const isMetres = (index: number) => /^met(re|er)s?$/.test(tokens[index]?.folded ?? '');
  const tens = wordAt(isMetres(at + 1) ? at + 2 : at + 1);
  const isDecimalPart = isMetres(from - 1) || wordAt(from - 1) > 0;
  return (
    FEW_OF.test(tokens[at + 1]?.folded ?? '') ||
    (isDecimalPart && wordAt(at) <= 3 && (isMetres(at + 1) || (tens >= 4 && tens < 100)))
  );
}

function readWhole(tokens: readonly Token[], from: number, language: Locale): Reading | null {
  const digits = tokens[from]?.value ?? null;
  if (digits === null && !NUMBER_WORDS[language].has(tokens[from]?.folded ?? '')) return null;
  const wordAt = (index: number) => NUMBER_WORDS[language].get(tokens[index]?.folded ?? '');
  if (digits !== null) {
    const inThousands = wordAt(from + 1) === 1000 || tokens[from + 1]?.folded === 'k';
    return inThousands ? { value: digits * 1000, next: from + 2 } : { value: digits, next: from + 1 };
  }
  let thousands = 0;
  let rest = 0;
  let room = 999;
  let next = from;
  for (;;) {
    const linked =
      next > from &&
      (language === 'fr'
        ? tokens[next]?.folded === 'et' &&
          room < 20 &&
          rest % 100 >= 20 &&
          rest % 100 < 80 &&
          (wordAt(next + 1) ?? 0) % 10 === 1
        : tokens[next]?.folded === 'and' && room >= 99);
    const at = linked ? next + 1 : next;
    const isEighty = language === 'fr' && wordAt(at) === 4 && wordAt(at + 1) === 20;
    const value = isEighty ? 80 : wordAt(at);
    // « quarante une porte »: 41 would take an « et ».
    const isArticle = language === 'fr' && value === 1 && next > from && !linked && rest !== 80;
    if (value === undefined || isArticle || (next > from && startsNextFigure(tokens, from, at, language)))
      break;
    if (value === 1000 && thousands === 0) [thousands, rest, room] = [(rest || 1) * 1000, 0, 999];
    else if (value === 100 && rest < 100) [rest, room] = [(rest || 1) * 100, 99];
    else if (value > room || (tokens[at - 1]?.folded === 'dix' && value < 7)) break;
    else [rest, room] = [rest + value, roomAfter(value, language)];
    next = at + (isEighty ? 2 : 1);
  }
  // « sept mille deux » is 7 200.
  if (language === 'fr' && thousands > 0 && thousands !== 2000 && rest < 10) rest *= 100;
  return next > from ? { value: thousands + rest, next } : null;
}

function readNumber(tokens: readonly Token[], from: number, language: Locale): Reading | null {
  // « quatre mètres zéro cinq »
  if (tokens[from]?.folded === 'zero' && /^metres?$/.test(tokens[from - 1]?.folded ?? ''))
    return readWhole(tokens, from + 1, language);
  // "three by point six"
  const lacksNought =
    language === 'en' &&
    tokens[from]?.folded === 'point' &&
    tokens[from - 1]?.folded === 'by' &&
    NUMBER_WORDS.en.has(tokens[from + 1]?.folded ?? '');
  const whole = lacksNought ? { value: 0, next: from } : readWhole(tokens, from, language);
  if (!whole || tokens[whole.next]?.folded !== (language === 'fr' ? 'virgule' : 'point')) return whole;
  const first = readWhole(tokens, whole.next + 1, language);
  if (!first || !Number.isInteger(whole.value + first.value)) return whole;
  // "two point seven five", « zéro virgule zéro cinq »
  const second = first.value < (language === 'en' ? 10 : 1) ? readWhole(tokens, first.next, language) : null;
  const digits = second && (second.value === 5 || first.value === 0) ? [first, second] : [first];
  const decimals = digits.map(({ value }) => Math.trunc(value)).join('');
  return { value: Number(`${Math.trunc(whole.value)}.${decimals}`), next: digits.at(-1)?.next ?? first.next };
}

/** Alone, « un » is an article, and « neuf » is "new" unless it counts or measures something. */
function isOrdinaryWord(
  { folded }: Token,
  following: Token | undefined,
  previous: Token | undefined,
): boolean {
  if (folded === 'too') return !/^(?!plus$|is$|as$|this$|its$).*[^s]s$/.test(following?.folded ?? '');
  if (folded === 'couple') return following?.folded !== 'of';
  if (folded !== 'neuf') return /^(une?|grand)$/.test(folded);
  if (!previous && !following) return false;
  // « dix mètres devant et neuf derrière »
  if (
    /^(et|plus)$/.test(previous?.folded ?? '') &&
    /^(derriere|devant|en|dans|au|de)$/.test(following?.folded ?? '')
  )
    return false;
  if (/^(sur|par|de|a|ai|fait|soit|non|pardon|enfin|(re)?compte)$/.test(previous?.raw ?? '')) return false;
  return !/^(m[2²3l]?|(?!dans|sans|sous|puis|plus|mais|alors|apres|trois|deux|vous|nous).{3,}[sx])$/.test(
    following?.folded ?? '',
  );
}

/** The words that open a number and are none: "a hundred", "half a dozen", « demi-douzaine ». */
function leadOfNumber(
  tokens: readonly Token[],
  from: number,
  language: Locale,
): { length: number; share: number } {
  const first = tokens[from]?.folded;
  const second = tokens[from + 1]?.folded;
  if (first === 'demi' && second === 'douzaine') return { length: 1, share: 0.5 };
  if (first === 'half' && tokens[from + 2]?.folded === 'dozen') return { length: 2, share: 0.5 };
  const hasArticle = language === 'en' && first === 'a' && (second === 'hundred' || second === 'thousand');
  return { length: hasArticle ? 1 : 0, share: 1 };
}

const MISHEARD = new Map(Object.entries({ for: 'four', to: 'two', ate: 'eight' }));

/** "five by for metres" */
function asHeard(token: Token, index: number, tokens: readonly Token[]): Token {
  const isSide = tokens[index - 1]?.folded === 'by' && /^met(re|er)s$/.test(tokens[index + 1]?.folded ?? '');
  const folded = isSide && MISHEARD.get(token.folded);
  return folded ? { ...token, folded } : token;
}

/** Turns numbers in words into single tokens with a value. */
export function joinNumberWords(written: readonly Token[], text: string, language: Locale): Token[] {
  const tokens = written.map(asHeard);
  const joined: Token[] = [];
  for (let index = 0, token = tokens[0]; token; token = tokens[index]) {
    const lead = leadOfNumber(tokens, index, language);
    const reading = readNumber(tokens, index + lead.length, language);
    if (
      !reading ||
      (reading.next === index + 1 && isOrdinaryWord(token, tokens[index + 1], tokens[index - 1]))
    ) {
      joined.push(token);
      index += 1;
      continue;
    }
    const end = tokens[reading.next - 1]?.end ?? token.end;
    const value = reading.value * lead.share;
    const { folded, start } = token;
    joined.push({ raw: text.slice(start, end), folded, key: String(value), value, start, end });
    // « une vingtaine de mètres »
    const takesOf =
      /aine$|^couple$/.test(tokens[reading.next - 1]?.folded ?? '') &&
      /^(de?|of)$/.test(tokens[reading.next]?.folded ?? '');
    index = reading.next + (takesOf ? 1 : 0);
  }
  return joined;
}
