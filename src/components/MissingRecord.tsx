import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

/** A detail screen whose record is still loading, or `gone`. */
export function MissingRecord({ title, gone }: { title: string; gone: boolean }) {
  return <Screen title={title}>{gone ? <GoneState /> : <Skeleton />}</Screen>;
}

export function GoneState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="file-hidden"
      title={t('common.gone.title')}
      message={t('common.gone.message')}
      action={{ label: t('common.gone.action'), onPress: () => navigation.goBack() }}
    />
  );
}
