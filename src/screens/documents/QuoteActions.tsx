import type { Quote } from '../../../core/records/quote';

export function QuoteActions(_props: { quote: Quote }) {
  return null;
}
