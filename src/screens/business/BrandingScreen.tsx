import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { TEMPLATES, type Business } from '../../../core/records/business';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { toast } from '../../components/toast';
import { useBusiness, useBusinessActions } from '../../data/business';
import { AccentPicker } from './AccentPicker';
import { BrandingPreview } from './BrandingPreview';
import { BusinessFileField } from './BusinessFileField';
import { LogoField } from './LogoField';
import { SignatureSheet } from './SignatureSheet';

/** Leaves the templates and colours in view under the page that they change. */
const PREVIEW_SHARE_OF_SCREEN = 0.52;

export function BrandingScreen() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { business } = useBusiness();
  const { update } = useBusinessActions();
  const [isSigning, setSigning] = useState(false);
  const change = (fields: Partial<Business>) => void update(fields).catch(toast.error);

  return (
    <Screen title={t('business.branding.title')} subtitle={t('business.branding.savedAtOnce')}>
      <Stack align="center" style={{ height: height * PREVIEW_SHARE_OF_SCREEN }}>
        <BrandingPreview business={business} />
      </Stack>
      <Segmented
        label={t('business.branding.template')}
        options={TEMPLATES.map((value) => ({ value, label: t(`business.templates.${value}`) }))}
        value={business.template}
        onChange={(template) => change({ template })}
      />
      <Card>
        <AccentPicker value={business.accentHex} onChange={(accentHex) => change({ accentHex })} />
      </Card>
      <Section title={t('business.branding.marks')}>
        <Card>
          <LogoField />
          <Divider />
          <BusinessFileField
            kind="signature"
            fileKey={business.signatureKey}
            onChoose={() => setSigning(true)}
          />
        </Card>
      </Section>
      {isSigning && <SignatureSheet onClose={() => setSigning(false)} />}
    </Screen>
  );
}
