import type { Locale } from '../../text/locale';
import { append } from '../lazy';
import { phrasing } from '../phrasing';
import { capitalise, uncapitalise } from '../priceBook/wording';
import { isSiteCost } from '../priceBook/works';
import { withPlace } from './describe';
import type { DraftLine } from './line';
import { costOf, nameOfTask } from './questions';

// A task that makes this share of the total names the quote by itself.
const DOMINANT_SHARE = 0.6;

function costliestFirst(lines: readonly DraftLine[], nameOf: (line: DraftLine) => string) {
  const byName = new Map<string, DraftLine[]>();
  for (const line of lines) append(byName, nameOf(line), line);
  return [...byName]
    .map(([name, own]) => ({ name, cost: costOf(own) }))
    .filter(({ name }) => name)
    .sort((a, b) => b.cost - a.cost);
}

/** Names a quote after its main work or its trades, and its place if it has just one. */
export function titleOf(all: readonly DraftLine[], locale: Locale): string {
  const work = all.filter(({ costing }) => !isSiteCost(costing.work));
  const lines = work.length > 0 ? work : all;
  const [main] = costliestFirst(
    lines,
    ({ costing }) =>
      (isSiteCost(costing.work) && capitalise(costing.task.includes[0] ?? '')) ||
      nameOfTask(costing.task, locale),
  );
  const [first, second] = costliestFirst(lines, ({ costing }) => costing.work?.trade.name[locale] ?? '');
  const [place, otherPlace] = costliestFirst(lines, ({ costing }) => costing.task.place);
  if (!main) return '';
  const trades =
    first && second ? first.name + phrasing(locale).and + uncapitalise(second.name) : first?.name;
  const name = main.cost >= DOMINANT_SHARE * costOf(lines) ? main.name : (trades ?? main.name);
  return withPlace(name, otherPlace ? '' : (place?.name ?? ''));
}
