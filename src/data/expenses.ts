import { useMemo } from 'react';
import { errorCodeOf } from '../../core/api/errors';
import { oldestFirst } from '../../core/expenses/summary';
import type { Expense } from '../../core/records/expense';
import { useMedia } from './media';
import { useRecord, useRecords, useWriter } from './records';
import { UNDO_GRACE_MS } from './sync/media';

/** Newest first. */
export function useExpenses() {
  const { records, ready } = useRecords('expenses');
  const expenses = useMemo(() => [...records].sort((a, b) => oldestFirst(b, a)), [records]);
  return { expenses, ready };
}

export function useExpense(id: string | undefined) {
  const { record: expense, ready, pending } = useRecord('expenses', id);
  return { expense, ready, pending };
}

export function useExpenseActions() {
  const writer = useWriter();
  const media = useMedia();
  return {
    /** Only now does the receipt leave the phone for good. */
    save(expense: Omit<Expense, 'createdAt'>, before: Expense | null): void {
      writer.save('expenses', { ...expense, createdAt: before?.createdAt ?? Date.now() });
      if (expense.receiptKey) media.upload(expense.receiptKey);
      if (before?.receiptKey && before.receiptKey !== expense.receiptKey) media.remove(before.receiptKey);
    },
    /** Returns the way to undo it. */
    remove(expense: Expense): () => void {
      const { id, receiptKey } = expense;
      writer.remove('expenses', id);
      if (receiptKey) media.remove(receiptKey, { afterMs: UNDO_GRACE_MS });
      return () => {
        writer.save('expenses', expense);
        if (receiptKey) media.cancelRemoval(receiptKey);
      };
    },
    readForExport: (key: string) =>
      media
        .read(key, { keep: false })
        .catch((error) => (errorCodeOf(error) === 'notFound' ? null : Promise.reject(error))),
  };
}
