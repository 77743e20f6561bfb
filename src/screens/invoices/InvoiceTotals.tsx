import { useTranslation } from 'react-i18next';
import { grandTotal, totalRows } from '../../../core/documents/amounts';
import { depositDeduction } from '../../../core/documents/invoice/document';
import { isLive } from '../../../core/invoices/balance';
import type { Invoice } from '../../../core/records/invoice';
import { Card } from '../../components/Card';
import { ChalkLine } from '../../components/ChalkLine';
import { Section } from '../../components/Section';
import { AmountRows, TotalRow } from '../../components/TotalsBlock';
import { useFormat } from '../../i18n/useFormat';

/** The same rows as the document prints, in the user's language. */
export function InvoiceTotals({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { money, locale } = useFormat();
  const content = { ...invoice, locale };
  const total = grandTotal(content);
  return (
    <Section title={t('invoices.amounts')}>
      <Card>
        <AmountRows rows={totalRows(content, depositDeduction(content))} />
        <ChalkLine />
        <TotalRow main isVoid={!isLive(invoice)} label={total.label} value={money(total.amount)} />
      </Card>
    </Section>
  );
}
