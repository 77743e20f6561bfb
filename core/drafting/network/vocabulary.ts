import { lazy } from '../lazy';
import vocabulary from './vocabulary.json';

type List = keyof typeof vocabulary;

/** What the network was trained to know, in the order of its rows. */
export const namesOf = lazy((list: List) => vocabulary[list].split(' '));

export const rowsOf = lazy((list: List) => new Map(namesOf(list).map((name, row) => [name, row])));

/** A name that it does not know is -1, which the network ignores. */
export function numbered(list: List, names: readonly string[]): number[] {
  const rows = rowsOf(list);
  return names.map((name) => rows.get(name) ?? -1);
}
