import { Screen } from '../../components/Screen';

export function FollowUpsScreen() {
  return <Screen title="FollowUps" />;
}
