import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayRange } from '../../../core/calendar/periods';
import type { CategoryFilter } from '../../../core/expenses/categories';
import { addExpenseFiles, expensesCsv, exportName } from '../../../core/exports/expenses';
import { zipContent, type AddFile } from '../../../core/exports/zip';
import type { Expense } from '../../../core/records/expense';
import { toast } from '../../components/toast';
import { useExpenseActions } from '../../data/expenses';
import { useSalesFiles } from '../../data/invoices';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services';

export function useExport(expenses: Expense[], range: DayRange, category: CategoryFilter) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { sharing } = useServices();
  const { readForExport } = useExpenseActions();
  const addSalesFiles = useSalesFiles();
  const [percent, setPercent] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function fillPack(add: AddFile) {
    const { signal } = (running.current = new AbortController());
    const addUnlessCancelled: AddFile = (path, bytes) => {
      if (signal.aborted) throw new Error('The export was cancelled.');
      return add(path, bytes);
    };
    setPercent(0);
    const count = await addExpenseFiles(addUnlessCancelled, expenses, {
      locale,
      readReceipt: readForExport,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    });
    await addSalesFiles(range, locale, addUnlessCancelled);
    if (count > 0) toast.info(t('expenses.export.missing', { count }));
  }

  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn: (kind: 'expenses' | 'pack') =>
      sharing.shareFile({
        name: exportName(kind, range, category, locale),
        ...(kind === 'pack'
          ? { mimeType: 'application/zip', content: zipContent(fillPack) }
          : { mimeType: 'text/csv', content: expensesCsv(expenses, locale) }),
      }),
  });

  function cancel() {
    running.current?.abort();
    reset();
  }

  return { share: mutate, cancel, error, busyWith: isPending ? variables : null, progress: percent / 100 };
}
