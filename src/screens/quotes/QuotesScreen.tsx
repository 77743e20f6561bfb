import { Screen } from '../../components/Screen';

export function QuotesScreen() {
  return <Screen title="Quotes" />;
}
