import { ideasIn } from '../network/clues';
import { likeliest } from '../network/network';
import type { Tagged } from '../network/tagWords';
import { MOST_WORKERS } from '../reading/multipliers';
import type { Scan } from '../reading/scan';
import { says, type Term } from '../reading/term';
import { shareTaxMark } from '../reading/unsaidPrices';
import { markValue } from './markValue';
import { withOutrightSigns } from './outright';
import { FIGURE_ROLES, isPrice, SCALES, WORD_ROLES, type Mark } from './piece';
import { corrects } from './restated';

const IMPERIAL = ['foot', 'inch', 'squareFoot'];
// The first of `SCALES`.
const METRIC_SCALES = 3;

/** Cuts the words that have a role into stretches, each of one role. */
function stretches(
  tagged: readonly Tagged[],
  roleOf: (one: Tagged) => string,
  opens: (one: Tagged) => boolean,
): Tagged[][] {
  const found: Tagged[][] = [];
  let previous = 'none';
  for (const one of tagged) {
    const role = roleOf(one);
    if (role !== 'none' && role === previous && !opens(one)) found.at(-1)?.push(one);
    else if (role !== 'none') found.push([one]);
    previous = role;
  }
  return found;
}

const meanOf = (lists: readonly number[][]) =>
  (lists[0] ?? []).map((_, at) => lists.reduce((sum, list) => sum + (list[at] ?? 0), 0) / lists.length);

function figureOf(stretch: readonly Tagged[], said: ReadonlySet<string>, before: Term | undefined): Mark {
  const words = stretch.map(({ word }) => word);
  const chances = meanOf(stretch.map(({ figureRoles }) => figureRoles));
  const role = likeliest(FIGURE_ROLES, [0, ...chances.slice(1)]);
  const scale = likeliest(
    SCALES,
    meanOf(stretch.map(({ scales }) => scales)).slice(
      0,
      IMPERIAL.some((unit) => said.has(unit)) ? undefined : METRIC_SCALES,
    ),
  );
  const includesVat =
    stretch.reduce((sum, one) => sum + one.includesVat, 0) > stretch.length / 2 &&
    (said.has('incVat') || (said.has('vat') && !said.has('exVat')));
  const value = markValue(words, role, scale);
  // « quatre jours à deux » is a crew.
  if (role === '€day' && value <= MOST_WORKERS) return { role: 'x', words, value, includesVat: false };
  return { role, words, value, includesVat, isBare: !says(before, 'at', 'times') };
}

/** The names, places, figures and so on that the network found. A figure can stand inside a name. */
export function marksIn(tagged: readonly Tagged[], { withFigures }: Scan): Mark[] {
  const roleOf = ({ roles, isHead }: Tagged) => (isHead > 0.5 ? 'name' : likeliest(WORD_ROLES, roles));
  const ofWords = stretches(tagged, roleOf, ({ opensMark }) => opensMark > 0.5).flatMap((stretch): Mark[] =>
    stretch[0]
      ? [{ role: roleOf(stretch[0]), words: stretch.map(({ word }) => word), value: 0, includesVat: false }]
      : [],
  );
  const figures = stretches(
    tagged,
    ({ figureRoles: [none = 1] }) => (none < 0.5 ? 'figure' : 'none'),
    // « une trentaine » is one figure.
    ({ opensFigure, word }) => opensFigure > 0.5 && !word.folded.endsWith('aine'),
  );
  const words = tagged.map(({ word }) => word);
  const said = ideasIn(words);
  const read = withOutrightSigns(
    figures.map((stretch) => figureOf(stretch, said, words[(stretch[0]?.word.index ?? 0) - 1]?.term)),
    shareTaxMark(withFigures),
  );
  const isTakenBack = (mark: Mark, next: Mark | undefined) =>
    isPrice(mark) && next && corrects(next, mark, words);
  return [
    ...ofWords,
    ...read.map((mark, at): Mark => (isTakenBack(mark, read[at + 1]) ? { ...mark, role: 'old' } : mark)),
  ];
}
