import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { convertQuote } from '../../../core/api/invoices';
import { liveInvoice, totalsAfterDeposit } from '../../../core/invoices/issue';
import type { Invoice } from '../../../core/records/invoice';
import type { Quote } from '../../../core/records/quote';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormDate } from '../../components/fields/FormFields';
import { useToday } from '../../components/useToday';
import { useInvoices } from '../../data/invoices';
import { useQuoteCall, useQuoteFile } from '../../data/issuedQuotes';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IssueSheet } from './IssueSheet';

const resolver = zodResolver(convertQuote.input.pick({ completedOn: true }));

export function ConvertSheet({
  quote,
  deposit,
  onClose,
}: {
  quote: Quote;
  deposit?: Invoice;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const form = useForm({ resolver, defaultValues: { completedOn: useToday() } });
  const file = useQuoteFile(quote);
  const convert = useQuoteCall(convertQuote, file);
  return (
    <IssueSheet
      kind="final"
      file={file}
      amount={totalsAfterDeposit(quote.totals, deposit).ttc}
      form={form}
      issue={convert}
      onClose={onClose}
    >
      {deposit && (
        <Banner
          message={t('invoices.deposit.deducted', {
            number: deposit.number,
            amount: money(deposit.totals.ttc),
          })}
        />
      )}
      <FormDate control={form.control} name="completedOn" label={t('invoices.issue.completedOn')} />
    </IssueSheet>
  );
}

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
