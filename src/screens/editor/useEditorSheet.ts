import { useMemo, useState } from 'react';
import { AppError } from '../../../core/api/errors';
import { unitLabel } from '../../../core/drafting/units';
import { LIMITS } from '../../../core/limits';
import type { VatRate } from '../../../core/money/amounts';
import { blankLine } from '../../../core/quotes/drafts';
import { sharedVatRate } from '../../../core/quotes/lines';
import type { Quote } from '../../../core/records/quote';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { toast } from '../../components/toast';
import { newId } from '../../data/ids';

type EditorSheet = { name: 'client' | 'recipient' | 'terms' } | { name: 'line'; line: QuoteLine };

export type SheetOpeners = ReturnType<typeof useEditorSheet>['open'];

/** Which sheet is open over the quote, and the ways to open each. */
export function useEditorSheet(defaultVat: VatRate) {
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const open = useMemo(
    () => ({
      client: () => setSheet({ name: 'client' }),
      recipient: () => setSheet({ name: 'recipient' }),
      terms: () => setSheet({ name: 'terms' }),
      line: (line: QuoteLine) => setSheet({ name: 'line', line }),
      newLine({ lines, locale }: Quote) {
        if (lines.length >= LIMITS.quoteLines) return toast.error(new AppError('tooManyLines'));
        const blank = blankLine(newId(), sharedVatRate(lines) ?? defaultVat);
        setSheet({ name: 'line', line: { ...blank, unit: unitLabel('u', locale), priceOrigin: 'needed' } });
      },
    }),
    [defaultVat],
  );
  return { sheet, open, close: () => setSheet(null) };
}
