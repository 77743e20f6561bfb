import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCodeOf, isTransient } from '../../../core/api/errors';
import { Banner } from '../../components/Banner';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { useUpgradePrompt } from '../../components/useUpgradePrompt';
import { useOnline } from '../../data/online';
import type { ReceiptReadingState } from '../../data/receipts';
import { useSubscription } from '../../data/subscription';

/** The rest of the bar stands for the server's reading, which reports no progress. */
const UPLOAD_SHARE = 0.7;

/** Damaged or blank, so not worth keeping for later. */
export const isUnreadable = ({ error }: ReceiptReadingState): boolean =>
  !!error && ['unreadableFile', 'noTextFound'].includes(errorCodeOf(error));

export function needsAnotherPicture({ reading, error }: ReceiptReadingState): boolean {
  const code = error && errorCodeOf(error);
  return code ? !isTransient(code) && code !== 'limitReached' : reading?.totalTtc === null;
}

export function ReadingNotice({ reading, error, isReading, uploaded, retry }: ReceiptReadingState) {
  const { t } = useTranslation();
  const online = useOnline();
  const plan = useSubscription().subscription?.plan;
  const promptUpgrade = useUpgradePrompt();
  const code = error && errorCodeOf(error);

  const offerUpgrade = () =>
    promptUpgrade(error, { label: t('expenses.reading.typeInstead'), onPress: () => undefined });
  const onFailure = useEffectEvent(offerUpgrade);
  useEffect(() => void onFailure(), [error]);
  const onReconnect = useEffectEvent(() => code === 'offline' && retry());
  useEffect(() => void (online && onReconnect()), [online]);
  const onPlanChange = useEffectEvent(() => code === 'limitReached' && !isReading && retry());
  useEffect(() => void onPlanChange(), [plan]);

  if (isReading) {
    const title = t(uploaded < 1 ? 'expenses.reading.sending' : 'expenses.reading.reading');
    return (
      <Banner tone="accent" icon="line-scan" title={title}>
        <ProgressBar value={uploaded * UPLOAD_SHARE} label={title} />
      </Banner>
    );
  }
  if (code === 'offline' && !online) {
    return (
      <Banner
        alert
        tone="warning"
        icon="wifi-off"
        title={t('common.needsConnection')}
        message={t('expenses.reading.offline')}
      />
    );
  }
  if (code === 'limitReached') {
    const seePlans = { label: t('common.upgrade.seePlans'), onPress: offerUpgrade };
    return <Banner tone="warning" message={t('expenses.reading.atLimit')} actions={[seePlans]} />;
  }
  if (code) return <ErrorNotice error={error} onRetry={isTransient(code) ? () => void retry() : undefined} />;

  if (!reading) return null;
  if (reading.totalTtc === null)
    return <Banner alert tone="warning" message={t('expenses.reading.noTotal')} />;
  if (reading.foreignCurrency) {
    const title = t('expenses.reading.currencyTitle', { currency: reading.foreignCurrency });
    return <Banner alert tone="warning" title={title} message={t('expenses.reading.currency')} />;
  }
  return <Banner alert tone="money" message={t('expenses.reading.done')} />;
}
