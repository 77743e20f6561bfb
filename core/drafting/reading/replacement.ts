import { matchIn, mergeInto, type Group } from './group';
import { actionsIn, hasIdea, thingsIn, type Mention } from './mentions';
import type { Term } from './term';

/** Of what is replaced, only the quantity carries over, not the size or material. */
export function forgetOldProduct(old: Group): void {
  const isKept = ({ kind, figure }: Term) => kind !== 'quality' && figure?.type !== 'rating';
  old.lead.terms = old.lead.terms.filter(isKept);
  old.lead.mentions = old.lead.mentions.filter(({ term, idea }) => isKept(term) && idea !== 'named');
  old.mentions = old.mentions.filter(({ term }) => isKept(term));
}

/** « Remplacer la baignoire par une douche »: the first is taken out, or is just the old form of the second. */
export function supersede(old: Group, replacement: Group): void {
  const replace = actionsIn(old.mentions).filter(({ idea }) => idea === 'replace');
  const nouns = old.mentions.filter(({ kind }) => kind !== 'action');
  const mentions = [...nouns, ...replace.map((action): Mention => ({ ...action, idea: 'remove' }))];
  const match = matchIn(old, mentions);
  if (match && !thingsIn(nouns).some(({ idea }) => hasIdea(replacement.mentions, idea))) {
    Object.assign(old, { mentions, match, isWork: true });
    return;
  }
  replacement.mentions = [...replacement.mentions, ...replace];
  forgetOldProduct(old);
  mergeInto(replacement, old);
  Object.assign(old, { phrases: [], isWork: false });
}
