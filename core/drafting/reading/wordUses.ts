import type { Locale } from '../../text/locale';
import { kindOfIdea } from '../language/lexicon';
import { clientsPrice } from './clientsPrice';
import { HOUSE_RULES } from './houseWords';
import { isFirmAction } from './mentions';
import { altered, between, isA, isArticle, isBreak, isFigure, says, type Term } from './term';
import { isSpelt, type Rule, type Use } from './wordRule';

const REACH = 12;
const VAGUE_NOUNS =
  /^(.{1,3}|tout|reste?|ensemble|totalité|moitié|partie|part|côté|dessus|truc|thing|stuff|unit|system|existant|premier|second|first)e?s?$/;
const AS_ADJECTIVE: Partial<Term> = { kind: 'quality' };
const AS_SMALL_TALK: Partial<Term> = { kind: 'everyday', ideas: [] };

const takesObject = ({ next }: Use) =>
  (isArticle(next) && !says(next, 'locative')) || isFigure(next, 'count');
const isClitic = (term: Term) => says(term, 'pronoun') || isSpelt(term, /^(lui|leur|me|m|se|s|ne|n|y)$/);

/** « robinet de purge », « je le lave au karcher »: the name of an action, saying what kind or how. */
const complementOfNoun: Rule = (use) => {
  const { term, clause, previous, next } = use;
  if (!isFirmAction(term) || term.participle || isSpelt(term, /^\S*([^h]er|ir|[^u]re)( |$)/)) return false;
  const owner = clause.slice(0, -1).findLast((word) => !isA(word, 'quality', 'state'));
  const isOwned = isA(owner, 'thing') || (isA(owner, 'unknown', 'action') && clause.some(isFirmAction));
  const isLinked = isSpelt(previous, /^(de|d|à|a|au|en)$/);
  return isOwned && isLinked && !says(next, 'definite') && AS_ADJECTIVE;
};

/** « avant relocation », « condamnée par le contrôle », "beyond repair": an occasion, and no order. */
const occasion: Rule = ({ term, clause, next }) => {
  if (!isFirmAction(term)) return false;
  const preposition = clause.findLast((word) => !isArticle(word) && !isSpelt(word, /^de?$/));
  const isOpinion =
    says(clause.at(-1), 'toDo') && isSpelt(clause.at(-2), /^(facile|difficile|dure?|easy|hard)s?$/);
  const isOccasion = isSpelt(
    preposition,
    /^(avant|par|suite|depuis|jusqu|pendant|before|beyond|during|since)/,
  );
  return (isOccasion || isOpinion) && !isA(next, 'thing', 'figure') && !isArticle(next) && AS_SMALL_TALK;
};

/** « ne chauffe plus » is a fault, and « deux prises en plus » adds no further item. */
const plusAsAdverb: Rule = ({ term, clause, previous, next }) => {
  if (!isSpelt(term, /^plus$/)) return false;
  if (clause.slice(-3).some((word) => isSpelt(word, /^ne?$/))) return { kind: 'state', ideas: ['faulty'] };
  return (
    (isSpelt(previous, /^(pour|le|la|de|peu[tx]|peuvent)$/) ||
      (isSpelt(previous, /^en$/) && says(next, 'locative'))) &&
    AS_SMALL_TALK
  );
};

/** The « lui » of « je lui pose un verrou » does none of the work. */
const indirectObject: Rule = ({ term, previous }) =>
  isSpelt(term, /^(lui|leur)$/) &&
  (says(previous, 'subject') || isSpelt(previous, /^faut$/)) && { ideas: ['pronoun'] };

/** « la chapelle a une gargouille » is no « à ». */
const verbToHave: Rule = ({ term, previous, next }) =>
  term.raw === 'a' &&
  isA(previous, 'thing', 'place', 'unknown', 'everyday') &&
  says(next, 'indefinite') && { ideas: ['thereIs'] };

/** After its subject an unknown word is a verb: work in « on encaustique le parquet », talk in « ils verront ». */
const unknownVerb: Rule = (use) => {
  const subject = use.clause.findLast((word) => !isClitic(word));
  if (use.term.kind !== 'unknown' || !says(subject, 'subject')) return false;
  const isOwnDeed = isSpelt(subject, /^(je|j|on)$/) && takesObject(use) && !says(use.next, 'of');
  return isOwnDeed ? { kind: 'action', ideas: ['unknownAction'], participle: false } : AS_SMALL_TALK;
};

/** « portail à galvaniser », "bath to be enamelled": an unknown verb orders work on the thing, and no new one. */
const unknownOrder: Rule = ({ term, clause, previous, next }) => {
  if (!isA(term, 'unknown', 'quality') || !clause.some((word) => isA(word, 'thing'))) return false;
  const lead = isSpelt(previous, /^re$/) ? clause.at(-2) : previous;
  const isVerb = isSpelt(lead, /^to be$/)
    ? isSpelt(term, /^\w+ed$/)
    : isSpelt(lead, /^à$/) && isSpelt(term, /^\S{2,}[^i]er$/) && (term.kind === 'unknown' || term.isGuessed);
  return (
    isVerb &&
    !isA(next, 'thing') &&
    !clause.some(isFirmAction) && {
      kind: 'action',
      ideas: ['unknownAction'],
      spelling: term.raw,
      participle: false,
    }
  );
};

/** "the connecting door", "two clear sheets": a verb inside a noun group describes the noun. */
const verbBeforeNoun: Rule = ({ term, clause, next }) => {
  if (!isFirmAction(term) || !(isA(next, 'thing', 'unknown') || isSpelt(next, /^(type|ones?)$/)))
    return false;
  const opener = clause.slice(-3).findLast((word) => !isA(word, 'quality', 'unknown'));
  return (
    ((isArticle(opener) && !says(opener, 'both', 'pronoun')) ||
      (isFigure(opener, 'count', 'bare') && opener === clause[0] && next?.plural === true)) &&
    AS_ADJECTIVE
  );
};

/** "a wildflower strip", "client's Morris paper": a verb that ends a noun group is its noun. */
const nounAfterAdjective: Rule = (use) => {
  const { term, clause, previous, next } = use;
  if (
    !isFirmAction(term) ||
    term.participle ||
    isSpelt(term, /ing\b/) ||
    !isA(previous, 'unknown') ||
    !(isBreak(next) || says(next, 'locative'))
  )
    return false;
  const opener = clause.findLast((word) => !isA(word, 'quality', 'unknown'));
  const things = term.ideas.filter((idea) => kindOfIdea(idea) === 'thing');
  return (
    says(opener, 'indefinite', 'client', 'theirs', 'old', 'clientSupplies') && {
      kind: things.length > 0 ? 'thing' : 'unknown',
      ideas: things,
    }
  );
};

/** "doors in satinwood", "a lawn from seed" */
const verbAfterPreposition: Rule = (use) =>
  isFirmAction(use.term) &&
  use.clause.some(
    (word) =>
      isSpelt(use.previous, word.ideas.includes('replace') ? /^for$/ : /^(in|from)$/) &&
      isA(word, 'thing', 'action'),
  ) &&
  !takesObject(use) &&
  AS_ADJECTIVE;

/** "…so a new one", « donc un neuf », "like for like": what was just spoken of is replaced. */
const newOne: Rule = ({ term, clause, previous, next }) => {
  const standsAlone =
    says(term, 'new') &&
    (isSpelt(next, /^(ones?|pair)$/) || (says(previous, 'indefinite') && isSpelt(term, /^neu/)));
  return (
    (standsAlone || isSpelt(term, /^like.for.like$/)) &&
    !clause.some((word) => isA(word, 'thing') || isFirmAction(word)) && { kind: 'action', ideas: ['replace'] }
  );
};

/** « …et le couloir aussi » */
const likewise: Rule = ({ term, clause, previous, next }) =>
  isSpelt(term, /^(aussi|également|too|as well)$/) &&
  isA(previous, 'place') &&
  clause.length <= 2 &&
  !says(clause[0], 'locative') &&
  !isA(next, 'thing', 'action') &&
  !isArticle(next) && { kind: 'cue', ideas: ['same'] };

/** « démonter le vieux métier »: what is removed, replaced or repaired is a thing, however ordinary its name. */
const plainObject: Rule = ({ term, clause, next }) => {
  if (!isA(term, 'everyday')) return false;
  const [verb, article] = clause.filter((word) => !says(word, 'old', 'about')).slice(-2);
  const isObject =
    isArticle(article) &&
    !says(article, 'locative') &&
    ['remove', 'replace', 'repair', 'unknownAction'].includes(verb?.ideas[0] ?? '') &&
    !verb?.participle;
  return (
    isObject &&
    !isSpelt(term, VAGUE_NOUNS) &&
    !isA(next, 'thing', 'quality', 'place') &&
    !says(next, 'of') && { kind: 'unknown' }
  );
};

/** « dalle faite » */
const alreadyDone: Rule = ({ term, previous }) =>
  isSpelt(term, /^fait(e|es|s)$/) &&
  (isA(previous, 'thing', 'action') || says(previous, 'is')) && { kind: 'cue', ideas: ['sound', 'ruledOut'] };

/** « vieux rose » is a colour. */
const oldAsShade: Rule = ({ term, next }) =>
  says(term, 'old') && next?.ideas[0] === 'colour' && AS_SMALL_TALK;

/** "two coats over it": after a preposition, "it" and "that" start no clause. */
const objectPronoun: Rule = ({ term, previous, next }) =>
  isSpelt(term, /^(it|that)$/) &&
  (says(previous, 'locative', 'of', 'purpose') || (isFirmAction(previous) && !isA(next, 'action'))) &&
  !says(next, 'is') && { ideas: ['pronoun'] };

const RULES: Record<Locale, Rule[]> = {
  fr: [
    occasion,
    complementOfNoun,
    plusAsAdverb,
    indirectObject,
    verbToHave,
    unknownVerb,
    unknownOrder,
    newOne,
    plainObject,
    clientsPrice,
    likewise,
    oldAsShade,
    alreadyDone,
    ...HOUSE_RULES.fr,
  ],
  en: [
    occasion,
    unknownOrder,
    verbBeforeNoun,
    nounAfterAdjective,
    verbAfterPreposition,
    objectPronoun,
    ...HOUSE_RULES.en,
    newOne,
    plainObject,
    clientsPrice,
    likewise,
  ],
};

/** Gives each word the part of speech that its place in the clause calls for. */
export function asUsed(terms: readonly Term[], language: Locale): Term[] {
  const used: Term[] = [];
  terms.forEach((term, index) => {
    const earlier = between(used, index - REACH, index);
    const clause = earlier.slice(earlier.findLastIndex(isBreak) + 1);
    const use = { term, earlier, clause, previous: clause.at(-1), next: terms[index + 1] };
    let change: ReturnType<Rule> = false;
    for (const rule of RULES[language]) change ||= rule(use);
    used.push(change ? altered(term, change) : term);
  });
  return used;
}
