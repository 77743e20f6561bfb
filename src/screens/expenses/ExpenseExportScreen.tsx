import { Screen } from '../../components/Screen';

export function ExpenseExportScreen() {
  return <Screen title="ExpenseExport" />;
}
