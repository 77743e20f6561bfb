import type { Locale } from '../../text/locale';
import { blankSheet, type JobDescription, type JobSheet } from '../jobSheet';
import { joinNumberWords } from '../language/numberWords';
import { languageOf, tokenize, type Token } from '../language/tokens';
import { absorb } from './absorb';
import { applyCorrections } from './corrections';
import { setAsideExclusions } from './exclusions';
import { readFigures } from './figures';
import { hasFigure } from './group';
import { groupPhrases } from './groupPhrases';
import { firmActionsIn } from './mentions';
import { sourceOf } from './ownWords';
import { readParties } from './parties';
import { phraseSays, splitPhrases, type Phrase } from './phrases';
import { recognise } from './recognise';
import { settleScenes } from './scenes';
import { foldIntoPrices, splitJobWideCosts } from './sharedPrices';
import { isQuantified, measureGroups, type Piece } from './sharing';
import { writeTasks } from './tasks';
import { figuresOf } from './term';
import { readVatRates } from './vatRates';

export const tokensOf = (text: string, language: Locale): Token[] =>
  joinNumberWords(tokenize(text, language), text, language);

export function phrasesOf(text: string, language: Locale, tokens = tokensOf(text, language)): Phrase[] {
  const terms = readFigures(recognise(tokens, text, language), text, language);
  return splitPhrases(applyCorrections(terms, language), language);
}

/** A phone call or a reminder can name a door or a sum too. There, only work that is plainly asked for counts. */
function isJob(pieces: readonly Piece[], phrases: readonly Phrase[]): boolean {
  const doubts = phrases.filter((phrase) => phraseSays(phrase, 'offTopic')).length;
  const evidence = pieces.map((piece) => {
    const { group, work } = piece;
    const isAskedFor =
      firmActionsIn(group.mentions).some(({ idea }) => idea !== 'unknownAction') ||
      group.match?.used.some(({ kind }) => kind === 'state');
    return [
      work,
      work && isAskedFor,
      isAskedFor,
      isQuantified(piece) && work,
      hasFigure(group.phrases, 'price'),
    ].filter(Boolean).length;
  });
  return (
    doubts === 0 ||
    Math.max(0, ...evidence) >= Math.min(doubts + 1, 3) ||
    evidence.filter(Boolean).length > doubts + 1
  );
}

/** Reads one text, stage by stage. */
export function readText(text: string, locale: Locale, clients: JobDescription['clients']): JobSheet {
  const language = languageOf(text, locale);
  const { client, siteAddress, rest } = readParties(tokensOf(text, language), text, language, clients);
  const said = phrasesOf(text, language, rest);
  const { asked: phrases, excluded } = setAsideExclusions(said);
  const groups = settleScenes(absorb(groupPhrases(phrases)));
  const pieces = splitJobWideCosts(
    measureGroups(groups),
    groups.filter(({ isWork }) => !isWork),
  );
  const { forJob, byPiece } = readVatRates(phrases, pieces);
  const terms = phrases.flatMap((phrase) => phrase.terms);
  return {
    ...blankSheet(),
    tasks: isJob(pieces, said)
      ? writeTasks(foldIntoPrices(pieces), { text, language, locale, phrases, vatRates: byPiece })
      : [],
    exclusions: excluded.map((phrase) => sourceOf([phrase], text)),
    vatRate: forJob,
    client,
    siteAddress,
    depositPercent: figuresOf(terms, 'deposit').at(-1)?.value ?? null,
    discountPercent: figuresOf(terms, 'discount').at(-1)?.value ?? null,
  };
}
