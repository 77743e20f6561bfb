import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VAT_MODES } from '../../../core/money/totals';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormText } from '../../components/fields/FormFields';
import { IDENTIFIER_INPUT } from '../../components/fields/inputKinds';
import { Text } from '../../components/Text';
import { vatWording } from '../../i18n/vatWording';
import { VatChoice } from '../catalogue/ItemChoices';
import type { ProfileSectionProps } from './useProfileForm';
import { useVatNoSuggestion } from './useVatNoSuggestion';

export function VatFields({ control, children }: ProfileSectionProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  const { value: mode, onChange: setMode } = useController({ control, name: 'vatMode' }).field;
  const { value: rate, onChange: setRate } = useController({ control, name: 'defaultVat' }).field;
  const suggestVatNo = useVatNoSuggestion(control);
  return (
    <Card>
      <ChoiceChips
        label={t('business.fields.vatMode')}
        options={VAT_MODES.map((value) => ({ value, label: t(`business.vatMode.${value}`) }))}
        value={mode}
        onChange={(vatMode) => {
          suggestVatNo({ vatMode });
          setMode(vatMode);
        }}
      />
      {mode === 'standard' && (
        <VatChoice label={t('business.fields.defaultVat')} value={rate} onChange={setRate} />
      )}
      <Text variant="small" color="muted">
        {t(`business.vatModeHint.${mode}`)}
      </Text>
      {children}
    </Card>
  );
}

export function VatNumberField({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  const mode = useWatch({ control, name: 'vatMode' });
  return (
    <FormText
      control={control}
      name="vatNo"
      label={t('business.fields.vatNo')}
      hint={t('business.hints.vatNo', vatWording(mode))}
      {...IDENTIFIER_INPUT}
      optional
    />
  );
}
