import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canMove, isAwaitingAnswer, statusOn } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { useToday } from '../../components/useToday';
import { useQuoteFile } from '../../data/issuedQuotes';
import { space } from '../../theme';
import { ConvertButton } from '../invoices/ConvertButton';
import { useQuoteSteps, type Step } from './useQuoteSteps';

/** The editor's footer: the preview, then the quote's next steps, the likeliest last. */
export function QuoteActions({ quote, openLine }: { quote: Quote; openLine: (line: QuoteLine) => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const file = useQuoteFile(quote);
  const { goTo } = useQuoteSteps(file, openLine);
  const status = statusOn(quote, today);

  const labels: Record<Step, string> = {
    QuotePreview: t('documents.actions.preview'),
    SignQuote: t('documents.actions.sign'),
    SendQuote: t(quote.sentAt === null ? 'common.send' : 'documents.actions.sendAgain'),
  };
  const button = (step: Step) => ({ label: labels[step], disabled: !file.ready, onPress: () => goTo(step) });
  const [other, main]: [Step, Step] = isAwaitingAnswer(quote, today)
    ? ['SendQuote', 'SignQuote']
    : ['SignQuote', 'SendQuote'];

  return (
    <Stack row gap="sm" align="stretch">
      <Button {...button('QuotePreview')} variant="secondary" compact style={styles.side} />
      {canMove(status, 'accepted') && (
        <Button {...button(other)} variant="secondary" compact style={styles.side} />
      )}
      {status === 'accepted' ? (
        <ConvertButton quote={quote} />
      ) : (
        <Button {...button(main)} style={styles.main} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  main: { flexGrow: 4, flexShrink: 1, paddingHorizontal: space.sm },
});
