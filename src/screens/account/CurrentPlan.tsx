import { useTranslation } from 'react-i18next';
import { parisDay } from '../../../core/calendar/days';
import type { Subscription } from '../../../core/records/subscription';
import { Row, RowGroup } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import { UsageMeters } from './UsageMeters';

export function CurrentPlan({ subscription, onPress }: { subscription: Subscription; onPress?: () => void }) {
  const { t } = useTranslation();
  const { plan, status, renews, currentPeriodEnd } = subscription;
  const day = useFormat().longDay(parisDay(currentPeriodEnd));
  const next = renews ? 'renewsOn' : 'endsOn';
  return (
    <RowGroup>
      <Row
        icon="card-account-details-star-outline"
        title={t('account.subscription.named', { plan: t(`common.plan.${plan}`) })}
        subtitle={t(`account.subscription.${status === 'trialing' ? 'trialUntil' : next}`, { day })}
        onPress={onPress}
      />
      <Stack style={{ padding: space.lg }}>
        <UsageMeters plan={plan} />
      </Stack>
    </RowGroup>
  );
}
