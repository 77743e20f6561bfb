import type { ExpenseCategory } from '../records/expense';
import { fold } from '../text/search';
import { findChain } from './findChain';
import { ADDRESS, LEGAL_FORM, LEGAL_NOTICE, POSTCODE, SIGNATURE, type Mention } from './header';
import { couldBeName, GREETING, isAddress, nameIn, tidyName } from './names';
import { boxesAbove, overlapOf, type Row } from './rows';
import { bestOf, medianOf, weigh } from './scoring';
import type { Found } from './types';
import { anyOf, lettersOf } from './words';

type Candidate = Mention & { name: string };

const TRADE_ONLY = anyOf(
  'restaurant, bar, brasserie, cafe, tabac, hotel, pizzeria, creperie, boulangerie, patisserie, traiteur, quincaillerie, materiaux, station, service, france, et',
  'g',
);
const SURE_SCORE = 5;
const SMALLEST_PRINT = 0.4;
const LEGIBLE = 0.9;
/** In heights of its text, the width from which a page is a sheet rather than a till roll. */
const SHEET_WIDTH = 30;

function measurePage(rows: Row[]) {
  const boxes = rows.filter(({ page }) => page === 0).flatMap((row) => row.boxes);
  const textHeight = medianOf(boxes.map(({ height }) => height));
  const left = Math.min(...boxes.map(({ x, width }) => x - width / 2));
  const right = Math.max(...boxes.map(({ x, width }) => x + width / 2));
  return { textHeight, left, width: right - left, isSheet: right - left > SHEET_WIDTH * textHeight };
}

/** How much it reads like a name, and whether the rest of the receipt repeats it. */
function weighWording({ box, folded: phrase, name }: Candidate, echoes: Mention[]): number {
  const folded = fold(name);
  return weigh([
    [GREETING.test(phrase), 3],
    [echoes.length > 0, 1],
    [echoes.some((echo) => SIGNATURE.test(echo.folded)), 1.5],
    [LEGAL_FORM.test(folded), 0.5],
    // A drawn logo reads badly.
    [box.confidence < LEGIBLE && echoes.length === 0, Math.max(-2.5, 12 * (box.confidence - LEGIBLE))],
    [lettersOf(folded).length <= 4, -1.5],
    [/\b\d/.test(folded), -1],
    [folded.split(' ').length > 6, -2],
    [lettersOf(folded.replace(TRADE_ONLY, '')) === '', -4],
  ]);
}

/** A seller's name is large, comes first, and stands over an address or opens the legal notice. */
function weighPlace(
  { box, row, atTop, folded, name }: Candidate,
  rank: number,
  rows: Row[],
  page: ReturnType<typeof measurePage>,
): number {
  const under = rows
    .slice(row + 1, row + 7)
    .flatMap(({ boxes }) => boxes.filter((other) => overlapOf(other, box) > 0).map(({ text }) => fold(text)));
  const [next = '', further = ''] = [folded.slice(name.length), ...under].filter((text) => text.length > 4);
  const isSigned = [folded, ...under].some((text) => LEGAL_NOTICE.test(text));
  const isInEnvelopeWindow = box.x - box.width / 2 > page.left + 0.4 * page.width;
  return weigh([
    [atTop, 3 / (1 + rank)],
    [atTop && box.confidence > LEGIBLE, Math.min(1, 2 * (box.height / page.textHeight - 1))],
    [isAddress(next), POSTCODE.test(next) && !ADDRESS.test(next) ? 0.5 : 2.5],
    [!isAddress(next) && isAddress(further) && box.confidence > LEGIBLE, 1.5],
    [atTop && boxesAbove(rows, row, box, row).some(({ text }) => isAddress(fold(text))), -2.5],
    [!atTop && isSigned, 1],
    // An invoice shows its buyer's name and address too, but only the seller signs it.
    [page.isSheet && isSigned, LEGAL_NOTICE.test(folded) ? 5 : 3],
    [page.isSheet && !isSigned && isInEnvelopeWindow, -3],
  ]);
}

function independentName(mentions: Mention[], rows: Row[]) {
  const page = measurePage(rows);
  const candidates = mentions
    .map((mention) => ({ ...mention, name: nameIn(mention) }))
    .filter(({ name, box }) => box.height > SMALLEST_PRINT * page.textHeight && couldBeName(fold(name)));

  const scored = candidates.map((candidate, rank) => {
    const letters = lettersOf(fold(candidate.name).replace(LEGAL_FORM, ''));
    const repeats = (other: string) =>
      Math.min(letters.length, other.length) >= 5 && (other.includes(letters) || letters.includes(other));
    const echoes = mentions.filter(({ box, folded }) => box !== candidate.box && repeats(lettersOf(folded)));
    return { ...candidate, score: weighWording(candidate, echoes) + weighPlace(candidate, rank, rows, page) };
  });
  return bestOf(
    scored.filter(({ score }) => score > 0),
    ({ score }) => score,
  );
}

export function readMerchant(
  mentions: Mention[],
  rows: Row[],
): (Found<string> & { category?: ExpenseCategory }) | null {
  const known = findChain(mentions);
  const own = independentName(mentions, rows);
  // Small print also names neighbours and partners: a supermarket, a car park, a carrier.
  const isPassing =
    known && !known.atTop && known.chain.category === 'other' && own && own.score >= SURE_SCORE;
  if (known && !isPassing)
    return { value: known.chain.name, sure: known.atTop, category: known.chain.category };
  return own
    ? { value: tidyName(own.name), sure: own.score >= SURE_SCORE && own.box.confidence > LEGIBLE }
    : null;
}
