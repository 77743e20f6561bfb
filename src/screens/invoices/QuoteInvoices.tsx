import type { Quote } from '../../../core/records/quote';

export function QuoteInvoices(_props: { quote: Quote }) {
  return null;
}
