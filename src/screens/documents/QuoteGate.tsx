import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Obstacle } from '../../../core/documents/quote/readiness';
import type { Quote } from '../../../core/records/quote';
import { Button, type Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GoneState } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { useToday } from '../../components/useToday';
import { useQuoteFile, type QuoteFile } from '../../data/issuedQuotes';
import { useQuote, useQuoteActions } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ClientPicker } from '../editor/ClientPicker';
import { obstacleBefore, type Step } from './useQuoteSteps';

interface QuoteGateProps {
  quoteId: string;
  title: string;
  /** The step that the quote must be ready for. */
  step: Step | null;
  children: (file: QuoteFile) => ReactNode;
}

/** Shows a screen once its quote is loaded and fit for it, and otherwise says what is missing. */
export function QuoteGate(props: QuoteGateProps) {
  const { quote, ready } = useQuote(props.quoteId);
  return quote ? (
    <Checked {...props} quote={quote} />
  ) : (
    <Screen title={props.title}>{ready && <GoneState />}</Screen>
  );
}

function Checked({ quote, quoteId, title, step, children }: QuoteGateProps & { quote: Quote }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { update } = useQuoteActions();
  const today = useToday();
  const file = useQuoteFile(quote);
  const [isPicking, setPicking] = useState(true);
  const obstacle = file.ready && step && obstacleBefore(step, file, today);

  useEffect(() => {
    if (obstacle !== 'profileIncomplete') return;
    navigation.dispatch(StackActions.replace('BusinessProfile', { then: { screen: step, quoteId } }));
  }, [obstacle, navigation, step, quoteId]);

  if (!file.ready) return <Screen title={title} />;
  if (!obstacle) return children(file);
  const remedies: Partial<Record<Obstacle, Action>> = {
    reviewNeeded: { label: t('editor.review.confirm'), onPress: () => update(quoteId, { reviewed: true }) },
    recipientNeeded: { label: t('editor.client.choose'), onPress: () => setPicking(true) },
  };
  return (
    <Screen title={title}>
      <EmptyState
        icon="text-box-check-outline"
        title={t('documents.review.oneMoreStep')}
        message={t(`errors.${obstacle}`)}
        action={remedies[obstacle]}
      >
        <Button
          variant="secondary"
          label={t('documents.actions.backToQuote')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
      {obstacle === 'recipientNeeded' && isPicking && (
        <ClientPicker quote={quote} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}
