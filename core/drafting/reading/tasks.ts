import type { Locale } from '../../text/locale';
import type { Measure, Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import { isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { describeParts, describeTask, type Setting } from './describeTask';
import { groupSays, hasFigure, termsOf } from './group';
import { deductJobWideCosts } from './jobWideCosts';
import { isAmount, isTime, readMeasures } from './measures';
import { firmActionsIn, hasIdea } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { settlePrice } from './priceUnits';
import { isQuantified, type Piece } from './sharing';
import { pricedParts, type PricedPart } from './statedPrices';
import { figuresOf } from './term';
import { remarksOnSupplies, scopeOf, suppliesEverything } from './whoSupplies';

interface JobTerms {
  remarksOnSupplies: Phrase[];
  /** Hourly and daily rates, which hold for every task that is timed. */
  rates: PricedPart[];
}

function readJobTerms(phrases: readonly Phrase[]): JobTerms {
  const prices = phrases.flatMap((phrase) =>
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

/** What one of several prices is for: the quantity said with it, or else the one said for them all. */
function measuresFor(part: PricedPart, { group, work, measures }: Piece): Measure[] {
  const common = group.phrases.filter((phrase) => phrase === group.lead || !hasFigure([phrase], 'price'));
  const candidates = [[part.phrase], common].map(
    (phrases) => readMeasures(phrases, work, group.mentions).measures,
  );
  const spatial = candidates.find((candidate) => isQuantified({ measures: candidate, work })) ?? measures;
  return [
    ...spatial.filter((measure) => !isTime(measure)),
    ...(part.share === 'supplies' ? [] : measures.filter(isTime)),
  ];
}

function withPrice(task: Task, part: PricedPart, piece: Piece, isAlone: boolean): Task {
  // « 25 sacs à 18,90 € »
  const packs = figuresOf(part.phrase.terms, 'rating').find(({ unit }) => unit === 'bag' || unit === 'pack');
  if (packs && (part.price.per ?? 'u') === 'u') {
    const price = settlePrice({ ...part, price: { ...part.price, per: 'u' } }, piece);
    return { ...task, price, measures: [{ value: packs.value, unit: 'u', times: 1 }], scope: 'supplyOnly' };
  }
  const measures =
    isAlone && part.share !== 'supplies'
      ? task.measures
      : measuresFor(part, { ...piece, measures: task.measures });
  const price = settlePrice(part, { ...piece, measures });
  const isLabour = part.share === 'labour' || price.per === 'h' || price.per === 'day';
  return { ...task, measures, price, scope: isLabour ? 'fitOnly' : part.share ? 'supplyOnly' : task.scope };
}

/** With a price for fitting or for supplies alone, the other is estimated if it was asked for. */
function withOtherShare(priced: Task, whole: Task, piece: Piece): Task[] {
  const { group, work } = piece;
  const names = (action: string) => termsOf(group).some(({ ideas }) => ideas.includes(action));
  if (priced.scope === 'supplyOnly')
    return !hasIdea(group.lead.mentions, 'supply') || names('fit')
      ? [{ ...whole, scope: 'fitOnly' }, priced]
      : [priced];
  const isCountable = (work?.unit === 'u' && !whole.isSeveral) || isQuantified(piece);
  const needsProduct =
    names('supply') || (work?.product && isCountable && !groupSays(group, 'allIn', 'included'));
  return work && needsProduct ? [priced, { ...whole, scope: 'supplyOnly' }] : [priced];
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
  const priced = parts.map((part) => withPrice(whole, part, piece, parts.length === 1));
  const [only, second] = priced;
  if (isSiteCost(piece.work)) {
    // Scaffolding that the client provides is no work.
    return only ? priced : phraseSays(piece.group.lead, 'clientSupplies') ? [] : [whole];
  }
  if (!only) return [whole, ...describeParts(piece, whole, setting)];
  // "3 hours at 42, and 20 for adhesive": where time is charged, a sum with no verb is for supplies.
  const isPurchase =
    job.rates.length > 0 && parts[0]?.share === null && firmActionsIn(piece.group.lead.mentions).length === 0;
  if (isPurchase && !second && !isQuantified(piece)) return [{ ...only, scope: 'supplyOnly' }];
  return second || only.scope === scope || scope !== 'supplyAndFit'
    ? priced
    : withOtherShare(only, whole, piece);
}

/** Turns pieces of work into tasks, with who supplies each and any price that was said. */
export function writeTasks(pieces: readonly Piece[], phrases: readonly Phrase[], setting: Setting): Task[] {
  const job = readJobTerms(phrases);
  const clientSuppliesAll = phrases.some(suppliesEverything);
  const tasks = pieces
    .flatMap((piece, index) =>
      tasksOf(piece, pieces.slice(index + 1, index + 4), setting, job).map((task) => ({ task, piece })),
    )
    .filter(({ task }) => !clientSuppliesAll || task.scope !== 'supplyOnly' || task.price);
  for (const { task } of tasks)
    if (clientSuppliesAll && task.scope === 'supplyAndFit') task.scope = 'fitOnly';
  return deductJobWideCosts(tasks, setting.locale);
}
