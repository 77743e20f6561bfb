import { Screen } from '../../components/Screen';

export function InvoiceScreen() {
  return <Screen title="Invoice" />;
}
