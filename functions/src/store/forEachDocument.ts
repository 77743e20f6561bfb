import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 25;

/** Visits a query of any size, a page at a time. One document's failure stops no other, and is thrown at the end. */
export async function forEachDocument(
  query: Query,
  visit: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  let page: Query | undefined = query.limit(PAGE_SIZE);
  while (page) {
    const documents: QueryDocumentSnapshot[] = (await page.get()).docs;
    await Promise.all(documents.map((document) => visit(document).catch((error) => failures.push(error))));
    const last = documents[PAGE_SIZE - 1];
    page = last && page.startAfter(last);
  }
  if (failures.length > 0) throw new AggregateError(failures, `${failures.length} documents failed`);
}
