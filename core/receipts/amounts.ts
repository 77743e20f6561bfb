import { LIMITS } from '../limits';

/** An amount of money in a run of text. */
export interface PrintedAmount {
  /** In cents, without its sign. */
  value: number;
  negative: boolean;
  /** Not so when it had to be guessed: OCR reads « 3.31€ » as "3.316", and "2 150,00" may be two columns. */
  clear: boolean;
  start: number;
  end: number;
}

export const FRENCH_RATES = [20, 10, 5.5];
/** Then the special rates of the press, Corsica and overseas, and those of the neighbouring countries. */
export const USUAL_RATES = [...FRENCH_RATES, 2.1, 13, 8.5, 21, 19, 22, 17, 7, 6, 8.1];

const RATE = /(?<![\d.,])(\d\d?(?: ?[.,] ?\d{1,3})?) ?%/g;
const NOT_MONEY = [
  RATE,
  // Dates, phone numbers and versions.
  /(?<![\d.,])\d\d?\.\d\d?\.\d\d(?:\d\d)?(?:\.\d\d)*(?![\d,])/g,
  /\d\d?\/\d\d?\/\d{2,4}/g,
  // Measures, and prices by the measure.
  /\d+[.,]\d+ ?(?:l|[l1]itres?|ltr?s?|kg|km|kwh|m[23²l]|pts|points?)(?![a-z\d'])/g,
  /\d+[.,]\d+ ?(?:€|e|eur)? ?\/ ?[a-z1]+/g,
];
const WHOLE = String.raw`[1-9]\d{0,2}(?:(?:[ .,']\d{3})+(?= ?[.,] ?\d\d(?!\d+[.,]\d))|(?: \d{3})+(?= ?€))|\d+`;
const AMOUNT = new RegExp(
  // The digits after the cents are a misread currency sign or a VAT code, unless they start the next column.
  String.raw`(${WHOLE})(?:(?: ?[.,] ?|[€e])(\d\d)(\d{1,2}(?![\d.,]))?(?!\d{3,}(?![\d.,]))|(?: ?€|(?<=\d\d) ?eur(?:os?)?\b)(?! ?\d))`,
  'g',
);
const MINUS_BEFORE = /(?:^|[^-\d.])(?<!- )[-−–][€£$]? ?$/;
const MINUS_AFTER = /^(?: ?(?:€|eur|e))?-(?![-\d])/;

const toCents = (whole: string, decimals: string): number => Number(whole.replace(/\D/g, '') + decimals);

export const ratesIn = (text: string): number[] =>
  [...text.matchAll(RATE)].map(([, rate = '']) => Number(rate.replace(/ /g, '').replace(',', '.')));

/** Every way to read the amounts in folded text. Two readings of one amount share their `end`. */
export function amountsIn(folded: string): PrintedAmount[] {
  const digits = folded
    .replace(/(?<=\d[.,](?: ?\d|o)?)o(?![a-df-np-z])|(?<![a-z])o(?=[.,]\d\d)/g, '0')
    .replace(/\s/g, ' ');
  const text = NOT_MONEY.reduce(
    (rest, pattern) => rest.replace(pattern, (found) => '#'.repeat(found.length)),
    digits,
  );

  return [...text.matchAll(AMOUNT)]
    .flatMap(({ 0: printed, 1: whole = '', 2: decimals, 3: extraDigits, index: start }) => {
      const end = start + printed.length;
      const negative =
        MINUS_BEFORE.test(text.slice(Math.max(0, start - 5), start)) || MINUS_AFTER.test(text.slice(end));
      // OCR never writes €, so a whole number before it has not lost its decimal point.
      const clear = decimals ? !extraDigits : printed.endsWith('€');
      const amount = { value: toCents(whole, decimals ?? (clear ? '00' : '')), negative, clear, start, end };
      const afterSpace = whole.slice(whole.indexOf(' ') + 1);
      if (!decimals) return clear ? [amount] : [amount, { ...amount, value: toCents(whole, '00') }];
      return afterSpace === whole || afterSpace.startsWith('0')
        ? [amount]
        : [amount, { ...amount, value: toCents(afterSpace, decimals), clear: false }];
    })
    .filter(({ value }) => value <= LIMITS.amountCents);
}
