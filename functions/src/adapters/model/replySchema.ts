import * as z from 'zod';
import { SCOPES } from '../../../../core/drafting/jobSheet';
import { UNITS } from '../../../../core/drafting/units';
import { LIMITS } from '../../../../core/limits';
import { percentSchema, text, vatRateSchema } from '../../../../core/records/fields';
import { questionSchema } from '../../../../core/records/quote';

// Every field is required and no definition is shared: servers differ on optional fields and on `$ref`.

const unit = z.enum(UNITS);
const size = z
  .number()
  .min(0)
  .max(LIMITS.quantityThousandths / 1000)
  .nullable();
const euros = z
  .number()
  .min(0)
  .max(LIMITS.amountCents / 100);
const photoNumber = z.int().min(1).max(LIMITS.photosPerQuote);

const measureSchema = z.object({
  value: size.describe('A quantity as it was said, in `unit`. Null when dimensions were given.'),
  unit: unit.nullable(),
  length: size.describe('In metres. A room has length and width; a wall has length and height.'),
  width: size,
  height: size.describe('In metres. For a slab, its thickness.'),
  times: z
    .number()
    .min(-1000)
    .max(1000)
    .describe('Usually 1; 2 for two alike; -1 for an opening to take off.'),
});

const taskSchema = z.object({
  sourceWords: text(300).describe('The words that ask for this work, copied exactly.'),
  workKey: text(120).nullable().describe('A key from the list of works, or null when none is this work.'),
  catalogueItem: z
    .int()
    .min(1)
    .nullable()
    .describe('The number of the catalogue item that is this very work.'),
  wording: text(300).min(1).describe('The line as a professional would print it, with no price or quantity.'),
  details: text(100).describe('Product sizes and finishes, such as "200 L" or "60x60".'),
  place: text(80).describe('The room or part of the building, or empty.'),
  scope: z.enum(SCOPES).describe('fitOnly when the client supplies the materials.'),
  replaces: z.boolean().describe('An old one is taken out first. Give that no task of its own.'),
  isSeveral: z.boolean().describe('Said in the plural.'),
  measures: z.array(measureSchema).max(30).describe('Added together. Empty when no size was given.'),
  price: z
    .object({ euros, per: unit.describe('"lot" for a lump sum.'), includesVat: z.boolean() })
    .nullable()
    .describe('Only a price that the tradesperson stated for this work.'),
  includes: z
    .array(text(80))
    .max(10)
    .describe('Other work that the stated price pays for, which is then no task.'),
  estimate: euros.nullable().describe('Your own price per unit before tax, when workKey is null.'),
  vatRate: vatRateSchema.nullable().describe('Only when stated for this work.'),
  assumption: text(200).describe('What you assumed, or empty.'),
});

export const replySchema = z.object({
  tasks: z.array(taskSchema).max(LIMITS.quoteLines),
  title: text(120),
  exclusions: z.array(text(200)).max(30).describe('The words by which work was ruled out.'),
  vatRate: vatRateSchema.nullable().describe('Only when stated for the whole job.'),
  clientName: text(120).describe('As it was said, or empty.'),
  siteAddress: text(300),
  depositPercent: percentSchema.nullable(),
  discountPercent: percentSchema.nullable(),
  questions: z
    .array(
      z.object({
        text: questionSchema.shape.text.min(1),
        likelyAnswers: questionSchema.shape.likelyAnswers,
        photo: photoNumber.nullable(),
      }),
    )
    .max(3),
  photoFindings: z
    .array(z.object({ photo: photoNumber, text: text(300).min(1) }))
    .max(30)
    .describe('What each photo added to the job.'),
});

export type ModelReply = z.infer<typeof replySchema>;

export const replyJsonSchema = () => z.toJSONSchema(replySchema);
