import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLANS } from '../../../core/records/subscription';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useSubscription } from '../../data/subscription';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services';
import { CurrentPlan } from './CurrentPlan';
import { LegalLinks } from './LegalLinks';
import { PlanCards } from './PlanCards';
import { PurchaseFooter } from './PurchaseFooter';
import { StoreRows } from './StoreRows';

export function SubscriptionScreen({ navigation, route }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { subscription } = useSubscription();
  const suggested = route.params?.suggested;
  const [choice, setChoice] = useState(suggested);
  if (!subscription) return null;

  const chosen = choice ?? subscription.plan;
  // Buying here as well would leave the user paying both stores.
  const isBilledElsewhere = subscription.store !== billing.store;
  const footer = chosen !== subscription.plan && !isBilledElsewhere && (
    <PurchaseFooter
      plan={chosen}
      move={PLANS.indexOf(chosen) > PLANS.indexOf(subscription.plan) ? 'upgrade' : 'downgrade'}
      // Someone sent here by a limit goes back to what they were doing.
      onStarted={() => suggested && navigation.isFocused() && navigation.goBack()}
    />
  );

  return (
    <Screen title={t('account.subscription.title')} footer={footer}>
      {!suggested && <CurrentPlan subscription={subscription} />}
      <Section title={t('account.subscription.change')}>
        {isBilledElsewhere && (
          <Banner
            message={t('account.subscription.elsewhere', { store: t(`account.store.${subscription.store}`) })}
          />
        )}
        <PlanCards chosen={chosen} current={subscription.plan} onChoose={setChoice} />
        <Text variant="small" color="muted" align="center">
          {t('account.subscription.reassurance')}
        </Text>
      </Section>
      {suggested && <CurrentPlan subscription={subscription} />}
      <StoreRows />
      <LegalLinks />
    </Screen>
  );
}
