import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface EmptyListProps {
  ready: boolean;
  /** There are records, but a search or filter hides them all. */
  isFiltered?: boolean;
  /** What to show when there are no records at all. */
  children: ReactNode;
}

/** A list's `ListEmptyComponent`. */
export function EmptyList({ ready, isFiltered, children }: EmptyListProps) {
  const { t } = useTranslation();
  if (!isFiltered) return ready ? children : <Skeleton />;
  return (
    <EmptyState icon="magnify" title={t('common.noResults.title')} message={t('common.noResults.message')} />
  );
}
