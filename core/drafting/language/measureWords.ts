import type { Locale } from '../../text/locale';
import type { Words } from './vocabulary';

/** What can follow a number. The first spelling of a product size is the one printed. */
export const MEASURE_WORDS = {
  m2: [
    'm²|m2|mètre carré|m carré|mètre car|maître carré|m^2|mq|mc|carré',
    'm²|m2|sqm|m^2|m sq|msq|sq m|sq metre|square metre|square meter|metre squared|meter squared|metre square|square m|square',
  ],
  squareFoot: ['', 'square foot|square feet|sq ft|sqft'],
  squareYard: ['', 'square yard|sq yd'],
  hectare: ['hectare|ha', 'hectare|ha'],
  are: ['ares', ''],
  acre: ['', 'acre'],
  m3: ['m³|m3|mètre cube|cube|stère', 'm³|m3|cubic metre|cubic meter|cube|cu m'],
  cubicYard: ['', 'cubic yard|cu yd'],
  m: ['m|mètre|mtr|mt|maître', 'm|metre|meter|mtr'],
  linearMetre: [
    'ml|mètre linéaire|m linéaire|m lin',
    'lm|ml|linear metre|linear meter|running metre|lin m|lin metre|lin meter|linear m',
  ],
  cm: ['cm|centimètre|centi', 'cm|centimetre|centimeter|cms'],
  mm: ['mm|millimètre|milli', 'mm|millimetre|millimeter|mil|mill'],
  foot: ['ft', 'ft|foot|feet'],
  yard: ['', 'yards|yd|yds'],
  inch: ['pouces', 'inch|inches|"'],
  h: ['h|heure|hr|hrs', 'h|hour|hr|hrs|man hour'],
  minute: ['minute|min|mn', 'minute|min'],
  quarterHour: ['quart d’heure', 'quarters of an hour'],
  day: ['jour|journée|j|jr|jrs', 'day|man day|full day'],
  week: ['semaine|sem', 'week|wk|wks'],
  t: ['tonne', 'tonne|ton'],
  u: ['u|unité|pcs|pce|exemplaire|élément|sujet|pied', 'nr|nos|pcs|item'],
  pair: ['paire', 'pair|pr|prs'],
  leaf: ['vantaux|vantail|battant|vtx', 'leaves|leaf|sashes'],
  euro: ['€|euro|eur|balles|e', '€|euro|eur|quid|£|pounds|e'],
  cent: ['centimes|cts', 'cents|pence'],
  percent: ['%|pour cent|pourcent|pour 100', '%|percent|per cent|pc'],
  litre: ['L|litre|lt', 'L|litre|liter|ltr'],
  kg: ['kg|kilo', 'kg|kilo'],
  kw: ['kW|kilowatt|kilo watt', 'kW|kilowatt'],
  watt: ['W|watt', 'W|watt'],
  amp: ['A|ampère|amp', 'A|amp|ampere'],
  milliamp: ['mA|milliampère', 'mA|milliamp'],
  volt: ['V|volt', 'V|volt'],
  kva: ['kVA|kWc', 'kVA|kWp'],
  section: ['mm²|mm2', 'mm²|mm2'],
  coats: ['couches|c|passes|cches', 'coats|cts|layers'],
  rows: ['rangées|rangs', 'rows'],
  modules: ['modules', 'modules|way'],
  outlets: ['départs|boucles', 'ports|loops|zones'],
  points: ['points|pts', 'point|pt|lever'],
  gang: ['', 'gang'],
  bag: ['sacs|big bag', 'bags|bulk bag|sacks'],
  pack: [
    'rouleaux|pots|bidons|seaux|paquets|bottes|cartouches|boîtes|palettes',
    'rolls|tins|tubs|cans|packs|tubes|boxes|pallets',
  ],
  /** A number that measures nothing of the job. */
  other: [
    'ans|année|mois|degrés|°|ème|eme|er|ère|e étage|étages|km|bars|feux|niveaux',
    'years|yrs|year old|months|degrees|°|th|st|nd|rd|storey|storeys|floors|km|miles|am|pm|o’clock|seater',
  ],
} as const satisfies Words;

export type MeasureWord = keyof typeof MEASURE_WORDS;

/** These are also everyday words, so they are units only when written against their number: « 16A ». */
export const UNITS_WHEN_ATTACHED = new Set(['a', 'ma', 'c', 'j', 'er', 'st', 'am']);

export const METRES: Partial<Record<string, number>> = {
  m: 1,
  linearMetre: 1,
  cm: 0.01,
  mm: 0.001,
  foot: 0.3048,
  yard: 0.9144,
};
export const SQUARE_METRES: Partial<Record<string, number>> = {
  m2: 1,
  squareFoot: 0.092903,
  squareYard: 0.836127,
  are: 100,
  hectare: 10_000,
  acre: 4047,
};

const counting = (words: string, from: number, step: number) =>
  words.split(' ').map((word, index): [string, number] => [word, from + index * step]);

export const NUMBER_WORDS: Record<Locale, ReadonlyMap<string, number>> = {
  fr: new Map([
    ...counting(
      'zero un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize',
      0,
      1,
    ),
    ...counting('vingt trente quarante cinquante soixante septante huitante nonante cent', 20, 10),
    ...counting('dizaine vingtaine trentaine quarantaine cinquantaine soixantaine', 10, 10),
    ...Object.entries({
      une: 1,
      vingts: 20,
      cents: 100,
      mille: 1000,
      douzaine: 12,
      quinzaine: 15,
      centaine: 100,
    }),
  ]),
  en: new Map([
    ...counting(
      'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
      0,
      1,
    ),
    ...counting('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
    ...Object.entries({ nought: 0, too: 2, couple: 2, dozen: 12, fourty: 40, thousand: 1000, grand: 1000 }),
  ]),
};

export const FRACTIONS = {
  andAHalf: ['et demi|et demie', 'and a half'],
  andAQuarter: ['et quart', 'and a quarter'],
  quarter: ['', 'a quarter of an|quarter of an'],
  half: ['demi|demie|1/2|½|une demi', 'half|half a|half an|a half|1/2|½'],
} as const satisfies Words;
