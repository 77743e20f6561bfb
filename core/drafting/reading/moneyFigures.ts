import type { MeasureWord } from '../language/measureWords';
import { unitOf, type ScalarReading } from './scalars';
import { isA, isBreak, isFigure, says, type Figure, type Price, type Term } from './term';

export interface FigureReading {
  figure: Figure;
  next: number;
}

/** A number in its place: `before` holds what has been read so far, `terms` the whole text. */
export interface Site {
  scalar: ScalarReading;
  before: readonly Term[];
  terms: readonly Term[];
}

type PriceTerms = Pick<Price, 'per' | 'includesVat'> & { next: number };

const PRICE_UNITS: Partial<Record<MeasureWord, Price['per']>> = {
  m2: 'm2',
  m3: 'm3',
  m: 'm',
  linearMetre: 'm',
  h: 'h',
  day: 'day',
  week: 'week',
  t: 't',
  kg: 'kg',
  litre: 'l',
  u: 'u',
  points: 'u',
  bag: 'u',
  pack: 'u',
  pair: 'pair',
  leaf: 'leaf',
};

const HIGHEST_RATES: Partial<Record<string, number>> = { h: 120, day: 700 };

/** The nearest word before a number that is not mere glue, as « TVA » in « TVA est à 10 ». */
export function leadOf(before: readonly Term[]): Term | undefined {
  const isGlue = (term: Term) =>
    says(term, 'at', 'of', 'is', 'colon', 'about', 'thereIs', 'total') || term.kind === 'everyday';
  return before.slice(-4).findLast((term) => !isGlue(term));
}

// After a price, « pièce » is no room.
const isEach = (term: Term | undefined) => says(term, 'each') || term?.spelling === 'pièce';

/** « 45 € la porte », but not « 45 € la porte est à changer » or « 450 la démolition 900 ». */
function namesItem([article, noun, after]: readonly Term[]): boolean {
  const startsNextItem =
    says(article, 'definite') &&
    (isA(after, 'number', 'quality', 'thing') || says(after, 'is', 'of', 'at', 'thereIs', 'madeOf'));
  return (
    says(article, 'per') &&
    (says(noun, 'each') ||
      ((isEach(noun) || isA(noun, 'thing', 'unknown')) && !noun?.plural && !startsNextItem))
  );
}

/** What a price is per, if that is said at `from`: « du m² », « de l'heure », « pièce », « forfait ». */
function readPer(terms: readonly Term[], from: number): Omit<PriceTerms, 'includesVat'> | null {
  const at =
    says(terms[from], 'of', 'at') && says(terms[from + 1], 'per') && unitOf(terms[from + 2])
      ? from + 1
      : from;
  const term = terms[at];
  const following = terms[at + 1];
  const unit = says(term, 'per') ? PRICE_UNITS[unitOf(following) ?? 'other'] : undefined;
  // "24 euros, an hour and a half of my time"
  if (unit) return says(terms[at + 2], 'andAHalf', 'andAQuarter') ? null : { per: unit, next: at + 2 };
  // « 45 € m² »
  const isRunOn =
    unitOf(terms[at - 1]) === 'euro' && (unitOf(term) === 'm2' || unitOf(term) === 'linearMetre');
  if (isRunOn) return { per: unitOf(term) === 'm2' ? 'm2' : 'm', next: at + 1 };
  if (isEach(term)) return { per: 'u', next: at + 1 };
  if (namesItem(terms.slice(at, at + 3))) return { per: 'u', next: at + 2 };
  return says(term, 'lumpSum') && !isA(following, 'number', 'thing') ? { per: 'lot', next: at + 1 } : null;
}

/** Reads what follows a price, in any order: « HT », « posé », « du m² ». */
function readPriceTerms(terms: readonly Term[], from: number): PriceTerms {
  const read: PriceTerms = { per: null, includesVat: null, next: from };
  for (let at = from; at < read.next + 2; at = Math.max(at + 1, read.next)) {
    const term = terms[at];
    // "inc 20% VAT"
    const namesRate =
      says(term, 'including', 'with') &&
      isA(terms[at + 1], 'number') &&
      terms.slice(at + 2, at + 4).some((word) => says(word, 'vat'));
    const isTaxMark = read.includesVat === null && (namesRate || says(term, 'exVat', 'incVat'));
    const more = isTaxMark
      ? { includesVat: !says(term, 'exVat'), next: at + 1 }
      : read.per
        ? null
        : readPer(terms, at);
    if (more) Object.assign(read, more);
    else if (!isA(term, 'action') || !term?.participle) break;
  }
  return read;
}

/** "Day rate 280", « forfait 400 » */
function perNamedBefore(before: readonly Term[]): Price['per'] {
  const recent = before.slice(-5);
  const lead = recent.slice(
    recent.findLastIndex((term) => says(term, 'stop', 'plus', 'comma') || isFigure(term, 'price')) + 1,
  );
  if (lead.some((term) => says(term, 'dayRate'))) return 'day';
  if (lead.some((term) => says(term, 'hourRate'))) return 'h';
  return lead.some((term) => says(term, 'lumpSum')) ? 'lot' : null;
}

/** The ways in which the words around a number make a price of it, with no currency. */
const ANNOUNCEMENTS: readonly ((site: Site, after: readonly Term[]) => boolean)[] = [
  // « forfait 400 », "I charge 45", "labour 300"
  ({ before }) => says(leadOf(before), 'lumpSum', 'priced', 'formerPrice', 'labour', 'materials'),
  // « 900 tout compris »
  (_, [following]) => says(following, 'allIn'),
  // « 12 m² à 45 », but « 10 à 12 » is a range and « faïence à 1,20 » a height.
  ({ before, scalar: { value } }) => {
    const quantity = before.at(-2);
    const link = before.at(-1);
    const isRange = isFigure(quantity, 'bare') && value < 2.1 * (quantity?.value ?? 0);
    const isHeight = value < 3 && !before.slice(-6).some(({ figure }) => figure);
    return says(link, 'at') && !isRange && !isHeight && !quantity?.raw.startsWith('jusqu');
  },
  // « 12 m² × 45 »
  ({ before, scalar }) =>
    says(before.at(-1), 'times') &&
    (isFigure(before.at(-2), 'amount', 'count') || /ml$/.test(before.at(-2)?.raw ?? '')) &&
    scalar.value >= 8,
  // « pose 35, fourniture 28 »
  ({ before, scalar }, [following]) =>
    ['supply', 'fit'].some((idea) => before.at(-1)?.ideas.includes(idea)) &&
    scalar.value >= 15 &&
    (isBreak(following) || isA(following, 'action')),
  // "480 for the tank and 260 to fit it"
  ({ before, scalar }, [link, article, noun]) =>
    scalar.value >= 20 &&
    says(link, 'purpose') &&
    (says(article, 'definite', 'labour', 'materials') || isA(article, 'action')) &&
    !isA(noun, 'place') &&
    !followsSizeWord(before) &&
    !isA(before.at(-1), 'quality'),
  // "boiler service one twenty"
  ({ before, scalar }, [following]) => scalar.joined && isBreak(following) && !followsSizeWord(before),
];

/** « en 200 », « de 60 », "a 600" */
const followsSizeWord = (before: readonly Term[]) =>
  says(before.at(-1), 'of', 'madeOf', 'indefinite', 'definite');

/** « plafond à 2,70 », « à 3 portes », « à 4 sur 3 », « tuiles 13 au m² » */
function measuresSomething({ scalar, before }: Site, [following, second]: readonly Term[]): boolean {
  const isCeilingHeight = leadOf(before)?.ideas[0] === 'ceiling' && scalar.value < 4.5;
  const counts =
    isA(following, 'thing', 'place') && !(isEach(following) && !following?.plural && scalar.value >= 5);
  const isDensity = following?.raw === 'au' && before.at(-1)?.plural === true;
  return (
    scalar.axis !== null ||
    isCeilingHeight ||
    counts ||
    isDensity ||
    (says(following, 'by') && isA(second, 'number'))
  );
}

function isPriceWithoutCurrency(site: Site, { per, includesVat, next }: PriceTerms): boolean {
  const {
    scalar: { value, next: from },
    before,
    terms,
  } = site;
  const after = terms.slice(from, from + 3);
  if (measuresSomething(site, after)) return false;
  // « refait à neuf »
  if (terms[from - 1]?.raw === 'neuf' && !per && !before.at(-2)?.figure) return false;
  if (includesVat !== null) return true;
  if ((value > 4 || !Number.isInteger(value)) && ANNOUNCEMENTS.some((announces) => announces(site, after)))
    return true;
  if (per !== 'u') return per !== null && value !== 1;
  // « 45 la porte » is a price only as an item of its own: « du 45 la porte reste » has none.
  return (
    value >= 5 &&
    (isEach(after[0]) ||
      !says(after[0], 'definite', 'by') ||
      (isBreak(terms[next]) && isBreak(before.at(-1))))
  );
}

/** « 2 h à 59 € » is an hourly rate, where « 2 h à 300 € » may be a sum. */
function perOfTime({ before, scalar }: Site): Price['per'] {
  const time = before.at(-2)?.figure;
  return says(before.at(-1), 'at') &&
    time?.type === 'amount' &&
    scalar.value <= (HIGHEST_RATES[time.unit] ?? 0)
    ? time.unit
    : null;
}

/** « acompte de 200 € », « 50 € de remise », but not « peindre la remise 300 € » or « 30 % d'acompte 900 € ». */
function isDepositOrDiscount({ before, terms }: Site, next: number): boolean {
  if (says(terms[next], 'of') && says(terms[next + 1], 'deposit', 'discount')) return true;
  const lead = leadOf(before);
  if (!lead || !says(lead, 'deposit', 'discount')) return false;
  const at = before.lastIndexOf(lead);
  const isShed = says(lead, 'discount') && says(before[at - 1], 'definite');
  return !isShed && ![1, 2].some((back) => isFigure(before[at - back], 'deposit', 'discount', 'otherSum'));
}

/** « budget 3 000 € », « le voisin a payé 3 000 € », "another firm quoted 900" */
function isSomeoneElses({ before, terms }: Site, next: number): boolean {
  const lead = before.slice(-4);
  const clause = lead.slice(lead.findLastIndex((term) => isBreak(term) || says(term, 'speaker')) + 1);
  const isAskedByOther =
    clause.some((term, at) => says(term, 'someoneElse') && says(clause[at + 1], 'priced', 'othersPrice')) ||
    (clause.some((term) => says(term, 'person')) && says(clause.at(-1), 'hasPaid'));
  return (
    isAskedByOther ||
    [...lead, terms[says(terms[next], 'of') ? next + 1 : next]].some((term) => says(term, 'notMyPrice'))
  );
}

export function readPrice(site: Site): FigureReading | null {
  const { scalar, before, terms } = site;
  const { value } = scalar;
  if (scalar.unit && scalar.unit !== 'euro') return null;
  const read = readPriceTerms(terms, scalar.next);
  const inEuros = scalar.unit === 'euro' || unitOf(before.at(-1)) === 'euro';
  if (!inEuros && !isPriceWithoutCurrency(site, read)) return null;

  // In « 2 h à 59 € la pièce à 18 », the noun starts the next item.
  const isCutShort = read.per === 'u' && says(terms[read.next - 2], 'definite') && perOfTime(site) !== null;
  const { per, includesVat, next } = isCutShort ? { ...read, per: null, next: read.next - 2 } : read;
  if (isSomeoneElses(site, next)) return { figure: { type: 'rating', value, unit: 'other' }, next };
  if (!per && isDepositOrDiscount(site, next)) return { figure: { type: 'otherSum', value }, next };

  const item = terms.slice(scalar.next, next).find((term) => isA(term, 'thing'))?.ideas[0] ?? null;
  const figure: Price = {
    type: 'price',
    value,
    per: per ?? perOfTime(site) ?? perNamedBefore(before),
    includesVat,
    item,
    mayBeCents: scalar.joined,
  };
  const isPerHalfDay =
    says(terms[next], 'per') && says(terms[next + 1], 'half') && unitOf(terms[next + 2]) === 'day';
  return isPerHalfDay
    ? { figure: { ...figure, value: value * 2, per: 'day', mayBeCents: false }, next: next + 3 }
    : { figure, next };
}
