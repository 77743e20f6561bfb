import { useTranslation } from 'react-i18next';
import { isLocked } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import { Avatar } from '../../components/Avatar';
import { Row, RowGroup } from '../../components/Row';
import { useQuoteRecipient } from '../../data/quotes';
import { TitleInput } from './TitleInput';

interface QuoteHeadingProps {
  quote: Quote;
  onRename: (title: string) => void;
  onChooseClient: () => void;
}

export function QuoteHeading({ quote, onRename, onChooseClient }: QuoteHeadingProps) {
  const { t } = useTranslation();
  const recipient = useQuoteRecipient(quote);
  const locked = isLocked(quote);
  const onPress = locked ? undefined : onChooseClient;
  return (
    <RowGroup>
      <TitleInput value={quote.title} locked={locked} onChange={onRename} />
      {recipient ? (
        <Row
          leading={<Avatar name={recipient.name} />}
          title={recipient.name}
          subtitle={recipient.company || recipient.email || recipient.phone}
          onPress={onPress}
        />
      ) : (
        <Row icon="account-plus-outline" title={t('editor.client.choose')} onPress={onPress} />
      )}
    </RowGroup>
  );
}
