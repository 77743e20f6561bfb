import { StackActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { shownSnapshot, signedContent } from '../../../core/documents/quote/snapshot';
import { isLocked } from '../../../core/quotes/states';
import type { Acceptance } from '../../../core/records/issuedQuote';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useToday } from '../../components/useToday';
import type { QuoteFile } from '../../data/issuedQuotes';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ApprovalForm } from './ApprovalForm';
import { QuoteGate } from './QuoteGate';

export function SignQuoteScreen({ route }: ScreenProps<'SignQuote'>) {
  const { t } = useTranslation();
  const title = t('documents.sign.title');
  return (
    <QuoteGate quoteId={route.params.quoteId} title={title} step="SignQuote">
      {(file) => {
        if (file.acceptance) return <Signed acceptance={file.acceptance} />;
        // The quote can sync a moment before its acceptance.
        return isLocked(file.quote) ? <Screen title={title} /> : <Signing file={file} />;
      }}
    </QuoteGate>
  );
}

/** The client holds the phone, so the screen speaks the document's language. */
function Signing({ file }: { file: QuoteFile }) {
  const snapshot = shownSnapshot(file, useToday());
  const translator = useMemo(() => i18n.cloneInstance({ lng: snapshot.locale }), [snapshot.locale]);
  const content = signedContent(snapshot);
  const [firstShown] = useState(content);
  return (
    <I18nextProvider i18n={translator}>
      {/* If another phone edits the quote meanwhile, the ink drawn under the old content goes with it. */}
      <ApprovalForm key={content} sources={file} snapshot={snapshot} hasChanged={content !== firstShown} />
    </I18nextProvider>
  );
}

function Signed({ acceptance: { quoteId, signerName } }: { acceptance: Acceptance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('documents.sign.title')}>
      <EmptyState
        icon="check-decagram-outline"
        title={t('documents.sign.done', { name: signerName })}
        message={t('documents.moves.copyOwed.message')}
        action={{
          label: t('documents.moves.copyOwed.action'),
          icon: 'send-outline',
          onPress: () => navigation.dispatch(StackActions.replace('SendQuote', { quoteId })),
        }}
      >
        <Button
          variant="secondary"
          label={t('documents.actions.backToQuote')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}
