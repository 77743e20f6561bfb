import type { ExpenseCategory } from '../records/expense';
import { listOf } from './words';

export interface Chain {
  name: string;
  /** As printed: its name, and its former or legal names. */
  spellings: string[];
  /** What is usually bought there. */
  category: ExpenseCategory;
}

// After a name, `=` gives its other spellings.
const BUILDERS_MERCHANTS = `Point.P, Gedimat, Gedibois, BigMat, Tout Faire = Tout Faire Matériaux, Chausson Matériaux, Samse, Doras,
  La Plateforme du Bâtiment = Plateforme du Bâtiment, Réseau Pro, Panofrance, Dispano, SFIC, Litt, Asturienne, Larivière,
  France Matériaux, VM Matériaux, Ciffréo Bona, Quéguiner, Denis Matériaux, Tanguy Matériaux, Union Matériaux, Bois & Matériaux,
  Frans Bonhomme, PUM = PUM Plastiques, Lapeyre, Décocéram, Raboni, Batiland, Barillet, Ouest Isol, KDI`;
const PLUMBING_AND_ELECTRICAL = `Cedeo, Brossette, Richardson, Téréva, Aubade = Espace Aubade, Andrez-Brajon, Anconetti, Sider, Partedis,
  Rexel, Sonepar, CGED = CGE Distribution, Yesss Électrique = Yesss, 123elec, Balitrand`;
const PAINT_AND_FLOORS = `Tollens, Zolpan, Seigneurie Gauthier = Comptoir Seigneurie, Sikkens Solutions, Unikalo, Théodore Maison de Peinture,
  Saint Maclou, 4 Murs, Udirev`;
const DIY_STORES = `Leroy Merlin, Castorama, Brico Dépôt, Bricomarché, Bricorama, Bricoman, Tecnomat, Mr.Bricolage = Monsieur Bricolage,
  Weldom, Brico Cash, Brico Leclerc, Brico Pro, Bricolex, L'Entrepôt du Bricolage = Entrepôt du Bricolage, Les Briconautes, Batkor, ManoMano,
  Gamm vert, Jardiland, Truffaut, Point Vert, Würth, Berner, Foussier, Legallais, Trenois Decamps, Prolians, Descours & Cabaud,
  Au Forum du Bâtiment, Setin, Boschat Laveix, Qama, Bricozor`;
const TOOLS_AND_HIRE =
  'Hilti, Kiloutou, Loxam, Racetools, Maxoutil, Guedo, Toolstation, Screwfix, Outillage de Saint-Étienne, Manutan';
const FUEL_BRANDS = `TotalEnergies = Total Energies = Total Access = Total Marketing = Relais Total = Station Total = Total, Esso, Shell, BP, Avia,
  Eni, Agip, Elan, Dyneff, AS 24, Vito, Fulli, Ionity`;
const TOLLS_AND_PARKING = `APRR, AREA, ASF = Autoroutes du Sud de la France, Cofiroute, Escota, Vinci Autoroutes, Sanef, SAPN, ATMB, SFTRF,
  Atlandes, A'liénor, Ulys, Bip&Go, Indigo, Effia, Q-Park, Saemes, PayByPhone`;
const SUPERMARKETS = `E.Leclerc = Centre Leclerc = Leclerc, Carrefour Market, Carrefour City, Carrefour Express, Carrefour Contact, Carrefour, Intermarché, Auchan,
  Super U, Hyper U, U Express, Station U, Géant Casino, Casino, Lidl, Aldi, Netto, Cora, Monoprix, Franprix, Leader Price, Colruyt, Spar, Vival, Grand Frais`;
const OTHER_SHOPS = `Norauto, Feu Vert, Midas, Speedy, Euromaster, Bureau Vallée, La Poste, SNCF, Amazon, Cdiscount, Darty, Fnac, IKEA, Decathlon,
  Action, GiFi, Orange, SFR, Bouygues Telecom, Free Mobile`;
const FOOD_CHAINS = `McDonald's = Mc Donald, Burger King, KFC, Quick, Subway, Paul, Brioche Dorée, La Mie Câline, Marie Blachère, Boulangerie Ange, Flunch,
  Buffalo Grill, Courtepaille, La Croissanterie, Domino's, Starbucks`;

const chainsOf = (category: ExpenseCategory, ...lists: string[]): Chain[] =>
  lists.flatMap(listOf).map((entry) => {
    const spellings = entry.split(/\s*=\s*/);
    return { name: spellings[0] ?? entry, spellings, category };
  });

export const CHAINS: Chain[] = [
  ...chainsOf('materials', BUILDERS_MERCHANTS, PLUMBING_AND_ELECTRICAL, PAINT_AND_FLOORS, DIY_STORES),
  ...chainsOf('tools', TOOLS_AND_HIRE),
  ...chainsOf('fuel', FUEL_BRANDS),
  ...chainsOf('meals', FOOD_CHAINS),
  ...chainsOf('other', TOLLS_AND_PARKING, SUPERMARKETS, OTHER_SHOPS),
];

/** Also plain words or surnames: these name a chain only when they stand alone at the top. */
export const EVERYDAY_SPELLINGS = new Set(
  listOf(`Total, BP, Eni, Elan, Vito, AREA, Indigo, Leclerc, Casino, Netto, Cora, Action, Orange, SFR, Quick, Paul, La Poste, Tout Faire,
  Aubade, Barillet, Larivière, Litt, Sider, Speedy, 4 Murs, Point Vert`),
);
