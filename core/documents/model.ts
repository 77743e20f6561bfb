import type { Cents } from '../money/amounts';
import type { QuoteSnapshot } from '../records/issuedQuote';
import type { Markup } from './html';

/** Printed only when it has a value. */
export interface Labelled {
  label: string;
  value: string;
}

export interface AmountRow {
  label: string;
  amount: Cents;
  strong?: boolean;
}

/** What quotes, invoices and credit notes print alike. A quote's snapshot is one. */
export type DocumentContent = Pick<
  QuoteSnapshot,
  | 'number'
  | 'locale'
  | 'vatMode'
  | 'business'
  | 'recipient'
  | 'title'
  | 'siteAddress'
  | 'lines'
  | 'discountPercent'
  | 'totals'
>;

export interface DocumentModel {
  content: DocumentContent;
  /** « Devis », « Facture d’acompte ». */
  kind: string;
  /** Dates and related documents, under the number. */
  references: Labelled[];
  /** Facts about the job, beside the site address. */
  schedule?: Labelled[];
  /** A word to the client, above the lines. */
  note?: string;
  /** Amounts before tax that come off the lines, after the discount. `content.totals` is net of them. */
  deductions?: AmountRow[];
  /** Rows under the total with tax: a deposit, what is left to pay. */
  settlement?: AmountRow[];
  /** Sentences beside the totals. The VAT mode's own is added. */
  mentions?: string[];
  /** Stays on the same page as the totals. */
  closing: Markup;
  /** Small print. The business's terms, notices, insurance and mediator are added. */
  clauses: Labelled[];
  /** Leaves out the business's payment terms and legal notices. */
  asksNoPayment?: boolean;
  annex?: Markup;
}

/** `data:` URIs by media key: nothing in a document is fetched. A missing image is left out. */
export type DocumentImages = Readonly<Record<string, string | undefined>>;

/** « Devis Q-2027-0043 ». */
export const documentName = ({ kind, content }: DocumentModel): string =>
  [kind, content.number].filter(Boolean).join(' ');

export const pdfFileName = (model: DocumentModel): string =>
  `${documentName(model).replace(/ d’|[^\w-]+/g, '-')}.pdf`;
