import { useTranslation } from 'react-i18next';
import { usualUnitLabels } from '../../../core/drafting/units';
import { VAT_RATES, type VatRate } from '../../../core/money/amounts';
import { LINE_TYPES, type LineType } from '../../../core/records/catalogItem';
import type { Locale } from '../../../core/text/locale';
import { FilterChips } from '../../components/ChoiceChips';
import type { IconName } from '../../components/Icon';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

// The choices that a catalogue item and a quote line have in common.

interface Choice<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export const TYPE_ICONS: Record<LineType, IconName> = {
  service: 'tools',
  supply: 'package-variant-closed',
  labour: 'account-hard-hat-outline',
};

export function TypeChoice({ value, onChange }: Choice<LineType>) {
  const { t } = useTranslation();
  const options = LINE_TYPES.map((type) => ({ value: type, label: t(`common.lineType.${type}`) }));
  return <Segmented label={t('catalogue.type')} options={options} value={value} onChange={onChange} />;
}

export function UnitChoice({ value, onChange, locale }: Choice<string> & { locale: Locale }) {
  const { t } = useTranslation();
  const options = usualUnitLabels(locale).map((unit) => ({ value: unit, label: unit }));
  return (
    <FilterChips label={t('catalogue.usualUnits')} options={options} value={value} onChange={onChange} />
  );
}

export function VatChoice({
  value,
  onChange,
  label,
  note,
}: Choice<VatRate> & { label?: string; note?: string }) {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const name = label ?? t('catalogue.vatRate');
  const options = VAT_RATES.map((rate) => ({ value: rate, label: percent(rate) }));
  return (
    <Stack gap="sm">
      <Stack row justify="space-between">
        <Text variant="label" aria-hidden>
          {name}
        </Text>
        {!!note && (
          <Text variant="small" color="muted">
            {note}
          </Text>
        )}
      </Stack>
      <Segmented label={name} options={options} value={value} onChange={onChange} />
    </Stack>
  );
}
