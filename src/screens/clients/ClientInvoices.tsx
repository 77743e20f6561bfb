import { useTranslation } from 'react-i18next';
import { totalOutstanding } from '../../../core/invoices/balance';
import { sumCents } from '../../../core/money/amounts';
import { FigureTile } from '../../components/FigureTile';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { useInvoices } from '../../data/invoices';
import { useFormat } from '../../i18n/useFormat';
import { InvoiceCard } from '../invoices/InvoiceCard';

export function ClientInvoices({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { invoices } = useInvoices({ clientId });
  if (invoices.length === 0) return null;
  return (
    <>
      <Stack row wrap>
        <FigureTile label={t('invoices.outstanding')} value={money(totalOutstanding(invoices))} />
        <FigureTile
          label={t('invoices.received')}
          tone="money"
          value={money(sumCents(invoices.map(({ paid }) => paid)))}
        />
      </Stack>
      <Section title={t('invoices.title')} detail={String(invoices.length)}>
        {invoices.map((invoice) => (
          <InvoiceCard key={invoice.id} invoice={invoice} />
        ))}
      </Section>
    </>
  );
}
