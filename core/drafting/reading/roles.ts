import type { Locale } from '../../text/locale';
import { BUILDING_WORDS } from '../language/buildingWords';
import { COATINGS, PLAIN_ACTIONS, SURFACES, UPKEEP } from '../language/ideaClasses';
import { kindOfIdea } from '../language/lexicon';
import { givesPurpose, ownerOf, precedesNoun, startOfNounGroup } from './nounGroups';
import { isA, isArticle, isFigure, says, type Term } from './term';
import { isFirmAction, isWeak, type Mention, type Role } from './mentions';

/** « du portail au garage » */
function isStartOfRun(terms: readonly Term[], start: number): boolean {
  const to = terms.findIndex(({ spelling }) => /^(à|au|jusqu)$/.test(spelling));
  const end = terms.slice(to + 1, to + 4).find((term) => isA(term, 'thing', 'place'));
  return (
    start <= 1 && says(terms[0], 'of') && to > 0 && end !== undefined && !SURFACES.has(end.ideas[0] ?? '')
  );
}

/** « passer à la pompe à chaleur », « ils ont craqué sur un parquet »: the preposition belongs to the verb. */
function isObjectOfChoice(terms: readonly Term[], start: number): boolean {
  const verb = terms[start - 2];
  const preposition = terms[start - 1];
  if (terms.slice(0, start).some((term) => isA(term, 'thing', 'figure') || isFirmAction(term))) return false;
  return verb?.spelling === 'passer'
    ? /^(à|a|au|aux)$/.test(preposition?.raw ?? '')
    : verb?.participle === true && says(preposition, 'readyFor') && says(terms[start], 'indefinite');
}

function roleOfNoun(terms: readonly Term[], index: number, roles: readonly Role[], language: Locale): Role {
  const start = startOfNounGroup(terms, index, language);
  const lead = terms[start - 1];
  const isBare = !terms.slice(start, index).some((term) => isArticle(term) || isFigure(term, 'count'));
  // « C'est pour une clôture », « 900 € pour le coffrage »
  const isTopic =
    says(lead, 'purpose') &&
    !terms
      .slice(0, start)
      .some(
        (term) => isA(term, 'thing', 'unknown') || isFirmAction(term) || isFigure(term, 'amount', 'rating'),
      );
  if (says(lead, 'madeOf') && isBare && !isA(terms[index], 'place')) return 'modifier';
  // « 15 à 20 tuiles »
  const isRange = isFigure(terms[start - 2], 'bare') && isFigure(terms[start], 'count');
  if (isTopic || isRange || isObjectOfChoice(terms, start)) return 'main';
  // « à six mètres du tableau »
  const isLandmark =
    says(lead, 'of') &&
    isFigure(terms[start - 2], 'size') &&
    says(terms[start - 3], 'at') &&
    (isArticle(lead) || !isBare);
  if (isLandmark || isStartOfRun(terms, start) || givesPurpose(terms, start)) return 'setting';
  if (
    says(lead, 'locative') ||
    (lead?.raw === '/' && isA(terms[start - 2], 'place')) ||
    (isBare && isA(lead, 'thing') && roles[start - 1] === 'setting')
  )
    return 'setting';
  if (language === 'en' && isA(terms[index + 1], 'thing') && !terms[index]?.plural) return 'modifier';
  if (!says(lead, 'of') && (language === 'en' || !isBare)) return 'main';

  const owner = ownerOf(terms, says(lead, 'of') ? start - 1 : start);
  if (
    says(terms[owner], 'locative') ||
    (roles[owner] === 'setting' &&
      (isA(terms[owner], 'thing') || (!isA(terms[owner], 'place') && isArticle(terms[owner - 1]))))
  )
    return 'setting';
  const isNoun =
    isA(terms[owner], 'thing') ||
    (isA(terms[owner], 'unknown') && (says(lead, 'of') || isArticle(terms[owner - 1])));
  return isNoun ? 'modifier' : 'main';
}

/** « dépose de l'étanchéité », "strip the old paint" */
export function isOldCoating(before: readonly Term[], term: Term | undefined): boolean {
  const verb = before.findLast((word) => !isArticle(word) && !says(word, 'of', 'old') && !isA(word, 'state'));
  return (
    COATINGS.has(term?.ideas[0] ?? '') &&
    !/(er|ir|[di]re|ing)$/.test(term?.raw ?? '') &&
    ['remove', 'repair', 'scrape'].includes(verb?.ideas[0] ?? '')
  );
}

/** "gutters cleared", « haie taillée »: with no other verb, and no sign that it was done before. */
function asksAfterNoun(terms: readonly Term[], index: number, language: Locale): boolean {
  const idea = terms[index]?.ideas[0] ?? '';
  // English would put a finish that only describes before its noun.
  const isOrder = UPKEEP.has(idea) || (language === 'en' && COATINGS.has(idea));
  const noun = terms.slice(0, index).findLast((term) => !isA(term, 'quality', 'figure'));
  // « murs lessivés », « ancien carrelage déposé » tell how the site will be found.
  const isStateOfSite =
    language === 'fr' &&
    (['wall', 'ceiling', 'floor'].includes(noun?.ideas[0] ?? '') || terms.some((term) => says(term, 'old')));
  return (
    isOrder &&
    !isStateOfSite &&
    isA(noun, 'thing') &&
    !isA(terms[index + 1], 'thing') &&
    !terms.some(
      (term, at) =>
        (at !== index && isFirmAction(term)) ||
        says(term, 'already', 'sound', 'is', 'thereIs', 'notNow', 'byClient', 'new', 'readyFor'),
    )
  );
}

function roleOfAction(
  terms: readonly Term[],
  index: number,
  language: Locale,
  continuesRequest: boolean,
): Role {
  const before = terms.slice(0, index);
  const following = terms[index + 1];
  const lead = before.findLast((term) => !isArticle(term));
  const isSpokenOf =
    says(following, 'is') ||
    (language === 'fr' && says(following, 'old') && !isA(terms[index + 2], 'thing', 'place', 'action'));
  if (language === 'fr' && says(lead, 'already') && /(ait|is|it|int|ert)e?s?$/.test(terms[index]?.raw ?? ''))
    return 'setting';
  if (isOldCoating(before, terms[index])) return 'modifier';
  // « ça a cassé quatre carreaux » tells what happened.
  if (
    terms[index]?.participle &&
    /^(a|ont|ve|has)$/.test(lead?.raw ?? '') &&
    (isArticle(following) || isFigure(following, 'count'))
  )
    return 'setting';
  if (
    says(lead, 'readyFor', 'old') ||
    (says(lead, 'clientSupplies') &&
      !isArticle(following) &&
      !isA(following, 'thing', 'figure') &&
      !PLAIN_ACTIONS.has(terms[index]?.ideas.at(-1) ?? '')) ||
    (isSpokenOf && !terms.some((term) => isFigure(term, 'price')))
  )
    return 'setting';
  if (
    !terms[index]?.participle ||
    says(lead, 'toDo', 'subject') ||
    (before.some(({ ideas }) => ideas.some(isWeak)) && (language === 'en' || isA(lead, 'action')))
  )
    return 'main';

  // « parquet huilé » and "painted shutters" describe; "painted the shutters" and « changé le WC » ask.
  if (says(lead, 'is', 'sound', 'thereIs')) return 'setting';
  if (asksAfterNoun(terms, index, language)) return 'main';
  if (language === 'fr')
    return !lead &&
      (isArticle(following) || isA(following, 'thing', 'figure')) &&
      !says(following, 'locative')
      ? 'main'
      : 'setting';
  return !isA(following, 'thing', 'quality') &&
    (isFigure(lead, 'size', 'amount') ||
      (!lead && (continuesRequest || isArticle(following) || isA(following, 'figure'))))
    ? 'main'
    : 'setting';
}

/** An adjective shares the lot of its noun: the oak of « sur un plancher chêne » is not the product's. */
function roleOfAdjective(
  terms: readonly Term[],
  index: number,
  roles: readonly Role[],
  language: Locale,
): Role {
  let noun = ownerOf(terms, index);
  if (language === 'en')
    for (
      noun = index + 1;
      precedesNoun(terms[noun], language) && !isArticle(terms[noun]) && !isA(terms[noun], 'place');
    )
      noun += 1;
  return isA(terms[noun], 'thing') && roles[noun] === 'setting' ? 'setting' : 'modifier';
}

/** A word outside the vocabulary matters when it is what the phrase is about, not a mere adjective. */
function isUnknownObject(terms: readonly Term[], index: number, language: Locale): boolean {
  const isAdjective = (term: Term) =>
    language === 'en' &&
    (isA(term, 'quality', 'state', 'place', 'everyday') ||
      isFigure(term, 'rating', 'size') ||
      (term.kind === 'unknown' && term.participle));
  const following = terms
    .slice(index + 1)
    .find((term) => !isA(term, 'unknown', 'quality', 'state') && !isAdjective(term));
  // French puts the noun first: « un billard ardoise ».
  if (
    (isA(following, 'thing') && !(language === 'fr' && isArticle(terms[index - 1]))) ||
    (language === 'en' && isA(terms[index + 1], 'place', 'action')) ||
    (/(é|ed)e?s?$/.test(terms[index]?.raw ?? '') &&
      !isArticle(terms[index - 1]) &&
      !isFigure(terms[index - 1], 'count'))
  )
    return false;
  const lead = terms
    .slice(0, index)
    .findLast((term) => !isAdjective(term) && !says(term, 'about', 'old', 'new'));
  if (terms.slice(0, index).some((term) => says(term, 'with'))) return false;
  if (!lead || isArticle(lead) || says(lead, 'of', 'purpose') || isFigure(lead, 'count')) return true;
  if (isFigure(lead, 'amount', 'size')) return terms.indexOf(lead) === 0;
  // After « peinture » comes an adjective; after « pose » or « repeindre », an object.
  const isNounOfAction = language === 'fr' && !/(er|ir|[^u]re)$/i.test(lead.raw);
  return (
    lead.kind === 'action' &&
    !lead.participle &&
    (!isNounOfAction ||
      lead.ideas.every((idea) => PLAIN_ACTIONS.has(idea) || idea in (BUILDING_WORDS.actions ?? {})))
  );
}

/** `continuesRequest`: the phrase follows one such as "wants the walls stripped". */
export function mentionsIn(terms: readonly Term[], language: Locale, continuesRequest: boolean): Mention[] {
  const roles: Role[] = [];
  terms.forEach((term, index) => {
    if (term.kind === 'action') roles.push(roleOfAction(terms, index, language, continuesRequest));
    else
      roles.push(
        isA(term, 'thing', 'place', 'unknown', 'everyday')
          ? roleOfNoun(terms, index, roles, language)
          : 'modifier',
      );
  });
  return terms.flatMap((term, index): Mention[] => {
    const role = isA(term, 'quality', 'state')
      ? roleOfAdjective(terms, index, roles, language)
      : (roles[index] ?? 'setting');
    // « 30 m² au sol » says how the room was measured.
    if (term.ideas[0] === 'floor' && role !== 'main' && isFigure(terms[index - 2], 'amount')) return [];
    if (term.kind === 'unknown')
      return role === 'main' && isUnknownObject(terms, index, language)
        ? [{ idea: '', kind: 'unknown', role, term }]
        : [];
    return term.ideas.map((idea, position) => {
      const kind = kindOfIdea(idea) ?? term.kind;
      const isImplied =
        position > 0 &&
        kind !== 'action' &&
        (term.kind !== 'action' || kind !== 'thing' || SURFACES.has(idea));
      // « allée gravillonnée »
      const isFinish =
        term.participle &&
        kind === 'thing' &&
        term.kind === 'action' &&
        roles[index - 1] === 'main' &&
        isA(terms[index - 1], 'thing');
      const isBackdrop =
        (isImplied && SURFACES.has(idea) && term.kind === 'thing') ||
        (kind === 'place' && role === 'modifier');
      return {
        idea,
        kind,
        term,
        role: isBackdrop ? 'setting' : (isImplied && role === 'main') || isFinish ? 'modifier' : role,
      };
    });
  });
}
