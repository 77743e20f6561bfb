import { isSiteCost, workOf } from '../priceBook/works';
import { givesTime, groupSays, hasFigure, termsOf, type Group } from './group';
import { isAmount, readMeasures } from './measures';
import { hasIdea, thingsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isQuantified, type Piece } from './sharing';
import { isIncluded, shareOf } from './statedPrices';
import { figuresOf } from './term';

export const LABOUR = 'site.labour';
export const MATERIALS = 'site.materials';

const isPriced = ({ group }: Piece) => hasFigure(group.phrases, 'price');
export const isTimed = ({ measures }: Pick<Piece, 'measures'>): boolean =>
  measures.some((measure) => isAmount(measure) && (measure.unit === 'h' || measure.unit === 'day'));

function pieceFor(workKey: string, phrases: Phrase[], from: Group): Piece {
  const work = workOf(workKey);
  const lead = phrases[0] ?? from.lead;
  const group: Group = {
    ...from,
    lead,
    phrases,
    mentions: [],
    includes: [],
    isWork: true,
    match: work && { work, used: [] },
  };
  return { group, work, scene: null, places: [], measuredIn: phrases, ...readMeasures(phrases, work, []) };
}

/** The phrases of a group, from the first that `opens` up to the price that goes with it. */
function runFrom({ phrases, lead, isWork }: Group, opens: (phrase: Phrase) => boolean): Phrase[] {
  const start = phrases.findIndex((phrase) => (phrase !== lead || !isWork) && opens(phrase));
  if (start < 0) return [];
  const run = phrases.slice(start, start + 3);
  const end = run.findIndex(
    (phrase, index) => hasFigure([phrase], 'price') && (index === 0 || shareOf(phrase, false) !== 'supplies'),
  );
  const timed = run.slice(end + 1).findIndex(givesTime);
  return run.slice(0, end + 1 + (shareOf(run[0] ?? lead, false) === 'supplies' ? 0 : timed + 1));
}

/** Time or a price for labour or materials that is given once, after several tasks, is for them all. */
export function splitJobWideCosts(pieces: readonly Piece[], scenes: readonly Group[]): Piece[] {
  const tasks = pieces.filter(({ work }) => !isSiteCost(work));
  const costs = [
    {
      key: LABOUR,
      opens: (phrase: Phrase) =>
        (phraseSays(phrase, 'labour') && shareOf(phrase, false) === 'labour') || givesTime(phrase),
    },
    {
      key: MATERIALS,
      opens: (phrase: Phrase) =>
        shareOf(phrase, false) === 'supplies' &&
        thingsIn(phrase.mentions).length === 0 &&
        !figuresOf(phrase.terms, 'price').some(({ per }) => per && per !== 'lot') &&
        !/machine|appareil|unit/.test(phrase.terms.map(({ raw }) => raw).join()),
    },
  ].flatMap(({ key, opens }) => {
    const holders = [
      ...pieces
        .filter(({ work }) => !['day', 'h', 'week'].includes(work?.unit ?? ''))
        .map(({ group }) => group),
      ...scenes,
    ]
      .map((group) => ({ group, run: runFrom(group, opens) }))
      .filter(({ run }) => run.length > 0);
    const [holder] = holders;
    if (!holder || holders.length > 1) return [];
    const { group, run } = holder;
    const position = tasks.findIndex((task) => task.group === group);
    const isItsOwn =
      position >= 0 &&
      (position === 0 ||
        position < tasks.length - 1 ||
        (key === LABOUR && tasks.slice(0, position).some(isTimed)));
    if (
      isItsOwn ||
      (pieces.length === 0 && !hasFigure(run, 'price') && !run.some((phrase) => phraseSays(phrase, 'labour')))
    )
      return [];
    group.phrases = group.phrases.filter((phrase) => !run.includes(phrase));
    const owner = pieces.find((piece) => piece.group === group);
    if (owner && key === LABOUR)
      owner.measures = owner.measures.filter((measure) => !isTimed({ measures: [measure] }));
    return [pieceFor(key, run, group)];
  });
  return [...pieces, ...costs];
}

/** Whether the price said for `host` also pays for `piece`, which has none. */
function isPaidWith(piece: Piece, host: Piece, isOnlyPrice: boolean): boolean {
  if (
    piece.group.phrases
      .slice(0, 2)
      .some((phrase) => isIncluded(phrase) && (phrase === piece.group.lead || phrase.link === 'and'))
  )
    return true;
  if (isSiteCost(host.work)) return false;
  const [price] = figuresOf(termsOf(host.group), 'price');
  const isBefore = (piece.group.lead.terms[0]?.start ?? 0) < (host.group.lead.terms[0]?.start ?? 0);
  const isLump = !price?.per || price.per === 'lot';
  if (isOnlyPrice && isBefore && isLump && groupSays(host.group, 'allIn') && (price?.value ?? 0) > 150)
    return true;
  // « ponçage + vitrification 40 m² à 36 € »: steps named in one breath, with one measure.
  const isOneBreath = piece.group.lead.sentence === host.group.lead.sentence && isBefore;
  const hasOneMeasure =
    piece.measuredIn === host.measuredIn ||
    (!isQuantified(piece) &&
      !isQuantified(host) &&
      piece.work?.unit === host.work?.unit &&
      piece.work?.trade === host.work?.trade);
  return (
    isOneBreath &&
    hasOneMeasure &&
    !isTimed(piece) &&
    !(hasIdea(piece.group.mentions, 'remove') && thingsIn(piece.group.lead.mentions).length > 0)
  );
}

/** Puts the work that a stated price includes on that price's line. */
export function foldIntoPrices(pieces: readonly Piece[]): Piece[] {
  const priced = pieces.filter(isPriced);
  const folded = new Set<Piece>();
  for (let index = pieces.length - 1; index >= 0; index--) {
    const [piece, next] = [pieces[index], pieces[index + 1]];
    if (!piece || isPriced(piece)) continue;
    const before = pieces.slice(Math.max(0, index - 4), index).findLast(isPriced);
    const after = priced.length === 1 ? priced[0] : pieces.slice(index + 1, index + 4).find(isPriced);
    // In « dépose et liteaux inclus » the last word is for both.
    const isListedAsIncluded =
      next &&
      folded.has(next) &&
      next.group.lead.link === 'and' &&
      before?.group.includes.includes(next.group);
    const host = isListedAsIncluded
      ? before
      : [before, after].find((candidate) => candidate && isPaidWith(piece, candidate, priced.length === 1));
    if (!host) continue;
    host.group.includes.unshift(piece.group);
    folded.add(piece);
  }
  return pieces.filter((piece) => !folded.has(piece));
}
