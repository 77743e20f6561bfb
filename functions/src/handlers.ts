import { accountHandlers } from './accounts';
import { billingHandlers } from './billing';
import { clientHandlers } from './clients';
import { draftingHandlers } from './drafting';
import type { Handler } from './http/handler';
import { invoiceHandlers } from './invoices';
import { mediaHandlers } from './media';
import { numberingHandlers } from './numbering';
import { quoteHandlers } from './quotes';
import { receiptHandlers } from './receipts';
import { revisionHandlers } from './revisions';

export const HANDLERS: Handler[] = [
  ...accountHandlers,
  ...billingHandlers,
  ...clientHandlers,
  ...draftingHandlers,
  ...invoiceHandlers,
  ...mediaHandlers,
  ...numberingHandlers,
  ...quoteHandlers,
  ...receiptHandlers,
  ...revisionHandlers,
];
