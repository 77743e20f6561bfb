import { addDays, type Day } from '../calendar/days';
import { parseDay } from '../calendar/parse';
import { fold } from '../text/search';
import { boxesAbove, spanOf, type Row } from './rows';
import { bestOf } from './scoring';
import type { Found } from './types';
import { anyOf } from './words';

const MONTHS = [
  'janvier, january, januar, janv, jan',
  'fevrier, february, februar, fevr, fev, feb',
  'mars, march, marz, mar',
  'avril, april, avr, apr',
  'mai, may',
  'juin, june, juni, jun',
  'juillet, july, juli, juill, juil, jul',
  'aout, aoat, aoit, aot, august, aou, aug',
  'septembre, september, sept, sep',
  'octobre, october, oktober, oct, okt',
  'novembre, november, nov',
  'decembre, december, dezember, dec, dez',
].map((names) => anyOf(names));

// The time often follows with no space between.
const YEAR = String.raw`(20\d\d(?![:h]\d\d(?!:))|\d\d(?=\d\d[:h]|[^\d:h]|$))`;
const WEEKDAY = String.raw`(?:(?:lun|mar|mer|jeu|ven|sam|dim)[a-z]*|date|le)\W+`;
/** Each spelling, with where it has its day, month and year. Month first is tried only when day first is no date. */
const SPELLINGS: [RegExp, ...orders: string[]][] = [
  [/(?<!\d)(20\d\d)[/.-](\d\d)[/.-](\d\d)/g, 'ymd'],
  [
    new RegExp(String.raw`(?<!\d[.]|\d)(\d\d?) ?[.-] ?(\d\d?) ?[.-] ?${YEAR}(?![.]\d|-\d\d-)`, 'g'),
    'dmy',
    'mdy',
  ],
  [new RegExp(String.raw`(?<!20\d?)(\d\d?) ?/ ?(\d\d?) ?/ ?${YEAR}`, 'g'), 'dmy', 'mdy'],
  [
    new RegExp(
      String.raw`(?<!\d)(\d\d?)(?:er|st|nd|rd|th)?[ /.-]{0,2}([a-z][a-z01]{1,8}?)[ /.,-]{0,2}${YEAR}(?! 20\d\d)`,
      'g',
    ),
    'dmy',
  ],
  [/([a-z]{3,9})\.? ?(\d\d?)(?:st|nd|rd|th)?[, ]+(20\d\d)/g, 'mdy'],
  [new RegExp(String.raw`(?<=${WEEKDAY})(\d\d?) (\d\d?) ${YEAR}`, 'g'), 'dmy'],
];

const OF_PURCHASE = anyOf(
  "factur*, avoir n, emis*, ticket, date d'achat, vente, transaction, invoice, issue*",
);
const PLAIN_LABEL = anyOf('date, le, du, datum');
const DEADLINE = anyOf(
  `echeance, jusqu*, avant, valable, validite, limite, expir*, garanti*, echange*, a partir, a payer, a regler, payable, prochain*,
  prelev*, due, until, before, valid, pay by, return by, loi, decret`,
);
const OTHER_EVENT = anyOf(
  'livr*, commande, cde, bl, bon, devis*, suivant*, periode, au, depuis, origine, initial*, sur facture, reglement, imprime, expedi*, order, deliver*',
);
const TIME = /\d\d? ?[:h] ?[0-5]\d/;
const OLDEST_DAYS = 20 * 365;
const USUAL_DAYS = 365;

function toDay(parts: string[], order: string, today: Day): Day | null {
  const [day, month = '', year] = [...'dmy'].map((part) => parts[order.indexOf(part)]);
  const number = /^\d+$/.test(month) ? month : MONTHS.findIndex((names) => names.test(month)) + 1;
  return parseDay(`${day}/${number}/${year}`, today);
}

function datesIn(folded: string, today: Day) {
  const text = folded.replace(/(?<=[\d/])o(?=[\d/])|(?<![a-z])o(?=\d\/)/g, '0').replace(/0(?=ct)/g, 'o');
  return SPELLINGS.flatMap(([pattern, ...orders]) =>
    [...text.matchAll(pattern)].flatMap((match) => {
      const day = orders.map((order) => toDay(match.slice(1), order, today)).find(Boolean);
      return day ? [{ day, start: match.index, end: match.index + match[0].length }] : [];
    }),
  ).sort((a, b) => a.start - b.start);
}

function weightOf(label: string): number {
  if (DEADLINE.test(label.replace(/non ?val ?able/, ''))) return -Infinity;
  if (OTHER_EVENT.test(label)) return -2;
  return OF_PURCHASE.test(label) ? 3 : PLAIN_LABEL.test(label) ? 1.5 : 0;
}

function findDates(rows: Row[], today: Day) {
  return rows.flatMap(({ boxes, text: rowText }, row) =>
    boxes.flatMap((box, column) => {
      const text = fold(box.text);
      return datesIn(text, today).map(({ day, start, end }, nth, dates) => {
        const [above] = boxesAbove(rows, row, spanOf(box, start, end - start), 1);
        const isTimed = TIME.test(fold(rowText));
        // The nearest words that say anything: in its own box, to its left, or over it.
        const labels = [
          text.slice(dates[nth - 1]?.end ?? 0, start),
          boxes[column - 1]?.text,
          isTimed ? '' : above?.text,
        ];
        const [own = 0, ...around] = labels.map((label = '', at) =>
          at > 0 && datesIn(fold(label), today).length > 0 ? 0 : weightOf(fold(label)),
        );
        // « Règlement :  le 31/05 » takes its meaning from the left; « du 1er au 31 » is a period.
        const isBare =
          own === 0 || (/^\W*(?:le|du)\W*$/.test(labels[0] ?? '') && Boolean(around[0]) && !isTimed);
        const weight = /^ ?au ?\d/.test(text.slice(end)) ? -2 : isBare ? (around.find(Boolean) ?? 0) : own;
        return { day, weight: weight + (isTimed ? 2 : 0), confidence: box.confidence };
      });
    }),
  );
}

/** The day of the purchase, and not a due date, a delivery or the end of an offer. */
export function readDate(rows: Row[], today: Day): Found<Day> | null {
  const [oldest, latest] = [addDays(today, -OLDEST_DAYS), addDays(today, 1)];
  const dates = findDates(rows, today).filter(
    ({ day, weight }) => day >= oldest && day <= latest && weight > -Infinity,
  );
  const timesPrinted = (day: Day) => dates.filter((other) => other.day === day).length;
  const best = bestOf(dates, ({ day, weight }) => weight + Math.min(2, timesPrinted(day)));
  if (!best) return null;

  const isContested = dates.some(({ day, weight }) => day !== best.day && weight >= best.weight - 1);
  const isLegible = best.confidence > 0.7 || timesPrinted(best.day) > 1;
  return {
    value: best.day,
    sure: isLegible && !isContested && best.weight >= 0 && best.day >= addDays(today, -USUAL_DAYS),
  };
}
