import * as z from 'zod';
import { LINE_TYPES } from './catalogItem';
import { idSchema, priceSchema, quantitySchema, text, vatRateSchema } from './fields';

/** What the client sees of a line. */
export const printedLineSchema = z.object({
  type: z.enum(LINE_TYPES),
  description: text(500),
  qty: quantitySchema,
  unit: text(20),
  unitPrice: priceSchema,
  vatRate: vatRateSchema,
});
export type PrintedLine = z.infer<typeof printedLineSchema>;

/** `needed`: nothing could price the line, and the quote cannot be issued until the user does. */
export const PRICE_ORIGINS = ['stated', 'catalogue', 'priceBook', 'model', 'manual', 'needed'] as const;
export type PriceOrigin = (typeof PRICE_ORIGINS)[number];

/** A line's position is its place in the quote's `lines`. */
export const quoteLineSchema = printedLineSchema.extend({
  id: idSchema,
  /** Kept when a stated price displaced the item's, so that the user can switch back. */
  catalogItemId: idSchema.nullable(),
  aiGenerated: z.boolean(),
  priceOrigin: z.enum(PRICE_ORIGINS),
  priceBookKey: text(120).nullable(),
  /** The words of the description that the line came from. */
  sourceWords: text(300),
  /** How the quantity was reached: « 2 × (4 + 3) × 2,5 m = 35 m² ». */
  workings: text(300),
  /** What was assumed for want of an answer. */
  assumption: text(300),
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;
