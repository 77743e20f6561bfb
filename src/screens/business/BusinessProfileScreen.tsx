import { Screen } from '../../components/Screen';

export function BusinessProfileScreen() {
  return <Screen title="BusinessProfile" />;
}
