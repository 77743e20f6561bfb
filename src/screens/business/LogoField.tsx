import { useBusiness } from '../../data/business';
import { useServices } from '../../services';
import { BusinessFileField } from './BusinessFileField';
import { useKeepPicked } from './useKeepPicked';

const LOGO = { maxPixels: 512 * 512, format: 'png', limit: 1 } as const;

export function LogoField() {
  const { filePicker } = useServices();
  const { business } = useBusiness();
  const keep = useKeepPicked('logo');
  return (
    <BusinessFileField
      kind="logo"
      fileKey={business.logoKey}
      onChoose={() => keep(filePicker.chooseImages(LOGO))}
    />
  );
}
