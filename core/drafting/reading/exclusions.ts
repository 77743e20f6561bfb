import { actionsIn, firmActionsIn, thingsIn, tradeActionsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isA, isArticle, isFigure, says } from './term';

const namesWork = ({ terms }: Phrase) =>
  terms.some(
    (term) =>
      isA(term, 'thing', 'place', 'quality', 'unknown') ||
      (isA(term, 'action') && !term.ideas.includes('want')),
  );

const isBareNoun = ({ terms, mentions }: Phrase) =>
  actionsIn(mentions).length === 0 && !terms.some(({ figure }) => figure);

const subjectOf = ({ mentions }: Phrase) => (thingsIn(mentions)[0] ?? tradeActionsIn(mentions)[0])?.idea;

/** « …non, pas le plafond » takes back what was said; « pas le plafond de la cave » only narrows it. */
function takesBack(phrase: Phrase): boolean {
  if (phraseSays(phrase, 'cancel')) return true;
  const words = phrase.terms.filter((term) => !isA(term, 'cue'));
  return words.length === 1 && phraseSays(phrase, 'definite') && firmActionsIn(phrase.mentions).length === 0;
}

/** Parts the phrases that rule work out from those that ask for it. */
export function setAsideExclusions(phrases: readonly Phrase[]): { asked: Phrase[]; excluded: Phrase[] } {
  const excluded = new Set<Phrase>();
  const lastAbout = new Map<string | undefined, Phrase>();
  phrases.forEach((phrase, index) => {
    const previous = phrases[index - 1];
    const subject = subjectOf(phrase);
    const rulesOut =
      phraseSays(phrase, 'cancel') ||
      (phraseSays(phrase, 'ruledOut') && !phraseSays(phrase, 'clientSupplies'));
    const continuesList =
      previous &&
      excluded.has(previous) &&
      phraseSays(previous, 'not') &&
      !phraseSays(phrase, 'subject', 'thereIs') &&
      !phrase.terms.some(({ figure }) => figure) &&
      (phrase.opening.some(({ raw }) => /^o[ru]$/i.test(raw)) ||
        (phrase.link === 'and' &&
          isBareNoun(phrase) &&
          phrase.terms.some(isArticle) === phraseSays(previous, 'definite') &&
          !phraseSays(phrase, 'indefinite')));
    if (!rulesOut && !continuesList && !phraseSays(phrase, 'not')) {
      lastAbout.set(subject, phrase);
      return;
    }
    excluded.add(phrase);
    if (
      previous &&
      !namesWork(phrase) &&
      (phraseSays(phrase, 'cancel') ||
        (['none', 'comma', 'colon'].includes(phrase.link) &&
          ((isBareNoun(previous) &&
            !previous.terms.some((term) => isA(term, 'state')) &&
            (rulesOut || phrase.terms.every((term) => isA(term, 'cue', 'action')))) ||
            (rulesOut && !previous.terms.some((term) => isA(term, 'thing', 'figure'))))))
    ) {
      excluded.add(previous);
    }
    const earlier = subject && takesBack(phrase) ? lastAbout.get(subject) : undefined;
    if (earlier) excluded.add(earlier);
  });

  // A rate or "labour only" said in the same breath still holds.
  const asked = phrases.map((phrase) => {
    if (!excluded.has(phrase)) return phrase;
    const terms = phrase.terms.filter(
      (term) => isFigure(term, 'vat', 'deposit', 'discount') || says(term, 'fitOnly', 'exVat', 'incVat'),
    );
    return { ...phrase, terms, mentions: [] };
  });
  return { asked, excluded: [...excluded].filter((phrase) => subjectOf(phrase)) };
}
