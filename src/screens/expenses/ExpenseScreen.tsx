import { Screen } from '../../components/Screen';

export function ExpenseScreen() {
  return <Screen title="Expense" />;
}
