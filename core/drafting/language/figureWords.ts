import { fold } from '../../text/search';
import type { Words } from './vocabulary';

/** Words that matter only beside a figure. Elsewhere they keep their usual sense, so they are no cues. */
const FIGURE_WORDS = {
  denies: ['pas|au lieu de', 'not|instead of|rather than'],
  deniesFigure: ['et non|et pas|au lieu de', 'not|instead of|rather than'],
  restates: ['mets|mettons|compte|comptes|comptons|mais|voire|peut-être|>|→', 'say|but|maybe|well|probably'],
  /** Unlike « non », these may only be a search for the next figure. */
  hesitates: [
    'disons|attends|attendez|en fait|enfin|finalement',
    'call it|make it|hang on|hold on|wait|actually',
  ],
  announces: ['en a|en ai|surface|linéaire|métré', 'area'],
  opensRange: ['entre', 'between'],
  joinsRange: ['à', 'to'],
  leadsCrew: ['à|sera|serons|est', 'be'],
  apologises: ['pardon', 'sorry'],
  confirms: ['oui|toujours|dit', 'yes|still|said'],
  counted: ['compté|relevé', 'counted'],
  further: ['autre|autres|encore', 'another|more|extra|further'],
  only: ['que|seulement', 'only|just'],
  inside: ['dans|ds', 'in'],
  everywhere: ['partout|le tout|l’ensemble', 'throughout|everywhere|all over|the lot'],
  /** Which face of a building. « Est » is left out, since it is mostly a verb. */
  faces: ['nord|sud|ouest|avant|arrière|gauche|droite', 'north|south|east|west|front|rear|left|right'],
  storeys: ['étage|étages|niveau|niveaux', 'floors|storey|storeys|stories|levels'],
  half: ['moitié', 'half of|half the'],
  sets: ['rangées|rangs|lignes|séries|jeux|lots', 'rows|sets|banks'],
  /** What materials come in, or are reached with. */
  stock: [
    'barre|barres|lames|longueurs|rouleau|rouleaux|paquet|paquets|bottes|cartons|boîtes|couronne|touret|échelle|rendement',
    'lengths|boards|roll|rolls|pack|packs|box|boxes|drum|ladder|coverage',
  ],
  bought: [
    'commande|commandé|commander|achète|acheté|livré|livrés',
    'order|ordered|ordering|bought|delivered',
  ],
  /** Before a time, these make it a date or a wait. */
  leadsDelay: [
    'depuis|dans|avant|à partir de|ouverture de|ouvre à|ferme à|d’ici|sous|toutes les|tous les|au bout de|passé y a|passé il y a|venu y a|venu il y a|posé il y a|fait il y a|valable|validité|garanti|garantie|délai|délai de|paiement à|règlement à|payable à|chantier est à|habite à|habitent à|séchage|sécher|sèche|durcir|attendre|absent|absente|absents|partent|fini en|terminé en',
    'since|within|every|valid|valid for|away for|water for|heating for|leaking for|dripping for|been there|dry for|cure for|payment|lead time|start in|starting in|finished in|back in',
  ],
  followsDelay: [
    'de route|d’ici|de séchage|de délai|d’attente|sans marcher|avant de|plus tard|entre|que|qu|fin de mois',
    'ago|away|drive|later|between|notice|to dry|to cure|to set|to go off|drying|curing|lead time|old',
  ],
} as const satisfies Words;

type Kind = keyof typeof FIGURE_WORDS;
type Said = readonly ({ raw: string } | undefined)[];

const spaced = (words: string) => ` ${fold(words).replace(/['’-]/g, ' ')} `;
const textOf = (said: Said) => spaced(said.map((word) => word?.raw ?? '').join(' '));

const EXPRESSIONS = new Map(
  Object.entries(FIGURE_WORDS).map(([kind, words]) => [kind, words.join('|').split('|').map(spaced)]),
);

const matcher =
  (test: 'includes' | 'startsWith' | 'endsWith') =>
  (said: Said, kind: Kind): boolean => {
    const text = textOf(said);
    return EXPRESSIONS.get(kind)?.some((expression) => text[test](expression)) ?? false;
  };

export const hasWords = matcher('includes');
export const startsWithWords = matcher('startsWith');
export const endsWithWords = matcher('endsWith');
