import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { compact, hasSiretChecksum } from '../../../core/business/identifiers';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormText } from '../../components/fields/FormFields';
import { EMAIL_INPUT } from '../../components/fields/inputKinds';
import { TextField } from '../../components/fields/TextField';
import type { ProfileSectionProps } from './useProfileForm';
import { useVatNoSuggestion } from './useVatNoSuggestion';

function RegistrationField({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'registrationNo' });
  const { ref, value, onChange } = field;
  const suggestVatNo = useVatNoSuggestion(control);
  const siret = compact(value);

  return (
    <>
      <TextField
        ref={ref}
        label={t('business.fields.registrationNo')}
        hint={t('business.hints.registrationNo')}
        inputMode="numeric"
        value={value}
        onChange={(registrationNo) => {
          suggestVatNo({ registrationNo });
          onChange(registrationNo);
        }}
        error={fieldState.error?.message}
      />
      {siret.length === 14 && !hasSiretChecksum(siret) && (
        <Banner alert tone="warning" message={t('business.likelyTypo')} />
      )}
    </>
  );
}

/** What the first document needs. */
export function EssentialFields({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormText
        control={control}
        name="name"
        label={t('business.fields.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormText
        control={control}
        name="address"
        label={t('business.fields.address')}
        autoComplete="street-address"
        multiline
        lines={2}
      />
      <FormText
        control={control}
        name="phone"
        label={t('business.fields.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormText
        control={control}
        name="email"
        label={t('business.fields.email')}
        hint={t('business.hints.email')}
        {...EMAIL_INPUT}
        autoComplete="email"
      />
      <RegistrationField control={control} />
    </Card>
  );
}
