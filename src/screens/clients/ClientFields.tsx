import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CLIENT_KINDS, type ClientDetails } from '../../../core/records/client';
import { FormText } from '../../components/fields/FormFields';
import { EMAIL_INPUT, IDENTIFIER_INPUT } from '../../components/fields/inputKinds';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';

export function ClientFields({ control }: { control: Control<ClientDetails> }) {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const isBusiness = kind === 'business';
  return (
    <Stack gap="lg">
      <Segmented
        label={t('clients.fields.kind')}
        options={CLIENT_KINDS.map((value) => ({ value, label: t(`clients.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <FormText control={control} name="name" label={t('clients.fields.name')} autoCapitalize="words" />
      {isBusiness && (
        <FormText
          control={control}
          name="company"
          label={t('clients.fields.company')}
          autoCapitalize="words"
          optional
        />
      )}
      <FormText control={control} name="email" label={t('clients.fields.email')} {...EMAIL_INPUT} optional />
      <FormText control={control} name="phone" label={t('clients.fields.phone')} inputMode="tel" optional />
      <FormText
        control={control}
        name="address"
        label={t('clients.fields.address')}
        multiline
        lines={2}
        optional
      />
      {isBusiness && (
        <>
          <FormText
            control={control}
            name="registrationNo"
            label={t('clients.fields.registrationNo')}
            inputMode="numeric"
            optional
          />
          <FormText
            control={control}
            name="vatNo"
            label={t('clients.fields.vatNo')}
            {...IDENTIFIER_INPUT}
            optional
          />
        </>
      )}
    </Stack>
  );
}
