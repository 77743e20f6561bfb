import { useTranslation } from 'react-i18next';
import { missingDetails } from '../../../core/invoices/readiness';
import { Banner } from '../../components/Banner';
import type { QuoteFile } from '../../data/issuedQuotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A warning, never a block: the client may be waiting to pay in cash. */
export function MissingDetails({ file: { acceptance, business, client } }: { file: QuoteFile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const missing = acceptance ? missingDetails({ acceptance, business, client }) : [];
  if (missing.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('invoices.missing.title')}
      actions={missing.map((detail) => ({
        icon: 'plus',
        label: t(`invoices.missing.${detail}`),
        onPress: () =>
          detail === 'clientAddress'
            ? navigation.push('ClientForm', { clientId: client?.id })
            : navigation.push('BusinessProfile', { focus: detail }),
      }))}
    />
  );
}
