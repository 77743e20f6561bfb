import { DAY_MS, monthOf, parisDay } from '../../core/calendar/days';
import { PLAN_LIMITS } from '../../core/plans/plans';
import type { DevAccount } from './createAccount';
import type { ProfileName } from './logins';
import { replayPainterHistory } from './painter/history';
import { SAMPLE_BUSINESS, sampleSubscription } from './samples';

/** What each kind of account starts with. */
export const PROFILES: Record<ProfileName, (account: DevAccount) => Promise<void>> = {
  unsubscribed: async () => {},
  new: ({ add }) => add({ subscription: [sampleSubscription()] }),
  ready: ({ add }) => add({ subscription: [sampleSubscription()], business: [SAMPLE_BUSINESS] }),
  established: replayPainterHistory,
  atLimit: ({ add }) =>
    add({
      subscription: [sampleSubscription({ plan: 'essential' })],
      business: [SAMPLE_BUSINESS],
      usage: [
        { id: monthOf(parisDay(Date.now())), aiQuotes: PLAN_LIMITS.essential.aiQuotes, receiptScans: 4 },
      ],
    }),
  lapsed: ({ add }) =>
    add({
      subscription: [
        sampleSubscription({ status: 'canceled', renews: false, currentPeriodEnd: Date.now() - 12 * DAY_MS }),
      ],
      business: [SAMPLE_BUSINESS],
    }),
};
