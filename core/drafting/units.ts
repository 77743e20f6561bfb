import type { Locale } from '../text/locale';
import { fold } from '../text/search';

export const UNITS = ['m2', 'm', 'u', 'lot', 'h', 'day', 'm3', 'l', 'kg', 't', 'week'] as const;
export type Unit = (typeof UNITS)[number];

const LABELS: Record<Unit, Record<Locale, string> & { also: string }> = {
  m2: { fr: 'm²', en: 'm²', also: 'm2|sqm|sq m|metre carre|square metre|square meter' },
  m: { fr: 'ml', en: 'm', also: 'lm|metre|meter|metre lineaire|linear metre' },
  u: { fr: 'u', en: 'each', also: 'unit|unite|ea|piece|pce|pc|item|point|pt|nr|no' },
  lot: { fr: 'forfait', en: 'job', also: 'lot|ft|fft|forf|ens|ensemble|lump sum|fixed|flat|visit|visite' },
  h: { fr: 'h', en: 'h', also: 'hr|hour|heure' },
  day: { fr: 'jour', en: 'day', also: 'j|jr|journee|d' },
  m3: { fr: 'm³', en: 'm³', also: 'm3|metre cube|cubic metre' },
  l: { fr: 'L', en: 'L', also: 'litre|liter' },
  kg: { fr: 'kg', en: 'kg', also: 'kilo' },
  t: { fr: 't', en: 't', also: 'tonne|ton' },
  week: { fr: 'semaine', en: 'week', also: 'sem|wk' },
};

export const unitLabel = (unit: Unit, locale: Locale): string => LABELS[unit][locale];

/** The units to offer in a form, the most used first. */
export const usualUnitLabels = (locale: Locale): string[] => UNITS.map((unit) => unitLabel(unit, locale));

/** The unit that a user's own label stands for, or `null` for one like « sac ». */
export function unitOfLabel(label: string): Unit | null {
  const written = fold(label)
    .replace(/\./g, '')
    .replace(/(\w\w)s\b/g, '$1')
    .trim();
  const spells = ({ fr, en, also }: (typeof LABELS)[Unit]) =>
    [fold(fr), fold(en), ...also.split('|')].includes(written);
  return UNITS.find((unit) => spells(LABELS[unit])) ?? null;
}

const WHOLE_UNITS: readonly (Unit | null)[] = ['u', 'lot', null];

export const areAlikeUnits = (a: Unit | null, b: Unit): boolean =>
  a === b || (WHOLE_UNITS.includes(a) && WHOLE_UNITS.includes(b));
