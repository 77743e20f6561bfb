import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppError } from '../../../core/api/errors';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUpgradePrompt } from '../../components/useUpgradePrompt';
import { useQuote } from '../../data/quotes';
import type { Refusal } from '../../data/sync/queue';
import { isEdit, type ConflictCopy, type UnsentItem } from '../../data/sync/unsentWork';
import { useUnsentWork } from '../../data/unsentWork';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { space } from '../../theme';
import { useDescription } from './useDescription';

/** From the Paywall, neither a quote nor the plans screen can be opened. */
const useIsBehindPaywall = () => useAppNavigation().getState().routeNames.includes('Paywall');

function AttentionCard({
  message,
  children,
  ...row
}: ComponentProps<typeof Row> & { message: string; children: ReactNode }) {
  return (
    <Card flush>
      <Row tone="warning" {...row} />
      <Stack style={styles.body}>
        <Text variant="small">{message}</Text>
        <Stack gap="sm">{children}</Stack>
      </Stack>
    </Card>
  );
}

export function RefusalCard({ item, refusal }: { item: UnsentItem; refusal: Refusal }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const describe = useDescription();
  const promptUpgrade = useUpgradePrompt();
  const { retry, discard, keepAsDraft, reasonFor } = useUnsentWork();
  const isBehindPaywall = useIsBehindPaywall();
  const reason = reasonFor(item, refusal);
  const isQuoteEdit = isEdit(item) && item.collection === 'quotes' && !!item.record && !!item.base.record;

  function openAsDraft() {
    const quoteId = isEdit(item) && keepAsDraft(item);
    if (quoteId) navigation.replace('Quote', { quoteId });
  }

  async function confirmDiscard() {
    const question = { title: t('sync.discard.title'), message: t('sync.discard.message') };
    if (await confirm({ ...question, confirmLabel: t('sync.discard.action'), destructive: true }))
      discard(item);
  }

  return (
    <AttentionCard
      {...describe(item)}
      message={t(
        reason === 'quoteLocked' || reason === 'planRequired' ? `sync.refused.${reason}` : `errors.${reason}`,
      )}
    >
      {isQuoteEdit && !isBehindPaywall && (
        <Button compact icon="content-copy" label={t('sync.keepAsDraft')} onPress={openAsDraft} />
      )}
      {reason === 'limitReached' && !isBehindPaywall && (
        <Button
          compact
          label={t('common.upgrade.seePlans')}
          onPress={() => promptUpgrade(new AppError(reason, refusal.details))}
        />
      )}
      <Stack row gap="sm">
        <Button compact grow variant="secondary" label={t('common.retry')} onPress={() => retry(item)} />
        <Button compact grow variant="danger" label={t('sync.discard.action')} onPress={confirmDiscard} />
      </Stack>
    </AttentionCard>
  );
}

export function ConflictCard({ copyId, originalId }: ConflictCopy) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { dismissConflictCopy } = useUnsentWork();
  const { quote } = useQuote(copyId);
  const isBehindPaywall = useIsBehindPaywall();
  const open = (quoteId: string) => () => navigation.push('Quote', { quoteId });
  return (
    <AttentionCard
      icon="call-split"
      title={quote?.title || t('common.untitledQuote')}
      subtitle={t('sync.kind.quotes')}
      message={t('sync.conflict.message')}
    >
      {!isBehindPaywall && (
        <Stack row gap="sm">
          <Button compact grow variant="tonal" label={t('sync.conflict.mine')} onPress={open(copyId)} />
          <Button compact grow variant="tonal" label={t('sync.conflict.theirs')} onPress={open(originalId)} />
        </Stack>
      )}
      <Button
        compact
        variant="secondary"
        label={t('sync.conflict.dismiss')}
        onPress={() => dismissConflictCopy(copyId)}
      />
    </AttentionCard>
  );
}

const styles = StyleSheet.create({ body: { padding: space.lg, paddingTop: 0 } });
