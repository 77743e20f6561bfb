import type { Locale } from '../text/locale';
import { blankSheet, type JobDescription, type JobSheet, type Reading } from './jobSheet';
import { languageOf } from './language/tokens';
import { readParties } from './reading/parties';
import { scanOf, tokensOf } from './reading/scan';

/** Sets the client and the address aside, and looks up the other words. `sheetOf` puts them back with a reading. */
export function openText(
  text: string,
  { locale, clients }: { locale: Locale; clients: JobDescription['clients'] },
) {
  const language = languageOf(text, locale);
  const { client, siteAddress, rest } = readParties(tokensOf(text, language), text, language, clients);
  const sheetOf = ({ unusedFigures, ...reading }: Reading): JobSheet => ({
    ...blankSheet(),
    ...reading,
    unusedFigures: unusedFigures.map(({ words }) => words),
    client,
    siteAddress,
  });
  return { scan: scanOf(text, language, rest), sheetOf };
}
