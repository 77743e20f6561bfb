import * as z from 'zod';
import { LIMITS } from '../limits';
import { cents, thousandths, VAT_RATES } from '../money/amounts';
import { VAT_MODES } from '../money/totals';
import { LOCALES } from '../text/locale';

// A schema's messages are keys, which forms translate.

/** Safe as a Firestore document id and as part of a media key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,79}$/);
export const text = (longest: number) => z.string().max(longest, 'tooLong');
export const requiredText = (longest: number) => z.string().trim().min(1, 'required').max(longest, 'tooLong');

export const emailSchema = requiredText(254).regex(z.regexes.email, 'invalidEmail');
export const optionalEmailSchema = text(254)
  .trim()
  .refine((email) => email === '' || z.regexes.email.test(email), 'invalidEmail');

export const instantSchema = z.int().nonnegative();
export const daySchema = z.iso.date('invalidDate');
export const localeSchema = z.enum(LOCALES);

const amount = z.int().max(LIMITS.amountCents, 'tooLarge');
export const priceSchema = amount.min(0, 'negative').transform(cents);
export const signedAmountSchema = amount.min(-LIMITS.amountCents, 'tooLarge').transform(cents);
export const quantitySchema = z
  .int()
  .positive('notPositive')
  .max(LIMITS.quantityThousandths, 'tooLarge')
  .transform(thousandths);
export const percentSchema = z.number().min(0, 'negative').max(100, 'tooLarge');
export const vatRateSchema = z.literal(VAT_RATES);
export const vatModeSchema = z.enum(VAT_MODES);

export const totalsSchema = z.object({
  discount: signedAmountSchema,
  ht: signedAmountSchema,
  vat: signedAmountSchema,
  ttc: signedAmountSchema,
  rates: z.array(z.object({ rate: z.number(), base: signedAmountSchema, vat: signedAmountSchema })).max(4),
});
