import type { Locale } from '../../text/locale';
import { append } from '../lazy';
import { phrasing } from '../phrasing';
import { capitalise, jobName, uncapitalise } from '../priceBook/wording';
import { isSiteCost } from '../priceBook/works';
import { asNamed, withPlace } from './describe';
import type { DraftLine } from './line';
import { costOf, nameOfTask } from './questions';

// Shares of the total. A task or a trade this large names the quote by itself.
const DOMINANT_SHARE = 0.8;
const PLACE_SHARE = 0.5;
// So many tasks, of several trades and in one room, are its renovation.
const RENOVATION_TASKS = 3;
const LONGEST_PAIR = 60;

/** The names that lines go by, each with its share of the total, the largest first. */
function sharesBy(lines: readonly DraftLine[], nameOf: (line: DraftLine) => string) {
  const byName = new Map<string, DraftLine[]>();
  for (const line of lines) append(byName, nameOf(line), line);
  const total = costOf(lines);
  return [...byName]
    .map(([name, own]) => ({ name, share: total > 0 ? costOf(own) / total : 1 }))
    .filter(({ name }) => name)
    .sort((a, b) => b.share - a.share);
}

function nameOfJob({ costing }: DraftLine, isSaleOnly: boolean): string {
  const { task, work, locale } = costing;
  if (isSiteCost(work) && task.includes[0]) return capitalise(task.includes[0]);
  if (!work || task.wording) return nameOfTask({ ...task, workKey: null }, locale);
  const operation = isSaleOnly ? 'supply' : task.replaces ? 'replace' : 'fit';
  return jobName(asNamed(work, costing), operation, locale);
}

const tradeName = ({ costing: { work, locale } }: DraftLine) =>
  (work?.trade.title ?? work?.trade.name)?.[locale] ?? '';

/** "Plumbing and tiling", but "Plumbing, heating and cooling". */
function pair(first: string, second: string, locale: Locale): string {
  const { and } = phrasing(locale);
  return first + ((first + second).includes(and) ? ', ' : and) + uncapitalise(second);
}

/** Says once what both begin or end with: "Painting of walls and ceiling", « Ponçage et vitrification du parquet ». */
function pairOfTasks(first: string, second: string, locale: Locale): string {
  const split = (name: string) => /^(\S+ of|\S+(?= d(?:e |u |es |’))) (.+)/.exec(name)?.slice(1) ?? [];
  const [verb, object] = split(first);
  const [otherVerb, otherObject] = split(second);
  if (verb === otherVerb && otherObject) return pair(first, otherObject, locale);
  return pair(verb && object === otherObject ? verb.replace(/ of$/, '') : first, second, locale);
}

const isInRoom = ({ costing: { work, task } }: DraftLine) =>
  task.place !== '' && (work?.trade.surface ?? 'floor') === 'floor';

/** Names a quote after the room that is renovated, its main work or its trades. */
export function titleOf(all: readonly DraftLine[], locale: Locale): string {
  const work = all.filter(({ costing }) => !isSiteCost(costing.work));
  const lines = work.length > 0 ? work : all;
  const isSaleOnly = all.every(({ line }) => line.type === 'supply');
  const taskName = (line: DraftLine) => nameOfJob(line, isSaleOnly);
  const tasks = sharesBy(lines, taskName);
  const [main] = tasks;
  if (!main) return '';
  const [trade, otherTrade] = sharesBy(lines, tradeName);
  const [room, otherRoom] = sharesBy(lines, ({ costing }) => costing.task.place);
  const place = room && !otherRoom && room.share >= PLACE_SHARE ? room.name : '';

  if (place && otherTrade && tasks.length >= RENOVATION_TASKS && lines.every(isInRoom))
    return capitalise(phrasing(locale).renovation(place));
  const [first, second, third] = new Set(
    lines
      .filter(({ costing }) => !costing.work?.removes && costing.task.scope !== 'supplyOnly')
      .map(taskName),
  );
  const both = first && second && !third ? pairOfTasks(first, second, locale) : '';
  if (both && both.length <= LONGEST_PAIR) return withPlace(both, place);
  if (!trade || main.share >= DOMINANT_SHARE) return withPlace(main.name, place);
  return withPlace(
    otherTrade && trade.share < DOMINANT_SHARE ? pair(trade.name, otherTrade.name, locale) : trade.name,
    place,
  );
}
