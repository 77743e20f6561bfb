import type { Locale } from '../../text/locale';
import type { Reading } from '../jobSheet';
import { absorb } from './absorb';
import { isJob } from './isJob';
import { setAsideExclusions } from './exclusions';
import { withoutFarFetchedMatches } from './farFetched';
import { termsOf, type Group } from './group';
import { withLastResort } from './lastResort';
import { groupPhrases } from './groupPhrases';
import { sourceOf } from './ownWords';
import { splitPhrases, type Phrase } from './phrases';
import { addUpRooms } from './perRoom';
import { separatePrices } from './pricedItems';
import { scanOf, type Scan } from './scan';
import { settleScenes } from './scenes';
import { foldIntoPrices } from './allInPrices';
import { splitJobWideCosts } from './jobWideCosts';
import { measureGroups } from './sharing';
import { writeTasks } from './tasks';
import { figuresOf } from './term';
import { dropFormerPrices, shareTaxMark } from './unsaidPrices';
import { unusedFigures } from './unusedFigures';
import { readVatRates } from './vatRates';
import { asUsed } from './wordUses';

export function phrasesIn({ corrected, language }: Scan): Phrase[] {
  return splitPhrases(asUsed(shareTaxMark(dropFormerPrices(corrected)), language), language);
}

export const phrasesOf = (text: string, language: Locale): Phrase[] => phrasesIn(scanOf(text, language));

/** Which pieces of work there are. Settling the scenes can bring one work's groups together, hence the second joining. */
function findWork(phrases: readonly Phrase[]): Group[] {
  const settled = settleScenes(absorb(groupPhrases(phrases)));
  return withoutFarFetchedMatches(withLastResort(absorb(settled)));
}

/** Reads one text, stage by stage. */
export function readByRules(scan: Scan, locale: Locale, said = phrasesIn(scan)): Reading {
  const { text, language } = scan;
  const { asked: phrases, excluded } = setAsideExclusions(said);
  const groups = separatePrices(findWork(phrases));
  const pieces = splitJobWideCosts(
    measureGroups(groups),
    groups.filter(({ isWork }) => !isWork),
  );
  const { forJob, byPiece } = readVatRates(phrases, pieces);
  const terms = termsOf({ phrases });
  const tasks = isJob(
    pieces.map(({ group }) => group),
    said,
  )
    ? addUpRooms(writeTasks(foldIntoPrices(pieces), phrases, { text, language, locale, vatRates: byPiece }))
    : [];
  return {
    tasks,
    unusedFigures: unusedFigures(phrases, pieces, tasks, text),
    exclusions: excluded.map((phrase) => sourceOf([phrase], text)),
    vatRate: forJob,
    depositPercent: figuresOf(terms, 'deposit').at(-1)?.value ?? null,
    discountPercent: figuresOf(terms, 'discount').at(-1)?.value ?? null,
  };
}
