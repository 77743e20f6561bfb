import { DAY_MS, type Instant } from '../calendar/days';
import type { Subscription } from '../records/subscription';
import { isEntitled } from './plans';

/** How long a phone that cannot get news of a renewal goes on expecting it. The server allows no such margin. */
const RENEWAL_PATIENCE_MS = 7 * DAY_MS;

export type Standing = 'paid' | 'renewalDue' | 'none';

export function standingOf(subscription: Subscription | null, now: Instant): Standing {
  if (isEntitled(subscription, now)) return 'paid';
  return subscription?.renews && isEntitled(subscription, now - RENEWAL_PATIENCE_MS) ? 'renewalDue' : 'none';
}
