// Drafts one quote per line of standard input, with no emulator. The format is in docs/quote-engine.md.
import { createInterface } from 'node:readline';
import * as z from 'zod';
import { priceJob } from '../../core/drafting/priceJob';
import { LIMITS } from '../../core/limits';
import { centsToEuros, eurosToCents, thousandthsToUnits } from '../../core/money/amounts';
import { catalogItemSchema } from '../../core/records/catalogItem';
import { localeSchema, vatRateSchema } from '../../core/records/fields';
import { createDraftingServices } from '../../functions/src/drafting/settings';

const { jobReader } = createDraftingServices(process.env);

const itemSchema = catalogItemSchema.extend({
  unitPrice: z.number().nonnegative().transform(eurosToCents),
  priceBookKey: catalogItemSchema.shape.priceBookKey.default(null),
});

const jobSchema = z.object({
  locale: localeSchema.default('fr'),
  text: z.string().max(LIMITS.descriptionCharacters),
  defaultVat: vatRateSchema.default(20),
  catalogue: z.array(itemSchema).max(LIMITS.catalogItems).default([]),
});

async function draft(row: string) {
  const { locale, text, defaultVat, catalogue } = jobSchema.parse(JSON.parse(row));
  const sheet = await jobReader.read(
    { text, locale, additions: [], answers: [], photos: [], clients: [] },
    { catalogue, images: [], earlier: null, signal: AbortSignal.timeout(LIMITS.generationSeconds * 1000) },
  );
  const { title, lines, questions } = priceJob(sheet, { catalogue, defaultVat, vatMode: 'standard', locale });
  return {
    title,
    lines: lines.map((line) => ({
      ...line,
      qty: thousandthsToUnits(line.qty),
      unitPrice: centsToEuros(line.unitPrice),
      catalogItemId: line.priceOrigin === 'catalogue' ? line.catalogItemId : null,
    })),
    questions: questions.map((question) => question.text),
  };
}

async function main() {
  for await (const row of createInterface({ input: process.stdin })) {
    if (row.trim() === '') continue;
    try {
      console.log(JSON.stringify(await draft(row)));
    } catch (failure) {
      const error = failure instanceof z.ZodError ? z.prettifyError(failure) : String(failure);
      console.log(JSON.stringify({ lines: [], questions: [], error }));
      process.exitCode = 1;
    }
  }
}

void main();
