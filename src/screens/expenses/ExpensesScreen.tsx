import { Screen } from '../../components/Screen';

export function ExpensesScreen() {
  return <Screen title="Expenses" />;
}
