import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive } from '../../../core/invoices/balance';
import type { Quote } from '../../../core/records/quote';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { useInvoices } from '../../data/invoices';
import { DepositSheet } from './DepositSheet';
import { InvoiceCard } from './InvoiceCard';

function Invoicing({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { invoices } = useInvoices({ quoteId: quote.id });
  const [isAsking, setAsking] = useState(false);
  return (
    <Section title={t('invoices.title')}>
      {invoices.map((invoice) => (
        <InvoiceCard key={invoice.id} invoice={invoice} />
      ))}
      {!invoices.some(isLive) && (
        <Button
          variant="dashed"
          icon="plus"
          label={t('invoices.deposit.ask')}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && <DepositSheet quote={quote} onClose={() => setAsking(false)} />}
    </Section>
  );
}

export const QuoteInvoices = ({ quote }: { quote: Quote }) =>
  quote.status === 'accepted' ? <Invoicing quote={quote} /> : null;
