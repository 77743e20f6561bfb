import { eurosToCents, unitsToThousandths, type VatRate } from '../money/amounts';
import type { VatMode } from '../money/totals';
import type { CatalogItem } from '../records/catalogItem';
import type { QuoteLine } from '../records/quoteLine';
import type { Locale } from '../text/locale';
import type { JobSheet } from './jobSheet';

export interface PricingContext {
  catalogue: readonly CatalogItem[];
  defaultVat: VatRate;
  vatMode: VatMode;
  locale: Locale;
}

/** A text that is no job gives no lines. */
export interface Draft extends Omit<JobSheet, 'tasks' | 'vatRate'> {
  lines: QuoteLine[];
  assumptions: string[];
}

export function priceJob({ tasks, vatRate, ...sheet }: JobSheet, context: PricingContext): Draft {
  const french = context.locale === 'fr';
  const lines = tasks.flatMap(({ measures: [measure], sourceWords }, index) =>
    (['labour', 'supply'] as const).map((type): QuoteLine => ({
      id: `painting-walls-${index}-${type}`,
      type,
      description:
        type === 'labour' ? (french ? 'Peinture des murs' : 'Paint walls') : french ? 'Peinture' : 'Paint',
      qty: unitsToThousandths(measure && 'value' in measure ? measure.value : 30),
      unit: 'm²',
      unitPrice: eurosToCents(type === 'labour' ? 20 : 4),
      vatRate: vatRate ?? context.defaultVat,
      catalogItemId: null,
      aiGenerated: true,
      priceOrigin: 'priceBook',
      priceBookKey: `painting.walls:${type}`,
      sourceWords,
      workings: '',
      assumption: measure ? '' : '30 m² ?',
    })),
  );
  const assumptions = lines.map(({ assumption }) => assumption).filter(Boolean);
  const text = french ? 'Quelle surface ?' : 'What area?';
  const size = { id: 'size:painting-walls', text, likelyAnswers: ['20 m²', '40 m²'], photoKey: null };
  return {
    ...sheet,
    title: french ? 'Peinture' : 'Painting',
    lines,
    assumptions,
    questions: assumptions.length ? [size] : [],
  };
}
