import { Screen } from '../../components/Screen';

export function CatalogueScreen() {
  return <Screen title="Catalogue" />;
}
