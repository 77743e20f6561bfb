import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../core/records/subscription';
import { RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useSession } from '../../data/session';
import { useSubscription } from '../../data/subscription';
import { DeleteAccountButton, DeleteAccountRow, DeletionWarning } from './DeleteAccount';
import { ExportRow } from './ExportRow';
import { LegalLinks } from './LegalLinks';
import { PlanCards } from './PlanCards';
import { PurchaseFooter } from './PurchaseFooter';
import { SignOutButton } from './SignOut';
import { StoreRows } from './StoreRows';

export function PaywallScreen() {
  const { t } = useTranslation();
  const { email } = useSession();
  const { subscription } = useSubscription();
  const [plan, setPlan] = useState<Plan>(subscription?.plan ?? 'pro');
  const [isDeleting, setIsDeleting] = useState(false);
  const lapse = subscription?.status === 'past_due' ? 'unpaid' : 'ended';
  const reason = subscription ? lapse : 'welcome';

  return (
    <Screen
      title={<Wordmark />}
      onBack={null}
      actions={<SignOutButton />}
      footer={<PurchaseFooter plan={plan} move="subscribe" />}
    >
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t(`account.paywall.${reason}.title`)}
        </Text>
        <Text color="muted">{t(`account.paywall.${reason}.message`)}</Text>
      </Stack>
      <PlanCards chosen={plan} onChoose={setPlan} />
      <StoreRows />
      <Section title={t('account.more.account')}>
        <RowGroup>
          <ExportRow />
          <DeleteAccountRow onPress={() => setIsDeleting(true)} />
        </RowGroup>
      </Section>
      <Stack gap="none">
        <Text variant="caption" color="muted" align="center">
          {email}
        </Text>
        <LegalLinks />
      </Stack>
      <Sheet
        visible={isDeleting}
        title={t('account.deletion.title')}
        footer={<DeleteAccountButton />}
        onClose={() => setIsDeleting(false)}
      >
        <DeletionWarning />
      </Sheet>
    </Screen>
  );
}
