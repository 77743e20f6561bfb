import { useTranslation } from 'react-i18next';
import type { Day } from '../../../core/calendar/days';
import { obstaclesTo, type Obstacle } from '../../../core/documents/quote/readiness';
import { outgoingSnapshot, shownSnapshot, type QuoteSources } from '../../../core/documents/quote/snapshot';
import { addressedTo, newlyNamedClient } from '../../../core/quotes/recipient';
import { isLocked } from '../../../core/quotes/states';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { confirm } from '../../components/dialogs';
import { toast } from '../../components/toast';
import { useToday } from '../../components/useToday';
import { useClientActions } from '../../data/clients';
import { useQuoteActions } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export type Step = 'QuotePreview' | 'SendQuote' | 'SignQuote';

/** An unfinished quote may be previewed: that takes only a letterhead. */
export function obstacleBefore(step: Step, sources: QuoteSources, today: Day): Obstacle | undefined {
  if (isLocked(sources.quote)) return undefined;
  const snapshot = (step === 'SendQuote' ? outgoingSnapshot : shownSnapshot)(sources, today);
  return obstaclesTo(sources.quote, snapshot).find(
    (obstacle) => step !== 'QuotePreview' || obstacle === 'profileIncomplete',
  );
}

/** With `openLine`, a line that lacks its price is opened rather than pointed out. */
export function useQuoteSteps(sources: QuoteSources, openLine?: (line: QuoteLine) => void) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { update } = useQuoteActions();
  const clients = useClientActions();
  const quoteId = sources.quote.id;

  /** Done before issuing, since a signed quote can no longer be tied to a client. */
  async function fileNamedClient() {
    const named = newlyNamedClient(sources.quote);
    const client = named && (await clients.findOrCreate(named));
    if (client) update(quoteId, addressedTo(client));
  }

  /** Resolves to whether the way is clear, after helping the user past the first obstacle. */
  async function clearWay(step: Step): Promise<boolean> {
    if (step !== 'QuotePreview') await fileNamedClient();
    const obstacle = obstacleBefore(step, sources, today);
    if (obstacle === 'reviewNeeded') {
      const reviewed = await confirm({
        icon: 'text-box-check-outline',
        title: t('documents.review.title'),
        message: t('documents.review.message'),
        confirmLabel: t('editor.review.confirm'),
        cancelLabel: t('documents.review.notYet'),
      });
      if (reviewed) update(quoteId, { reviewed });
      return reviewed;
    }
    const unpriced = sources.quote.lines.find(({ priceOrigin }) => priceOrigin === 'needed');
    if (obstacle === 'profileIncomplete')
      navigation.navigate('BusinessProfile', { then: { screen: step, quoteId } });
    else if (obstacle === 'priceNeeded' && unpriced && openLine) openLine(unpriced);
    else if (obstacle) toast.error(t(`errors.${obstacle}`));
    return !obstacle;
  }

  return {
    clearWay,
    async goTo(step: Step) {
      const asksForClient = obstacleBefore(step, sources, today) === 'recipientNeeded';
      if (asksForClient || (await clearWay(step))) navigation.navigate(step, { quoteId });
    },
  };
}
