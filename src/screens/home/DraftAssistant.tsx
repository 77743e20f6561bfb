import type { Quote } from '../../../core/records/quote';

export function DraftAssistant(_props: { quote: Quote }) {
  return null;
}
