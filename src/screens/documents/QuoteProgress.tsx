import type { Quote } from '../../../core/records/quote';

export function QuoteProgress(_props: { quote: Quote }) {
  return null;
}
