import { BUILDING_WORDS } from '../language/buildingWords';
import { FAULTS, WAYS_OF_FITTING } from '../language/ideaClasses';
import { allInPrice, workOf } from '../priceBook/works';
import { hasFigure, matchIn, unitsIn, type Group } from './group';
import type { WorkMatch } from './matchWork';
import { actionsIn, firmActionsIn, hasIdea, isNewThing, thingsIn, tradeActionsIn } from './mentions';
import { phraseSays } from './phrases';
import { says } from './term';

/** « Changer les roulettes de la baie »: work on an unknown part is a repair of the whole. */
function repairOfWhole(group: Group, current: Group | undefined): WorkMatch | null {
  const action = actionsIn(group.mentions).find(
    ({ idea }) => ['replace', 'repair', 'rebuild', 'redo'].includes(idea) || phraseSays(group.lead, 'new'),
  );
  const faulty =
    current && hasIdea(current.mentions, ...FAULTS) && firmActionsIn(current.mentions).length === 0
      ? thingsIn(current.mentions)[0]
      : undefined;
  const whole =
    group.mentions.find(({ kind, role }) => kind === 'thing' && role === 'modifier') ??
    faulty ??
    group.mentions.find(({ kind, role }) => kind === 'thing' && role === 'setting');
  const match =
    action && whole
      ? matchIn(group, [
          { ...whole, role: 'main' },
          { ...action, idea: 'repair' },
        ])
      : null;
  return match && ['u', 'lot'].includes(match.work.unit) && !match.work.product ? match : null;
}

/** "Flush the system", « rejointoyer le donjon, 40 m² »: a trade's own verb tells the work, whatever its object. */
function workOfVerb(group: Group): WorkMatch | null {
  const actions = group.mentions.filter(
    ({ idea, role, term }) => term.kind === 'action' && role === 'main' && !BUILDING_WORDS.actions?.[idea],
  );
  const match = matchIn(group, [...actions, ...group.mentions.filter(({ kind }) => kind === 'quality')]);
  return match &&
    actions.length > 0 &&
    (match.work.unit === 'lot' || unitsIn(group.phrases).includes(match.work.unit))
    ? match
    : null;
}

/** « Planter un piquet de terre », "cut in the insulation": these verbs are only a way of fitting a product. */
function workOfProduct(group: Group): WorkMatch | null {
  const actions = tradeActionsIn(group.mentions);
  // Whatever the verb, « un carrelage » is not there yet.
  const isNew = isNewThing(group.lead) || phraseSays(group.lead, 'clientSupplies');
  const match = actions.every(({ idea }) => WAYS_OF_FITTING.has(idea) || (idea === 'unknownAction' && isNew))
    ? matchIn(
        group,
        group.mentions.filter((mention) => !actions.includes(mention)),
      )
    : null;
  return match?.work.product && !phraseSays(group.lead, 'old') ? match : null;
}

/** « Refixer la tringle »: an unmeasured repair to an ordinary fitting. */
function smallRepair(group: Group): WorkMatch | null {
  const [thing] = thingsIn(group.mentions);
  const fitting = thing && matchIn(group, [thing])?.work;
  const work = workOf('handyman.smallRepair');
  const isSmall =
    fitting &&
    fitting.unit !== 'm2' &&
    allInPrice(fitting) < 500 &&
    !hasFigure(group.phrases, 'amount', 'size');
  return work && isSmall && hasIdea(actionsIn(group.mentions), 'repair', 'adjust', 'tighten')
    ? { work, used: [thing] }
    : null;
}

/** « Calade en galets, 16 m² »: an unknown thing, measured like the material that it is made of. */
function workOfMaterial(group: Group): WorkMatch | null {
  const material = group.mentions.find(
    ({ kind, role, term }) =>
      kind === 'thing' &&
      role === 'modifier' &&
      says(group.lead.terms[group.lead.terms.indexOf(term) - 1], 'madeOf'),
  );
  const match = material
    ? matchIn(group, [
        ...actionsIn(group.mentions).filter(
          ({ idea }) => !WAYS_OF_FITTING.has(idea) && idea !== 'unknownAction',
        ),
        { ...material, role: 'main' },
      ])
    : null;
  return match?.work.unit === 'm2' && unitsIn(group.phrases).includes('m2') ? match : null;
}

/** Gives work that is only partly known the nearest estimate, and leaves it in the speaker's words. */
export function matchLoosely(group: Group, current: Group | undefined): boolean {
  const match =
    repairOfWhole(group, current) ??
    workOfVerb(group) ??
    workOfProduct(group) ??
    smallRepair(group) ??
    workOfMaterial(group);
  if (match) Object.assign(group, { match, isWork: true, inOwnWords: true });
  return match !== null;
}
