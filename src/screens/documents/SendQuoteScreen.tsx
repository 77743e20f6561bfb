import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { followUpQuote, sendQuote, sendSignedQuote } from '../../../core/api/documents';
import { quoteDocument } from '../../../core/documents/quote/document';
import { quoteLetter, type Occasion } from '../../../core/documents/quote/letters';
import { outgoingSnapshot } from '../../../core/documents/quote/snapshot';
import { lastEmailedTo } from '../../../core/quotes/recipient';
import { isLocked } from '../../../core/quotes/states';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToday } from '../../components/useToday';
import { useQuoteCall, type QuoteFile } from '../../data/issuedQuotes';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LetterScreen } from './LetterScreen';
import { QuoteGate } from './QuoteGate';

const ENDPOINTS = { first: sendQuote, revised: sendQuote, followUp: followUpQuote, signed: sendSignedQuote };

export function SendQuoteScreen({ route }: ScreenProps<'SendQuote'>) {
  const { t } = useTranslation();
  const { quoteId, followUp = false } = route.params;
  return (
    <QuoteGate quoteId={quoteId} title={t('documents.send.first')} step={followUp ? null : 'SendQuote'}>
      {(file) => <QuoteLetter file={file} followUp={followUp} />}
    </QuoteGate>
  );
}

function QuoteLetter({ file, followUp }: { file: QuoteFile; followUp: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { quote, issued } = file;
  const snapshot = followUp && issued ? issued.snapshot : outgoingSnapshot(file, today);

  // Settled once: sending changes the quote while this screen is still showing.
  const [occasion] = useState((): Occasion => {
    if (isLocked(quote)) return 'signed';
    if (followUp) return 'followUp';
    return quote.sentAt !== null && snapshot !== issued?.snapshot ? 'revised' : 'first';
  });

  const lastEmailed = snapshot === issued?.snapshot ? lastEmailedTo(quote) : undefined;
  const prepared = quoteLetter(snapshot, occasion, file.client?.email || lastEmailed);
  const share = () => navigation.dispatch(StackActions.popTo('QuotePreview', { quoteId: quote.id }));

  return (
    <LetterScreen
      title={t(`documents.send.${occasion}`)}
      model={quoteDocument(snapshot, {})}
      prepared={prepared}
      client={file.client}
      send={useQuoteCall(ENDPOINTS[occasion], file)}
      onSent={
        followUp ? undefined : () => navigation.dispatch(StackActions.popTo('Quote', { quoteId: quote.id }))
      }
      notice={
        <>
          {occasion === 'revised' && <Banner message={t('documents.send.revisedNotice')} />}
          {prepared.to === '' && (
            <Button
              compact
              variant="tonal"
              icon="share-variant-outline"
              label={t('documents.send.shareInstead')}
              onPress={share}
            />
          )}
        </>
      }
    />
  );
}
