import { SURFACES } from '../language/ideaClasses';
import { lexiconOf } from '../language/lexicon';
import { isFirmAction } from './mentions';
import { isA, isArticle, isBreak, isFigure, says, type Term } from './term';
import { isSpelt, type Rule } from './wordRule';

/** "a 40 m² flat" is a home, and no flat rate. */
const flatAsHome: Rule = ({ term, previous, next }) =>
  isSpelt(term, /^flat$/) &&
  (isFigure(previous, 'amount') || isSpelt(previous, /^(a|bed|bedroom|studio|my|small|rental)$/)) &&
  !isA(next, 'thing', 'figure', 'quality', 'unknown', 'place') && { kind: 'place', ideas: ['home'] };

/** "a two bedroom flat" says how large the home is, not where the work is. */
const sizeOfHome: Rule = ({ term, next }) =>
  isSpelt(term, /^bed(room)?$/) &&
  (isSpelt(next, /^flat$/) || next?.ideas[0] === 'home') && { ideas: ['room'] };

/** In a bathroom, « les sanitaires » are its fittings and no other room. */
const fittingsOfBathroom: Rule = ({ term, earlier }) => {
  const room = isSpelt(term, /^sanitaires$/) && earlier.findLast(({ ideas }) => ideas[0] === 'bathroom');
  return !!room && isA(term, 'place') && { ideas: room.ideas, spelling: room.spelling };
};

/** Americans call a washbasin a sink. */
const bathroomSink: Rule = ({ term, earlier, next }) =>
  isSpelt(term, /^sinks?$/) &&
  !isSpelt(next, /^in$/) &&
  earlier.some(({ ideas: [idea = ''] }) => ['bathroom', 'toilet', 'shower', 'bath'].includes(idea)) &&
  !earlier.some(({ ideas }) => ideas.includes('kitchen')) && { ideas: ['basin'] };

/** "200 euros of paint" */
const paintBought: Rule = ({ term, clause, previous }) =>
  isSpelt(term, /^paint$/) &&
  isSpelt(previous, /^(of|for|in)$/) &&
  isFigure(clause.at(-2), 'price') && { kind: 'cue', ideas: ['materials'] };

/** « Cuisine : meubles, évier » */
const kitchenUnits: Rule = ({ term, earlier }) =>
  isSpelt(term, /^meubles$/) &&
  term.ideas[0] === 'vanity' &&
  earlier.findLast((word) => isA(word, 'place'))?.ideas[0] === 'kitchen' && { ideas: ['cabinet'] };

/** The « tableau » that is changed is neither a picture nor a window's reveal. */
const fuseBoard: Rule = ({ term, clause }) =>
  isSpelt(term, /^tableau$/) && clause.at(-2)?.ideas[0] === 'replace' && { ideas: ['consumerUnit'] };

/** « un mur en papier peint, les trois autres en blanc », "…and paint the other three" */
const theOthers: Rule = ({ term, earlier, clause, previous, next }) => {
  if (!previous) return false;
  const isPronoun = says(previous, 'theOther')
    ? isFigure(term, 'bare', 'amount') && isSpelt(term, /^(two|three|2|3)$/)
    : (isArticle(previous) || isA(previous, 'figure')) && isSpelt(term, /^(autres|others|rest)$/);
  if (!isPronoun) return false;
  const surface = earlier.findLast(({ ideas }) => SURFACES.has(ideas[0] ?? ''));
  const isObject =
    surface?.ideas[0] === 'wall' && clause.some(isFirmAction) && (isBreak(next) || isFigure(next, 'amount'));
  return (
    (isObject || says(next, 'madeOf')) &&
    !!surface && { kind: 'thing', ideas: [...surface.ideas, 'theOther'], plural: true, figure: null }
  );
};

/** "Wallpaper one wall", "tile two floors": before counted surfaces, a covering's name is its verb. */
const coveringAsVerb: Rule = ({ term, previous, next }) => {
  const counted = next?.figure?.type === 'count' ? next.figure.noun : null;
  if (previous || !isA(term, 'thing') || !SURFACES.has(counted?.ideas[0] ?? '')) return false;
  const senses = lexiconOf('en').entries.get(term.raw.toLowerCase());
  const verb = senses?.find(({ kind }) => kind === 'action');
  return !!verb && { kind: 'action', ideas: verb.ideas };
};

/** « les fils sont déjà là » speaks of wires, and of nobody's sons. */
const wires: Rule = ({ term, previous, next }) =>
  says(term, 'person') &&
  isSpelt(term, /^fils$/) &&
  isSpelt(previous, /^[ld]es$/) &&
  says(next, 'is', 'clientSupplies') && { kind: 'thing', ideas: ['cable'], plural: true };

/** "Paint the exterior plus trim" prunes nothing. */
const paintedTrim: Rule = ({ term, earlier, previous, next }) =>
  term.ideas[0] === 'prune' &&
  isSpelt(term, /^trim$/) &&
  !previous &&
  (isBreak(next) || isFigure(next, 'amount')) &&
  earlier.findLast(isFirmAction)?.ideas[0] === 'paint' && { kind: 'thing', ideas: ['woodwork', 'named'] };

const isSpareSpace = (term: Term | undefined) => term?.ideas[0] === 'cellar' || term?.ideas[0] === 'loft';
const converts = (term: Term | undefined) =>
  isSpelt(term, /^(finish(ing| off)?|fit(ting)? out|conver(t|sion)|finir|am[ée]nage(r|ment)?)$/);

/** To "finish the basement" is to convert it, unlike finishing its floor or building a cellar. */
const finishedSpace: Rule = ({ term, clause, next }) => {
  if ((term.kind !== 'action' && !isSpareSpace(term)) || isA(next, 'thing', 'place', 'action')) return false;
  const other = clause.findLast((word) => !isArticle(word) && !says(word, 'of', 'toDo'));
  const isConverted = isSpareSpace(term)
    ? converts(other)
    : isSpareSpace(other) && converts(term) && !isArticle(next) && !says(next, 'of');
  return isConverted && { ideas: [...term.ideas, 'converted'] };
};

/** Words about a home whose sense depends on their neighbours. */
export const HOUSE_RULES = {
  fr: [fittingsOfBathroom, kitchenUnits, fuseBoard, theOthers, wires, finishedSpace],
  en: [
    flatAsHome,
    sizeOfHome,
    bathroomSink,
    paintBought,
    theOthers,
    coveringAsVerb,
    paintedTrim,
    finishedSpace,
  ],
};
