import { lazy } from '../lazy';
import { workOf, type Work } from '../priceBook/works';
import { UNITS, type Unit } from '../units';
import type { Word } from './words';

// The network's outputs are in the order of these lists. docs/corpus-labels.md says what each means.
export const WORD_ROLES = ['none', 'name', 'place', 'theirs', 'excluded'] as const;
export const FIGURE_ROLES = [
  'none',
  ...UNITS,
  ...UNITS.map((unit) => `€${unit}` as const),
  ...(['L', 'W', 'H', 'floor', 'x', '-m2', '-m', '-u', '-L', '-W', '-H', '-door', '-window'] as const),
  ...(['vat', 'deposit', 'discount', 'old'] as const),
] as const;
/** What a number said with no unit is in: metres, centimetres, millimetres, feet, inches or square feet. */
export const SCALES = [1, 0.01, 0.001, 0.3048, 0.0254, 0.092903] as const;
export const OPERATIONS = ['fit', 'replace', 'remove'] as const;
/** `extra` is a price for labour, with a product still to be estimated. */
export const SHARES = ['both', 'fit', 'supply', 'extra'] as const;

export type WordRole = (typeof WORD_ROLES)[number];
export type FigureRole = (typeof FIGURE_ROLES)[number];

/** Words that play one part in a description: a measure, a price, a place. */
export interface Mark {
  role: WordRole | FigureRole;
  words: Word[];
  /** A figure's, in metres, euros and so on. */
  value: number;
  includesVat: boolean;
  /** A price with neither « à » nor « le mètre »: only the network says what it is per. */
  isBare?: boolean;
}

/** The words about one piece of work. */
export interface Mention {
  head: Word;
  /** Those that name or describe it, its head among them. */
  name: Word[];
  marks: Mark[];
}

/** What a mention asks for. */
export interface Kind {
  work: Work | null;
  /** The price book's wording would misname it. */
  inOwnWords: boolean;
  /** « Pareil dans le bureau » */
  isRepeat: boolean;
  unit: Unit;
  operation: (typeof OPERATIONS)[number];
  share: (typeof SHARES)[number];
  /** Its size or number matters, and was not said. */
  isUnmeasured: boolean;
  /** It goes round what was measured, as a room's walls or a plot's fence do. */
  goesRound: boolean;
}

export type Piece = Mention & Kind;

/** The index of a mark's first word, and of the word after its last. */
export const startOf = ({ words }: Mark): number => words[0]?.index ?? 0;
export const endOf = ({ words }: Mark): number => (words.at(-1)?.index ?? 0) + 1;

export const isFigure = ({ role }: Mark): boolean => !WORD_ROLES.some((name) => name === role);

export const isPrice = ({ role }: Mark): boolean => role.startsWith('€');

export const isMeasure = (mark: Mark): boolean =>
  isFigure(mark) && !isPrice(mark) && !['vat', 'deposit', 'discount', 'old'].includes(mark.role);

const familyOfRole = lazy((role: string) =>
  role.startsWith('€') ? '€' : /^([LWm]|m2|m3|floor)$/.test(role) ? 'extent' : role,
);

/** Marks of one family are rivals: a task seldom has two prices, or both an area and a length. */
export const familyOf = ({ role }: Mark): string => familyOfRole(role);

export const workDone = ({ work, operation }: Piece): Work | null =>
  (operation === 'remove' && workOf(`${work?.key}.removal`)) || work;
