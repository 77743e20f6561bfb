// What the words beside a figure say outright is not left to the network: « HT », « pièce », « de haut », « acompte ».
import { sharedScale } from '../reading/lengths';
import type { Price, Scalar, Term } from '../reading/term';
import { FIGURE_ROLES, isPrice, type Mark } from './piece';

const withRole = (mark: Mark, wanted: string): Mark => ({
  ...mark,
  role: FIGURE_ROLES.find((role) => role === wanted) ?? mark.role,
});

function asPrice(mark: Mark, { per, includesVat }: Price): Mark {
  // On site « du mètre » is often a square metre.
  const unit = per === 'pair' || per === 'leaf' ? 'u' : per === 'm' && mark.role === '€m2' ? 'm2' : per;
  return {
    ...withRole(mark, `€${unit}`),
    includesVat: includesVat ?? mark.includesVat,
    isBare: mark.isBare && !per,
  };
}

/** The sides of « 8 sur 5 » are one length and one width or height, and are added or taken off together. */
function asSides(marks: readonly Mark[], sides: readonly Scalar[], isSaidAgain: boolean): readonly Mark[] {
  if (
    marks.length !== sides.length ||
    !marks.every(({ role }) => /^(-?[LWH]|old)$/.test(role) || (role === 'x' && marks[1]?.role === 'W'))
  )
    return marks;
  if (marks.some(({ role }) => role === 'old'))
    return isSaidAgain ? marks.map((mark) => withRole(mark, 'old')) : marks;
  const sign = marks.some(({ role }) => role.startsWith('-')) ? '-' : '';
  const isUpright = (at: number) =>
    at === 2 ||
    sides[at]?.axis === 'height' ||
    sides[at]?.axis === 'thickness' ||
    (marks.length === 2 && at === 1 && sides[0]?.axis !== 'height' && marks[at]?.role.endsWith('H'));
  const flat = marks.filter((_, at) => !isUpright(at));
  return marks.map((mark, at) => {
    const side = sides[at];
    const scale = sharedScale(sides, at);
    const value =
      side && (!side.unit || side.unit === 'foot') && scale
        ? Number((side.value * scale).toFixed(6))
        : mark.value;
    if (marks.length === 1) return { ...mark, value };
    return withRole({ ...mark, value }, sign + (['L', 'W'][flat.indexOf(mark)] ?? 'H'));
  });
}

/** The « un » of « un arrosage » is no area, and no price. */
const holdsFigure = (mark: Mark) =>
  mark.words.some(({ value }) => value !== null) ||
  (/^m[23]?$/.test(mark.role) ? mark.words.length > 1 : !isPrice(mark));

const sidesOf = (term: Term | undefined) => (term?.figure?.type === 'size' ? term.figure.sides : []);

/** The "twenty" of "a metre twenty" is not twenty metres. */
function asWholeLength(mark: Mark, term: Term): Mark {
  const [side] = sidesOf(term);
  const isCutShort = side?.unit === 'm' && (mark.words[0]?.start ?? 0) > term.start;
  return isCutShort && /^-?[LWHm]$/.test(mark.role) && mark.words.length === 1
    ? { ...mark, value: side.value }
    : mark;
}

export function withOutrightSigns(marks: readonly Mark[], terms: readonly Term[]): Mark[] {
  const figures = terms.filter(({ figure }) => figure);
  const queue = [...marks];
  const takeWhile = (holds: (start: number) => boolean) => {
    const end = queue.findIndex(({ words }) => !holds(words.at(-1)?.start ?? 0));
    return queue.splice(0, end < 0 ? Infinity : end);
  };
  const checked = figures.flatMap((term, at) => {
    const before = takeWhile((start) => start < term.start);
    const own = takeWhile((start) => start < term.end);
    const { figure } = term;
    if (sidesOf(term).length > 1 || sidesOf(term)[0]?.unit === 'foot')
      return [...before, ...asSides(own, sidesOf(term), sidesOf(figures[at + 1]).length > 1)];
    if (figure?.type === 'price')
      return [
        ...before,
        ...own.map((mark) =>
          isPrice(mark) || (figure.per && mark.role === 'vat') ? asPrice(mark, figure) : mark,
        ),
      ];
    const isOtherSum = figure?.type === 'otherSum' || (figure?.type === 'rating' && figure.unit === 'other');
    const kept = own.filter((mark) => !isOtherSum || !isPrice(mark));
    return [...before, ...kept.map((mark) => (own.length === 1 ? asWholeLength(mark, term) : mark))];
  });
  return [...checked, ...queue].filter(holdsFigure);
}
