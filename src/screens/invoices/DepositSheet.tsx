import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { invoiceDeposit } from '../../../core/api/invoices';
import { depositTotals } from '../../../core/money/totals';
import type { Quote } from '../../../core/records/quote';
import { FormPercent } from '../../components/fields/FormFields';
import { useQuoteCall, useQuoteFile } from '../../data/issuedQuotes';
import { IssueSheet } from './IssueSheet';

const USUAL_PERCENT = 30;
const resolver = zodResolver(invoiceDeposit.input.pick({ percent: true }));

export function DepositSheet({ quote, onClose }: { quote: Quote; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver,
    defaultValues: { percent: quote.depositPercent || USUAL_PERCENT },
  });
  const percent = useWatch({ control: form.control, name: 'percent' }) || 0;
  const file = useQuoteFile(quote);
  const issue = useQuoteCall(invoiceDeposit, file);
  return (
    <IssueSheet
      kind="deposit"
      file={file}
      amount={depositTotals(quote.totals, percent).ttc}
      form={form}
      issue={issue}
      onClose={onClose}
    >
      <FormPercent
        control={form.control}
        name="percent"
        label={t('invoices.deposit.share')}
        hint={t('invoices.deposit.hint')}
      />
    </IssueSheet>
  );
}
