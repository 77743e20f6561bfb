import { useTranslation } from 'react-i18next';
import { useToday } from '../../components/useToday';
import { useAccountExport } from '../../data/exportAccount';
import { useFormat } from '../../i18n/useFormat';
import { BusyRow } from './BusyRow';

/** Reports in its own subtitle, since it also sits in a sheet, which would hide a toast. */
export function ExportRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { start, isRunning, progress, missing, error } = useAccountExport();

  function subtitle() {
    if (isRunning)
      return progress ? t('account.export.progress', { ...progress }) : t('account.export.preparing');
    if (error) return format.error(error);
    return missing > 0 ? t('account.export.missing', { count: missing }) : t('account.export.hint');
  }

  return (
    <BusyRow
      icon={error || missing > 0 ? 'alert-outline' : 'tray-arrow-down'}
      tone={error || missing > 0 ? 'danger' : 'accent'}
      title={t('account.export.action')}
      subtitle={subtitle()}
      busy={isRunning}
      onPress={() => start({ name: `cordeau-${today}.zip`, readMe: t('account.export.readMe') })}
    />
  );
}
