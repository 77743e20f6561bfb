import { readerNetwork } from '../../functions/src/adapters/readerNetwork';
import { centsToEuros, eurosToCents, thousandthsToUnits } from '../money/amounts';
import type { CatalogItem, LineType } from '../records/catalogItem';
import type { QuoteLine } from '../records/quoteLine';
import type { JobDescription } from './jobSheet';
import { priceJob, type Draft, type PricingContext } from './priceJob';
import { readJob } from './readJob';

type Options = Partial<JobDescription & PricingContext>;

export async function draftOf(text: string, options: Options = {}): Promise<Draft> {
  const { locale = 'fr' } = options;
  const sheet = await readJob(
    { additions: [], answers: [], photos: [], clients: [], ...options, text, locale },
    readerNetwork,
  );
  return priceJob(sheet, { catalogue: [], defaultVat: 20, vatMode: 'standard', ...options, locale });
}

function summarise({ id, qty, unit, unitPrice, priceOrigin, description, catalogItemId }: QuoteLine): string {
  const name = priceOrigin === 'needed' ? `?${description}` : id.replace(/-\d+-work$/, '');
  const price =
    priceOrigin === 'stated'
      ? ` at ${centsToEuros(unitPrice)}`
      : catalogItemId
        ? ` from ${catalogItemId}`
        : '';
  return `${name} ${thousandthsToUnits(qty)} ${unit}${price}`;
}

/** One short string per task, without its supplies: "painting-walls 35 m² at 25". */
export const workOn = async (text: string, options: Options = {}): Promise<string[]> =>
  (await draftOf(text, options)).lines.filter(({ id }) => id.endsWith('-work')).map(summarise);

export const item = (id: string, name: string, type: LineType, unit: string, euros: number): CatalogItem => ({
  id,
  name,
  type,
  unit,
  unitPrice: eurosToCents(euros),
  vatRate: 10,
  priceBookKey: null,
});
