import { Screen } from '../../components/Screen';

export function NumberingScreen() {
  return <Screen title="Numbering" />;
}
