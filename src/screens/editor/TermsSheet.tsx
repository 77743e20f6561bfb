import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { vatModeOf } from '../../../core/quotes/drafts';
import { quoteContentSchema, quoteTermsSchema, type Quote } from '../../../core/records/quote';
import { LOCALES } from '../../../core/text/locale';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormPercent, FormText } from '../../components/fields/FormFields';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { ToggleRow } from '../../components/ToggleRow';
import { useBusiness } from '../../data/business';
import { useQuoteActions } from '../../data/quotes';
import { LiveTotals } from './LiveTotals';
import { useLiveForm } from './useLiveForm';

const { locale, vatMode, discountPercent: percent } = quoteContentSchema.shape;
const percentOrNone = percent.nullable().transform((value) => value ?? 0);
const termsFormSchema = quoteTermsSchema.extend({
  locale,
  vatMode,
  discountPercent: percentOrNone,
  depositPercent: percentOrNone,
});

export function TermsSheet({ quote, onClose }: { quote: Quote; onClose: () => void }) {
  const { t } = useTranslation();
  const { business } = useBusiness();
  const { update } = useQuoteActions();
  const [opening] = useState(() => termsFormSchema.parse(quote));
  const { control, refusal, unsaved, finish, dismiss } = useLiveForm(termsFormSchema, opening, (terms) =>
    update(quote.id, terms),
  );
  const field = (name: keyof typeof quoteTermsSchema.shape) => ({
    control,
    name,
    label: t(`editor.terms.${name}`),
  });

  return (
    <Sheet
      title={t('editor.terms.title')}
      dirty={unsaved}
      onClose={() => dismiss(onClose)}
      footer={
        <>
          <ErrorNotice error={refusal} />
          <LiveTotals quote={quote} />
          <Button label={t('common.done')} onPress={() => finish(onClose)} />
        </>
      }
    >
      <Section title={t('editor.terms.price')}>
        <Stack row align="flex-start">
          <FormPercent grow {...field('discountPercent')} />
          <FormPercent grow {...field('depositPercent')} />
        </Stack>
        {business.vatMode !== 'exempt' && (
          <Controller
            control={control}
            name="vatMode"
            render={({ field: { value, onChange } }) => (
              <ToggleRow
                label={t('editor.terms.reverseCharge')}
                hint={t('editor.terms.reverseChargeHint')}
                value={vatModeOf({ vatMode: value }, business) === 'reverseCharge'}
                onChange={(on) => onChange(on ? 'reverseCharge' : 'standard')}
              />
            )}
          />
        )}
      </Section>
      <Section title={t('editor.terms.site')}>
        <FormText {...field('siteAddress')} hint={t('editor.terms.siteAddressHint')} multiline lines={2} />
        <Stack row align="flex-start">
          <FormText grow {...field('expectedStart')} placeholder={t('editor.terms.expectedStartExample')} />
          <FormText
            grow
            {...field('expectedDuration')}
            placeholder={t('editor.terms.expectedDurationExample')}
          />
        </Stack>
        <FormText {...field('wasteStatement')} hint={t('editor.terms.wasteHint')} multiline lines={2} />
      </Section>
      <Section title={t('editor.terms.document')}>
        <FormText {...field('note')} multiline />
        <Controller
          control={control}
          name="locale"
          render={({ field: { value, onChange } }) => (
            <ChoiceChips
              label={t('editor.terms.language')}
              options={LOCALES.map((option) => ({ value: option, label: t(`common.language.${option}`) }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Section>
    </Sheet>
  );
}
