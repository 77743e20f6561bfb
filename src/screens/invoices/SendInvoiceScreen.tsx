import { Screen } from '../../components/Screen';

export function SendInvoiceScreen() {
  return <Screen title="SendInvoice" />;
}
