const AT_ONCE = 4;

interface Download<Item, File> {
  fetch(item: Item): Promise<File>;
  /** Called in the items' order. */
  take(file: File, item: Item): void;
  onProgress?(done: number): void;
}

/** Fetches a few files at a time, so that an export never holds more than those in memory. */
export async function downloadEach<Item, File>(
  items: readonly Item[],
  { fetch, take, onProgress }: Download<Item, File>,
): Promise<void> {
  for (let start = 0; start < items.length; start += AT_ONCE) {
    const batch = items.slice(start, start + AT_ONCE);
    const fetched = await Promise.all(batch.map(async (item) => ({ item, file: await fetch(item) })));
    for (const { item, file } of fetched) take(file, item);
    onProgress?.(start + batch.length);
  }
}
