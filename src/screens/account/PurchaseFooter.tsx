import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../core/records/subscription';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useOffers, usePurchase } from '../../data/subscription';
import { useServices } from '../../services';

interface PurchaseFooterProps {
  plan: Plan;
  move: 'subscribe' | 'upgrade' | 'downgrade';
  onStarted?: () => void;
}

export function PurchaseFooter({ plan, move, onStarted }: PurchaseFooterProps) {
  const { t } = useTranslation();
  const { store } = useServices().billing;
  const { offers, unreachable, retry } = useOffers();
  const purchase = usePurchase();
  const offer = offers?.find((candidate) => candidate.plan === plan);
  const words = { plan: t(`common.plan.${plan}`), price: offer?.price, store: t(`account.store.${store}`) };
  const trialDays = move === 'subscribe' ? offer?.trialDays : 0;

  // Not `mutate`'s callback: a successful purchase takes the paywall away before that could run.
  async function buy() {
    const outcome = await purchase.mutateAsync(plan).catch(() => null);
    if (outcome === 'started') {
      toast.success(t('account.purchase.started', words));
      onStarted?.();
    } else if (outcome && outcome !== 'cancelled') toast.info(t(`account.purchase.${outcome}`, words));
  }

  if (unreachable)
    return <Button label={t('common.needsConnection')} icon="refresh" variant="secondary" onPress={retry} />;
  if (offers && !offer)
    return <Button label={t('account.purchase.notOnSale')} variant="secondary" disabled />;
  return (
    <>
      <ErrorNotice error={purchase.error} />
      <Button
        label={t(move === 'subscribe' ? 'account.purchase.subscribe' : 'account.purchase.change', words)}
        loading={!offers || purchase.isPending}
        onPress={buy}
      />
      {offer && (
        <Text variant="caption" color="muted" align="center">
          {!!trialDays && `${t('account.purchase.trial', { count: trialDays })} `}
          {t(`account.purchase.price.${move}`, words)} {t('account.purchase.renewal', words)}
        </Text>
      )}
    </>
  );
}
