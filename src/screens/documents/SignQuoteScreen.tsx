import { Screen } from '../../components/Screen';

export function SignQuoteScreen() {
  return <Screen title="SignQuote" />;
}
