import type { Words } from './vocabulary';

/** Rooms and parts of a site. A line prints the spelling that was used, or the first one for an abbreviation. */
export const PLACES: Words = {
  bedroom: [
    'chambre|chambre d’amis|chambre parentale|chambre d’enfant|suite parentale|chbre|chb|ch|chambr',
    'bedroom|spare room|master bedroom|guest room|box room|nursery|bedrm|bdrm|master bed|spare bed|bed 1|bed 2|bed 3',
  ],
  livingRoom: [
    'séjour|salon|pièce de vie|pièce à vivre|living|séj',
    'living room|lounge|sitting room|front room|snug|living rm|salon',
  ],
  diningRoom: ['salle à manger|sam', 'dining room|diner|dining'],
  kitchen: ['cuisine|kitchenette|cuis', 'kitchen|kitchenette|kitch'],
  bathroom: [
    'salle de bain|salle d’eau|salle de douche|sdb|sde',
    'bathroom|shower room|en suite|ensuite|bathrm',
  ],
  cloakroom: ['sanitaires|vestiaire', 'cloakroom'],
  hall: ['entrée|hall|vestibule', 'hall|hallway|entrance|lobby|porch'],
  corridor: ['couloir|dégagement|dgt', 'corridor|passage'],
  landing: ['palier', 'landing'],
  stairwell: ['cage d’escalier|montée d’escalier|parties communes', 'stairwell|stairway'],
  office: ['bureau|open space|salle de réunion|salle d’attente|cabinet', 'office|study'],
  utilityRoom: [
    'buanderie|cellier|arrière-cuisine|lingerie|chaufferie|local technique|cagibi',
    'utility room|utility|laundry|pantry|boiler room|boot room|plant room',
  ],
  garage: ['garage|box', 'garage'],
  cellar: ['cave|sous-sol|vide sanitaire', 'cellar|basement|crawl space|crawlspace'],
  loft: ['combles|grenier|combles perdus', 'loft|attic|roof space|loft room|loft rm|grenier|hayloft'],
  workshop: ['atelier|entrepôt|hangar|réserve', 'workshop|warehouse|hangar'],
  outbuilding: [
    'grange|dépendance|annexe|extension|appentis|écurie|préau',
    'barn|outbuilding|annexe|extension|lean-to|stable|outhouse|barn conversion',
  ],
  conservatory: ['véranda|loggia', 'conservatory|veranda|sun room'],
  balcony: ['balcon', 'balcony'],
  upstairs: ['étage', 'upstairs|first floor|top floor|second floor|third floor|fourth floor'],
  downstairs: ['rez-de-chaussée|rdc', 'downstairs|ground floor'],
  garden: [
    'jardin|terrain|parcelle|verger|potager|pré|champ|parc',
    'garden|plot|paddock|field|orchard|grounds|meadow',
  ],
  yard: ['cour|parking|courette', 'courtyard|yard|car park|parking area|parking'],
  shop: ['magasin|boutique|local|commerce|restaurant|boulangerie', 'shop|restaurant|premises'],
  home: [
    'maison|appartement|studio|logement|pavillon|villa|longère|gîte|immeuble|chalet|appart|T1|T2|T3|T4|T5|F2|F3|F4|duplex',
    'house|apartment|cottage|bungalow|farmhouse|gite|property|studio|villa|the flat|whole flat',
  ],
  room: ['pièce|salle', 'room|rm'],
};

/** Spellings that are not printed as they are. */
export const PLACE_ABBREVIATIONS =
  /^(chbre|chb|ch|chambr|séj|sam|cuis|sdb|sde|dgt|rdc|kitch|.*rm|.*bed( \d)?)$/;

/** Too wide or too vague to tell one task's place from another's. */
export const VAGUE_PLACES: ReadonlySet<string> = new Set(['home', 'room', 'shop']);

/** Things that also name the room they are in. */
export const ROOM_LIKE: ReadonlySet<string> = new Set(['toilet', 'stairs', 'dressing']);
