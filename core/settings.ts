import type * as z from 'zod';

/** Reads an entry point's settings, or throws an error that names each one that is missing or wrong. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  source: Record<string, unknown>,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, source[name] || undefined]),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path }) => {
    const name = String(path[0]);
    return `${name} is ${given[name] === undefined ? 'missing' : 'not valid'}`;
  });
  throw new Error(`Cordeau cannot start: ${faults.join(', ')}. See docs/deployment.md.`);
}
