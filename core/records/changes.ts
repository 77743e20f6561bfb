import equal from 'fast-deep-equal';

/** The fields of `after` that differ. Saving only these leaves alone what another phone changed meanwhile. */
export function changedFields<Fields extends object>(before: object, after: Fields): Partial<Fields> {
  const changed = Object.entries(after).filter(([field, value]) => !equal(value, Reflect.get(before, field)));
  return Object.fromEntries(changed) as Partial<Fields>;
}
