import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { useUpload } from '../../data/media';

export function ReceiptUpload({ receiptKey }: { receiptKey: string }) {
  const { t } = useTranslation();
  const { status, progress, error } = useUpload(receiptKey);
  if (status === 'uploading') return <ProgressBar value={progress} label={t('expenses.receipt.uploading')} />;
  if (status === 'waiting') {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title={t('common.needsConnection')}
        message={t('expenses.receipt.waiting')}
      />
    );
  }
  return error && <Banner tone="danger" message={t(`errors.${error}`)} />;
}
