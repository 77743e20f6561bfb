import * as z from 'zod';
import { idSchema } from './fields';

/** Quotes, invoices and credit notes. */
export const SERIES = ['Q', 'F', 'A'] as const;
export type Series = (typeof SERIES)[number];

export const counterSchema = z.object({
  id: idSchema,
  next: z.int().positive(),
  /** Once a document has taken a number, the starting number can no longer be chosen. */
  started: z.boolean(),
});
export type Counter = z.infer<typeof counterSchema>;

export const counterId = (series: Series, year: number): string => `${series}-${year}`;

/** "F-2027-0043". */
export const documentNumber = (series: Series, year: number, sequence: number): string =>
  `${counterId(series, year)}-${String(sequence).padStart(4, '0')}`;
