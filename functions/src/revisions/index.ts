import { AppError } from '../../../core/api/errors';
import { reviseQuote } from '../../../core/api/reviseQuote';
import { totalsWithinLimits } from '../../../core/quotes/editing';
import { isLocked } from '../../../core/quotes/states';
import { handle } from '../http/handler';
import { checkStamp } from './stamp';

export const revisionHandlers = [
  handle(reviseQuote, ({ quoteId, content, stamp }, { account }) =>
    account.transact(async (transaction) => {
      const [lastWrites, quote, business] = await Promise.all([
        checkStamp(transaction, 'quotes', quoteId, stamp),
        transaction.require('quotes', quoteId),
        transaction.business(),
      ]);
      if (isLocked(quote)) throw new AppError('quoteLocked');
      const totals = totalsWithinLimits(content, business);
      transaction.put('quotes', { ...quote, ...content, totals }, lastWrites);
    }),
  ),
];
