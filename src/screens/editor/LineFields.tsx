import { memo } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VatMode } from '../../../core/money/totals';
import type { LineValues } from '../../../core/quotes/lines';
import type { Locale } from '../../../core/text/locale';
import { FormMoney, FormQuantity, FormText } from '../../components/fields/FormFields';
import { Stack } from '../../components/Stack';
import { vatWording } from '../../i18n/vatWording';
import { TypeChoice, UnitChoice, VatChoice } from '../catalogue/ItemChoices';

export const Figures = memo(function Figures({
  control,
  locale,
  vatMode,
  asksPrice,
}: {
  control: Control<LineValues>;
  locale: Locale;
  vatMode: VatMode;
  asksPrice: boolean;
}) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Stack row align="flex-start" gap="sm">
        <FormQuantity grow control={control} name="qty" label={t('editor.line.quantity')} />
        <FormText
          grow
          control={control}
          name="unit"
          label={t('catalogue.unit')}
          autoCapitalize="none"
          selectTextOnFocus
        />
        <Stack style={{ flex: 1.5 }}>
          <FormMoney
            control={control}
            name="unitPrice"
            autoFocus={asksPrice}
            label={t('catalogue.unitPrice', vatWording(vatMode))}
          />
        </Stack>
      </Stack>
      <Controller
        control={control}
        name="unit"
        render={({ field }) => <UnitChoice {...field} locale={locale} />}
      />
    </Stack>
  );
});

export const Classification = memo(function Classification({
  control,
  chargesVat,
}: {
  control: Control<LineValues>;
  chargesVat: boolean;
}) {
  return (
    <>
      <Controller control={control} name="type" render={({ field }) => <TypeChoice {...field} />} />
      {chargesVat && (
        <Controller control={control} name="vatRate" render={({ field }) => <VatChoice {...field} />} />
      )}
    </>
  );
});
