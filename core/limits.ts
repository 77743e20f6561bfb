/** Past any of these, the app and the functions refuse at once and keep the input. */
export const LIMITS = {
  descriptionCharacters: 20_000,
  photosPerQuote: 6,
  speechSeconds: 300,
  rerunsPerQuote: 10,
  generationSeconds: 60,
  fileBytes: 10 * 1024 * 1024,
  filePixels: 50_000_000,
  filePages: 10,
  quoteLines: 300,
  amountCents: 1_000_000_000,
  quantityThousandths: 1_000_000_000,
  catalogItems: 5_000,
  readsPerMinute: 30,
  emailsPerDay: 200,
} as const;
