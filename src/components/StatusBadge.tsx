import { useTranslation } from 'react-i18next';
import type { QuoteStatus } from '../../core/records/quote';
import type { Tone } from '../theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';

export const STATUS_LOOKS: Record<QuoteStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  viewed: { tone: 'accent', icon: 'eye-outline' },
  accepted: { tone: 'money', icon: 'check-decagram-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
};

export function StatusBadge({ status }: { status: QuoteStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_LOOKS[status]} />;
}
