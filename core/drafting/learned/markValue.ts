import { METRES, SQUARE_METRES, type MeasureWord } from '../language/measureWords';
import type { FigureRole } from './piece';
import { NAMED_RATES } from '../reading/figures';
import { SUBDIVISIONS } from '../reading/scalars';
import { says, touches, type Term } from '../reading/term';
import { termsIn, type Word } from './words';

const FACTORS: Partial<Record<string, number>> = {
  ...METRES,
  ...SQUARE_METRES,
  inch: 0.0254,
  cubicYard: 0.764555,
  minute: 1 / 60,
  quarterHour: 0.25,
};

const unitIn = ({ senses }: Term) =>
  senses.find(({ kind }) => kind === 'unit')?.ideas[0] as MeasureWord | undefined;

/** What words with no number come to: « une », "both sides", « taux normal ». */
function unspoken(terms: readonly Term[], role: FigureRole): number {
  if (role !== 'vat') return role === 'x' || terms.some((term) => says(term, 'both')) ? 2 : 1;
  return terms.flatMap(({ ideas }) => ideas.map((idea) => NAMED_RATES[idea])).find(Boolean) ?? 0;
}

/**
 * The value of a figure's words, in metres, euros and so on. `scale` settles what they leave open: the unit of
 * « 60 sur 120 », or whether "twelve fifty" is 1250 or 12.50.
 */
export function markValue(words: readonly Word[], role: FigureRole, scale: number): number {
  const terms = termsIn(words);
  let value: number | undefined;
  let unit: MeasureWord | undefined;
  let isJoined = false;
  for (const [at, term] of terms.entries()) {
    const previous = terms[at - 1];
    // « des deux côtés » holds a number, and « pour cent » none.
    const number =
      words.find((word) => word.term === term && word.value !== null && !unitIn(term))?.value ?? undefined;
    if (says(term, 'andAHalf', 'andAQuarter')) value = (value ?? 1) + (says(term, 'andAHalf') ? 0.5 : 0.25);
    else if (says(term, 'half')) value = unit ? (value ?? 1) + 0.5 : (value ?? 1) / 2;
    else if (says(term, 'quarter')) value = 0.25;
    else if (number === undefined) {
      unit ??= unitIn(term);
      if (term.raw === 'grand') value = (value ?? 1) * 1000;
      if (/^une?$/i.test(term.raw)) value ??= 1;
    } else if (value === undefined) value = number;
    // « une quinzaine »
    else if (/aine$/i.test(term.raw)) value = number;
    else if (previous?.raw === '/') value /= number;
    else if (previous?.raw === ',') value = Number(`${value}.${term.raw}`) || value;
    else if (number >= 100) value = unit ? value + number / 1000 : value * 1000 + number;
    else if (unit) {
      const parts = SUBDIVISIONS[unit] ?? 100;
      const isTenths = parts === 100 && number < 10 && !/^[0z]/.test(term.raw);
      value += number / (isTenths && (unit !== 'euro' || touches(previous, term)) ? 10 : parts);
    } else [value, isJoined] = [value * 100 + (number < 10 ? number * 10 : number), true];
  }
  const isLength = /^-?([LWHm]|m2|floor)$/.test(role);
  const said = role.startsWith('€') ? (unit === 'cent' ? 0.01 : undefined) : FACTORS[unit ?? ''];
  const isOpen = isJoined ? (said ?? 1) === 1 && (isLength || scale === 0.01) : isLength && !said;
  return Number(((value ?? unspoken(terms, role)) * (isOpen ? scale : (said ?? 1))).toFixed(6));
}
