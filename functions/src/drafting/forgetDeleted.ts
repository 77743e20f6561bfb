import { DAY_MS } from '../../../core/calendar/days';
import type { DailyJob } from '../daily';
import { TRASH_MS } from '../media/trash';
import { forEachDocument } from '../store/forEachDocument';
import { AccountReader } from '../store/reader';
import { generationRef } from './generation';

/** Tombstones stay for good, so each run looks only far enough back to make up for missed ones. */
const CATCH_UP_MS = 3 * DAY_MS;

/** A deleted draft's generation record still holds what the user said of the job. */
export const forgetDeletedDrafts: DailyJob = ({ db, now }) =>
  forEachDocument(
    db
      .collectionGroup('quotes')
      .where('deleted', '==', true)
      .where('updatedAt', '>', new Date(now() - TRASH_MS - CATCH_UP_MS))
      .where('updatedAt', '<=', new Date(now() - TRASH_MS))
      .orderBy('updatedAt'),
    async ({ id, ref: { parent } }) =>
      parent.parent && generationRef(new AccountReader(parent.parent), id).delete(),
  );
