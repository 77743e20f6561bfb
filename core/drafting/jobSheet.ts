import type { VatRate } from '../money/amounts';
import type { Question, QuoteContent } from '../records/quote';
import type { Locale } from '../text/locale';
import type { Span } from './language/tokens';
import type { Phrase } from './reading/phrases';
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
export type Measure = (Amount | Dimensions) & {
  times: number;
  /** Whether the work goes round these dimensions, as walls do, or over them. Unsaid, the kind of work tells. */
  goesRound?: boolean;
};

export const SCOPES = ['supplyAndFit', 'fitOnly', 'supplyOnly'] as const;
export type Scope = (typeof SCOPES)[number];

export interface StatedPrice {
  euros: number;
  /** `lot` is a lump sum. */
  per: Unit;
  includesVat: boolean;
}

/** How a built-in reader came to a task. It serves judging and pricing, and is not stored. */
interface Trace {
  /** Where the text names it, and where it speaks of it. */
  namedAt: Span[];
  saidAt: Span[];
  /** Its words as the rules read them. With none, pricing reads its source words and details itself. */
  phrases: readonly Phrase[];
}

/** One piece of work. When supply and fitting each have a stated price, they are two tasks. */
export interface Task extends Trace {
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
  /** There are surely several, and their number was not said. */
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
  /** Words that may ask for work, and that made no task. */
  doubtfulWork: string[];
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

/** What one of the two built-in readers makes of a text. */
export interface Reading extends Pick<
  JobSheet,
  'tasks' | 'exclusions' | 'vatRate' | 'depositPercent' | 'discountPercent'
> {
  unusedFigures: { value: number; words: string }[];
  doubtfulWork?: string[];
}

/** What is kept of a sheet between one run and the next. */
export type StoredSheet = Omit<JobSheet, 'tasks' | 'doubtfulWork'> & { tasks: Omit<Task, keyof Trace>[] };

export const toStoredSheet = ({ tasks, doubtfulWork: _doubtfulWork, ...sheet }: JobSheet): StoredSheet => ({
  ...sheet,
  tasks: tasks.map(({ namedAt: _namedAt, saidAt: _saidAt, phrases: _phrases, ...task }) => task),
});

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
  namedAt: [],
  saidAt: [],
  phrases: [],
  assumption: '',
});

export const blankSheet = (): JobSheet => ({
  title: '',
  tasks: [],
  exclusions: [],
  unusedFigures: [],
  doubtfulWork: [],
  vatRate: null,
  client: null,
  siteAddress: '',
  depositPercent: null,
  discountPercent: null,
  questions: [],
  photoFindings: [],
});
