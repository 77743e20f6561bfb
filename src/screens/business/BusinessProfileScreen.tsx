import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { Business } from '../../../core/records/business';
import { changedFields } from '../../../core/records/changes';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useBusiness, useBusinessActions } from '../../data/business';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { CoverFields } from './CoverFields';
import { EssentialFields } from './EssentialFields';
import { LegalFormFields } from './LegalFormFields';
import { LogoField } from './LogoField';
import { TermsFields } from './TermsFields';
import { useProfileForm } from './useProfileForm';
import { VatFields, VatNumberField } from './VatFields';

type Props = ScreenProps<'BusinessProfile'>;

function ProfileEditor({ business, route, navigation }: Props & { business: Business }) {
  const { t } = useTranslation();
  const { update } = useBusinessActions();
  const [opened] = useState(business);
  const { then, focus, atNotices } = route.params ?? {};
  const { control, handleSubmit, formState, setFocus, forget } = useProfileForm(business, {
    mustBeComplete: !!then,
  });
  const leave = useDiscardGuard(formState.isDirty, { onLeave: forget });

  useEffect(() => {
    if (focus) setFocus(focus);
  }, [focus, setFocus]);

  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const hasOpened = useRef(false);
  function openHere({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!hasOpened.current) page.current?.scrollTo({ y: layout.y - space.lg, animated: false });
    hasOpened.current = true;
  }

  const save = handleSubmit(async (profile) => {
    await update(changedFields(opened, profile));
    if (then) return leave(() => navigation.replace(then.screen, { quoteId: then.quoteId }));
    toast.success(t('common.saved'));
    leave();
  });

  return (
    <Screen
      title={t('business.profile')}
      scrollRef={page}
      footer={
        <Button
          label={t(then ? 'business.saveAndContinue' : 'common.save')}
          onPress={() => void save().catch(toast.error)}
        />
      }
    >
      {then && <Banner title={t('business.needed.title')} message={t('business.needed.message')} />}
      <EssentialFields control={control} />
      <Card>
        <LogoField />
      </Card>
      <Section title={t('common.totals.vat')}>
        <VatFields control={control}>
          <VatNumberField control={control} />
        </VatFields>
      </Section>
      <View onLayout={atNotices ? openHere : undefined}>
        <LegalFormFields control={control} />
      </View>
      <CoverFields control={control} />
      <TermsFields control={control} />
    </Screen>
  );
}

export function BusinessProfileScreen(props: Props) {
  const { t } = useTranslation();
  const { business, ready } = useBusiness();
  if (ready) return <ProfileEditor {...props} business={business} />;
  return <MissingRecord title={t('business.profile')} gone={false} />;
}
