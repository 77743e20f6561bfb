import { parisDay, type Instant } from '../../../core/calendar/days';
import { canMove, statusOn } from '../../../core/quotes/states';
import { QUOTE_STATUSES } from '../../../core/records/quote';
import type { ServerServices } from '../services';
import { Account } from '../store/account';
import { forEachDocument } from '../store/forEachDocument';
import { logged } from './history';

const CAN_EXPIRE = QUOTE_STATUSES.filter((status) => canMove(status, 'expired'));

export const expireIfDue = (account: Account, quoteId: string, now: Instant): Promise<void> =>
  account.transact(async (transaction) => {
    const quote = await transaction.get('quotes', quoteId);
    if (quote && statusOn(quote, parisDay(now)) !== quote.status) {
      transaction.put('quotes', logged({ ...quote, status: 'expired' }, 'expired', now));
    }
  });

export function expireQuotes({ db, now }: Pick<ServerServices, 'db' | 'now'>): Promise<void> {
  const today = parisDay(now());
  const overdue = db
    .collectionGroup('quotes')
    .where('status', 'in', CAN_EXPIRE)
    .where('validUntil', '<', today)
    .orderBy('validUntil')
    .select('validUntil');

  return forEachDocument(overdue, ({ ref }) =>
    expireIfDue(new Account(db, ref.parent.parent!.id), ref.id, now()),
  );
}
