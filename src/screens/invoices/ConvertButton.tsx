import type { Quote } from '../../../core/records/quote';

export function ConvertButton(_props: { quote: Quote }) {
  return null;
}
