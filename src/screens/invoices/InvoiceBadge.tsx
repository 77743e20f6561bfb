import { useTranslation } from 'react-i18next';
import { stateOn, type InvoiceState } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { useToday } from '../../components/useToday';
import type { Tone } from '../../theme';

const LOOKS: Record<InvoiceState, { tone: Tone; icon: IconName }> = {
  unpaid: { tone: 'info', icon: 'clock-outline' },
  partial: { tone: 'accent', icon: 'circle-half-full' },
  paid: { tone: 'money', icon: 'check-circle-outline' },
  overdue: { tone: 'danger', icon: 'clock-alert-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  credit: { tone: 'neutral', icon: 'undo-variant' },
};

export function InvoiceBadge({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const state = stateOn(invoice, useToday());
  return <Badge label={t(`invoices.states.${state}`)} {...LOOKS[state]} />;
}
