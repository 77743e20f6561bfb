import { Screen } from '../../components/Screen';

export function CatalogueStarterScreen() {
  return <Screen title="CatalogueStarter" />;
}
