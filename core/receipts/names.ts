import { ADDRESS, LEGAL_FORM, POSTCODE, type Mention } from './header';
import { anyOf } from './words';

export const GREETING =
  /^.*?(?:bienvenue (?:chez|a|au|dans votre)|welcome to|a bientot chez|visite chez|vendu ?par|emetteur|fournisseur)\W+/;
const AFTER_NAME =
  / ?[-–—−•|·](?= |\d|sarl|sas|eurl)|\W*(?:(?:au ?|avec ?)?capital|\bsiret|\bsiren|\br\.?c\.?s\b|\bvous (?:remercie|souhaite|accueille)|\btel\b|, ?\d|\((?:[a-z]{2}|\d))/;
const NOT_A_NAME = anyOf(
  `factur*, ticket, recu, duplicata, justificatif, avoir, devis, note, bon de, original, copie, exemplaire, page, date, client, caiss*, vendeur,
  vente, table, couvert, commande, numero, reference, ref, code, echeance, tel, telephone, fax, email, mail, www, http*, naf, ape, tva, iban, siege,
  ouvert*, horaire, lundi, samedi, dimanche, bienvenue, bonjour, merci, bientot, valable, encaissement, carte bancaire, cb, comptant, paye, payee, acquitte*, sans contact, a emporter,
  conserver, prix, total, montant, adresse, reglement, monsieur, madame, mme, credit agricole, credit mutuel, banque, societe generale, bnp, lcl, cic,
  invoice, receipt, address, copy, welcome, thank*, order, rechnung, quittung`,
);
const SMALL_WORD = /^(?:de|du|des|la|le|les|et|au|aux|en|sur|à|d|l|s|of|and|the)$/;
const INITIALS = /^(?:sarl|sasu?|eurl|sa|ag|[^aeiouyà-ÿ]+)$/;
const LONGEST_NAME = 60;

/** The phrase without its greeting, its legal details or its decoration. */
export function nameIn({ box, folded }: Mention): string {
  const start = GREETING.exec(folded)?.[0].length ?? 0;
  const length = folded.slice(start + 3).search(AFTER_NAME);
  return box.text
    .slice(start, length < 0 ? undefined : start + 3 + length)
    .replace(/[_*=#~"\s]+/g, ' ')
    .replace(/^[^\wÀ-ÿ]+|[^\wÀ-ÿ):]+$/g, '');
}

export const isAddress = (folded: string): boolean =>
  POSTCODE.test(folded) ||
  folded.search(ADDRESS) === 0 ||
  /^\d+(?:,|\W*(?:bis|ter)? ?(?:rue|av))/.test(folded) ||
  (ADDRESS.test(folded) && /\d/.test(folded));

export function couldBeName(folded: string): boolean {
  const letters = folded.replace(LEGAL_FORM, '').replace(/[^a-z]/g, '').length;
  const digits = folded.replace(/\D/g, '').length;
  const isFragment = /[@:]|^[^(]*\)|\.(?:fr|com)\b|\d{4}.*,/.test(folded);
  return (
    letters >= Math.max(3, 2 * digits) &&
    folded.length <= LONGEST_NAME &&
    !isFragment &&
    !isAddress(folded) &&
    !NOT_A_NAME.test(folded)
  );
}

/** Capitals as in a title, and letters for the digits that OCR put inside words. */
export function tidyName(name: string): string {
  const isMixedCase = /[a-z]{2}/.test(name) && /[A-Z]/.test(name);
  return name.replace(/[\wÀ-ÿ]+/g, (printed, at: number) => {
    const word =
      /^\D*[01]\D*$/.test(printed) && printed.length > 3
        ? printed.replace('0', 'o').replace('1', 'i')
        : printed;
    const lower = word.toLowerCase();
    if (isMixedCase && !/^[A-ZÀ-Ý]{5}/.test(printed)) return word;
    if (at > 0 && SMALL_WORD.test(lower) && name[at + word.length] !== '.') return lower;
    return INITIALS.test(lower) ? word.toUpperCase() : lower.charAt(0).toUpperCase() + lower.slice(1);
  });
}
