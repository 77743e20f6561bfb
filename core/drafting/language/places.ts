import type { Words } from './vocabulary';

/** Rooms and parts of a site. A line prints the spelling that was used, or the first one for an abbreviation. */
export const PLACES: Words = {
  bedroom: [
    'chambre|chambre d’amis|chambre parentale|chambre d’enfant|suite parentale|chbre|chb|ch|chambr|chambre de bonne|chambre d’hôte|chambre d’ado|chambre ado|dortoir|piaule',
    'bedroom|spare room|master bedroom|guest room|box room|nursery|bedrm|bdrm|master bed|spare bed|bed 1|bed 2|bed 3|guest suite|kids room|back bedroom|front bedroom|double bedroom|dormitory',
  ],
  livingRoom: [
    'séjour|salon|pièce de vie|pièce à vivre|living|séj|salon-séjour|salle de séjour|salle de jeux|double séjour|salle télé',
    'living room|lounge|sitting room|front room|snug|living rm|salon|playroom|family room|TV room|games room|drawing room|reception room|parlour',
  ],
  diningRoom: ['salle à manger|sam', 'dining room|diner|dining'],
  kitchen: ['cuisine|kitchenette|cuis|coin cuisine', 'kitchen|kitchenette|kitch|kitchen diner'],
  bathroom: [
    'salle de bain|salle d’eau|salle de douche|sdb|sde',
    'bathroom|shower room|en suite|ensuite|bathrm',
  ],
  cloakroom: ['sanitaires|vestiaire', 'cloakroom'],
  hall: [
    'entrée|hall|vestibule|sas|sas d’entrée|hall d’entrée|porche',
    'hall|hallway|entrance|lobby|porch|entrance hall|foyer|vestibule',
  ],
  corridor: ['couloir|dégagement|dgt', 'corridor|passage'],
  landing: ['palier', 'landing'],
  stairwell: [
    'cage d’escalier|montée d’escalier|parties communes',
    'stairwell|stairway|hall stairs and landing|hall stairs landing|stairs and landing|HSL',
  ],
  office: [
    'bureau|open space|salle de réunion|salle d’attente|cabinet|salle de classe|salle de sport',
    'office|study|waiting room|treatment room|meeting room|classroom|gym|home office',
  ],
  utilityRoom: [
    'buanderie|cellier|arrière-cuisine|lingerie|chaufferie|local technique|cagibi|souillarde|local poubelles|local à vélos|local vélos|local piscine',
    'utility room|utility|laundry|pantry|boiler room|boot room|plant room|scullery|larder|store room|storeroom|pump room',
  ],
  garage: ['garage|box', 'garage'],
  cellar: ['cave|sous-sol|vide sanitaire', 'cellar|basement|crawl space|crawlspace'],
  loft: ['combles|grenier|combles perdus', 'loft|attic|roof space|loft room|loft rm|grenier|hayloft'],
  workshop: ['atelier|entrepôt|hangar|réserve', 'workshop|warehouse|hangar'],
  outbuilding: [
    'grange|dépendance|annexe|extension|appentis|écurie|préau|étable|bergerie|pigeonnier|chai|pool house|remise à outils|fournil',
    'barn|outbuilding|annexe|extension|lean-to|stable|outhouse|barn conversion|cowshed|pigsty|dovecote|pool house|stable block|granary|cart shed|coach house',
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
  shop: [
    'magasin|boutique|local|commerce|restaurant|boulangerie|pharmacie|salon de coiffure|boucherie|brasserie|crêperie|pizzeria|bar-tabac|showroom|salle des fêtes',
    'shop|restaurant|premises|showroom|bakery|hair salon|surgery|pizzeria|village hall',
  ],
  home: [
    'maison|appartement|studio|logement|pavillon|villa|longère|gîte|immeuble|chalet|appart|T1|T2|T3|T4|T5|F2|F3|F4|duplex|mas|bastide|fermette|mobil-home|T6|F1|F5|corps de ferme',
    'house|apartment|cottage|bungalow|farmhouse|gite|property|studio|villa|the flat|whole flat|townhouse|longere|manor|mobile home|holiday let|holiday home',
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
