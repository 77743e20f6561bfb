import type { Locale } from '../../text/locale';
import type { Task } from '../jobSheet';
import { BUILDING_WORDS } from '../language/buildingWords';
import { COATINGS } from '../language/ideaClasses';
import { phrasing } from '../phrasing';
import { capitalise } from '../priceBook/wording';
import { isSiteCost, LABOUR } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { describeParts, describeTask, type Setting } from './describeTask';
import { groupSays, hasFigure, termsOf } from './group';
import { deductJobWideCosts } from './jobWideCosts';
import { isAmount, isQuantified, isTime } from './measures';
import { hasIdea, isNewThing, thingsIn } from './mentions';
import { shorten } from './ownWords';
import { phraseSays, startOf, type Phrase } from './phrases';
import { namesAction, withPrice } from './pricedTask';
import type { Piece } from './sharing';
import { pricedParts, type PricedPart } from './statedPrices';
import { figuresOf, isA, type Term } from './term';
import { withRatesByShare } from './vatRates';
import { remarksOnSupplies, scopeOf, suppliesEverything } from './whoSupplies';

interface JobTerms {
  remarksOnSupplies: Phrase[];
  /** Hourly and daily rates, which hold for every task that is timed. */
  rates: PricedPart[];
}

function readJobTerms(phrases: readonly Phrase[], pieces: readonly Piece[]): JobTerms {
  // A digger's day rate is not the speaker's.
  const ofHire = new Set(
    pieces.flatMap(({ work, group }) => (isSiteCost(work) && work?.key !== LABOUR ? group.phrases : [])),
  );
  const prices = phrases
    .filter((phrase) => !ofHire.has(phrase))
    .flatMap((phrase) =>
      figuresOf(phrase.terms, 'price').map((price): PricedPart => ({ price, phrase, share: 'labour' })),
    );
  return {
    remarksOnSupplies: remarksOnSupplies(phrases),
    rates: (['h', 'day'] as const).flatMap((unit) => prices.find(({ price }) => price.per === unit) ?? []),
  };
}

/** Shutters are counted in leaves, unless their price is for a pair. */
function inLeaves(task: Task, { group }: Piece, part: PricedPart | undefined, locale: Locale): Task {
  if (!figuresOf(termsOf(group), 'count').some(({ inPairs }) => inPairs)) return task;
  const isPerPair =
    part &&
    part.price.per !== 'leaf' &&
    (part.price.per !== 'u' ||
      !/le |per |a /.test(part.phrase.terms.find(({ figure }) => figure === part.price)?.raw ?? ''));
  if (isPerPair)
    return { ...task, details: [task.details, phrasing(locale).perPair].filter(Boolean).join(', ') };
  return {
    ...task,
    measures: task.measures.map((measure) =>
      isAmount(measure) && measure.unit === 'u' ? { ...measure, times: 2 } : measure,
    ),
  };
}

/** With a price for labour alone, the product is estimated if a new one was asked for. */
function needsProduct(whole: Task, priced: Task, piece: Piece): boolean {
  const { group, work } = piece;
  if (namesAction(group, 'supply')) return work !== null;
  const isCountable = (work?.unit === 'u' && !whole.isSeveral) || isQuantified(piece);
  // "Five hours to hang the doors" is about doors that are there.
  const isThere = priced.measures.some(isTime) && !whole.replaces && !isNewThing(group.lead);
  return work?.product !== undefined && isCountable && !isThere && !groupSays(group, 'allIn', 'included');
}

/** With a price for fitting or for supplies alone, the other is estimated if it was asked for. */
function withOtherShare(priced: Task, whole: Task, piece: Piece): Task[] {
  const { group } = piece;
  if (priced.scope === 'fitOnly')
    return needsProduct(whole, priced, piece) ? [priced, { ...whole, scope: 'supplyOnly' }] : [priced];
  const needsFitting = !hasIdea(group.lead.mentions, 'supply') || namesAction(group, 'fit');
  return needsFitting ? [{ ...whole, scope: 'fitOnly' }, priced] : [priced];
}

/** "3 hours at 42, and 20 for adhesive": where time is charged, a sum for a bare name is for supplies. */
function asPurchase(task: Task, { group, work }: Piece, { text }: Setting): Task | null {
  const leads = [group, ...group.includes].map(({ lead }) => lead).sort((a, b) => startOf(a) - startOf(b));
  const names = termsOf({ phrases: leads }).filter((term) =>
    isA(term, 'thing', 'action', 'quality', 'unknown'),
  );
  const first = names[0];
  const last = names.at(-1);
  if (!first || !last || names.length > 5 || task.measures.some(isTime) || !hasFigure(leads, 'price'))
    return null;
  const isVerb = ({ kind, ideas: [idea = ''] }: Term, index: number) =>
    kind === 'action' && !COATINGS.has(idea) && (index === 0 || idea in (BUILDING_WORDS.actions ?? {}));
  if (
    names.some(isVerb) ||
    (isA(first, 'action') && thingsIn(group.lead.mentions).length > 0 && leads.length === 1)
  )
    return null;
  if (work?.product && (work.unit === 'u' || task.price?.per === work.unit))
    return { ...task, scope: 'supplyOnly' };
  if (task.price?.per !== 'lot' && task.measures.length > 0) return null;
  const wording = capitalise(
    first === last ? first.spelling : shorten(text.slice(first.start, last.end), 100),
  );
  return { ...task, wording, details: '', includes: [], measures: [], scope: 'supplyOnly' };
}

function tasksOf(piece: Piece, following: readonly Piece[], setting: Setting, job: JobTerms): Task[] {
  const own = pricedParts(piece);
  const rate = job.rates.find(({ price }) => quantityOf(piece.measures, price.per === 'h' ? 'h' : 'day'));
  const parts = rate && own.every(({ share }) => share === 'supplies') ? [rate, ...own] : own;
  const scope = scopeOf(
    piece.group,
    following.map(({ group }) => group),
    job.remarksOnSupplies,
  );
  const whole = inLeaves({ ...describeTask(piece, setting), scope }, piece, parts[0], setting.locale);
  const priced = parts.map((part) => withPrice(whole, part, piece, parts.length === 1, setting));
  const [only, second] = priced;
  if (isSiteCost(piece.work)) {
    // Scaffolding that the client provides is no work.
    return only ? priced : phraseSays(piece.group.lead, 'clientSupplies') ? [] : [whole];
  }
  if (!only) return [whole, ...describeParts(piece, whole, setting)];
  if (second || scope !== 'supplyAndFit') return priced;
  const isForAll = parts[0]?.share === null && !only.measures.some(isTime);
  if (!isForAll) return only.scope === scope ? priced : withOtherShare(only, whole, piece);
  return [(job.rates.length > 0 && asPurchase(only, piece, setting)) || only];
}

/** Turns pieces of work into tasks, with who supplies each and any price that was said. */
export function writeTasks(pieces: readonly Piece[], phrases: readonly Phrase[], setting: Setting): Task[] {
  const job = readJobTerms(phrases, pieces);
  const clientSuppliesAll = phrases.some(suppliesEverything);
  const tasks = pieces
    .flatMap((piece, index) =>
      tasksOf(piece, pieces.slice(index + 1, index + 4), setting, job).map((task) => ({ task, piece })),
    )
    .filter(({ task }) => !clientSuppliesAll || task.scope !== 'supplyOnly' || task.price);
  for (const { task } of tasks)
    if (clientSuppliesAll && task.scope === 'supplyAndFit') task.scope = 'fitOnly';
  return withRatesByShare(deductJobWideCosts(tasks, setting.locale), phrases);
}
