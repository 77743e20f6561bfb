import { Screen } from '../../components/Screen';

export function InvoicePreviewScreen() {
  return <Screen title="InvoicePreview" />;
}
