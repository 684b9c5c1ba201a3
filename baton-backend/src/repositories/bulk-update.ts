import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runOptimistically, type Writer } from './unit-of-work';

export const BULK_PAGE_SIZE = 100;

/** Commits one batch per page of `query`. A page is read and staged again after a conflict. */
export async function updateInPages<Model>(
  query: Query<Model>,
  stagePage: (writer: Writer, snapshots: QueryDocumentSnapshot<Model>[]) => Promise<void> | void,
): Promise<void> {
  let cursor: QueryDocumentSnapshot<Model> | undefined;
  do {
    const pageQuery = (cursor ? query.startAfter(cursor) : query).limit(BULK_PAGE_SIZE);
    cursor = await runOptimistically(query.firestore, async ({ writer }) => {
      const { docs } = await pageQuery.get();
      await stagePage(writer, docs);
      // Undefined on the last page, which is not full.
      return docs[BULK_PAGE_SIZE - 1];
    });
  } while (cursor);
}

export function deleteInPages<Model>(query: Query<Model>): Promise<void> {
  return updateInPages(query, (writer, snapshots) => {
    for (const { ref } of snapshots) writer.delete(ref);
  });
}
