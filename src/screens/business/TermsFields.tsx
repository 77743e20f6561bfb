import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WORDING } from '../../../core/documents/wording';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormInteger, FormText } from '../../components/fields/FormFields';
import { IDENTIFIER_INPUT } from '../../components/fields/inputKinds';
import { Section } from '../../components/Section';
import { useFormat } from '../../i18n/useFormat';
import type { ProfileSectionProps } from './useProfileForm';

/** Left empty, it shows the default text, which each document prints in its own language. */
function DefaultedText({ control, name }: ProfileSectionProps & { name: 'termsText' | 'legalText' }) {
  const { t } = useTranslation();
  const standard = WORDING[useFormat().locale].defaults[name];
  const { value, onChange } = useController({ control, name }).field;
  return (
    <>
      <FormText
        control={control}
        name={name}
        label={t(`business.fields.${name}`)}
        placeholder={standard}
        hint={t('business.hints.defaultText')}
        multiline
        lines={5}
      />
      {value === '' && (
        <Button
          compact
          variant="tonal"
          icon="pencil-outline"
          label={t(`business.adapt.${name}`)}
          onPress={() => onChange(standard)}
        />
      )}
    </>
  );
}

export function TermsFields({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('business.sections.payment')}>
        <Card>
          <FormText
            control={control}
            name="iban"
            label="IBAN"
            hint={t('business.hints.iban')}
            {...IDENTIFIER_INPUT}
            optional
          />
          <FormText control={control} name="bic" label="BIC" {...IDENTIFIER_INPUT} optional />
          <DefaultedText control={control} name="termsText" />
        </Card>
      </Section>
      <Section title={t('business.sections.notices')}>
        <Card>
          <FormInteger control={control} name="validityDays" label={t('business.fields.validityDays')} />
          <DefaultedText control={control} name="legalText" />
        </Card>
      </Section>
    </>
  );
}
