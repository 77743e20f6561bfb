import { fold } from '../text/search';
import type { Figure } from './figures';
import { ITEMS_HEADING } from './roles';
import { boxesAbove, type Row } from './rows';
import type { TextBox } from './types';
import { anyOf, lettersOf } from './words';

/** A phrase that may name the seller. */
export interface Mention {
  box: TextBox;
  folded: string;
  row: number;
  /** Above the items. Otherwise it is small print that signs the receipt. */
  atTop: boolean;
}

export const ADDRESS = anyOf(
  `rue, avenue, av, ave, bd, boulevard, route, rte, chemin, impasse, allee, quai, place, cours, promenade, faubourg, zi, za, zac, zae, zone,
  parc d'activite, centre commercial, centre cial, ccial, cc, lieu dit, rond point, carrefour de, carrefour du, cedex, rn, road, street, strasse`,
);
export const POSTCODE = /(?<!\d)\d{5} ?[a-z]{2}/;
export const LEGAL_FORM = anyOf(
  'sarl, sas, sasu, eurl, snc, sa, ets, etablissements, scop, gmbh, ag, ltd, plc, srl, bv',
);
export const LEGAL_NOTICE = /capital|sire[tn]|\br\.?c\.?s|siege ?social/;
export const SIGNATURE = new RegExp(
  String.raw`${LEGAL_NOTICE.source}|www|@|\.(?:fr|com)\b|(?<!com)merci|bientot|bienvenue|magasin|thank`,
);

const BUYER_HEADING = anyOf(
  'client, facture a, facturer a, livre a, livrer a, adresse de facturation, adresse de livraison, destinataire, doit, chantier, billing address, delivery address, bill to, ship to, sold to',
);

const MOST_TOP_ROWS = 16;
const MOST_MENTIONS = 100;

/** The phrases at the top and in the small print, without the items or the buyer's name and address. */
export function findMentions(rows: Row[], byRow: Figure[][], buyer: string): Mention[] {
  const firstItem = rows.findIndex(
    ({ text }, row) =>
      ITEMS_HEADING.test(fold(text)) ||
      byRow[row]?.some(({ role, clear }) => clear && (!role || role === 'total')),
  );
  const topRows = Math.min(MOST_TOP_ROWS, firstItem < 0 ? rows.length : firstItem);
  const buyerLetters = lettersOf(fold(buyer).replace(LEGAL_FORM, ''));

  const isBuyer = ({ box, folded, row }: Mention) =>
    (buyerLetters !== '' && lettersOf(folded.replace(LEGAL_FORM, '')) === buyerLetters) ||
    boxesAbove(rows, row, box, 2)
      .slice(0, 1)
      .some(
        ({ text }) =>
          BUYER_HEADING.test(fold(text)) && !/\d|ticket|re[cç]u|copie|exemplaire|service/i.test(text),
      );

  const signsOff = (row: number) =>
    SIGNATURE.test(fold(rows[row]?.text ?? '')) ||
    (byRow[row]?.length === 0 && /^siege|^\w{2,4} au capital/.test(fold(rows[row + 1]?.text ?? '')));

  return rows
    .flatMap(({ boxes }, row) =>
      boxes.map((box) => ({ box, folded: fold(box.text), row, atTop: row < topRows })),
    )
    .filter((mention) => (mention.atTop ? !isBuyer(mention) : signsOff(mention.row)))
    .slice(0, MOST_MENTIONS);
}
