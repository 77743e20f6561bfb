import { Screen } from '../../components/Screen';

export function SubscriptionScreen() {
  return <Screen title="Subscription" />;
}
