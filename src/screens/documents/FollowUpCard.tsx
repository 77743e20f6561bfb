import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Quote } from '../../../core/records/quote';
import { Button } from '../../components/Button';
import { QuoteCard } from '../../components/QuoteCard';
import { Stack } from '../../components/Stack';
import { useQuoteRecipient } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { makeStyles, radius } from '../../theme';
import { useContact } from '../clients/useContact';

export function FollowUpCard({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { call } = useContact();
  const phone = useQuoteRecipient(quote)?.phone;
  return (
    <View style={styles.tray}>
      <QuoteCard quote={quote} />
      <Stack row gap="none">
        {!!phone && (
          <Button grow variant="text" icon="phone" label={t('clients.call')} onPress={() => call(phone)} />
        )}
        <Button
          grow
          variant="text"
          icon="send-outline"
          label={t('documents.moves.followUp.action')}
          onPress={() => navigation.navigate('SendQuote', { quoteId: quote.id, followUp: true })}
        />
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tray: { borderRadius: radius.card, backgroundColor: colors.accentTint },
}));
