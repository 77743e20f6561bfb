import { Screen } from '../../components/Screen';

export function ClientFormScreen() {
  return <Screen title="ClientForm" />;
}
