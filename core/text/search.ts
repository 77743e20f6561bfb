const ASCII = /^[ -~]*$/;

/** Lower case, without accents or ligatures: the form in which text is compared. */
export const fold = (text: string): string =>
  ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae')
        .replace(/’/g, "'");

// "06 12 34 56 78", "06.12.34.56.78" and "+33 (0)6 12345678" are one phone number.
const joinDigits = (text: string): string =>
  text.replace(/(?:\+|\b00)33[\s.-]*(?:\(0\))?[\s.-]*(?=\d)/g, '0').replace(/(\d)[\s.-]+(?=\d)/g, '$1');

/** What a record is searched by. Compute it once per record, not per keystroke. */
export const searchText = (...fields: (string | null | undefined)[]): string =>
  joinDigits(fold(fields.filter(Boolean).join(' | ')));

/** Tests a `searchText` for every word of the query, in any order. */
export function searchMatcher(query: string): (text: string) => boolean {
  const words = searchText(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => text.includes(word));
}

/** Gives a record's `searchText`, computed once for as long as the record keeps its identity. */
export function searchTextOnce<Item extends object>(fieldsOf: (item: Item) => Parameters<typeof searchText>) {
  const texts = new WeakMap<Item, string>();
  return (item: Item): string => {
    const text = texts.get(item) ?? searchText(...fieldsOf(item));
    texts.set(item, text);
    return text;
  };
}

/** The items whose `textOf` holds every word of the query. */
export function searchIn<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): Item[] {
  const matches = searchMatcher(query);
  return items.filter((item) => matches(textOf(item)));
}

/** `textOf` gives folded text, which sorts without `Intl`. */
export const alphabetical = <Item>(items: readonly Item[], textOf: (item: Item) => string): Item[] =>
  items
    .map((item) => ({ item, text: textOf(item) }))
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)))
    .map(({ item }) => item);
