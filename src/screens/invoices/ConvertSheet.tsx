import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { convertQuote } from '../../../core/api/invoices';
import { totalsAfterDeposit } from '../../../core/invoices/issue';
import type { Invoice } from '../../../core/records/invoice';
import type { Quote } from '../../../core/records/quote';
import { Banner } from '../../components/Banner';
import { FormDate } from '../../components/fields/FormFields';
import { useToday } from '../../components/useToday';
import { useQuoteCall, useQuoteFile } from '../../data/issuedQuotes';
import { useFormat } from '../../i18n/useFormat';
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
