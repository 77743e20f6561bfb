import { Screen } from '../../components/Screen';

export function QuoteScreen() {
  return <Screen title="Quote" />;
}
