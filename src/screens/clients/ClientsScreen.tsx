import { Screen } from '../../components/Screen';

export function ClientsScreen() {
  return <Screen title="Clients" />;
}
