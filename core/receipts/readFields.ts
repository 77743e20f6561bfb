import type { Day } from '../calendar/days';
import { cents } from '../money/amounts';
import { fold } from '../text/search';
import { suggestCategory } from './category';
import { foreignCurrencyIn } from './currency';
import { readDate } from './date';
import { findFigures } from './figures';
import { findMentions } from './header';
import { readMerchant } from './merchant';
import { signsOfRefund } from './refund';
import { toRows } from './rows';
import { readTotal } from './total';
import type { ReceiptField, ReceiptReading, TextPage } from './types';
import { readVat } from './vat';
import { findVatProofs } from './vatProofs';

export const EMPTY_READING: ReceiptReading = {
  merchant: null,
  date: null,
  totalTtc: null,
  vat: null,
  category: null,
  foreignCurrency: null,
  doubtful: [],
};

/** `buyer` is the user's own business, whose name stands out on a supplier's invoice too. */
export function readFields(pages: TextPage[], today: Day, buyer = ''): ReceiptReading {
  const rows = toRows(pages);
  const foldedRows = rows.map(({ text }) => fold(text));
  const foldedText = foldedRows.join('\n');
  const figuresByRow = findFigures(rows);
  const proofs = findVatProofs(figuresByRow);
  const total = readTotal(figuresByRow, proofs, foldedText);
  if (!total) return EMPTY_READING;

  const merchant = readMerchant(findMentions(rows, figuresByRow, buyer), rows);
  const date = readDate(rows, today);
  const vat = readVat(total.value, proofs, figuresByRow.flat(), rows);
  const refundSigns = signsOfRefund(rows, total.figures);
  const signed = (value: number) => cents(refundSigns > 0 ? -value : value);

  const fields = { merchant, date, totalTtc: { sure: total.sure && refundSigns !== 1 }, vat };
  return {
    merchant: merchant?.value ?? null,
    date: date?.value ?? null,
    totalTtc: signed(total.value),
    vat: vat && signed(vat.value),
    category: suggestCategory(foldedRows, figuresByRow, total.value, merchant?.category),
    foreignCurrency: foreignCurrencyIn(foldedText),
    doubtful: (Object.keys(fields) as ReceiptField[]).filter((field) => fields[field]?.sure === false),
  };
}
