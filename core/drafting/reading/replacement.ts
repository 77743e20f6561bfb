import { FAULTS } from '../language/ideaClasses';
import { matchIn, mergeInto, type Group } from './group';
import { actionsIn, hasIdea, thingsIn, tradeActionsIn, unknownsIn, type Mention } from './mentions';
import { phraseSays } from './phrases';
import { isA, isFigure, type Term } from './term';

/** Of what is replaced, only the quantity carries over, not the size or material. */
export function forgetOldProduct(old: Group): void {
  const isKept = ({ kind, figure }: Term) => kind !== 'quality' && figure?.type !== 'rating';
  old.lead.terms = old.lead.terms.filter(isKept);
  old.lead.mentions = old.lead.mentions.filter(({ term, idea }) => isKept(term) && idea !== 'named');
  old.mentions = old.mentions.filter(({ term }) => isKept(term));
}

/** « Je dépose la chaudière, je mets une gaz murale »: the new one is named only by what sets it apart. */
export function nameReplacement(group: Group, previous: Group | undefined): boolean {
  const { lead } = group;
  const [old] = thingsIn(previous?.mentions ?? []);
  if (!previous || !old || thingsIn(lead.mentions).length + tradeActionsIn(lead.mentions).length > 0)
    return false;
  const isGoing =
    hasIdea(previous.mentions, 'remove', 'replace') ||
    previous.phrases.some(({ mentions }) => hasIdea(mentions, ...FAULTS));
  const isPutIn = hasIdea(lead.mentions, 'fit', 'want') && phraseSays(lead, 'indefinite');
  const saysWhichKind = lead.terms.some((term) => isA(term, 'quality') || isFigure(term, 'rating'));
  if (!isGoing || !isPutIn || !saysWhichKind) return false;
  const mentions = [...lead.mentions.filter(({ kind }) => kind !== 'unknown'), old];
  const match = matchIn(group, mentions);
  if (!match?.work.product) return false;
  Object.assign(group, { mentions, match, isWork: true, inOwnWords: unknownsIn(lead.mentions).length > 0 });
  return true;
}

/** "Replace the windows with double glazing" asks for windows. */
function isOnlyItsKind(old: Group, replacement: Group): boolean {
  const kinds = thingsIn(replacement.mentions)
    .filter(({ idea }) => !hasIdea(old.mentions, idea))
    .map((thing): Mention => ({ ...thing, role: 'modifier' }));
  const both = matchIn(old, [...old.mentions, ...kinds]);
  return (
    !!both?.work.product &&
    both.work === old.match?.work &&
    both.work !== replacement.match?.work &&
    both.used.some((used) => kinds.includes(used))
  );
}

/** « Remplacer la baignoire par une douche »: the first is taken out, or is just the old form of the second. */
export function supersede(old: Group, replacement: Group): void {
  const replace = actionsIn(old.mentions).filter(({ idea }) => idea === 'replace');
  const nouns = old.mentions.filter(({ kind }) => kind !== 'action');
  const mentions = [...nouns, ...replace.map((action): Mention => ({ ...action, idea: 'remove' }))];
  const match = matchIn(old, mentions);
  if (isOnlyItsKind(old, replacement)) {
    mergeInto(old, replacement);
    Object.assign(replacement, { phrases: [], isWork: false });
    return;
  }
  if (match && !thingsIn(nouns).some(({ idea }) => hasIdea(replacement.mentions, idea))) {
    Object.assign(old, { mentions, match, isWork: true });
    return;
  }
  replacement.mentions = [...replacement.mentions, ...replace];
  forgetOldProduct(old);
  mergeInto(replacement, old);
  Object.assign(old, { phrases: [], isWork: false });
}
