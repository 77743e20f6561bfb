import { hasWords } from '../language/figureWords';
import { loneSide, sizeOf } from './sizes';
import { gap, isA, says, type Figure, type Term } from './term';

interface Place {
  figure: Figure;
  index: number;
  terms: readonly Term[];
}

// A hedge keeps at least a third of its height, so in « haie de 40 m à 2 m » the first is its length.
const DEEPEST_CUT = 1.1;

const means = (term: Term | undefined, idea: string) => term?.ideas.includes(idea) === true;
const leadsChange = (term: Term | undefined) => /^(de?|by|from)$/i.test(term?.raw ?? '');
const leadsResult = (term: Term | undefined) => hasWords([term], 'joinsRange');

function unitOfExtent(figure: Figure | null | undefined): string | null {
  if (figure?.type === 'amount') return figure.unit === 'm2' ? figure.unit : null;
  const side = loneSide(figure);
  return side && !side.axis ? side.unit : null;
}

/** « rabattre de 3 m à 2 m », "cut back by 3 m": a height, which is no part of the length. */
export function asCutHeight({ figure, index, terms }: Place): Figure | undefined {
  const side = loneSide(figure);
  if (!side || side.axis || !leadsChange(terms[index - 1])) return undefined;
  if (!terms.some((term) => means(term, 'prune'))) return undefined;
  const result = leadsResult(terms[index + 1]) ? terms[index + 2]?.figure : null;
  const isLowered =
    result &&
    result.type !== 'price' &&
    result.value < side.value &&
    gap(side.value, result.value) <= DEEPEST_CUT;
  const isTakenOff =
    terms[index - 1]?.raw === 'by' ||
    (means(terms[index - 2], 'prune') && /(er|re)$/.test(terms[index - 2]?.raw ?? ''));
  return isLowered || isTakenOff ? sizeOf({ ...side, axis: 'height' }) : undefined;
}

/** « agrandir la terrasse de 20 m² de 8 m² », "…from 20 m² to 28 m²": only what is added is work. */
export function asExtension({ figure, index, terms }: Place): Figure | null | undefined {
  const unit = unitOfExtent(figure);
  if (!unit || !terms.some((term) => means(term, 'widen'))) return undefined;
  const [from, to, third] = terms.flatMap((term, at) => (unitOfExtent(term.figure) === unit ? at : []));
  if (from === undefined || to === undefined || third !== undefined) return undefined;
  const lead = terms[to - 1];
  const isOfOtherThing =
    says(lead, 'of') && isA(terms[to - 2], 'thing', 'place', 'unknown', 'figure') && to - 2 !== from;
  const added = (terms[to]?.figure?.value ?? 0) - (leadsResult(lead) ? (terms[from]?.figure?.value ?? 0) : 0);
  if (isOfOtherThing || added <= 0 || !(leadsChange(lead) || leadsResult(lead))) return undefined;
  if (index === from) return null;
  const side = loneSide(figure);
  return side ? sizeOf({ ...side, value: added }) : { ...figure, value: added };
}
