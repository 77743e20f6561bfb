import type { Locale } from '../../text/locale';
import { joinNumberWords } from '../language/numberWords';
import { tokenize, type Token } from '../language/tokens';
import { applyCorrections } from './corrections';
import { readFigures } from './figures';
import { recognise, withHindsight } from './recognise';
import type { Term } from './term';

/** A text's words, looked up once for both readers. */
export interface Scan {
  text: string;
  language: Locale;
  tokens: readonly Token[];
  /** Every token is in one of these. */
  terms: readonly Term[];
  /** The same without fillers, and with each number and its words as one figure. */
  withFigures: readonly Term[];
  /** The same after the speaker's self-corrections. */
  corrected: readonly Term[];
}

export const tokensOf = (text: string, language: Locale): Token[] =>
  joinNumberWords(tokenize(text, language), text, language);

export function scanOf(text: string, language: Locale, tokens = tokensOf(text, language)): Scan {
  const terms = recognise(tokens, text, language);
  const withFigures = readFigures(withHindsight(terms, language), text, language);
  return { text, language, tokens, terms, withFigures, corrected: applyCorrections(withFigures, language) };
}
