import { distance } from 'fastest-levenshtein';
import { anyOf } from './words';

/** What the words beside an amount say that it is. The first role whose words appear wins. */
const ROLE_WORDS = {
  aside: `capital, point, fidelite, cagnott*, cumul*, avantage, economi*, gagne, encours, plafond, maximum, maxi, autoris*, report, reporter, garantie, caution, ancien solde,
    solde precedent, solde anterieur, nouveau solde, solde carte, solde du compte, indemnite, penalite, recouvrement,
    eco part*, eco contrib*, eco taxe, eco mob*, deee, d3e, rep, pmcb, ticpe, tgap, sejour, consigne, pourboire, tip, gratuity,
    dont service, service charge, par couvert, par personne, moyen, unitaire, unit price, pu, au litre, volume,
    quantite, qte, qty, poids, franco, port, frais, livraison, transport, saving, saved, franc, frf`,
  discount:
    'remise, reduction, rabais, ristourne, promo*, escompte, coupon, discount, disc, rabatt, arrondi, rounding, adj*',
  change: 'rendu, a rendre, monnaie, trop percu, change, ruckgeld, zuruck',
  deposit: 'acompte, arrhes, deja regle, deja paye, deja verse, deposit',
  balance: 'reste, restant, solde, balance',
  subtotal: `sous total, s total, ss total, sub total, total produit, total marchandise, total bl, total du bl, total du bon,
    total chantier, total du chantier, total rayon, total page, zwischensumme`,
  gross: `ttc, tic, itc, tvac, tva incl*, tva comprise, toutes taxes, taxes comprises, taxes incluses, incl, inclusive,
    including, inc vat, inc gst, with tax, with vat, with gst, inkl, gross, brutto`,
  net: 'ht, htva, hors tax*, hors tva, base, assiette, excl*, ex vat, before tax, taxable, netto*',
  vat: 'tva, iva, taxe, tax, vat, gst, mwst, ust, btw',

  due: `a payer, a regler, total du, montant du, a rembourser, a deduire, a votre credit, total general, amount due,
    total due, to pay, payable, grand total, rounded, nett, zu zahlen`,
  cash: 'espece, esp, liquide, numeraire, recu, percu, remis, donne, verse, cash, tender*, gegeben',
  paid: `cb, carte, bancaire, visa, master*, amex, sans contact, cheque, chq, virement, prelev*, ticket resto, ticket restau*,
    titre restau*, tr, bon d'achat, paiement, reglement, regle, paye, encaisse, debit*, rembourse*, card, paid, payment`,
  total: 'total, totaux, tot, montant, somme, amount, summe, betrag, gesamt*, totale, totaal, importe',
} as const;

export type Role = keyof typeof ROLE_WORDS;

const PATTERNS = Object.entries(ROLE_WORDS).map(([role, words]) => ({
  role: role as Role,
  pattern: anyOf(words),
}));

export const ITEMS_HEADING = anyOf('designation, description, libelle, qte, quantite, qty');

/** « Total après remise » is a total. */
const QUALIFIER = anyOf(
  `apres remise, apres reduction, apres escompte, remise deduite, remise incluse, port inclus, port compris, avec port,
  livraison incluse, livraison comprise, frais inclus, after discount, after rounding, after adj*, moyen de,
  sans escompte, avant escompte, note de frais`,
  'g',
);
const RUN_TOGETHER =
  /(t[o0]ta[l1i]|montant|prix|base|dont|net|mt)(?=h\.?t|t\.?[tvui]\.?[ac]|eur|a ?payer|du\b)/g;

/** A drywall stud, a straight-edge and a pipe reducer are goods. */
const GOODS =
  /(?:montants?|regle|reduction) (?:m ?\d\d|[479][08]\b|placo|stil|acier|bois|alu|macon|pvc|laiton|cuivre)/;
const BARE_NET = anyOf('net, nette');
/** No other word is one letter away from these. */
const OFTEN_MISREAD = ['total', 'montant', 'especes', 'bancaire'];

const respell = (word: string): string => OFTEN_MISREAD.find((known) => distance(known, word) === 1) ?? word;

function firstRole(label: string): Role | undefined {
  const [first, second] = PATTERNS.filter(({ pattern }) => pattern.test(label)).map(({ role }) => role);
  // « Sous-total TTC » is only a subtotal, but « sous-total HT » is surely before tax.
  return first === 'subtotal' && second === 'net' ? second : first;
}

export function roleOf(foldedLabel: string): Role | null {
  if (!/[a-z]/.test(foldedLabel) || GOODS.test(foldedLabel)) return null;
  const label = foldedLabel.replace(QUALIFIER, ' ').replace(RUN_TOGETHER, '$1 ');
  return (
    firstRole(label) ??
    firstRole(label.replace(/[a-z]{4,}/g, respell)) ??
    (BARE_NET.test(label) ? 'net' : null)
  );
}
