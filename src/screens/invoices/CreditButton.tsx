import { useTranslation } from 'react-i18next';
import { creditInvoice } from '../../../core/api/invoices';
import type { Invoice } from '../../../core/records/invoice';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { toast } from '../../components/toast';
import { useCall } from '../../data/calls';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function CreditButton({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crediting = useCall(creditInvoice);

  async function credit() {
    const isSure = await confirm({
      title: t('invoices.credit.title', { number: invoice.number }),
      message: t('invoices.credit.message'),
      confirmLabel: t('invoices.credit.confirm'),
      cancelLabel: t('invoices.credit.keep'),
      destructive: true,
    });
    if (isSure) navigation.push('Invoice', await crediting.mutateAsync({ invoiceId: invoice.id }));
  }

  return (
    <Button
      variant="danger"
      label={t('invoices.credit.action')}
      loading={crediting.isPending}
      onPress={() => void credit().catch(toast.error)}
    />
  );
}
