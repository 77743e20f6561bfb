import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../core/records/invoice';
import { Banner } from '../../components/Banner';
import { useToday } from '../../components/useToday';
import { useFormat } from '../../i18n/useFormat';

export function CoolingOffNotice({ invoice: { payableFrom } }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { longDay } = useFormat();
  const today = useToday();
  if (!payableFrom || payableFrom <= today) return null;
  return (
    <Banner icon="home-clock-outline" message={t('invoices.payableFrom', { day: longDay(payableFrom) })} />
  );
}
