import * as z from 'zod';
import { idSchema, priceSchema, requiredText, vatRateSchema } from './fields';

/** In the order in which a quote groups its lines. */
export const LINE_TYPES = ['service', 'supply', 'labour'] as const;
export type LineType = (typeof LINE_TYPES)[number];

export const catalogItemSchema = z.object({
  id: idSchema,
  name: requiredText(200),
  type: z.enum(LINE_TYPES),
  unit: requiredText(20),
  unitPrice: priceSchema,
  vatRate: vatRateSchema,
  /** The price-book entry whose estimate this item replaces, if it was made from one. */
  priceBookKey: z.string().max(120).nullable(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;
