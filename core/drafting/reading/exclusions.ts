import { actionsIn, firmActionsIn, hasIdea, isFirmAction, thingsIn, tradeActionsIn } from './mentions';
import { opensWith, phraseSays, type Phrase } from './phrases';
import { altered, figuresOf, isA, isArticle, isFigure, says } from './term';

const namesWork = ({ terms }: Phrase) =>
  terms.some(
    (term) =>
      isA(term, 'thing', 'place', 'quality', 'unknown') ||
      (isA(term, 'action') && !term.ideas.includes('want')),
  );

const isBareNoun = ({ terms, mentions }: Phrase) =>
  actionsIn(mentions).length === 0 && !terms.some(({ figure }) => figure);

const isRunOn = ({ link, opening }: Phrase) =>
  ['none', 'comma', 'colon'].includes(link) || opening[0]?.raw === 'dont';

const subjectOf = ({ mentions }: Phrase) =>
  (thingsIn(mentions)[0] ?? tradeActionsIn(mentions)[0])?.term.spelling;

/** « …non, pas le plafond » takes back what was said; « pas le plafond de la cave » only narrows it. */
function takesBack(phrase: Phrase): boolean {
  if (phraseSays(phrase, 'cancel')) return true;
  const words = phrase.terms.filter((term) => !isA(term, 'cue'));
  return words.length === 1 && phraseSays(phrase, 'definite') && firmActionsIn(phrase.mentions).length === 0;
}

/** "No skirting or doors", « sans dépose et évacuation » */
function continuesDenial(phrase: Phrase, previous: Phrase): boolean {
  // « les murs restent en parpaing »
  if (phrase.link === 'none' && says(previous.terms.at(-1), 'ruledOut') && says(phrase.terms[0], 'madeOf'))
    return isBareNoun(phrase);
  if (
    !phraseSays(previous, 'not') ||
    phraseSays(phrase, 'subject', 'thereIs') ||
    phrase.terms.some(({ figure }) => figure)
  )
    return false;
  // "not bothering with new skirting"
  if (opensWith(phrase, 'or') || (phrase.link === 'with' && !namesWork(previous))) return true;
  const isParallel =
    phrase.terms.some(isArticle) === phraseSays(previous, 'definite') && !phraseSays(phrase, 'indefinite');
  return phrase.link === 'and' && isBareNoun(phrase) && isParallel;
}

/** « le client pose le parquet », "the farmer's digging the trench" */
function isDoneByClient({ terms }: Phrase): boolean {
  const at = terms.findIndex((term) => term.kind === 'action');
  const verb = terms[at];
  const before = terms
    .slice(0, Math.max(at, 0))
    .filter(
      (term) =>
        !says(term, 'is', 'toDo', 'pronoun', 'sound') && !/^(will|qui|still|ll|be|va|vont)$/.test(term.raw),
    );
  const isDoing =
    verb &&
    !verb.participle &&
    (isFirmAction(verb)
      ? !verb.ideas.includes('supply') && !/(er|ir|re|age|tion|ment)$/.test(verb.raw)
      : /^(faire|do)$/.test(verb.spelling) && !isA(terms[at + 1], 'action'));
  return (
    !!isDoing &&
    says(before.at(-1), 'client', 'person') &&
    !before.some((term) => says(term, 'locative', 'of'))
  );
}

/** « Poser un lustre chiné par le client »: with a verb of its own, what the client does is provide it. */
export const isBroughtByClient = (phrase: Phrase): boolean =>
  phraseSays(phrase, 'byClient') &&
  phrase.terms.some(
    (term, index) => says(phrase.terms[index + 1], 'byClient') && term.participle && isA(term, 'unknown'),
  ) &&
  firmActionsIn(phrase.mentions).length > 0;

/** « Poser du placo sur l'ossature montée par le client »: what stays, or is someone else's, is only the setting. */
function rulesOutSetting({ terms, mentions }: Phrase): boolean {
  const cue = terms.find((term) => says(term, 'ruledOut', 'someoneElse'));
  const before = mentions.filter(({ term }) => term.start < (cue?.start ?? 0));
  const nouns = before.filter(({ term }) => term.kind === 'thing');
  const isAboutLastNoun =
    says(cue, 'byClient', 'someoneElse') || /^(rest|stay|conserv)/.test(cue?.spelling ?? '');
  const isRequest =
    firmActionsIn(before).length > 0 ||
    terms.some((term) => says(term, 'fitOnly') || isFigure(term, 'amount'));
  return (
    isAboutLastNoun &&
    isRequest &&
    nouns.length > 1 &&
    (nouns.at(-1)?.role === 'setting' || thingsIn(nouns).length > 1)
  );
}

function isRuledOut(phrase: Phrase): boolean {
  if (phraseSays(phrase, 'cancel')) return true;
  const isSupplied = phrase.terms.some((term) => says(term, 'clientSupplies') && !isArticle(term));
  if ((isSupplied && !/ pas$/.test(phrase.terms.at(-1)?.raw ?? '')) || isBroughtByClient(phrase))
    return false;
  const isSomeoneElses =
    phraseSays(phrase, 'someoneElse') &&
    !phraseSays(phrase, 'labour', 'priced') &&
    !phrase.terms.some(({ figure }) => figure);
  return (
    isDoneByClient(phrase) || ((phraseSays(phrase, 'ruledOut') || isSomeoneElses) && !rulesOutSetting(phrase))
  );
}

/** « Le plafond, on n'y touche pas »: a denial that names nothing is about the phrase before it. */
function reachesBack(phrase: Phrase, previous: Phrase): boolean {
  if (phraseSays(phrase, 'cancel')) return !namesWork(phrase);
  if (!isRunOn(phrase) || thingsIn(phrase.mentions).length > 0) return false;
  const isTopic = isBareNoun(previous) && !previous.terms.some((term) => isA(term, 'state'));
  if (!isRuledOut(phrase)) {
    // "…a new boiler but it doesn't need one"
    const isDeclined =
      hasIdea(phrase.mentions, 'want') &&
      phrase.terms.slice(1).some((term) => says(term, 'pronoun') || term.raw === 'one');
    const isPlain = phrase.terms.every((term) => isA(term, 'cue', 'action', 'everyday'));
    return (
      isTopic &&
      (isDeclined ||
        (isPlain &&
          (phrase.link === 'comma'
            ? phrase.terms.some((term) => /^l(e|a|es)$/.test(term.raw))
            : says(previous.terms[0], 'definite') ||
              (previous.link === 'stop' &&
                phrase.terms.length === 1 &&
                phrase.terms[0]?.raw.includes(' ') === true))))
    );
  }
  const isAboutThem =
    phraseSays(phrase, 'someoneElse') && !phraseSays(phrase, 'ruledOut', 'thereIs', 'locative', 'pronoun');
  return (
    !namesWork(phrase) &&
    !(isAboutThem || phraseSays(phrase, 'already')) &&
    (isTopic || !previous.terms.some((term) => isA(term, 'thing', 'figure')))
  );
}

/** The phrases that a denial is about. In « l'interphone, c'est à la copro, on n'y touche pas » a remark comes between. */
function deniedBefore(phrase: Phrase, earlier: readonly Phrase[]): Phrase[] {
  const previous = earlier.at(-1);
  if (!previous || !reachesBack(phrase, previous)) return [];
  const isRemark = (said: Phrase) =>
    (isRunOn(said) || phraseSays(phrase, 'cancel')) &&
    phraseSays(said, 'subject', 'thereIs') &&
    !said.terms.some((term) => isA(term, 'thing', 'place', 'quality') || isFirmAction(term));
  const at = earlier.findLastIndex((said) => !isRemark(said));
  const topic = earlier[at];
  return topic && isArticle(topic.terms[0]) && isBareNoun(topic) && reachesBack(phrase, topic)
    ? earlier.slice(at)
    : [previous];
}

/** « 54 m² sauf la salle de bains (4 m²) »: a smaller area after an exception comes off the one before. */
function isTakenOff(before: Phrase | undefined, after: Phrase | undefined): boolean {
  const [whole, part] = [before, after].map(
    (phrase) => figuresOf(phrase?.terms ?? [], 'amount').at(-1)?.value ?? 0,
  );
  return !!part && part < (whole ?? 0) && !!after && !namesWork(after);
}

/** "Don't paint the ceiling, just the walls": the verb is denied only of its first object. */
function withDeniedVerb(phrase: Phrase, denied: Phrase): Phrase {
  const verbs = firmActionsIn(denied.mentions);
  const isRestriction = says(phrase.terms[0], 'adverb') && actionsIn(phrase.mentions).length === 0;
  return isRestriction && phraseSays(denied, 'not')
    ? { ...phrase, mentions: [...verbs, ...phrase.mentions] }
    : phrase;
}

/** Parts the phrases that rule work out from those that ask for it. */
export function setAsideExclusions(phrases: readonly Phrase[]): { asked: Phrase[]; excluded: Phrase[] } {
  const excluded = new Set<Phrase>();
  const lastAbout = new Map<string | undefined, Phrase>();
  phrases.forEach((phrase, index) => {
    const previous = phrases[index - 1];
    const subject = subjectOf(phrase);
    if (
      !isRuledOut(phrase) &&
      !phraseSays(phrase, 'not') &&
      !(previous && continuesDenial(phrase, previous))
    ) {
      lastAbout.set(subject, phrase);
      return;
    }
    for (const denied of deniedBefore(phrase, phrases.slice(Math.max(0, index - 3), index)))
      excluded.add(denied);
    const earlier = subject && takesBack(phrase) ? lastAbout.get(subject) : undefined;
    if (earlier) excluded.add(earlier);
    excluded.add(phrase);
  });

  // A rate or "labour only" said in the same breath still holds.
  const asked = phrases.map((phrase, index): Phrase => {
    const previous = phrases[index - 1];
    if (!excluded.has(phrase))
      return previous && excluded.has(previous) ? withDeniedVerb(phrase, previous) : phrase;
    const denial = phrase.terms.find((term) => says(term, 'not'));
    if (denial && isTakenOff(previous, phrases[index + 1]))
      return { ...phrase, terms: [altered(denial, { ideas: ['minus'] })], mentions: [] };
    const terms = phrase.terms.filter(
      (term) => isFigure(term, 'vat', 'deposit', 'discount') || says(term, 'fitOnly', 'exVat', 'incVat'),
    );
    return { ...phrase, terms, mentions: [] };
  });
  return { asked, excluded: [...excluded].filter((phrase) => subjectOf(phrase)) };
}
