import type { Cue } from '../language/grammar';
import type { Senses, WordKind } from '../language/lexicon';
import type { FRACTIONS, MeasureWord } from '../language/measureWords';
import type { Span } from '../language/tokens';
import type { Unit } from '../units';

export const AXES = ['length', 'width', 'height', 'depth', 'thickness', 'apex'] as const;
export type Axis = (typeof AXES)[number];

/** A number with the unit and direction said next to it. */
export interface Scalar {
  value: number;
  unit: MeasureWord | null;
  axis: Axis | null;
}

export interface Price {
  type: 'price';
  value: number;
  per: Unit | 'pair' | 'leaf' | null;
  includesVat: boolean | null;
  /** The thing named in "85 a door". */
  item: string | null;
  /** Said as "twelve fifty", which is 1250 or 12.50. */
  mayBeCents: boolean;
}

export type Figure =
  | Price
  /** `bare` is a number whose meaning only its task can tell. */
  | { type: 'bare' | 'vat' | 'deposit' | 'discount'; value: number }
  /** A deposit or a discount said in euros: a quote holds both as percentages. */
  | { type: 'otherSum'; value: number }
  | { type: 'count'; value: number; noun: Term | null; inPairs: boolean }
  | { type: 'amount'; value: number; unit: Unit }
  /** One length or several multiplied: a room's size or a tile's. */
  | { type: 'size'; value: number; sides: Scalar[] }
  /** A product's rating, which is no quantity: « 200 L ». */
  | { type: 'rating'; value: number; unit: MeasureWord | null };

/** A word, an expression or a figure, with what it means. */
export interface Term extends Span {
  kind: WordKind | 'number' | 'figure' | 'unknown';
  ideas: readonly string[];
  /** All that it could mean. */
  senses: Senses;
  /** Found through a typo or by its sound. */
  isGuessed: boolean;
  raw: string;
  /** The form to print. */
  spelling: string;
  plural: boolean;
  participle: boolean;
  value: number;
  figure: Figure | null;
}

/**
 * A copy with some fields changed. Each spread would give its copies a shape of their own, and every read of a term
 * would then be slow.
 */
export const altered = (term: Term, change: Partial<Term>): Term => ({
  kind: change.kind ?? term.kind,
  ideas: change.ideas ?? term.ideas,
  senses: change.senses ?? term.senses,
  isGuessed: change.isGuessed ?? term.isGuessed,
  raw: change.raw ?? term.raw,
  spelling: change.spelling ?? term.spelling,
  start: change.start ?? term.start,
  end: change.end ?? term.end,
  plural: change.plural ?? term.plural,
  participle: change.participle ?? term.participle,
  value: change.value ?? term.value,
  figure: change.figure === undefined ? term.figure : change.figure,
});

export function says(term: Term | undefined, ...cues: (Cue | keyof typeof FRACTIONS)[]): boolean {
  // The most called function of the engine: plain loops spare it a closure and an iterator.
  if (!term) return false;
  const { ideas } = term;
  for (let at = 0; at < ideas.length; at++)
    for (let other = 0; other < cues.length; other++) if (ideas[at] === cues[other]) return true;
  return false;
}

export const isA = (term: Term | undefined, ...kinds: Term['kind'][]): boolean =>
  term !== undefined && kinds.includes(term.kind);

export const isFigure = (term: Term | undefined, ...types: Figure['type'][]): boolean =>
  !!term?.figure && types.includes(term.figure.type);

export const isArticle = (term: Term | undefined): boolean => says(term, 'definite', 'indefinite');

/** « est », and the « fait » of « la pièce fait 12 m² ». */
export const isVerbToBe = (term: Term | undefined): boolean =>
  says(term, 'is') || /^f(ait|ont)$/.test(term?.raw ?? '');

export const isBreak = (term: Term | undefined): boolean =>
  term === undefined || says(term, 'stop', 'plus', 'next', 'and', 'comma', 'colon');

export const touches = (left: Span | undefined, right: Span | undefined): boolean =>
  left !== undefined && left.end === right?.start;

/** How far apart two figures are, in proportion: 0.7 when one is twice the other. */
export const gap = (a: number, b: number): number => Math.abs(Math.log((a || 0.1) / (b || 0.1)));

/** The terms from `from` up to `to`, where `from` may fall before the start. */
export const between = (terms: readonly Term[], from: number, to: number): Term[] =>
  terms.slice(Math.max(0, from), Math.max(0, to));

export const figuresOf = <Type extends Figure['type']>(terms: readonly Term[], type: Type) =>
  terms.filter(({ figure }) => figure?.type === type).map(({ figure }) => figure as Figure & { type: Type });
