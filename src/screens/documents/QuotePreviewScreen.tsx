import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { issueQuoteLink, issueQuotePdf, markQuoteShared } from '../../../core/api/documents';
import { quoteDocument } from '../../../core/documents/quote/document';
import { shownSnapshot } from '../../../core/documents/quote/snapshot';
import { isAwaitingAnswer } from '../../../core/quotes/states';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useToday } from '../../components/useToday';
import { useDocumentImages } from '../../data/documentImages';
import { useQuoteCall, type QuoteFile } from '../../data/issuedQuotes';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DocumentView } from './DocumentView';
import { QuoteGate } from './QuoteGate';
import { ShareButton } from './ShareButton';
import { useQuoteSteps } from './useQuoteSteps';

export function QuotePreviewScreen({ route }: ScreenProps<'QuotePreview'>) {
  const { t } = useTranslation();
  return (
    <QuoteGate quoteId={route.params.quoteId} title={t('documents.preview.title')} step="QuotePreview">
      {(file) => <Preview file={file} />}
    </QuoteGate>
  );
}

function Preview({ file }: { file: QuoteFile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { clearWay, goTo } = useQuoteSteps(file);
  const { quote, acceptance } = file;
  const snapshot = useMemo(() => shownSnapshot(file, today), [file, today]);
  const images = useDocumentImages(snapshot.business, acceptance?.signatureKey);
  const model = useMemo(() => quoteDocument(snapshot, images, acceptance), [snapshot, images, acceptance]);

  const footer = (
    <Stack row gap="sm">
      <ShareButton
        model={model}
        images={images}
        fetchLink={useQuoteCall(issueQuoteLink, file)}
        fetchPdf={useQuoteCall(issueQuotePdf, file)}
        onShared={useQuoteCall(markQuoteShared, file)}
        note={acceptance || isAwaitingAnswer(quote, today) ? undefined : t('documents.share.marksSent')}
        mayOpen={() => clearWay('SendQuote')}
      />
      <Button grow icon="send-outline" label={t('common.send')} onPress={() => goTo('SendQuote')} />
    </Stack>
  );
  return (
    <Screen
      title={t('documents.preview.title')}
      scroll={false}
      footer={footer}
      actions={
        quote.sentAt === null &&
        !acceptance && (
          <IconButton
            icon="palette-outline"
            label={t('business.branding.title')}
            onPress={() => navigation.navigate('Branding')}
          />
        )
      }
    >
      <DocumentView model={model} images={images} />
    </Screen>
  );
}
