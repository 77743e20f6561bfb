import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

/** For a wait that has a name, such as reading a receipt. Lists use `Skeleton`. */
export function LoadingState({
  title,
  message,
  icon = 'timer-sand',
}: {
  title?: string;
  message?: string;
  icon?: IconName;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = title ?? t('common.loading');
  return (
    <EmptyState icon={icon} title={label} message={message}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
    </EmptyState>
  );
}
