import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { DeleteAccountButton, DeletionWarning } from './DeleteAccount';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.deletion.title')} footer={<DeleteAccountButton />}>
      <DeletionWarning />
    </Screen>
  );
}
