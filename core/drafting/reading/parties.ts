import { fold } from '../../text/search';
import type { JobDescription, JobSheet } from '../jobSheet';
import type { Locale } from '../../text/locale';
import { isWord, type Span, type Token } from '../language/tokens';
import { capitalise } from '../priceBook/wording';
import { exactMatch } from '../language/lexicon';

export interface Parties extends Pick<JobSheet, 'client' | 'siteAddress'> {
  /** The tokens that are about the job, so that « 12 rue des Tuiles » orders no tiles. */
  rest: Token[];
}

const TITLES = /^(monsieur|madame|mademoiselle|mr|mme|mlle|mrs|ms|miss|dr|docteur|famille)$/;
const QUOTE_WORDS = /^(devis|chantier|quote|quotation|estimate|job)$/;
const STREETS = /^(rue|avenue|av|boulevard|bd|impasse|route|quai|lotissement|residence|lieu|faubourg)$/;
// These are also things to build, so they are a street only when a name follows.
const LANES = /^(chemin|allee|place)$/;
const ENGLISH_STREETS = /^(street|road|lane|avenue|close)$/;
const PARTICLES = /^(de|du|des|la|le|les|l|d|saint|sainte|st|sur|en)$/;
const CONTACT =
  /(?:\+33 ?|\b0)[1-9](?:[ .-]?\d\d){4}\b|(?<![\w.+-])[\w.+-]{1,64}@[a-z][\w-]{0,63}\.[\w.]{2,24}|\b\d\d?\/\d\d?\/20\d\d\b/gi;
const MONTHS =
  /^(janvier|fevrier|mars|avril|mai|juin|juillet|aout|septembre|octobre|novembre|decembre|january|february|march|april|june|july|august|september|october|november|december)$/;

const isCapitalised = (token: Token | undefined) =>
  token !== undefined && isWord(token.raw) && token.raw[0] !== token.raw[0]?.toLowerCase();

/** Where a proper name that starts at `from` ends. Its first word may be any, if `isAnnounced`. */
function endOfName(tokens: readonly Token[], from: number, language: Locale, isAnnounced: boolean): number {
  let end = from;
  for (let at = from, token = tokens[at]; token && at < from + 5; token = tokens[++at]) {
    const kind = exactMatch(tokens, at, language)?.senses[0]?.kind;
    if (PARTICLES.test(token.folded) && (end === from || isCapitalised(tokens[at + 1]))) continue;
    const isOpen = isAnnounced && end === from && kind !== 'action' && kind !== 'cue' && token.raw.length > 2;
    const isName = isCapitalised(token)
      ? kind !== 'action'
      : !kind && (end === from || !isCapitalised(tokens[at - 1])) && at < from + 3;
    if (!isWord(token.raw) || token.value !== null || !(isName || isOpen)) break;
    end = at + 1;
  }
  return end;
}

/** "Quote for John Smith", « pour les Dupont ». A lone name could be a brand or a day, unless the quote is for it. */
function nameAfterFor(tokens: readonly Token[], index: number, language: Locale): [number, number] | null {
  const from = /^(the|les)$/.test(tokens[index + 1]?.raw ?? '') ? index + 2 : index + 1;
  if (!/^\p{Lu}\p{Ll}/u.test(tokens[from]?.raw ?? '') || TITLES.test(tokens[from]?.folded ?? '')) return null;
  let end = from;
  while (
    end < from + 3 &&
    isCapitalised(tokens[end]) &&
    (end === from || exactMatch(tokens, end, language)?.senses[0]?.kind !== 'action')
  )
    end += 1;
  const isAnnounced = QUOTE_WORDS.test(tokens[index - 1]?.folded ?? '');
  const isFullName = end - from > 1;
  const isKnownWord = exactMatch(tokens, from, language) !== null;
  const isName = isAnnounced
    ? isFullName || !isKnownWord
    : !isKnownWord && (isFullName || (from > index + 1 && !isWord(tokens[end]?.raw ?? '')));
  return isName ? [from, end] : null;
}

function findName(tokens: readonly Token[], language: Locale): [number, number] | null {
  for (const [index, token] of tokens.entries()) {
    const isTitle = (at: number) =>
      TITLES.test(tokens[at]?.folded ?? '') || (tokens[at]?.raw === 'M' && tokens[at - 1]?.value == null);
    if (isTitle(index)) {
      const from = isTitle(index + 2) ? index + 3 : index + 1;
      const end = endOfName(
        tokens,
        from,
        language,
        !/^(le|la|un|une|ce|the)$/.test(tokens[index - 1]?.folded ?? ''),
      );
      if (end > from && token.raw !== 'MR') return [index, end];
    } else if (/^(chez|cliente?|customer)$/.test(token.folded)) {
      const from = tokens[index + 1]?.raw === ':' ? index + 2 : index + 1;
      const end =
        isTitle(from) || !isCapitalised(tokens[from]) ? from : endOfName(tokens, from, language, false);
      if (end > from) return [from, end];
    } else if (/^(for|pour)$/.test(token.folded)) {
      const name = nameAfterFor(tokens, index, language);
      if (name) return name;
    }
  }
  return null;
}

function findAddress(tokens: readonly Token[], language: Locale): [number, number] | null {
  for (const [index, { folded }] of tokens.entries()) {
    if (!STREETS.test(folded) && !LANES.test(folded) && !ENGLISH_STREETS.test(folded)) continue;
    const numberAt = [index - 1, index - 2].find(
      (at) =>
        tokens[at]?.value != null &&
        (at === index - 1 || /^(bis|ter|,)$/.test(tokens[index - 1]?.folded ?? '')),
    );
    const isNamed =
      tokens.slice(index + 1, index + 4).some(isCapitalised) ||
      /^(des|du)$/.test(tokens[index + 1]?.folded ?? '');
    const isFrench = STREETS.test(folded)
      ? numberAt !== undefined || (isNamed && folded !== 'lieu' && folded !== 'route')
      : LANES.test(folded) && numberAt !== undefined && isNamed;
    const englishAt = ENGLISH_STREETS.test(folded)
      ? [index - 2, index - 3].find((at) => tokens[at]?.value != null && isCapitalised(tokens[at + 1]))
      : undefined;
    if (!isFrench && englishAt === undefined) continue;
    let end = isFrench ? endOfName(tokens, index + 1, language, true) : index + 1;
    if (isFrench && end === index + 1) continue;
    let town = tokens[end]?.raw === ',' ? end + 1 : end;
    const hasPostcode = /^\d{5}$/.test(tokens[town]?.raw ?? '');
    if (hasPostcode || /^(a|in)$/.test(tokens[town]?.folded ?? '')) town += 1;
    const townEnd = endOfName(tokens, town, language, hasPostcode);
    if (townEnd > town || hasPostcode) end = townEnd;
    return [englishAt ?? numberAt ?? index, end];
  }
  return null;
}

const wordsOf = (name: string) =>
  fold(name)
    .split(/[^a-z0-9]+/)
    .filter((word) => word.length > 1 && !TITLES.test(word) && !/^(et|and)$/.test(word));

/** The one client of the directory that the text names. Two equally likely ones are left to the user. */
function findInDirectory(spoken: string, tokens: readonly Token[], clients: JobDescription['clients']) {
  const named = wordsOf(spoken);
  const everything = ` ${tokens.map(({ folded }) => folded).join(' ')} `;
  const introduced = new Set(
    tokens
      .filter(
        (token, at) =>
          /^(chez|pour|for|at|client)$/.test(tokens[at - 1]?.folded ?? '') &&
          !exactMatch([token], 0, 'fr') &&
          !exactMatch([token], 0, 'en'),
      )
      .map(({ folded }) => folded),
  );
  const said = new Set(tokens.map(({ folded }) => folded));
  const scoreOf = (name: string) => {
    const words = wordsOf(name);
    if (!words.some((word) => said.has(word))) return 0;
    if (
      words.length > 1 &&
      [words, [...words].reverse()].some((order) => everything.includes(` ${order.join(' ')} `))
    )
      return 3;
    if (named.length > 0)
      return named.every((word) => words.includes(word)) || words.every((word) => named.includes(word))
        ? 2
        : 0;
    return words.some((word) => introduced.has(word)) ? 1 : 0;
  };
  const [best, second] = clients
    .map((client) => ({ client, score: Math.max(scoreOf(client.name), scoreOf(client.company)) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  return best && best.score !== second?.score ? best.client : null;
}

/** Finds the client and the site address, and sets them aside with phone numbers and dates. */
export function readParties(
  tokens: readonly Token[],
  text: string,
  language: Locale,
  clients: JobDescription['clients'],
): Parties {
  const spanOf = (range: [number, number] | null): Span => ({
    start: (range && tokens[range[0]]?.start) ?? 0,
    end: (range && tokens[range[1] - 1]?.end) ?? 0,
  });
  const name = spanOf(findName(tokens, language));
  const address = spanOf(findAddress(tokens, language));
  const spoken = text
    .slice(name.start, name.end)
    .replace(/[^\s-]+/g, (word) => (/^(et|and|de|du)$/.test(word) ? word : capitalise(word)));
  const known = clients.length > 0 ? findInDirectory(spoken, tokens, clients) : null;

  const isAside = new Uint8Array(text.length);
  for (const { start, end } of [name, address]) isAside.fill(1, start, end);
  for (const { 0: found, index } of text.matchAll(CONTACT)) isAside.fill(1, index, index + found.length);
  const number = tokens.find(({ start }) => start === address.start);
  return {
    client: known ? { id: known.id, name: known.name } : spoken ? { id: null, name: spoken } : null,
    siteAddress:
      address.end > 0 && number?.value
        ? `${number.value}${text.slice(number.end, address.end)}`
        : text.slice(address.start, address.end),
    rest: tokens.filter(
      ({ start, value }, index) =>
        !isAside[start] && !(value !== null && MONTHS.test(tokens[index + 1]?.folded ?? '')),
    ),
  };
}
