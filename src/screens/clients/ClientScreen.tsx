import { Screen } from '../../components/Screen';

export function ClientScreen() {
  return <Screen title="Client" />;
}
