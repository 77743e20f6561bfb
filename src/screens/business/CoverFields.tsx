import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormText } from '../../components/fields/FormFields';
import { Section } from '../../components/Section';
import { useBusiness } from '../../data/business';
import { useServices } from '../../services';
import { BusinessFileField } from './BusinessFileField';
import { useKeepPicked } from './useKeepPicked';
import type { ProfileSectionProps } from './useProfileForm';

/** Enough to read the small print of a photographed A4 page. */
const CERTIFICATE_PIXELS = 4_000_000;

/** Insurance and mediation. */
export function CoverFields({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { business } = useBusiness();
  const keep = useKeepPicked('certificate');
  return (
    <Section title={t('business.sections.cover')}>
      <Card>
        <FormText
          control={control}
          name="insurance"
          label={t('business.fields.insurance')}
          hint={t('business.hints.insurance')}
          multiline
          lines={2}
          optional
        />
        <BusinessFileField
          kind="certificate"
          fileKey={business.insuranceCertificateKey}
          onChoose={() => keep(filePicker.chooseDocument({ maxPixels: CERTIFICATE_PIXELS }))}
        />
        <FormText
          control={control}
          name="mediator"
          label={t('business.fields.mediator')}
          hint={t('business.hints.mediator')}
          multiline
          lines={2}
          optional
        />
      </Card>
    </Section>
  );
}
