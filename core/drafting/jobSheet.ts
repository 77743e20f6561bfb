import type { VatRate } from '../money/amounts';
import type { Question, QuoteContent } from '../records/quote';
import type { Locale } from '../text/locale';
import type { Unit } from './units';

export interface Answer {
  questionId: string;
  question: string;
  answer: string;
}

/** What a reader is given. */
export interface JobDescription {
  text: string;
  /** Further work, dictated after the first draft. */
  additions: readonly string[];
  answers: readonly Answer[];
  /** `text` is what OCR found, one printed line per line. It may be empty. */
  photos: readonly { key: string; text: string }[];
  locale: Locale;
  clients: readonly { id: string; name: string; company: string }[];
}

/** A quantity as it was said: « 20 m² », « 3 portes », « 2 jours ». */
export interface Amount {
  value: number;
  unit: Unit;
}

/** A room or a surface, in metres. A wall has a length and a height; a slab's height is its thickness. */
export interface Dimensions {
  length: number;
  width: number | null;
  height: number | null;
}

/** One term of a task's quantity. `times` is 2 for « deux pans de… », and -1 for an opening to take off. */
export type Measure = (Amount | Dimensions) & { times: number };

export const SCOPES = ['supplyAndFit', 'fitOnly', 'supplyOnly'] as const;
export type Scope = (typeof SCOPES)[number];

export interface StatedPrice {
  euros: number;
  /** `lot` is a lump sum. */
  per: Unit;
  includesVat: boolean;
}

/** One piece of work. When supply and fitting each have a stated price, they are two tasks. */
export interface Task {
  /** The kind of work in the price book. */
  workKey: string | null;
  /** The catalogue item that a reader chose. With none, pricing looks for one itself. */
  catalogItemId: string | null;
  /** The line's description. Empty takes the price book's wording. */
  wording: string;
  /** Product sizes and finishes to print after the price book's wording: « 200 L », « 60x60 ». */
  details: string;
  /** Other work that the stated price pays for, named on the same line. */
  includes: string[];
  place: string;
  scope: Scope;
  /** An old one is taken out first. */
  replaces: boolean;
  /** A step that the price book counts in the task before it. It is a line only if the catalogue prices both. */
  isPart: boolean;
  /** Said in the plural, so that with no number the count is worth asking. */
  isSeveral: boolean;
  /** There is one of it for each of something, or the user said that they don't know how many. */
  isUncounted: boolean;
  /** Added together. With none, pricing assumes a usual size and may ask. */
  measures: Measure[];
  price: StatedPrice | null;
  /** A model's own price per unit, in euros before tax: the last resort before "price needed". */
  estimate: number | null;
  vatRate: VatRate | null;
  sourceWords: string;
  /** What the reader assumed. */
  assumption: string;
}

/** What was asked for, before any price is worked out. A text that is no job has no tasks. */
export interface JobSheet {
  /** Empty lets pricing name the quote after its main work. */
  title: string;
  tasks: Task[];
  /** The words by which work was ruled out. */
  exclusions: string[];
  /** The words around each measure or price that was said and reached no task. */
  unusedFigures: string[];
  /** Said for the whole job. A task's own rate comes first. */
  vatRate: VatRate | null;
  /** `id` is set when the name is in the directory. */
  client: { id: string | null; name: string } | null;
  siteAddress: string;
  depositPercent: number | null;
  discountPercent: number | null;
  /** The reader's own questions. Pricing adds those about missing measures. */
  questions: Question[];
  photoFindings: QuoteContent['photoFindings'];
}

export const blankTask = (): Task => ({
  workKey: null,
  catalogItemId: null,
  wording: '',
  details: '',
  includes: [],
  place: '',
  scope: 'supplyAndFit',
  replaces: false,
  isPart: false,
  isSeveral: false,
  isUncounted: false,
  measures: [],
  price: null,
  estimate: null,
  vatRate: null,
  sourceWords: '',
  assumption: '',
});

export const blankSheet = (): JobSheet => ({
  title: '',
  tasks: [],
  exclusions: [],
  unusedFigures: [],
  vatRate: null,
  client: null,
  siteAddress: '',
  depositPercent: null,
  discountPercent: null,
  questions: [],
  photoFindings: [],
});
