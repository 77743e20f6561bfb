import type { Locale } from '../text/locale';
import type { JobDescription, JobSheet } from './jobSheet';
import { languageOf } from './language/tokens';
import { applyAnswers } from './reading/answers';
import { withAdmittedDoubts } from './reading/notYetKnown';
import { applyPhotos } from './reading/photos';
import { phrasesOf, readText, tokensOf } from './reading/readText';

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
    vatRate: (addition.tasks.length === 0 ? addition.vatRate : null) ?? sheet.vatRate,
    client: sheet.client ?? addition.client,
    siteAddress: sheet.siteAddress || addition.siteAddress,
    depositPercent: addition.depositPercent ?? sheet.depositPercent,
    discountPercent: addition.discountPercent ?? sheet.discountPercent,
  };
}

/** The built-in reader. */
export function readJob(description: JobDescription): JobSheet {
  const { text, additions, answers, locale, clients } = description;
  const sheet = additions
    .map((addition) => readText(addition, locale, clients))
    .reduce(addTo, readText(text, locale, clients));
  const answered = { ...sheet, tasks: applyAnswers(withAdmittedDoubts(sheet.tasks, text), answers, locale) };
  return answered.tasks.length > 0 ? applyPhotos(answered, description) : answered;
}

/** Every number in a text, whether in digits or in words. */
export function numbersIn(text: string, locale: Locale): number[] {
  const language = languageOf(text, locale);
  const tokens = tokensOf(text, language);
  const figures = phrasesOf(text, language, tokens).flatMap(({ terms }) =>
    terms.flatMap(({ figure }) => figure ?? []),
  );
  const inCents = figures.flatMap((figure) =>
    figure.type === 'price' && figure.mayBeCents ? figure.value / 100 : [],
  );
  return [...new Set([...[...tokens, ...figures].flatMap(({ value }) => value ?? []), ...inCents])];
}
