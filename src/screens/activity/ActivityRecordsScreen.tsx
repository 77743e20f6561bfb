import { Screen } from '../../components/Screen';

export function ActivityRecordsScreen() {
  return <Screen title="ActivityRecords" />;
}
