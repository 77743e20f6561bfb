import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/toast';
import { Wordmark } from '../../components/Wordmark';
import { useReader } from '../../data/records';
import { SignOutButton } from './SignOut';

export function PlanUnknownScreen() {
  const { t } = useTranslation();
  const { refresh } = useReader();
  return (
    <Screen title={<Wordmark />} actions={<SignOutButton />}>
      <EmptyState
        icon="wifi-off"
        title={t('common.needsConnection')}
        message={t('account.planUnknown')}
        action={{ label: t('common.retry'), onPress: () => refresh('subscription').catch(toast.error) }}
      />
    </Screen>
  );
}
