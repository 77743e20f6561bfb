import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_BUSINESS, type Business } from '../../../core/records/business';
import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/dialogs';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { Wordmark } from '../../components/Wordmark';
import { useBusinessActions, useIsNewBusiness } from '../../data/business';
import { EssentialFields } from './EssentialFields';
import { useProfileForm } from './useProfileForm';
import { VatFields } from './VatFields';

function Onboarding() {
  const { t } = useTranslation();
  const { update } = useBusinessActions();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
    forget,
  } = useProfileForm(BLANK_BUSINESS);

  const finish = (profile: Partial<Business>) => update(profile).then(forget);

  async function skip() {
    // A blank profile records, on every phone, that the question was asked.
    if (!isDirty || (await confirmDiscard())) await finish({});
  }

  return (
    <Screen
      title={<Wordmark />}
      actions={
        <Button
          compact
          variant="text"
          label={t('common.skip')}
          onPress={() => void skip().catch(toast.error)}
        />
      }
      footer={
        <Button
          label={t('business.saveAndContinue')}
          onPress={() => void handleSubmit(finish)().catch(toast.error)}
        />
      }
    >
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {t('business.onboarding.title')}
        </Text>
        <Text color="muted">{t('business.onboarding.message')}</Text>
      </Stack>
      {/* First, since a scheme left unseen would put VAT on every quote. */}
      <VatFields control={control} />
      <EssentialFields control={control} />
    </Screen>
  );
}

/** Asks a new subscriber for what their first document will need. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  return useIsNewBusiness() ? <Onboarding /> : children;
}
