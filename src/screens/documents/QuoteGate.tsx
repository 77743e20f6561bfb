import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../core/records/quote';
import { Button } from '../../components/Button';
import { EmptyState, GoneState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useToday } from '../../components/useToday';
import { useQuoteFile, type QuoteFile } from '../../data/issuedQuotes';
import { useQuote, useQuoteActions } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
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
  const obstacle = file.ready && step && obstacleBefore(step, file, today);

  useEffect(() => {
    if (obstacle !== 'profileIncomplete') return;
    navigation.dispatch(StackActions.replace('BusinessProfile', { then: { screen: step, quoteId } }));
  }, [obstacle, navigation, step, quoteId]);

  if (!file.ready) return <Screen title={title} />;
  if (!obstacle) return children(file);
  const review = {
    label: t('documents.actions.reviewed'),
    onPress: () => update(quoteId, { reviewed: true }),
  };
  return (
    <Screen title={title}>
      <EmptyState
        icon="text-box-check-outline"
        title={t('documents.review.oneMoreStep')}
        message={t(`errors.${obstacle}`)}
        action={obstacle === 'reviewNeeded' ? review : undefined}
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
