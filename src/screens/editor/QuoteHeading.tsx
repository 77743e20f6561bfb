import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLocked } from '../../../core/quotes/states';
import { quoteContentSchema, type Quote } from '../../../core/records/quote';
import { Avatar } from '../../components/Avatar';
import { TextField } from '../../components/fields/TextField';
import { Row, RowGroup } from '../../components/Row';
import { useQuoteRecipient } from '../../data/quotes';
import { space } from '../../theme';

const LONGEST_TITLE = quoteContentSchema.shape.title.maxLength ?? undefined;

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
      {recipient ? (
        <Row
          leading={<Avatar name={recipient.name} />}
          title={recipient.name}
          subtitle={recipient.company || recipient.email || recipient.phone}
          onPress={onPress}
        />
      ) : (
        <Row
          icon="account-plus-outline"
          title={t('editor.client.choose')}
          subtitle={t('editor.client.chooseHint')}
          onPress={onPress}
        />
      )}
      <View style={styles.title}>
        <TextField
          label={t('editor.quoteTitle')}
          placeholder={locked ? '' : t('editor.quoteTitleExample')}
          maxLength={LONGEST_TITLE}
          disabled={locked}
          value={quote.title}
          onChange={onRename}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ title: { padding: space.lg, paddingTop: space.md } });
