import { VAT_RATES, type VatRate } from '../../money/amounts';
import { blankTask, type StatedPrice, type Task } from '../jobSheet';
import { quote } from '../reading/ownWords';
import { spanOf } from '../language/tokens';
import { shortName, uncapitalise } from '../priceBook/wording';
import { UNITS } from '../units';
import { fromFloorArea } from '../reading/floorArea';
import { isSumForAll, likelyEuros, likelySizes } from './likelyValues';
import { isTimeUnit, measuresOf } from './measures';
import { isMeasure, isPrice, workDone, type Mark, type Piece } from './piece';
import { tidyPieces } from './tidyPieces';
import { detailsOf, ownWording, placeIn, type Setting } from './wording';
import { runsOf } from './words';

const SCOPES = { both: 'supplyAndFit', fit: 'fitOnly', supply: 'supplyOnly', extra: 'supplyAndFit' } as const;

export const vatRateIn = (marks: readonly Mark[]): VatRate | null =>
  VAT_RATES.find((rate) => rate === marks.findLast(({ role }) => role === 'vat')?.value) ?? null;

function priceOf(piece: Piece, { language }: Setting): StatedPrice | null {
  const { marks, unit } = piece;
  const mark = marks.findLast(isPrice);
  const said = UNITS.find((name) => `€${name}` === mark?.role);
  // "40 litres @ 6.50" is for the one unit that was said.
  const measures = marks.filter(isMeasure);
  const isOfMeasure = said !== 'lot' && !isTimeUnit(said ?? '') && measures.length === 1;
  const per = isOfMeasure && measures[0]?.role === unit && unit !== 'u' ? unit : said;
  return mark && per
    ? { euros: likelyEuros(mark, workDone(piece), per, language), per, includesVat: mark.includesVat }
    : null;
}

function taskOf(piece: Piece, included: readonly Piece[], setting: Setting): Task {
  const { marks, inOwnWords, isUnmeasured, goesRound } = piece;
  const { text, language, locale } = setting;
  const work = workDone(piece);
  const price = priceOf(piece, setting);
  const unit =
    price && price.per !== 'lot' && !isTimeUnit(price.per) ? price.per : (work?.unit ?? piece.unit);
  const measures = measuresOf(likelySizes(piece, unit, setting), unit, goesRound);
  const isFromFloor =
    marks.some(({ role }) => role === 'floor') && (work?.shape === 'walls' || work?.shape === 'perimeter');
  const nameOf = (other: Piece) => {
    const its = workDone(other);
    return uncapitalise(its && !other.inOwnWords ? shortName(its, locale) : ownWording(other, setting));
  };
  return {
    ...blankTask(),
    workKey: work?.key ?? null,
    wording: inOwnWords && (!work || language === locale) ? ownWording(piece, setting) : '',
    details: work ? detailsOf(piece, setting) : '',
    includes: included.map(nameOf),
    place: placeIn(marks, setting),
    scope: isTimeUnit(price?.per ?? '') ? 'fitOnly' : SCOPES[piece.share],
    replaces: piece.operation === 'replace',
    isUncounted: isUnmeasured && measures.length === 0,
    ...(isFromFloor
      ? fromFloorArea(measures, locale, marks.find(({ role }) => role === 'H')?.value)
      : { measures }),
    price: price && isSumForAll(price, piece, measures) ? { ...price, per: 'lot' } : price,
    vatRate: vatRateIn(marks),
    namedAt: [piece, ...included].map(({ head }) => spanOf([head])),
    saidAt: [piece, ...included].flatMap(({ name, head }) => [[head], ...runsOf(name)].map(spanOf)),
    sourceWords: quote(
      [piece, ...included].flatMap((one) => [...one.name, ...one.marks.flatMap(({ words }) => words)]),
      text,
    ),
  };
}

/** Whether a piece is paid for by another's price, and is not merely at the same rate. */
function isPaidWith(piece: Piece, other: Piece): boolean {
  const price = piece.marks.findLast(isPrice);
  if (!price || price !== other.marks.findLast(isPrice)) return false;
  const counts = (mark: Mark) => (isTimeUnit(price.role.slice(1)) ? isTimeUnit(mark.role) : isMeasure(mark));
  // « deux flexibles, une heure à 58 € »: the time comes with the last thing named.
  const awaitsTime =
    isTimeUnit(price.role.slice(1)) && other.marks.filter(isMeasure).every(({ role }) => role === 'u');
  return (
    price.role === '€lot' ||
    awaitsTime ||
    piece.marks.filter(counts).every((mark) => other.marks.includes(mark))
  );
}

/** Turns pieces of work into tasks: one for each price, which names the other work that it pays for. */
export function tasksOf(said: readonly Piece[], setting: Setting): Task[] {
  const groups: Piece[][] = [];
  for (const piece of tidyPieces(said)) {
    const group = groups.slice(-10).find(([first]) => first && isPaidWith(piece, first));
    if (group) group.push(piece);
    else groups.push([piece]);
  }
  return groups.flatMap((group) => {
    const timed = group.filter(({ marks }) => marks.some(({ role }) => isTimeUnit(role)));
    const measured = timed.length > 0 ? timed : group;
    // « Dépose et pose… » is named after what is fitted.
    const main = measured.find((piece) => workDone(piece)?.product) ?? measured[0];
    if (!main) return [];
    const task = taskOf(
      main,
      group.filter((piece) => piece !== main),
      setting,
    );
    const needsProduct = main.share === 'extra' && task.price && (main.work?.product ?? main.work?.supplies);
    return needsProduct
      ? [
          { ...task, scope: 'fitOnly' },
          { ...task, scope: 'supplyOnly', price: null, includes: [] },
        ]
      : [task];
  });
}
