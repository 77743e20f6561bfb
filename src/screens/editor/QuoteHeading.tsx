import { useTranslation } from 'react-i18next';
import { isLocked } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Row, RowGroup } from '../../components/Row';
import { useClient } from '../../data/clients';
import { useQuoteRecipient } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TitleInput } from './TitleInput';
import type { SheetOpeners } from './useEditorSheet';

interface QuoteHeadingProps {
  quote: Quote;
  onRename: (title: string) => void;
  open: SheetOpeners;
}

export function QuoteHeading({ quote, onRename, open }: QuoteHeadingProps) {
  return (
    <RowGroup>
      <TitleInput value={quote.title} locked={isLocked(quote)} onChange={onRename} />
      <RecipientRow quote={quote} open={open} />
    </RowGroup>
  );
}

function RecipientRow({ quote, open }: Pick<QuoteHeadingProps, 'quote' | 'open'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recipient = useQuoteRecipient(quote);
  const { client } = useClient(quote.clientId);
  if (!recipient)
    return <Row icon="account-plus-outline" title={t('editor.client.choose')} onPress={open.client} />;

  const locked = isLocked(quote);
  const { company, address, email, phone } = client ?? recipient;
  const toDirectory = (screen: 'Client' | 'ClientForm') =>
    client ? () => navigation.navigate(screen, { clientId: client.id }) : undefined;
  const complete = toDirectory('ClientForm') ?? (locked ? undefined : open.recipient);
  // Quotes and invoices must both carry the client's address.
  const lacksAddress = address === '' && !!complete;
  return (
    <Row
      leading={<Avatar name={recipient.name} />}
      title={recipient.name}
      subtitle={lacksAddress ? t('editor.client.noAddress') : company || email || phone}
      onPress={locked ? toDirectory('Client') : open.client}
      trailing={
        lacksAddress && (
          <IconButton
            icon="account-edit-outline"
            variant="tonal"
            label={t('editor.client.complete')}
            onPress={complete}
          />
        )
      }
    />
  );
}
