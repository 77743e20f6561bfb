import { LIMITS } from '../limits';
import { catalogItemSchema, type CatalogItem } from '../records/catalogItem';
import type { QuoteLine } from '../records/quoteLine';
import { editLine, sameUnit } from './lines';

export const pricedFromCatalogue = (line: QuoteLine, item: CatalogItem): QuoteLine => ({
  ...line,
  unitPrice: item.unitPrice,
  catalogItemId: item.id,
  priceOrigin: 'catalogue',
});

/** The line once the user has picked `item` among the suggestions. */
export function filledFromCatalogue(line: QuoteLine, item: CatalogItem): QuoteLine {
  const { name: description, type, unit, unitPrice, vatRate, priceBookKey } = item;
  const filled = editLine(line, { description, type, unit, unitPrice, vatRate, qty: line.qty });
  return pricedFromCatalogue({ ...filled, priceBookKey }, item);
}

/** The catalogue item that prices the same work in the same unit, if there is one. */
export function catalogueCounterpart(
  line: QuoteLine,
  items: readonly CatalogItem[],
): CatalogItem | undefined {
  const name = line.description.trim();
  const find = (matches: (item: CatalogItem) => boolean) =>
    items.find((item) => matches(item) && sameUnit(item, line));
  return (
    find((item) => item.id === line.catalogItemId) ??
    find(
      (item) =>
        item.type === line.type &&
        (item.name === name || (!!item.priceBookKey && item.priceBookKey === line.priceBookKey)),
    )
  );
}

/** A prepared line ends with its place (« – chambre »), which belongs to this job alone. */
const workNameOf = ({ description, aiGenerated }: QuoteLine): string =>
  aiGenerated ? description.trim().replace(/ – [^–]*$/, '') : description.trim();

export const catalogueItemFrom = (line: QuoteLine, id: string): CatalogItem => ({
  id,
  name: workNameOf(line).slice(0, catalogItemSchema.shape.name.maxLength ?? undefined),
  type: line.type,
  unit: line.unit.trim(),
  unitPrice: line.unitPrice,
  vatRate: line.vatRate,
  priceBookKey: line.priceBookKey,
});

/** A full catalogue can still have its items changed. */
export const fitsInCatalogue = (stored: readonly CatalogItem[], saved: readonly CatalogItem[]): boolean =>
  new Set([...stored, ...saved].map(({ id }) => id)).size <= Math.max(LIMITS.catalogItems, stored.length);
