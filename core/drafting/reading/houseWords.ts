import { isA, isFigure } from './term';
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

/** Words about a home whose sense depends on their neighbours. */
export const HOUSE_RULES = {
  fr: [fittingsOfBathroom, kitchenUnits, fuseBoard],
  en: [flatAsHome, sizeOfHome, bathroomSink, paintBought],
};
