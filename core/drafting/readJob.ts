import type { Locale } from '../text/locale';
import type { JobDescription, JobSheet } from './jobSheet';
import { languageOf } from './language/tokens';
import { applyAnswers } from './reading/answers';
import { withAdmittedDoubts } from './reading/notYetKnown';
import { applyPhotos } from './reading/photos';
import { phrasesOf, readByRules } from './reading/readByRules';
import { tokensOf } from './reading/scan';
import { openText } from './openText';
import { readTwice } from './judging/readTwice';
import type { Network } from './network/network';

/** An addition only adds: its tasks come after the others, and its VAT rate is for them if it has any. */
function addTo(sheet: JobSheet, addition: JobSheet): JobSheet {
  return {
    ...sheet,
    tasks: [
      ...sheet.tasks,
      ...addition.tasks.map((task) => ({ ...task, vatRate: task.vatRate ?? addition.vatRate })),
    ],
    exclusions: [...sheet.exclusions, ...addition.exclusions],
    unusedFigures: [...sheet.unusedFigures, ...addition.unusedFigures],
    doubtfulWork: [...sheet.doubtfulWork, ...addition.doubtfulWork],
    vatRate: (addition.tasks.length === 0 ? addition.vatRate : null) ?? sheet.vatRate,
    client: sheet.client ?? addition.client,
    siteAddress: sheet.siteAddress || addition.siteAddress,
    depositPercent: addition.depositPercent ?? sheet.depositPercent,
    discountPercent: addition.discountPercent ?? sheet.discountPercent,
  };
}

function completed(sheets: readonly JobSheet[], description: JobDescription): JobSheet {
  const { text, answers, locale } = description;
  const sheet = sheets.reduce(addTo);
  const answered = { ...sheet, tasks: applyAnswers(withAdmittedDoubts(sheet.tasks, text), answers, locale) };
  return answered.tasks.length > 0 ? applyPhotos(answered, description) : answered;
}

const textsOf = (description: JobDescription) =>
  [description.text, ...description.additions].map((text) => openText(text, description));

/** The built-in reader. */
export async function readJob(description: JobDescription, network: Network): Promise<JobSheet> {
  const sheets = textsOf(description).map(async ({ scan, sheetOf }) =>
    sheetOf(await readTwice(scan, description.locale, network)),
  );
  return completed(await Promise.all(sheets), description);
}

/** By its rules alone, which is enough for the client, the VAT rate and the deposit. */
export const skimJob = (description: JobDescription): JobSheet =>
  textsOf(description)
    .map(({ scan, sheetOf }) => sheetOf(readByRules(scan, description.locale)))
    .reduce(addTo);

/** Every number in a text, whether in digits or in words. */
export function numbersIn(text: string, locale: Locale): number[] {
  const language = languageOf(text, locale);
  const tokens = tokensOf(text, language);
  const figures = phrasesOf(text, language).flatMap(({ terms }) =>
    terms.flatMap(({ figure }) => figure ?? []),
  );
  const inCents = figures.flatMap((figure) =>
    figure.type === 'price' && figure.mayBeCents ? figure.value / 100 : [],
  );
  return [...new Set([...[...tokens, ...figures].flatMap(({ value }) => value ?? []), ...inCents])];
}
