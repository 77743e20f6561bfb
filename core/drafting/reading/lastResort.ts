import { SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { givesTime, groupSays, hasFigure, matchIn, termsOf, unitsIn, workIn, type Group } from './group';
import { actionsIn, type Mention } from './mentions';
import { isA } from './term';

const isMeasured = ({ phrases }: Group) => hasFigure(phrases, 'amount', 'size') && !phrases.some(givesTime);

/** The work named anywhere in a scene, even as a material (« un local en agglos »), that its measure suits. */
function bestGuess(scene: Group): Pick<Group, 'match' | 'mentions'> | undefined {
  const said = scene.phrases.flatMap(({ mentions }) => mentions);
  const backdrop = said.filter(
    ({ kind, idea }) => kind !== 'unknown' && (kind !== 'thing' || SURFACES.has(idea)),
  );
  const things = said.filter(
    ({ kind, idea, role }) => kind === 'thing' && !SURFACES.has(idea) && role !== 'setting',
  );
  return [...things.map((thing): Mention[] => [{ ...thing, role: 'main' }, ...backdrop]), backdrop]
    .map((mentions) => ({ mentions, match: matchIn(scene, mentions) }))
    .find(
      ({ match }) => match && match.work.unit !== 'u' && unitsIn(scene.phrases).includes(match.work.unit),
    );
}

/** Nobody measures a wall for nothing: where no work was found, the scene that is measured or wanted is the job. */
export function withLastResort(groups: readonly Group[]): readonly Group[] {
  if (
    groups.some(
      (group) =>
        (group.isWork && !isSiteCost(workIn(group))) ||
        groupSays(group, 'offTopic') ||
        group.phrases.some(givesTime),
    )
  )
    return groups;
  const namesSomething = (group: Group) =>
    termsOf(group).some(
      (term) => isA(term, 'quality', 'unknown') || (isA(term, 'thing') && !SURFACES.has(term.ideas[0] ?? '')),
    );
  const isWanted = ({ phrases }: Group) =>
    phrases.some(
      ({ mentions, terms }) => actionsIn(mentions).length > 0 && terms.some((term) => isA(term, 'thing')),
    );
  const scene = groups.find(
    (group) => !group.isWork && namesSomething(group) && (isMeasured(group) || isWanted(group)),
  );
  return groups.map((group) =>
    group === scene ? { ...group, isWork: true, match: null, ...bestGuess(group) } : group,
  );
}
