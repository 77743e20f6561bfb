import { useTranslation } from 'react-i18next';
import { GoneState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

export function MissingClient({ gone }: { gone: boolean }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('clients.one')}>{gone ? <GoneState title={t('clients.gone')} /> : <Skeleton />}</Screen>
  );
}
