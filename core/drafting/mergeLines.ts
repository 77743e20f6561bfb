import type { QuoteLine } from '../records/quoteLine';

/** What the user can edit, each with the fields that explain it and so go with it. */
const EDITABLE: readonly (readonly [keyof QuoteLine, ...(keyof QuoteLine)[]])[] = [
  ['type'],
  ['description'],
  ['vatRate'],
  ['assumption'],
  ['qty', 'unit', 'workings', 'assumption'],
  ['unit', 'qty', 'workings'],
  ['unitPrice', 'priceOrigin', 'catalogItemId'],
  ['priceOrigin', 'unitPrice', 'catalogItemId'],
];

function editsOf(generated: QuoteLine, current: QuoteLine): Partial<QuoteLine> {
  const fields = EDITABLE.filter(([field]) => generated[field] !== current[field]).flat();
  return Object.fromEntries(fields.map((field) => [field, current[field]]));
}

const byId = (lines: readonly QuoteLine[]) => new Map(lines.map((line) => [line.id, line]));

/** Brings a re-run into a draft, keeping the user's edits, additions, order and deletions. */
export function mergeLines(
  lastGenerated: readonly QuoteLine[],
  current: readonly QuoteLine[],
  newlyGenerated: readonly QuoteLine[],
): QuoteLine[] {
  const before = byId(lastGenerated);
  const now = byId(current);
  const after = byId(newlyGenerated);
  const kept = current.flatMap((line) => {
    const original = before.get(line.id);
    if (!original) return [line];
    const edits = editsOf(original, line);
    const regenerated = after.get(line.id);
    if (regenerated) return [{ ...regenerated, ...edits }];
    return Object.keys(edits).length > 0 ? [line] : [];
  });
  return [...kept, ...newlyGenerated.filter(({ id }) => !before.has(id) && !now.has(id))];
}
