import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { Row } from '../../components/Row';
import { toast } from '../../components/toast';
import { useSignOut } from '../../data/account';
import { useHeldFiles } from '../../data/media';
import { useSession } from '../../data/session';
import { useSyncStatus } from '../../data/unsentWork';

/** Always asks, since nobody can sign in again on a site with no signal. */
function useConfirmedSignOut() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const count = useSyncStatus().unsent + useHeldFiles().length;
  return async () => {
    const question =
      count > 0
        ? {
            title: t('account.signOut.unsentTitle'),
            message: t('account.signOut.unsent', { count }),
            destructive: true,
          }
        : { title: t('account.signOut.title'), message: t('account.signOut.message') };
    if (await confirm({ ...question, icon: 'logout', confirmLabel: t('account.signOut.action') }))
      await signOut().catch(toast.error);
  };
}

export function SignOutButton() {
  const { t } = useTranslation();
  return (
    <Button label={t('account.signOut.action')} variant="text" compact onPress={useConfirmedSignOut()} />
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  return (
    <Row
      icon="logout"
      tone="neutral"
      title={t('account.signOut.action')}
      subtitle={useSession().email}
      chevron={false}
      onPress={useConfirmedSignOut()}
    />
  );
}
