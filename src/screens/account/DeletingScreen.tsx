import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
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
        <LoadingState icon="trash-can-outline" title={t('account.deletion.running')} />
      )}
    </Backdrop>
  );
}
