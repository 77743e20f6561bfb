import type { Quote } from '../../../core/records/quote';

export function QuotePhotos(_props: { quote: Quote }) {
  return null;
}
