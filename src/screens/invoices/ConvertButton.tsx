import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { liveInvoice } from '../../../core/invoices/issue';
import type { Quote } from '../../../core/records/quote';
import { Button } from '../../components/Button';
import { useInvoices } from '../../data/invoices';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ConvertSheet } from './ConvertSheet';

export function ConvertButton({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { invoices } = useInvoices({ quoteId: quote.id });
  const [isOpen, setOpen] = useState(false);
  const final = liveInvoice(invoices, 'final');
  return (
    <>
      <Button
        grow
        label={t(final ? 'invoices.open' : 'invoices.convert')}
        onPress={() => (final ? navigation.navigate('Invoice', { invoiceId: final.id }) : setOpen(true))}
      />
      {isOpen && (
        <ConvertSheet
          quote={quote}
          deposit={liveInvoice(invoices, 'deposit')}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
