import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { compact, hasSiretChecksum, vatNumberOf } from '../../../core/business/identifiers';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormText } from '../../components/fields/FormFields';
import { EMAIL_INPUT } from '../../components/fields/inputKinds';
import { TextField } from '../../components/fields/TextField';
import type { ProfileSectionProps } from './useProfileForm';

const suggestedVatNo = (typed: string): string =>
  hasSiretChecksum(compact(typed)) ? vatNumberOf(compact(typed)) : '';

function RegistrationField({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'registrationNo' });
  const { ref, value, onChange } = field;
  const { value: vatNo, onChange: setVatNo } = useController({ control, name: 'vatNo' }).field;
  const siret = compact(value);

  function type(typed: string) {
    // The suggestion follows the SIRET until the user writes a VAT number of their own.
    if (vatNo === '' || vatNo === suggestedVatNo(value)) setVatNo(suggestedVatNo(typed));
    onChange(typed);
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('business.fields.registrationNo')}
        hint={t('business.hints.registrationNo')}
        inputMode="numeric"
        value={value}
        onChange={type}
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
