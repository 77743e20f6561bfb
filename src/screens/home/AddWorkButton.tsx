import type { Quote } from '../../../core/records/quote';

export function AddWorkButton(_props: { quote: Quote }) {
  return null;
}
