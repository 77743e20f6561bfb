import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { liveInvoice } from '../../../core/invoices/issue';
import type { Invoice } from '../../../core/records/invoice';
import { Button } from '../../components/Button';
import { useInvoices } from '../../data/invoices';
import { useQuote } from '../../data/quotes';
import { ConvertSheet } from './ConvertSheet';
import { DepositSheet } from './DepositSheet';

/** Shown until a cancelled invoice has been replaced. */
export function InvoiceAgainButton({ cancelled: { quoteId, kind } }: { cancelled: Invoice }) {
  const { t } = useTranslation();
  const { quote } = useQuote(quoteId);
  const { invoices } = useInvoices({ quoteId });
  const [isOpen, setOpen] = useState(false);
  if (!quote) return null;

  const deposit = liveInvoice(invoices, 'deposit');
  const replacement = liveInvoice(invoices, 'final') ?? (kind === 'deposit' && deposit);
  const sheet = { quote, onClose: () => setOpen(false) };
  return (
    <>
      {!replacement && (
        <Button variant="dashed" icon="plus" label={t('invoices.again')} onPress={() => setOpen(true)} />
      )}
      {isOpen &&
        (kind === 'deposit' ? <DepositSheet {...sheet} /> : <ConvertSheet {...sheet} deposit={deposit} />)}
    </>
  );
}
