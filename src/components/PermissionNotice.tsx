import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import type { Action } from './Button';
import type { IconName } from './Icon';

interface PermissionNoticeProps {
  /** Why the app needs the permission, and what still works without it. */
  reason: string;
  icon?: IconName;
  onOpenSettings: () => void;
  actions?: Action[];
}

export function PermissionNotice({
  reason,
  icon = 'lock-outline',
  onOpenSettings,
  actions = [],
}: PermissionNoticeProps) {
  const { t } = useTranslation();
  const openSettings: Action = {
    label: t('common.openSettings'),
    icon: 'cog-outline',
    onPress: onOpenSettings,
  };
  return <Banner alert tone="warning" icon={icon} message={reason} actions={[openSettings, ...actions]} />;
}
