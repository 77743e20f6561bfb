import { useTranslation } from 'react-i18next';
import { errorCodeOf } from '../../core/api/errors';
import { Banner } from './Banner';
import type { Action } from './Button';

interface ErrorNoticeProps {
  /** Anything thrown. Nothing shows without one. */
  error: unknown;
  onRetry?: () => void;
  actions?: Action[];
}

export function ErrorNotice({ error, onRetry, actions = [] }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  const code = errorCodeOf(error);
  const retry: Action[] = onRetry ? [{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }] : [];
  const look =
    code === 'offline' ? ({ tone: 'warning', icon: 'wifi-off' } as const) : ({ tone: 'danger' } as const);
  return <Banner alert {...look} message={t(`errors.${code}`)} actions={[...retry, ...actions]} />;
}
