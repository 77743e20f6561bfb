import type { ExpenseCategory } from '../records/expense';
import { fold } from '../text/search';
import { findChain } from './findChain';
import { ADDRESS, LEGAL_FORM, POSTCODE, SIGNATURE, type Mention } from './header';
import { boxesAbove, overlapOf, type Row } from './rows';
import { bestOf, medianOf, weigh } from './scoring';
import { anyOf, lettersOf } from './words';

const GREETING =
  /^.*?(?:bienvenue (?:chez|a|au|dans votre)|welcome to|a bientot chez|visite chez|vendu par|emetteur|vendeur ?:)\W+/;
const AFTER_NAME =
  / [-–—•|·] |\W*(?:\b(?:au |avec )?capital|\bsiret|\bsiren|\br\.?c\.?s\b|\bvous (?:remercie|souhaite|accueille)|\btel\b|, ?\d| ?\((?:[a-z]{2}|\d))/;
const NOT_A_NAME = anyOf(
  `factur*, ticket, recu, duplicata, justificatif, avoir, devis, note, bon de, original, copie, exemplaire, page, date, client, caiss*, vendeur,
  vente, table, couvert, commande, numero, reference, ref, code, echeance, tel, telephone, fax, email, mail, www, http*, naf, ape, tva, iban,
  ouvert*, horaire, lundi, samedi, dimanche, bienvenue, bonjour, merci, bientot, valable, encaissement, carte bancaire, cb, comptant, paye, payee, acquitte*, sans contact, a emporter,
  conserver, prix, total, montant, adresse, reglement, monsieur, madame, mme, credit agricole, credit mutuel, banque, societe generale, bnp, lcl, cic,
  invoice, receipt, cash bill, copy, welcome, thank*, order, rechnung, quittung`,
);
const TRADE_ONLY = anyOf(
  'restaurant, bar, brasserie, cafe, tabac, hotel, pizzeria, creperie, boulangerie, patisserie, traiteur, quincaillerie, materiaux, station, service, france, et',
  'g',
);
const SMALL_WORDS = /^(?:de|du|des|la|le|les|et|au|aux|en|sur|à|d|l|s|of|and|the)$/;
const LONGEST_NAME = 60;
const SURE_SCORE = 5;
const LEGIBLE = 0.9;

/** The phrase without its greeting, its legal details or its decoration. */
function nameIn({ box, folded }: Mention): string {
  const start = GREETING.exec(folded)?.[0].length ?? 0;
  const length = folded.slice(start).search(AFTER_NAME);
  return box.text
    .slice(start, length < 0 ? undefined : start + length)
    .replace(/[_*=#~"]+|\s+/g, ' ')
    .replace(/^[^\wÀ-ÿ]+|[^\wÀ-ÿ)]+$/g, '');
}

const isAddress = (folded: string): boolean =>
  POSTCODE.test(folded) ||
  folded.search(ADDRESS) === 0 ||
  /^\d+(?:,|\W*(?:bis|ter)? ?(?:rue|av))/.test(folded) ||
  (ADDRESS.test(folded) && /\d/.test(folded));

function couldBeName(name: string): boolean {
  const letters = name.replace(/[^a-z]/g, '').length;

  return (
    letters >= 3 &&
    letters >= lettersOf(name).length * 0.65 &&
    name.length <= LONGEST_NAME &&
    !isAddress(name) &&
    !NOT_A_NAME.test(name) &&
    !/[@:]|^[^(]*\)|\.(?:fr|com)\b/.test(name) &&
    lettersOf(name.replace(LEGAL_FORM, '')) !== ''
  );
}

/** Capitals as in a title, and letters for the digits that OCR put inside words. */
function tidy(name: string): string {
  const isMixedCase = /[a-z]{2}/.test(name) && /[A-Z]/.test(name);
  return name.replace(/[\wÀ-ÿ]+/g, (printed, at: number) => {
    const word =
      /^[^\d]*[01][^\d]*$/.test(printed) && printed.length > 3
        ? printed.replace('0', 'o').replace('1', 'i')
        : printed;
    const lower = word.toLowerCase();
    if (isMixedCase) return word;
    if (at > 0 && SMALL_WORDS.test(lower)) return lower;
    if ((LEGAL_FORM.test(lower) && lower.length <= 4) || !/[aeiouyà-ÿ]/.test(lower))
      return word.toUpperCase();
    return lower.charAt(0).toUpperCase() + lower.slice(1);
  });
}

/** A seller's name is large, comes first, stands over an address and is repeated in the small print. */
function independentName(mentions: Mention[], rows: Row[]) {
  const usualHeight = medianOf(rows.flatMap(({ boxes }) => boxes.map(({ height }) => height)));
  const candidates = mentions
    .filter(
      ({ atTop, folded }) =>
        atTop || GREETING.test(folded) || /capital|remercie|siret|r\.?c\.?s/.test(folded),
    )
    .map((mention) => ({ ...mention, name: nameIn(mention) }))
    .filter(({ name }) => couldBeName(fold(name)));

  const scored = candidates.map(({ box, row, atTop, name }, rank) => {
    const folded = fold(name);
    const letters = lettersOf(folded.replace(LEGAL_FORM, ''));
    const echoes = mentions.filter(
      (other) => other.box !== box && letters.length >= 5 && lettersOf(other.folded).includes(letters),
    );
    const [below = '', further = ''] = mentions
      .filter((other) => other.row > row && other.row <= row + 4 && overlapOf(other.box, box) > 0)
      .map((other) => other.folded);
    const isInAddress = boxesAbove(rows, row, box, row).some(({ text }) => isAddress(fold(text)));
    const score = weigh([
      [atTop, 3 / (1 + rank)],
      [atTop && box.confidence > LEGIBLE, Math.min(1, 2 * (box.height / usualHeight - 1))],
      [isAddress(below), POSTCODE.test(below) && !ADDRESS.test(below) ? 0.5 : 2.5],
      [!isAddress(below) && isAddress(further) && box.confidence > LEGIBLE, 1.5],
      [GREETING.test(fold(box.text)), 2],
      [atTop && isInAddress && echoes.length === 0, -3],
      [/\b\d/.test(folded), -1],
      [echoes.length > 0, 1],
      [!atTop || echoes.some((echo) => SIGNATURE.test(echo.folded)), 1.5],
      [LEGAL_FORM.test(folded), 0.5],
      // A drawn logo reads badly.
      [box.confidence < LEGIBLE && echoes.length === 0, 12 * (box.confidence - LEGIBLE)],
      [letters.length <= 4, -1.5],
      [folded.split(' ').length > 6, -2],
      [lettersOf(folded.replace(TRADE_ONLY, '')) === '', -4],
    ]);
    return { name, confidence: box.confidence, score };
  });
  return bestOf(
    scored.filter(({ score }) => score > 0),
    ({ score }) => score,
  );
}

export function readMerchant(
  mentions: Mention[],
  rows: Row[],
): { value: string; sure: boolean; category?: ExpenseCategory } | null {
  const known = findChain(mentions);
  if (known) return { value: known.chain.name, sure: known.atTop, category: known.chain.category };
  const own = independentName(mentions, rows);
  return own ? { value: tidy(own.name), sure: own.score >= SURE_SCORE && own.confidence > LEGIBLE } : null;
}
