import { yearOf, type Day } from '../../../core/calendar/days';
import { counterId, documentNumber, type Series } from '../../../core/records/counter';
import type { Transaction } from '../store/transaction';

/** Call it once per series, in the transaction that stores the numbered document: that is what leaves no gap. */
export async function takeNumber(transaction: Transaction, series: Series, issueDate: Day): Promise<string> {
  const year = yearOf(issueDate);
  const id = counterId(series, year);
  const sequence = (await transaction.get('counters', id))?.next ?? 1;
  transaction.put('counters', { id, next: sequence + 1, started: true });
  return documentNumber(series, year, sequence);
}
