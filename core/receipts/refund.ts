import { fold } from '../text/search';
import { withRole, type Figure } from './figures';
import type { Row } from './rows';
import { anyOf } from './words';

const TITLES = anyOf(
  `avoir, avoir client, avoir sur facture, facture d'avoir, facture avoir, bon d'avoir, ticket d'avoir, note de credit, remboursement,
  ticket de remboursement, retour, retour marchandise, retour client, retour article, ticket de retour, ticket retour, bon de retour,
  credit note, refund, gutschrift`,
);
/** A title stands alone or before its number, unlike « avoir sous 15 jours » in the small print. */
const TITLE = new RegExp(String.raw`^\W*${TITLES.source}(?:\W*$|\W*n[°o\W]|\W+[a-z]{0,3}-?\d{4})`);
const REFUND_LABEL = anyOf(
  "a rembourser, total avoir, total de l'avoir, montant de l'avoir, total rembourse, montant rembourse, a votre credit, net a deduire",
);

/** What says that the money came back: the wording, a minus sign on the total, both or neither. */
export function signsOfRefund(rows: Row[], total: Figure[]): number {
  const named = withRole(total, 'due', 'gross', 'total');
  const printed = named.length > 0 ? named : total;
  const isTitled = rows
    .slice(0, printed[0]?.row)
    .some(({ boxes }) => boxes.some(({ text }) => TITLE.test(fold(text))));
  const isLabelled = total.some(({ row }) => REFUND_LABEL.test(fold(rows[row]?.text ?? '')));
  const isSigned = printed.filter(({ negative }) => negative).length * 2 >= printed.length;
  return Number(isTitled || isLabelled) + Number(isSigned);
}
