import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useStartDeletion } from '../../data/deletion';
import { useIsExporting } from '../../data/exportAccount';
import { useOnline } from '../../data/online';
import { useSubscription } from '../../data/subscription';
import { useServices } from '../../services';
import { ExportRow } from './ExportRow';

const LOSSES = ['records', 'media', 'links', 'device'] as const;

export function DeleteAccountRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <Row icon="trash-can-outline" tone="danger" title={t('account.deletion.title')} onPress={onPress} />;
}

export function DeletionWarning() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const billedBy = useSubscription().subscription?.store ?? billing.store;
  const store = t(`account.store.${billedBy}`);
  const manage = {
    label: t('account.manage.action', { store }),
    onPress: () => billing.manage().catch(toast.error),
  };
  return (
    <>
      <Section title={t('account.deletion.before')}>
        <Text>{t('account.deletion.keepInvoices')}</Text>
        <RowGroup>
          <ExportRow />
        </RowGroup>
        <Banner
          tone="warning"
          title={t('account.deletion.subscriptionTitle')}
          message={t('account.deletion.subscription', { store })}
          actions={billedBy === billing.store ? [manage] : []}
        />
      </Section>
      <Section title={t('account.deletion.lost')}>
        <Card>
          {LOSSES.map((loss) => (
            <Stack key={loss} row align="flex-start">
              <Icon name="close-circle-outline" color="danger" />
              <Stack grow>
                <Text>{t(`account.deletion.losses.${loss}`)}</Text>
              </Stack>
            </Stack>
          ))}
        </Card>
      </Section>
    </>
  );
}

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const online = useOnline();
  const isExporting = useIsExporting();
  const deletion = useStartDeletion();

  async function askThenDelete() {
    const isSure = await confirm({
      icon: 'trash-can-outline',
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      destructive: true,
    });
    if (isSure) deletion.mutate();
  }

  return (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        label={t(online ? 'account.deletion.action' : 'common.needsConnection')}
        disabled={!online || isExporting}
        loading={deletion.isPending}
        onPress={askThenDelete}
      />
    </>
  );
}
