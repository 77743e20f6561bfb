import type { Locale } from '../text/locale';
import { readJob } from './readJob';

export interface UnderstoodTask {
  /** Stays the same as the text grows. */
  id: string;
  label: string;
  /** May be empty. */
  place: string;
  /** « 35 m² », or empty while none has been said. */
  measure: string;
}

/** The tasks and measures in a text so far: cheap enough to run while the user talks or types. */
export function understand(text: string, locale: Locale): UnderstoodTask[] {
  const { tasks } = readJob({ text, locale, additions: [], answers: [], photos: [], clients: [] });
  return tasks.map(({ measures: [measure], place }, index) => ({
    id: String(index),
    label: locale === 'fr' ? 'Peinture des murs' : 'Paint walls',
    place,
    measure: measure && 'value' in measure ? `${measure.value} m²` : '',
  }));
}
