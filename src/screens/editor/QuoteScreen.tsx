import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLocked, statusOn } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import { Menu } from '../../components/Menu';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { StatusBadge } from '../../components/StatusBadge';
import { useToday } from '../../components/useToday';
import { useBusiness } from '../../data/business';
import { useOnline } from '../../data/online';
import { useQuote, useQuoteActions, useQuoteVatMode } from '../../data/quotes';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { QuoteActions } from '../documents/QuoteActions';
import { useQuoteCommands } from '../quotes/useQuoteCommands';
import { ClientPicker } from './ClientPicker';
import { LineSheet } from './LineSheet';
import { GrandTotal } from './LiveTotals';
import { QuotePage } from './QuotePage';
import { RecipientSheet } from './RecipientSheet';
import { TermsSheet } from './TermsSheet';
import { useEditorSheet, type SheetOpeners } from './useEditorSheet';
import { useQuoteEditing } from './useQuoteEditing';

export function QuoteScreen({ route, navigation }: ScreenProps<'Quote'>) {
  const { t } = useTranslation();
  const { quoteId } = route.params;
  const { quote, ready, pending } = useQuote(quoteId);
  const { removeIfEmpty } = useQuoteActions();
  const focused = useIsFocused();

  useEffect(
    () => navigation.addListener('beforeRemove', () => removeIfEmpty(quoteId)),
    [navigation, quoteId, removeIfEmpty],
  );

  if (quote) return <Editor key={quote.id} quote={quote} pending={pending} />;
  // A draft deleted from here slides away without being announced as gone.
  return <MissingRecord title={t('editor.title')} gone={ready && focused} />;
}

function Editor({ quote, pending }: { quote: Quote; pending: boolean }) {
  const { business } = useBusiness();
  const vatMode = useQuoteVatMode(quote);
  const { sheet: asked, open, close } = useEditorSheet(business.defaultVat);
  const { change } = useQuoteEditing(quote.id);
  const sheet = isLocked(quote) ? null : asked;

  // The page under a sheet waits for it to close, so that a keystroke costs the same at 3 lines as at 300.
  const [pageQuote, setPageQuote] = useState(quote);
  if (!sheet && pageQuote !== quote) setPageQuote(quote);

  return (
    <>
      <QuoteFrame quote={pageQuote} pending={pending && !sheet} open={open} />
      {sheet?.name === 'line' && (
        <LineSheet quote={quote} line={sheet.line} vatMode={vatMode} onClose={close} />
      )}
      {sheet?.name === 'terms' && <TermsSheet quote={quote} onClose={close} />}
      {sheet?.name === 'recipient' && quote.recipient && (
        <RecipientSheet
          quoteId={quote.id}
          recipient={quote.recipient}
          onChoose={(recipient, clientId) => {
            change({ recipient, clientId });
            close();
          }}
          onClose={close}
        />
      )}
      {sheet?.name === 'client' && <ClientPicker quote={quote} onClose={close} />}
    </>
  );
}

const QuoteFrame = memo(function QuoteFrame({
  quote,
  pending,
  open,
}: {
  quote: Quote;
  pending: boolean;
  open: SheetOpeners;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const today = useToday();
  const vatMode = useQuoteVatMode(quote);
  const commands = useQuoteCommands(quote, () => navigation.goBack());
  const waiting = online ? 'editor.saving' : 'editor.savedOnPhone';

  return (
    <Screen
      title={quote.number ?? t('editor.title')}
      subtitle={isLocked(quote) ? undefined : t(pending ? waiting : 'common.saved')}
      scroll={false}
      actions={
        <>
          <StatusBadge status={statusOn(quote, today)} />
          <Menu items={commands.all} />
        </>
      }
      footer={
        <>
          <GrandTotal quote={quote} />
          <QuoteActions quote={quote} openLine={open.line} />
        </>
      }
    >
      <QuotePage quote={quote} vatMode={vatMode} open={open} />
    </Screen>
  );
});
