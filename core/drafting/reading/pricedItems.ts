import { givesTime, hasFigure, mergeInto, type Group } from './group';
import { hasIdea, thingsIn } from './mentions';
import { isPlainAction } from './nounBorders';
import { isIncluded, phraseSays, type Phrase } from './phrases';
import { startGroup } from './startGroup';
import { shareOf } from './statedPrices';
import { figuresOf, isA, isFigure, says, type Term } from './term';

const isPriced = (phrases: readonly Phrase[]) => hasFigure(phrases, 'price');

/** The words by which a phrase names an item. In « démarches 350 » or "20 for parking", any word does. */
function namesIn({ terms }: Phrase): Term[] {
  const isLabel =
    terms.length <= 4 &&
    terms.some((term) => isFigure(term, 'price')) &&
    !terms.some((term) => says(term, 'subject', 'thereIs', 'priced', 'total', 'allIn'));
  return terms.filter(
    (term) =>
      isA(term, 'thing', 'unknown') ||
      (isA(term, 'action') && !isPlainAction(term)) ||
      (isLabel && (isA(term, 'quality') ? term === terms[2] : isA(term, 'everyday') && term.raw.length > 5)),
  );
}

/** « pose 300 € », « 2 h à 50 € », « soit 900 € »: a price for a share of the work, and for no other item. */
const isAboutShare = (phrase: Phrase) =>
  givesTime(phrase) ||
  phraseSays(phrase, 'labour', 'materials', 'total') ||
  (shareOf(phrase, false) !== null && thingsIn(phrase.mentions).length === 0) ||
  figuresOf(phrase.terms, 'price').some(({ per }) => per === 'h' || per === 'day');

/** Among the phrases that lead up to a price, the one that names another item than the group's. */
function otherItemIn(run: readonly Phrase[], group: Group): Phrase | undefined {
  const isOther = ({ ideas: [idea], participle }: Term) =>
    !participle && (!idea || !hasIdea(group.mentions, idea));
  if (run.some(isAboutShare)) return undefined;
  const naming = run.slice(-3).filter((phrase) => !isIncluded(phrase) && namesIn(phrase).some(isOther));
  return naming.findLast(({ link }) => link !== 'none' && link !== 'with') ?? naming[0];
}

/** « étaiement 450, démolition 900 »: however closely they go together, items priced apart are lines apart. */
function splitAtPrices(group: Group): Group[] {
  const { phrases, lead } = group;
  const ends = phrases.flatMap((phrase, index) => (isPriced([phrase]) ? [index + 1] : []));
  const runs = ends.map((end, index) => phrases.slice(ends[index - 1] ?? 0, end));
  const leads = runs.flatMap((run) => (run.includes(lead) ? lead : (otherItemIn(run, group) ?? [])));
  if (leads.length < 2 || !leads.includes(lead)) return [group];
  const starts = leads.map((start, index) => (index === 0 ? 0 : phrases.indexOf(start)));
  return leads.map((start, index): Group => {
    const own = phrases.slice(starts[index], starts[index + 1]);
    if (start === lead)
      return Object.assign(group, {
        phrases: own,
        parts: group.parts.filter((part) => own.includes(part.lead)),
      });
    const item = startGroup(start, phrases, []);
    return { ...item, phrases: own, isWork: true, inOwnWords: item.match?.work === group.match?.work };
  });
}

/** Gives the price said in a scene to the unpriced work beside it, or else makes work of the scene. */
function settleLoosePrice(scene: Group, previous: Group | undefined, next: Group | undefined): void {
  const priced = scene.phrases.filter((phrase) => isPriced([phrase]));
  const handOver = (to: Group, phrases: Phrase[]) => {
    mergeInto(to, { ...scene, phrases });
    scene.phrases = scene.phrases.filter((phrase) => !phrases.includes(phrase));
  };
  const namesNothing = namesIn(scene.lead).length === 0 && !hasIdea(scene.mentions, 'whole');
  if (scene.phrases.some((phrase) => givesTime(phrase) || phraseSays(phrase, 'labour', 'materials'))) {
    // Said once, these are for the whole job, which is settled later.
    if (next?.phrases.some(givesTime)) handOver(next, scene.phrases);
  } else if (previous && !isPriced(previous.phrases)) handOver(previous, priced);
  else if (next && !isPriced(next.phrases) && namesNothing) handOver(next, scene.phrases);
  else scene.isWork = !priced.every(isAboutShare);
}

/** Makes sure that every stated price belongs to a piece of work, and to the one that it was said for. */
export function separatePrices(groups: readonly Group[]): Group[] {
  let previous: Group | undefined;
  groups.forEach((group, index) => {
    if (!group.isWork && isPriced(group.phrases))
      settleLoosePrice(
        group,
        previous,
        groups.slice(index + 1, index + 4).find(({ isWork }) => isWork),
      );
    if (group.isWork) previous = group;
  });
  return groups
    .filter(({ phrases }) => phrases.length > 0)
    .flatMap((group) => (group.isWork ? splitAtPrices(group) : [group]));
}
