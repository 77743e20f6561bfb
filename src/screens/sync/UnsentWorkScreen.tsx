import { Screen } from '../../components/Screen';

export function UnsentWorkScreen() {
  return <Screen title="UnsentWork" />;
}
