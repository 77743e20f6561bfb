import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../core/records/invoice';
import { Row, RowGroup } from '../../components/Row';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function InvoiceLinks({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { quoteId, clientId } = invoice;
  return (
    <RowGroup>
      {(['cancelledBy', 'cancels', 'deposit'] as const).map((relation) => {
        const other = invoice[relation];
        return (
          other && (
            <Row
              key={relation}
              icon="receipt-text-outline"
              title={t(`invoices.links.${relation}`)}
              subtitle={other.number}
              onPress={() => navigation.push('Invoice', { invoiceId: other.id })}
            />
          )
        );
      })}
      <Row
        icon="file-sign"
        title={t('invoices.links.quote')}
        subtitle={invoice.quoteNumber}
        onPress={() => navigation.push('Quote', { quoteId })}
      />
      {clientId && (
        <Row
          icon="account-outline"
          title={t('clients.one')}
          subtitle={invoice.recipient?.name}
          onPress={() => navigation.push('Client', { clientId })}
        />
      )}
    </RowGroup>
  );
}
