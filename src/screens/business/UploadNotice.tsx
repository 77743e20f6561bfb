import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { useUpload } from '../../data/media';

export function UploadNotice({ fileKey }: { fileKey: string | null }) {
  const { t } = useTranslation();
  const { status, progress, error } = useUpload(fileKey);
  if (status === 'uploading') return <ProgressBar value={progress} label={t('business.uploading')} />;
  if (status === 'waiting')
    return <Badge tone="warning" icon="cloud-off-outline" label={t('common.needsConnection')} />;
  return error && <Banner tone="danger" message={t(`errors.${error}`)} />;
}
