import { Screen } from '../../components/Screen';

export function QuotePreviewScreen() {
  return <Screen title="QuotePreview" />;
}
