import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEGAL_FORMS } from '../../../core/records/business';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormText } from '../../components/fields/FormFields';
import { Section } from '../../components/Section';
import type { ProfileSectionProps } from './useProfileForm';

export function LegalFormFields({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { value: form, onChange: setForm } = useController({ control, name: 'legalForm' }).field;
  return (
    <Section title={t('business.sections.legal')}>
      <Card>
        <ChoiceChips
          label={t('business.fields.legalForm')}
          options={LEGAL_FORMS.map((value) => ({
            value,
            label: value === 'EI' ? t('business.soleTrader') : value,
          }))}
          value={form}
          onChange={setForm}
        />
        {form === 'EI' && (
          <FormText
            control={control}
            name="ownerName"
            label={t('business.fields.ownerName')}
            hint={t('business.hints.ownerName')}
            autoCapitalize="words"
            autoComplete="name"
          />
        )}
        {form !== null && form !== 'EI' && (
          <FormText
            control={control}
            name="capital"
            label={t('business.fields.capital')}
            hint={t('business.hints.capital')}
          />
        )}
        <FormText
          control={control}
          name="registryCity"
          label={t('business.fields.registryCity')}
          hint={t('business.hints.registryCity')}
          autoCapitalize="words"
          optional
        />
      </Card>
    </Section>
  );
}
