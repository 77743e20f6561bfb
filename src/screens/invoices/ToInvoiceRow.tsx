import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { quotesToInvoice } from '../../../core/invoices/readiness';
import { Row, RowGroup } from '../../components/Row';
import { useInvoices } from '../../data/invoices';
import { useQuotes } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ToInvoiceRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { quotes } = useQuotes();
  const { invoices, ready } = useInvoices();
  const count = useMemo(() => quotesToInvoice(quotes, invoices).length, [quotes, invoices]);
  if (!ready || count === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="file-sign"
        title={t('invoices.list.toInvoice', { count })}
        onPress={() => navigation.navigate('ActivityRecords', { figure: 'toInvoice' })}
      />
    </RowGroup>
  );
}
