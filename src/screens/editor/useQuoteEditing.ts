import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { withLine, withLineMoved, withoutLine } from '../../../core/quotes/lines';
import { toast } from '../../components/toast';
import { useQuoteActions, type QuoteChange } from '../../data/quotes';

export type QuoteEditing = ReturnType<typeof useQuoteEditing>;

/** The changes made from the quote's page. A refused one is explained in a toast. */
export function useQuoteEditing(quoteId: string) {
  const { t } = useTranslation();
  const { update } = useQuoteActions();

  return useMemo(() => {
    function change(edit: QuoteChange) {
      try {
        update(quoteId, edit);
      } catch (error) {
        toast.error(error);
      }
    }
    return {
      change,
      moveLine: (lineId: string, step: -1 | 1) =>
        change(({ lines }) => ({ lines: withLineMoved(lines, lineId, step) })),
      deleteLine: (lineId: string) =>
        change(({ lines: before }) => {
          const position = before.findIndex(({ id }) => id === lineId);
          const line = before[position];
          if (line)
            toast.undo(t('editor.lines.deleted'), () =>
              change(({ lines }) => ({ lines: withLine(lines, line, position) })),
            );
          return { lines: withoutLine(before, lineId) };
        }),
    };
  }, [quoteId, t, update]);
}
