import { useMutation } from '@tanstack/react-query';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { declineQuote } from '../../../core/api/documents';
import { parisDay } from '../../../core/calendar/days';
import { milestones, nextMove } from '../../../core/documents/quote/progress';
import { isAwaitingAnswer, statusOn } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { ProgressRail } from '../../components/ProgressRail';
import { Stack } from '../../components/Stack';
import { STATUS_LOOKS } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useToday } from '../../components/useToday';
import { useQuoteCall, useQuoteFile } from '../../data/issuedQuotes';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { space } from '../../theme';
import { AcceptanceDetails } from './AcceptanceDetails';
import { QuoteHistory } from './QuoteHistory';
import { useQuoteSteps } from './useQuoteSteps';

const MOVE_LOOKS = {
  notSent: { tone: 'warning', icon: 'email-alert-outline' },
  edited: { tone: 'warning', icon: 'file-edit-outline' },
  followUp: { tone: 'accent', icon: 'bell-outline' },
  copyOwed: { tone: 'info', icon: 'email-outline' },
} as const;

/** Where an issued quote stands, and what to do next. */
export function QuoteProgress({ quote }: { quote: Quote }) {
  // Comparing a long quote with its last revision must not hold up typing.
  const settled = useDeferredValue(quote);
  return settled.validUntil === null ? null : <Progress quote={settled} validUntil={settled.validUntil} />;
}

const Progress = memo(function Progress({ quote, validUntil }: { quote: Quote; validUntil: string }) {
  const { t } = useTranslation();
  const { day, longDay } = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const file = useQuoteFile(quote);
  const { goTo } = useQuoteSteps(file);
  const decline = useQuoteCall(declineQuote, file);
  const declining = useMutation({ mutationFn: () => decline(), onError: toast.error });

  const status = statusOn(quote, today);
  const steps = milestones(quote, today);
  const move = nextMove(file, today);
  const act = () =>
    move === 'followUp'
      ? navigation.navigate('SendQuote', { quoteId: quote.id, followUp: true })
      : goTo('SendQuote');

  async function confirmDecline() {
    const isSure = await confirm({
      title: t('documents.decline.title'),
      message: t('documents.decline.message'),
      confirmLabel: t('documents.actions.decline'),
      destructive: true,
    });
    if (isSure) declining.mutate();
  }

  return (
    <Card role="group" aria-label={t('documents.progress.label')}>
      <ProgressRail
        steps={steps.map((step) => ({
          label: t(`common.status.${step.status}`),
          detail: step.at === null ? undefined : day(parisDay(step.at)),
        }))}
        current={steps.findIndex((step) => step.status === status)}
        tone={STATUS_LOOKS[status].tone}
      />
      {file.acceptance && <AcceptanceDetails acceptance={file.acceptance} />}
      {move ? (
        <Banner
          {...MOVE_LOOKS[move]}
          title={t(`documents.moves.${move}.title`)}
          message={t(`documents.moves.${move}.message`)}
          actions={[{ label: t(`documents.moves.${move}.action`), onPress: act }]}
        />
      ) : (
        status !== 'draft' &&
        status !== 'accepted' && (
          <Text variant="small" color="muted" align="center">
            {t(`documents.progress.next.${status}`, { day: longDay(validUntil) })}
          </Text>
        )
      )}
      <Stack row wrap gap="none" justify="space-between" style={styles.links}>
        <QuoteHistory history={quote.history} />
        {isAwaitingAnswer(quote, today) && (
          <Button
            compact
            variant="text"
            label={t('documents.actions.decline')}
            loading={declining.isPending}
            onPress={confirmDecline}
          />
        )}
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({ links: { margin: -space.md, marginTop: -space.sm } });
