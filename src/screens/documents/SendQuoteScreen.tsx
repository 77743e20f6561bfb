import { Screen } from '../../components/Screen';

export function SendQuoteScreen() {
  return <Screen title="SendQuote" />;
}
