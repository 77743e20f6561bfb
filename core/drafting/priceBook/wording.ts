import type { Locale } from '../../text/locale';
import type { Wording, WorkEntry } from './types';

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Leaves an acronym as it is. */
export const uncapitalise = (text: string): string =>
  text.replace(/^.(?![A-Z])/, (first) => first.toLowerCase());

export const shortName = (wording: Wording, locale: Locale): string => wording[locale].split(', ')[0] ?? '';

const OPERATIONS = {
  fit: { fr: 'Pose', en: 'Installation of' },
  replace: { fr: 'Dépose et remplacement', en: 'Removal and replacement of' },
  renew: { fr: 'Remplacement', en: 'Replacement of' },
  supply: { fr: 'Fourniture', en: 'Supply of' },
  supplyAndFit: { fr: 'Fourniture et pose', en: 'Supply and installation of' },
  supplyAndReplace: {
    fr: 'Fourniture et pose en remplacement',
    en: 'Supply and installation of replacement',
  },
  build: { fr: 'Construction', en: 'Building of' },
  supplyAndBuild: { fr: 'Fournitures et construction', en: 'Materials and building of' },
  remove: { fr: 'Dépose', en: 'Removal of existing' },
} satisfies Record<string, Wording>;

export type Operation = keyof typeof OPERATIONS;

// A wall is built, not fitted, and what is supplied for it is its materials.
const MASONRY = /^(mur|muret|pilier) /;
const MADE_ON_SITE =
  /^(mur|muret|pilier|cloison|doublage|faux plafond|plafond|coffrage|habillage|isolation|couverture|terrasse|chape|étanchéité|plancher|charpente) /;

function phrase(operation: Operation, noun: string, locale: Locale): string {
  const link = locale === 'en' ? ' ' : /^([aeiouéè]|h[ay][bd]|hu|hor)/i.test(noun) ? ' d’' : ' de ';
  return OPERATIONS[operation][locale] + link + noun;
}

export const removalWording = (work: WorkEntry, locale: Locale): string =>
  phrase('remove', shortName(work, locale), locale);

export const materialsFor = (name: string, locale: Locale): string =>
  `${locale === 'fr' ? 'Fournitures :' : 'Materials:'} ${uncapitalise(name)}`;

/** A line's description for what is done with a work's product. Work without one has a single wording. */
export function workWording(work: WorkEntry, operation: Operation, locale: Locale): string {
  const name = shortName(work, locale);
  if (operation === 'supply' && work.product && MADE_ON_SITE.test(work.fr))
    return `${locale === 'fr' ? 'Fournitures pour' : 'Supply of materials for'} ${name}`;
  if (work.product && MASONRY.test(work.fr) && (operation === 'fit' || operation === 'supplyAndFit'))
    return phrase(operation === 'fit' ? 'build' : 'supplyAndBuild', work[locale], locale);
  if (work.product) return phrase(operation, operation === 'supply' ? name : work[locale], locale);
  if (operation !== 'supply') return work[locale];
  return materialsFor(name, locale);
}

/** A work as a quote's title: « Remplacement de chauffe-eau électrique ». */
export function jobName(work: WorkEntry, operation: Operation, locale: Locale): string {
  const name = shortName(work, locale).replace(/ \(.*/, '');
  return workWording({ ...work, [locale]: name }, operation === 'replace' ? 'renew' : operation, locale);
}
