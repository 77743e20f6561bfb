import type { Locale } from '../../text/locale';
import type { Task } from '../jobSheet';
import { METRES } from '../language/measureWords';
import type { Work } from '../priceBook/works';
import { phrasesOf } from '../reading/readByRules';
import { figuresOf, type Scalar } from '../reading/term';
import { quantityOf } from './quantity';

interface Sized {
  task: Task;
  work: Work | null;
  locale: Locale;
}

// Twice the litres, the kilowatts or the square metres cost about half as much again.
const SIZE_EXPONENT = 0.6;
// What heating an ordinary house takes.
const KW_PER_M2 = 0.08;
// In euros: above this, a product's rating is worth a question.
const DEAR_PRODUCT = 5000;

const inMetres = ({ value, unit }: Scalar) =>
  value * (METRES[unit ?? ''] ?? (value > 900 ? 0.001 : value > 30 ? 0.01 : 1));

/** The size that was said, in the unit that the work's price depends on. */
export function statedSize({ task, work, locale }: Sized): number | undefined {
  if (!work?.size) return undefined;
  const [usual, unit] = work.size;
  const terms = task.details ? phrasesOf(task.details, locale).flatMap((phrase) => phrase.terms) : [];
  const area =
    quantityOf(task.measures, 'm2')?.value ??
    figuresOf(terms, 'amount').find((amount) => amount.unit === 'm2')?.value;
  if (unit !== 'm' && unit !== 'm2') {
    const rating = figuresOf(terms, 'rating').find((figure) => figure.unit === unit)?.value;
    return rating ?? (unit === 'kw' && area ? Math.ceil(area * KW_PER_M2) : undefined);
  }
  const sizes = figuresOf(terms, 'size')
    .map(({ sides }) => sides.map(inMetres))
    .map(([length = 0, width = 0]) => (unit === 'm' ? length : length * width));
  // A pergola's « 14 × 14 » is the section of its posts.
  return [...sizes, ...(unit === 'm2' && area ? [area] : [])].find(
    (size) => size > usual / 4 && size < usual * 5,
  );
}

/** Whether the price hangs on a size that was not said: a pergola's area, a heat pump's output. */
export function lacksSize(sized: Sized): boolean {
  const { size, product = 0 } = sized.work ?? {};
  const matters = size !== undefined && (size[1] === 'm' || size[1] === 'm2' || product > DEAR_PRODUCT);
  return matters && statedSize(sized) === undefined;
}

/** The size that was said over the one that the price book prices, within reason. */
export function sizeRatio(sized: Sized): number {
  const stated = statedSize(sized);
  const usual = sized.work?.size?.[0];
  return stated && usual ? Math.min(Math.max(stated / usual, 0.1), 5) : 1;
}

export const scaled = (euros: number, ratio: number): number =>
  ratio === 1 ? euros : Math.round(euros * ratio ** SIZE_EXPONENT);

/** A correction saved for a 300 L tank must not price a 100 L one. */
export const sizedKey = (key: string, sized: Sized): string =>
  sizeRatio(sized) === 1 ? key : `${key}:${statedSize(sized)}`;
