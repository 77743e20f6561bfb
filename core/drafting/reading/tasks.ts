import type { VatRate } from '../../money/amounts';
import type { Locale } from '../../text/locale';
import { blankTask, type Measure, type Scope, type Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import { shortName, uncapitalise } from '../priceBook/wording';
import { isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { groupSays, hasFigure, termsOf, workIn } from './group';
import { isAmount, readMeasures } from './measures';
import { actionsIn, articleIn, firmActionsIn, hasIdea, thingsIn } from './mentions';
import { detailsOf, placeOf, sourceOf, tidyWording } from './ownWords';
import { isIncluded, phraseSays, type Phrase } from './phrases';
import { isTimed, LABOUR, MATERIALS } from './sharedPrices';
import { isQuantified, type Piece } from './sharing';
import { pricedParts, SCOPE_OF_SHARE, settlePrice, type PricedPart } from './statedPrices';
import { between, figuresOf, isA, says } from './term';

/** What holds for the whole of one text. */
export interface Setting {
  text: string;
  language: Locale;
  locale: Locale;
  phrases: readonly Phrase[];
  vatRates: ReadonlyMap<Piece, VatRate>;
}

function scopeOf({ group }: Piece): Scope {
  if (groupSays(group, 'supplyOnly')) return 'supplyOnly';
  const { terms } = group.lead;
  const owned = terms.findIndex((term) => term === thingsIn(group.mentions)[0]?.term);
  // « poser ses tringles », "fit customer's tap": what is theirs needs no supplying.
  const isTheirs =
    hasIdea(group.mentions, 'fit', 'hang', 'assemble') &&
    !hasIdea(group.mentions, 'supply') &&
    terms
      .slice(Math.max(0, owned - 3), owned + 2)
      .some(
        (term) =>
          says(term, 'client') ||
          (says(term, 'old') && !hasIdea(group.mentions, 'replace')) ||
          (says(term, 'theirs') && term === articleIn(group.lead)),
      );
  const isSupplied = group.phrases.some(
    (phrase) =>
      phraseSays(phrase, 'fitOnly') ||
      (phraseSays(phrase, 'clientSupplies') && (!phraseSays(phrase, 'speaker') || phrase === group.lead)),
  );
  // « dépose et repose des radiateurs »
  const isPutBack =
    /^(repose|refit|rehang)/.test(terms[0]?.spelling ?? '') &&
    ['and', 'none'].includes(group.lead.link) &&
    !phraseSays(group.lead, 'new') &&
    (!phraseSays(group.lead, 'indefinite') || phraseSays(group.lead, 'of'));
  return isTheirs || isPutBack || isSupplied ? 'fitOnly' : 'supplyAndFit';
}

/** "Fit 12 sockets and 6 switches, customer supplying" is said of the whole list. */
function scopeInList(piece: Piece, following: readonly Piece[]): Scope {
  const isForList = following.some(({ group, work }) => {
    const remark = group.phrases.find(
      (phrase) => phraseSays(phrase, 'clientSupplies', 'fitOnly') && !phraseSays(phrase, 'speaker'),
    );
    const isGeneral =
      remark &&
      remark !== group.lead &&
      thingsIn(remark.mentions).length === 0 &&
      (remark.opening.some(({ raw }) => raw !== '(') || phraseSays(remark, 'fitOnly'));
    return (
      isGeneral &&
      work?.trade === piece.work?.trade &&
      group.lead.sentence === piece.group.lead.sentence &&
      firmActionsIn(group.lead.mentions).length === 0
    );
  });
  return isForList && !hasIdea(piece.group.mentions, 'supply') ? 'fitOnly' : scopeOf(piece);
}

/** Walls and skirtings of a room known only by its floor area are those of a square one. */
export function fromFloorArea(
  measures: readonly Measure[],
  locale: Locale,
): Pick<Task, 'measures' | 'assumption'> {
  const area = quantityOf(measures.filter(isAmount), 'm2');
  const squared = measures.map((measure): Measure => {
    if (!isAmount(measure) || measure.unit !== 'm2' || measure.times < 0) return measure;
    // A larger area is several rooms.
    const rooms = measure.value > 45 ? Math.round(measure.value / 16) : 1;
    const side = Number(Math.sqrt(measure.value / rooms).toFixed(1));
    return { length: side, width: side, height: null, times: measure.times * rooms };
  });
  return { measures: squared, assumption: area ? phrasing(locale).fromFloorArea(area.value) : '' };
}

function baseTask(piece: Piece, { text, language, locale, vatRates }: Setting): Task {
  const { group, work, measures } = piece;
  const subject = thingsIn(group.mentions)[0]?.term;
  const isAroundRoom = piece.isFloorArea && (work?.shape === 'walls' || work?.shape === 'perimeter');
  const sources = [
    ...new Set([...piece.measuredIn, ...group.includes.flatMap(({ phrases }) => phrases), ...group.phrases]),
  ];
  return {
    ...blankTask(),
    workKey: work?.key ?? null,
    wording: work && !group.inOwnWords ? '' : tidyWording(piece, text, language),
    details: work ? detailsOf(piece, language === locale) : '',
    includes: group.includes.flatMap((other) => {
      const included = workIn(other);
      return included ? uncapitalise(shortName(included, locale)) : [];
    }),
    place: work ? placeOf(piece.places, language, locale) : '',
    replaces:
      hasIdea(group.mentions, 'replace') ||
      group.phrases.some(({ mentions }) => hasIdea(actionsIn(mentions), 'replace', 'remove')),
    isSeveral: says(articleIn(group.lead), 'several') || subject?.plural === true,
    measures,
    vatRate: vatRates.get(piece) ?? null,
    sourceWords: sourceOf(
      piece.scene?.phrases === piece.measuredIn
        ? sources
        : sources
            .filter((phrase) => !piece.measuredIn.includes(phrase) || group.phrases.includes(phrase))
            .sort((a, b) => (a.terms[0]?.start ?? 0) - (b.terms[0]?.start ?? 0)),
      text,
    ),
    ...(isAroundRoom && fromFloorArea(measures, locale)),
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

function partsOf(piece: Piece, whole: Task, setting: Setting): Task[] {
  return piece.group.parts.map((group) => {
    const work = workIn(group);
    const part = baseTask(
      {
        ...piece,
        group,
        work,
        measuredIn: group.phrases,
        ...readMeasures(group.phrases, work, group.mentions),
      },
      setting,
    );
    return {
      ...part,
      isPart: true,
      measures: isQuantified({ measures: part.measures, work }) ? part.measures : whole.measures,
    };
  });
}

interface JobTerms {
  pricesAreGiven: boolean;
  allIncludeVat: boolean;
  /** Hourly and daily rates, which hold for every task that is timed. */
  rates: PricedPart[];
}

function tasksOf(piece: Piece, scope: Scope, setting: Setting, job: JobTerms): Task[] {
  const own = pricedParts(piece, job.pricesAreGiven);
  const rate = job.rates.find(
    ({ price }) => (price.per === 'h' || price.per === 'day') && quantityOf(piece.measures, price.per),
  );
  const parts = rate && !own.some(({ share }) => share !== 'supplies') ? [rate, ...own] : own;
  const base = inLeaves({ ...baseTask(piece, setting), scope }, piece, parts[0], setting.locale);
  const priced = parts.map((part): Task => {
    const apart =
      parts.length > 1 ? readMeasures([part.phrase], piece.work, piece.group.mentions).measures : [];
    const others = readMeasures(
      piece.group.phrases.filter((phrase) => phrase === piece.group.lead || !hasFigure([phrase], 'price')),
      piece.work,
      piece.group.mentions,
    ).measures;
    const measures =
      [apart, ...(parts.length > 1 && !isTimed(piece) ? [others] : [])].find((candidate) =>
        isQuantified({ measures: candidate, work: piece.work }),
      ) ?? base.measures;
    // « 25 sacs à 18,90 € »
    const packs = figuresOf(part.phrase.terms, 'rating').find(
      ({ unit }) => unit === 'bag' || unit === 'pack',
    );
    if (packs && (part.price.per ?? 'u') === 'u') {
      return {
        ...base,
        measures: [{ value: packs.value, unit: 'u', times: 1 }],
        scope: 'supplyOnly',
        price: settlePrice({ ...part, price: { ...part.price, per: 'u' } }, piece, job.allIncludeVat),
      };
    }
    const spatial =
      part.share === 'supplies' ? measures.filter((measure) => !isTimed({ measures: [measure] })) : measures;
    const price = settlePrice(part, { ...piece, measures: spatial }, job.allIncludeVat);
    const share = price.per === 'h' || price.per === 'day' ? 'labour' : part.share;
    return { ...base, measures: spatial, price, scope: share ? SCOPE_OF_SHARE[share] : base.scope };
  });
  const [only, second] = priced;
  // Scaffolding that the client provides is no work.
  if (!only)
    return isSiteCost(piece.work) && phraseSays(piece.group.lead, 'clientSupplies')
      ? []
      : [base, ...partsOf(piece, base, setting)];
  if (second || only.scope === base.scope || base.scope !== 'supplyAndFit' || isSiteCost(piece.work))
    return priced;

  // With a price for one share only, the other is estimated if it was asked for.
  const isFitted =
    !hasIdea(piece.group.lead.mentions, 'supply') ||
    termsOf(piece.group).some(({ ideas }) => ideas.includes('fit'));
  if (only.scope === 'supplyOnly') return isFitted ? [{ ...base, scope: 'fitOnly' }, only] : priced;
  const isSupplied =
    termsOf(piece.group).some(({ ideas }) => ideas.includes('supply')) ||
    (piece.work?.product &&
      (piece.work.unit === 'u' || isQuantified(piece)) &&
      !groupSays(piece.group, 'allIn', 'included'));
  return isSupplied && piece.work ? [only, { ...base, scope: 'supplyOnly' }] : priced;
}

/** Leaves to each task only what a job-wide price for labour or for materials doesn't pay for. */
function deductJobWideCosts(
  tasks: readonly Task[],
  pieces: ReadonlyMap<Task, Piece>,
  locale: Locale,
): Task[] {
  const [labour, materials] = [LABOUR, MATERIALS].map((key) => tasks.find(({ workKey }) => workKey === key));
  const verb = labour && pieces.get(labour)?.group.lead.terms.find(({ ideas }) => ideas.includes('fit'));
  if (verb) labour.includes.push(phrasing(locale).fitting);
  return tasks.flatMap((task): Task[] => {
    const piece = pieces.get(task);
    if (!piece || isSiteCost(piece.work) || !(labour ?? materials)) return [task];
    if (task.isPart) return [];
    const { work } = piece;
    if (!labour)
      return task.price ? [task] : task.scope === 'supplyOnly' ? [] : [{ ...task, scope: 'fitOnly' }];
    if (task.price)
      return [
        work?.product && !hasIdea(piece.group.mentions, 'fit') ? { ...task, scope: 'supplyOnly' } : task,
      ];
    labour.includes.push(uncapitalise(work ? shortName(work, locale) : task.wording));
    const needsProduct =
      !materials &&
      task.scope !== 'fitOnly' &&
      work &&
      (work.unit === 'u' ? work.product : (work.product ?? work.supplies) && isQuantified(piece));
    return needsProduct ? [{ ...task, scope: 'supplyOnly' }] : [];
  });
}

/** « Le client fournit tout », or "Labour only." as a sentence of its own. */
function suppliesEverything(phrase: Phrase): boolean {
  const at = phrase.terms.findIndex((term) => says(term, 'clientSupplies', 'fitOnly'));
  if (at < 0 || phraseSays(phrase, 'speaker')) return false;
  const namesNothing = !phrase.terms.some((term) => isA(term, 'thing', 'action'));
  const isAlone =
    phraseSays(phrase, 'materials') || (phrase.link === 'stop' && phraseSays(phrase, 'fitOnly'));
  return (
    between(phrase.terms, at - 1, at + 3).some((term) => says(term, 'everything', 'allIn')) ||
    (namesNothing && isAlone)
  );
}

export function writeTasks(pieces: readonly Piece[], setting: Setting): Task[] {
  const { phrases, locale } = setting;
  const job: JobTerms = {
    pricesAreGiven:
      hasFigure(phrases, 'price') ||
      phrases.some((phrase) => phraseSays(phrase, 'exVat', 'incVat', 'priced', 'allIn', 'lumpSum')),
    allIncludeVat: phrases.some(
      (phrase) => phraseSays(phrase, 'incVat') || (phraseSays(phrase, 'vat') && isIncluded(phrase)),
    ),
    rates: phrases
      .flatMap((phrase) =>
        figuresOf(phrase.terms, 'price')
          .filter(({ per }) => per === 'h' || per === 'day')
          .map((price) => ({ price, phrase, share: 'labour' as const })),
      )
      .slice(0, 4),
  };
  const clientSuppliesAll = phrases.some(suppliesEverything);
  const sources = new Map(
    pieces.flatMap((piece, index) =>
      tasksOf(piece, scopeInList(piece, pieces.slice(index + 1, index + 4)), setting, job).map(
        (task) => [task, piece] as const,
      ),
    ),
  );
  const tasks = [...sources.keys()].filter(
    (task) => !clientSuppliesAll || task.scope !== 'supplyOnly' || task.price,
  );
  for (const task of tasks) if (clientSuppliesAll && task.scope === 'supplyAndFit') task.scope = 'fitOnly';
  return deductJobWideCosts(tasks, sources, locale);
}
