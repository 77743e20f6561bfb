import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../../core/records/business';
import { changedFields } from '../../../core/records/changes';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useBusiness, useBusinessActions } from '../../data/business';
import type { ScreenProps } from '../../navigation/routes';
import { CoverFields } from './CoverFields';
import { EssentialFields } from './EssentialFields';
import { LegalFormFields } from './LegalFormFields';
import { TermsFields } from './TermsFields';
import { useProfileForm } from './useProfileForm';
import { VatFields, VatNumberField } from './VatFields';

type Props = ScreenProps<'BusinessProfile'>;

function ProfileEditor({ business, route, navigation }: Props & { business: Business }) {
  const { t } = useTranslation();
  const { update } = useBusinessActions();
  const [opened] = useState(business);
  const then = route.params?.then;
  const { control, handleSubmit, formState, forget } = useProfileForm(business, { mustBeComplete: !!then });
  const leave = useDiscardGuard(formState.isDirty, { onLeave: forget });

  const save = handleSubmit(async (profile) => {
    await update(changedFields(opened, profile));
    if (then) return leave(() => navigation.replace(then.screen, { quoteId: then.quoteId }));
    toast.success(t('common.saved'));
    leave();
  });

  return (
    <Screen
      title={t('business.profile')}
      footer={
        <Button
          label={t(then ? 'business.saveAndContinue' : 'common.save')}
          onPress={() => void save().catch(toast.error)}
        />
      }
    >
      {then && <Banner title={t('business.needed.title')} message={t('business.needed.message')} />}
      <EssentialFields control={control} />
      <Section title={t('common.totals.vat')}>
        <VatFields control={control}>
          <VatNumberField control={control} />
        </VatFields>
      </Section>
      <LegalFormFields control={control} />
      <CoverFields control={control} />
      <TermsFields control={control} />
    </Screen>
  );
}

export function BusinessProfileScreen(props: Props) {
  const { t } = useTranslation();
  const { business, ready } = useBusiness();
  if (ready) return <ProfileEditor {...props} business={business} />;
  return (
    <Screen title={t('business.profile')}>
      <Skeleton />
    </Screen>
  );
}
