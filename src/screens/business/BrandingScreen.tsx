import { Screen } from '../../components/Screen';

export function BrandingScreen() {
  return <Screen title="Branding" />;
}
