import type { Day } from '../calendar/days';
import type { Cents } from '../money/amounts';
import type { ExpenseCategory } from '../records/expense';

/** A run of text on an upright page, from OCR or a PDF's text layer. Any unit; y grows downwards. */
export interface TextBox {
  text: string;
  /** The centre. */
  x: number;
  y: number;
  width: number;
  height: number;
  /** How much y grows with x along the text: not zero on a skewed or crumpled page. */
  slope: number;
  /** From 0 to 1. */
  confidence: number;
}

export type TextPage = TextBox[];

/** A field's value, and whether something else on the receipt bears it out. */
export interface Found<Value> {
  value: Value;
  sure: boolean;
}

export type ReceiptField = 'merchant' | 'date' | 'totalTtc' | 'vat';

/** A field that was not found is `null`. With no total, every field is. */
export interface ReceiptReading {
  merchant: string | null;
  date: Day | null;
  /** Negative for a refund, like its `vat`. */
  totalTtc: Cents | null;
  vat: Cents | null;
  category: ExpenseCategory | null;
  /** The ISO 4217 code, when the receipt is not in euros. Amounts are as printed, never converted. */
  foreignCurrency: string | null;
  /** Filled in, but nothing else on the receipt confirms them. */
  doubtful: ReceiptField[];
}
