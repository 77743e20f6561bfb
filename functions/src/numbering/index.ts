import { AppError } from '../../../core/api/errors';
import { chooseFirstNumber } from '../../../core/api/numbering';
import { yearOf } from '../../../core/calendar/days';
import { counterId } from '../../../core/records/counter';
import { handle } from '../http/handler';

export const numberingHandlers = [
  handle(chooseFirstNumber, ({ series, next }, { account, today }) =>
    account.transact(async (transaction) => {
      const id = counterId(series, yearOf(today));
      if ((await transaction.get('counters', id))?.started) throw new AppError('numberingStarted');
      transaction.put('counters', { id, next, started: false });
    }),
  ),
];
