import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { toast } from '../../components/toast';
import { useFinishDeletion, type Deletion } from '../../data/deletion';
import { Backdrop } from './Backdrop';

export function DeletingScreen({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const { error, retry } = useFinishDeletion(deletion, () => toast.info(t('account.deletion.done')));
  return (
    <Backdrop>
      {error ? (
        <EmptyState
          icon="wifi-off"
          title={t('account.deletion.interrupted')}
          message={t('account.deletion.willResume')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <EmptyState icon="trash-can-outline" title={t('account.deletion.running')}>
          <Spinner label={t('account.deletion.running')} size="large" />
        </EmptyState>
      )}
    </Backdrop>
  );
}
