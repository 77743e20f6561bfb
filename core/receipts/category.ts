import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../records/expense';
import { type Figure } from './figures';
import { bestOf, sumOf } from './scoring';
import { anyOf } from './words';

const ITEMS: Record<ExpenseCategory, RegExp> = {
  materials: anyOf(
    `ciment, mortier, beton, sable, gravier, gravillon, parpaing, agglo, brique, chaux, platre, placo*, ba13, plaque, rail, enduit, ragreage,
    colle, mastic, silicone, joint, mousse, peinture, sous couche, lasure, vernis, carrelage, faience, parquet, stratifie, plinthe, tasseau, chevron,
    liteau, bastaing, madrier, planche, panneau, osb, mdf, contreplaque, laine, isolant, tuile, ardoise, gouttiere, zinc, vis, cheville, boulon, ecrou,
    clou, pointe, tube, tuyau, raccord, coude, manchon, vanne, siphon, robinet, mitigeur, chauffe eau, radiateur, pvc, cuivre, multicouche,
    cable, gaine, goulotte, disjoncteur, interrupteur, prise, serrure, charniere, fenetre, grillage, terreau, bache, adhesif, abrasif, cement, timber, paint, screw, pipe`,
  ),
  tools: anyOf(
    `outil*, perceuse, visseuse, perforateur, perfo, meuleuse, disqueuse, ponceuse, scie, rabot, defonceuse, cloueur, agrafeuse, decapeur, malaxeur,
    betonniere, compresseur, aspirateur, nettoyeur, tronconneuse, tondeuse, debroussailleuse, taille haie, secateur, marteau, massette, maillet, burin,
    tournevis, pince, cle a, jeu de cle, cliquet, cutter, ciseau, couteau, truelle, taloche, platoir, spatule, pistolet, coupe, niveau, laser, telemetre, metre ruban,
    multimetre, testeur, chalumeau, foret, meche, embout, disque, lame de scie, serre joint, echelle, escabeau, echafaudage, treteau, brouette, pelle, minipelle,
    pioche, rateau, nacelle, makita, dewalt, milwaukee, festool, ryobi, metabo, facom, stanley, knipex, drill, hammer, saw, wrench, plier`,
  ),
  fuel: anyOf(
    'gazole, gasoil, gazoil, diesel, sans plomb, sp95, sp98, e85, superethanol, gpl, gnr, adblue, excellium, carburant, unleaded, petrol',
  ),
  meals: anyOf(
    `repas, menu, formule, plat du jour, dessert, boisson, consommation, sandwich*, sdw, panini, wrap, burger, pizza, kebab, tacos, frite, salade, quiche, croque,
    baguette, croissant, pain au, viennoiserie, tarte, crepe, galette, poulet, boeuf, jambon, fromage, cafe, expresso, cappuccino, coca, soda, biere, vin,
    eau minerale, cristaline, food, drink, meal, coffee, beer, chicken, cheese`,
  ),
  other: anyOf(
    'peage, parking, stationnement, lavage, vidange, pneu, lave glace, nuitee, abonnement, assurance, timbre, ramette, encre, dechet*, honoraires',
  ),
};

/** What kind of business it is, from its words or its NAF activity code. */
const TRADES: [ExpenseCategory, RegExp, RegExp?][] = [
  ['other', anyOf('peage, autoroute, parking, pharmacie, garage')],
  [
    'meals',
    anyOf(
      'restaurant, brasserie, bistro*, pizzeria, creperie, boulangerie, traiteur, snack, bar, cafe, table, couvert, serveur, sur place, a emporter',
    ),
    /56\.?[123]\d|10\.?71/,
  ],
  ['fuel', anyOf('station service, pompe n, pump'), /47\.?30/],
  [
    'materials',
    anyOf('materiaux, quincaillerie, brico*, negoce, scierie, menuiserie, sanitaire, hardware, baumarkt'),
    /47\.?52|46\.?7[34]/,
  ],
  ['tools', anyOf('outillage, motoculture, location de materiel'), /77\.?32/],
];
const ACTIVITY_CODE = /(?:naf|ape)\W{0,3}(\d\d\.?\d\d)/;
const MEAL_VOUCHER = /(?:ticket|titre|carte)s?.restau\w*/g;

function tradeOf(smallPrint: string): ExpenseCategory | undefined {
  const text = smallPrint.replace(MEAL_VOUCHER, '');
  const activity = ACTIVITY_CODE.exec(text)?.[1] ?? '';
  const named = TRADES.filter(([, words]) => words.test(text));
  return (TRADES.find(([, , code]) => code?.test(activity)) ??
    bestOf(named, ([, words]) => -text.search(words)))?.[0];
}

/** An item goes by its first known word: a « foret béton » is a tool. */
function categoryOfItem(text: string): ExpenseCategory | undefined {
  const named = EXPENSE_CATEGORIES.filter((category) => ITEMS[category].test(text));
  return bestOf(named, (category) => -text.search(ITEMS[category]));
}

/** Where most of the money went. Items that say nothing count, by half, for what the merchant usually sells. */
export function suggestCategory(
  foldedRows: string[],
  byRow: Figure[][],
  total: number,
  usual?: ExpenseCategory,
): ExpenseCategory {
  const trade = usual ?? tradeOf(foldedRows.filter((_, row) => byRow[row]?.length === 0).join('\n'));

  const priceOn = (row: number) =>
    bestOf(byRow[row]?.filter(({ role, value }) => !role && value <= total) ?? [], ({ x }) => x)?.value;
  const items = foldedRows.flatMap((line, row) => {
    const category = categoryOfItem(line);
    // A pump prints no price beside the fuel: it is the whole receipt.
    const price = category === 'fuel' ? total : (priceOn(row) ?? priceOn(row + 1) ?? 0);
    return category ? [{ category, price }] : [];
  });
  const spentOn = (category?: ExpenseCategory) =>
    sumOf(items.filter((item) => !category || item.category === category).map(({ price }) => price));
  const unexplained = Math.max(1, total - spentOn()) / (trade ? 2 : 8);
  return (
    bestOf(
      EXPENSE_CATEGORIES,
      (category) => spentOn(category) + (category === (trade ?? 'other') ? unexplained : 0),
    ) ?? 'other'
  );
}
