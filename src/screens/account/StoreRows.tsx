import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/Row';
import { toast } from '../../components/toast';
import { useOffers, useRestore, useSubscription } from '../../data/subscription';
import { useServices } from '../../services';
import { BusyRow } from './BusyRow';

export function StoreRows() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { subscription } = useSubscription();
  const { unreachable } = useOffers();
  const restoration = useRestore();

  async function restore() {
    const restored = await restoration.mutateAsync();
    if (restored) toast.success(t('account.purchase.started', { plan: t(`common.plan.${restored.plan}`) }));
    else toast.info(t('account.restore.none'));
  }

  return (
    <RowGroup>
      <BusyRow
        icon="restore"
        title={t('account.restore.action')}
        subtitle={t(unreachable ? 'common.needsConnection' : 'account.restore.hint')}
        busy={restoration.isPending}
        onPress={() => restore().catch(toast.error)}
      />
      {subscription?.store === billing.store && subscription.status !== 'canceled' && (
        <Row
          icon="open-in-new"
          title={t('account.manage.action', { store: t(`account.store.${billing.store}`) })}
          subtitle={t('account.manage.hint')}
          onPress={() => billing.manage().catch(toast.error)}
        />
      )}
    </RowGroup>
  );
}
