import type { Locale } from '../../text/locale';
import { blankSheet, type JobDescription, type JobSheet } from '../jobSheet';
import { joinNumberWords } from '../language/numberWords';
import { languageOf, tokenize, type Token } from '../language/tokens';
import { absorb } from './absorb';
import { applyCorrections } from './corrections';
import { isJob } from './isJob';
import { setAsideExclusions } from './exclusions';
import { withoutFarFetchedMatches } from './farFetched';
import { readFigures } from './figures';
import type { Group } from './group';
import { withLastResort } from './lastResort';
import { groupPhrases } from './groupPhrases';
import { sourceOf } from './ownWords';
import { readParties } from './parties';
import { splitPhrases, type Phrase } from './phrases';
import { addUpRooms } from './perRoom';
import { separatePrices } from './pricedItems';
import { recognise } from './recognise';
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

export const tokensOf = (text: string, language: Locale): Token[] =>
  joinNumberWords(tokenize(text, language), text, language);

export function phrasesOf(text: string, language: Locale, tokens = tokensOf(text, language)): Phrase[] {
  const terms = readFigures(recognise(tokens, text, language), text, language);
  const corrected = shareTaxMark(dropFormerPrices(applyCorrections(terms, language)));
  return splitPhrases(asUsed(corrected, language), language);
}

/** Which pieces of work there are. Settling the scenes can bring one work's groups together, hence the second joining. */
function findWork(phrases: readonly Phrase[]): Group[] {
  const settled = settleScenes(absorb(groupPhrases(phrases)));
  return withoutFarFetchedMatches(withLastResort(absorb(settled)));
}

/** Reads one text, stage by stage. */
export function readText(text: string, locale: Locale, clients: JobDescription['clients']): JobSheet {
  const language = languageOf(text, locale);
  const { client, siteAddress, rest } = readParties(tokensOf(text, language), text, language, clients);
  const said = phrasesOf(text, language, rest);
  const { asked: phrases, excluded } = setAsideExclusions(said);
  const groups = separatePrices(findWork(phrases));
  const pieces = splitJobWideCosts(
    measureGroups(groups),
    groups.filter(({ isWork }) => !isWork),
  );
  const { forJob, byPiece } = readVatRates(phrases, pieces);
  const terms = phrases.flatMap((phrase) => phrase.terms);
  const tasks = isJob(
    pieces.map(({ group }) => group),
    said,
  )
    ? addUpRooms(writeTasks(foldIntoPrices(pieces), phrases, { text, language, locale, vatRates: byPiece }))
    : [];
  return {
    ...blankSheet(),
    tasks,
    unusedFigures: unusedFigures(phrases, pieces, tasks, text),
    exclusions: excluded.map((phrase) => sourceOf([phrase], text)),
    vatRate: forJob,
    client,
    siteAddress,
    depositPercent: figuresOf(terms, 'deposit').at(-1)?.value ?? null,
    discountPercent: figuresOf(terms, 'discount').at(-1)?.value ?? null,
  };
}
