import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VAT_RATES } from '../../../core/money/amounts';
import { VAT_MODES } from '../../../core/money/totals';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormText } from '../../components/fields/FormFields';
import { IDENTIFIER_INPUT } from '../../components/fields/inputKinds';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import type { ProfileSectionProps } from './useProfileForm';

export function VatFields({ control }: ProfileSectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: mode, onChange: setMode } = useController({ control, name: 'vatMode' }).field;
  const { value: rate, onChange: setRate } = useController({ control, name: 'defaultVat' }).field;
  return (
    <Section title={t('common.totals.vat')}>
      <Card>
        <ChoiceChips
          label={t('business.fields.vatMode')}
          options={VAT_MODES.map((value) => ({ value, label: t(`business.vatMode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'standard' ? (
          <ChoiceChips
            label={t('business.fields.defaultVat')}
            options={VAT_RATES.map((value) => ({ value, label: format.percent(value) }))}
            value={rate}
            onChange={setRate}
          />
        ) : null}
        <Text variant="small" color="muted">
          {t(`business.vatModeHint.${mode}`)}
        </Text>
        <FormText
          control={control}
          name="vatNo"
          label={t('business.fields.vatNo')}
          hint={t('business.hints.vatNo')}
          {...IDENTIFIER_INPUT}
          optional
        />
      </Card>
    </Section>
  );
}
