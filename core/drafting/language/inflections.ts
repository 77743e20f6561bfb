import type { Locale } from '../../text/locale';

/** The form under which a folded word is looked up: singular, and in French without a participle's feminine. */
export function baseForm(word: string, language: Locale): string {
  if (word.length <= 3 || !/[sxe]$/.test(word)) return word;
  if (language === 'fr') return word.replace(/([^s])[sx]$/, '$1').replace(/ee$/, 'e');
  return word.replace(/ies$/, 'y').replace(/(ch|sh|x|ss)es$|([^s])s$/, '$1$2');
}

const FRENCH_ENDINGS: readonly (readonly [infinitive: string, endings: string])[] = [
  ['oyer', 'oie oient oye oyez oyons'],
  ['eler', 'ele elle ellent elez elons'],
  ['ger', 'ge gez geons gent gera gerai gerait'],
  ['er', 'e ez iez ons ent era erai erait erons'],
  ['vrir', 'vre vrez vrent'],
  ['ir', 'i is it ie issez issons issent ira'],
  ['indre', 'ins int inte igne ignez ignons ignent indra'],
  ['prendre', 'prend prenez prenons prennent'],
  ['dre', 'd dez dons dent du due'],
  ['mettre', 'met mets mette mettiez mettez mettons mettent mettra mettrai mettrait'],
  ['ttre', 't ttez ttons ttu'],
  ['faire', 'fais fait fasse fassiez faites faisons font fera ferai ferait'],
  ['uire', 'uis uit uisez uisons'],
];

function conjugateFrench(verb: string): string[] {
  const [infinitive, endings] = FRENCH_ENDINGS.find(([ending]) => verb.endsWith(ending)) ?? [];
  if (!infinitive || !endings) return [];
  return endings.split(' ').map((ending) => verb.slice(0, -infinitive.length) + ending);
}

const IRREGULAR_PARTICIPLES = new Map([
  ['bleed', 'bled'],
  ['mow', 'mown'],
]);

function conjugateEnglish(verb: string): string[] {
  const stem = verb.replace(/e$/, '');
  const stems = /[^aeiou][aeiou][bdglmnpt]$/.test(verb) ? [stem, verb + verb.slice(-1)] : [stem];
  const forms = stems.flatMap((start) => [`${start}ing`, `${start.replace(/([^aeiou])y$/, '$1i')}ed`]);
  return forms.concat(IRREGULAR_PARTICIPLES.get(verb) ?? []);
}

export const conjugations = (verb: string, language: Locale): string[] =>
  language === 'fr' ? conjugateFrench(verb) : conjugateEnglish(verb);

/** « gênait », « tombant »: the forms in which a story is told, and no work is asked for. */
export const narrativeForms = (verb: string): string[] =>
  verb.endsWith('er')
    ? ['ais', 'ait', 'aient', 'ant', 'eront'].map((ending) => verb.slice(0, -2) + ending)
    : [];

/** A French adjective's feminine, and the plural of one in -al. */
export const agreements = (adjective: string): string[] => [
  `${adjective}e`,
  ...(/(el|en|on)$/.test(adjective) ? [`${adjective}${adjective.slice(-1)}e`] : []),
  ...(adjective.endsWith('if') ? [`${adjective.slice(0, -1)}ve`] : []),
  ...(adjective.endsWith('al') ? [`${adjective.slice(0, -1)}u`] : []),
];

export const isParticiple = (written: string, language: Locale): boolean =>
  (language === 'fr'
    ? /(ée?s?|ees?|[^a]ie?s?|inte?s?|ue?s?)$/i
    : /([^eb]ed|bbed|laid|built|hung|dug|taken|done)$/i
  ).test(written);
