import { createClient, deleteClient } from '../../../core/api/clients';
import type { Reply } from '../../../core/api/endpoint';
import { AppError, errorCodeOf, type ErrorCode } from '../../../core/api/errors';
import { reviseQuote } from '../../../core/api/reviseQuote';
import { UNISSUED } from '../../../core/quotes/drafts';
import { isDeletable } from '../../../core/quotes/states';
import type { Client } from '../../../core/records/client';
import { COLLECTIONS } from '../../../core/records/collections';
import { resultOf } from '../../services/platform/reply';
import type { AnyRecord, Backend, Version } from '../../services/platform/types';
import { asQuote, contentOf, isNewClient, type Attempt, type Edit } from './edits';

/** `stored`: the version that the attempt made. `overtaken`: the one that another writer made first. */
export interface Delivery {
  outcome: 'stored' | 'overtaken';
  version: Version;
}

/** Answers that may only mean that the record has changed since the edit's base. */
const STALE_BASE: ErrorCode[] = ['forbidden', 'conflict', 'quoteLocked'];

function validated({ collection }: Edit, record: AnyRecord | null): AnyRecord | null {
  if (record === null) return null;
  const parsed = COLLECTIONS[collection].safeParse(
    collection === 'quotes' ? { ...record, ...UNISSUED } : record,
  );
  if (!parsed.success) throw new AppError('invalidInput', { field: parsed.error.issues[0]?.path.join('.') });
  return parsed.data;
}

/** The call that makes this change, if the rules keep it from the owner. */
function callFor({ call }: Backend, edit: Edit, { writeId, record }: Attempt): Promise<Reply> | null {
  const { collection, id, base } = edit;
  const options = { requestId: writeId };
  if (collection === 'clients' && record === null) return call(deleteClient, { clientId: id }, options);
  if (isNewClient(edit)) return call(createClient, { client: record as Client }, options);

  const [stored, mine] = [asQuote(collection, base.record), asQuote(collection, record)];
  if (!stored || isDeletable(stored)) return null;
  if (!mine) throw new AppError('wrongStatus');
  return call(reviseQuote, { quoteId: id, baseRev: base.rev, content: contentOf(mine) }, options);
}

/** Sends one attempt. Repeating it is safe: the server stores it at most once. */
export async function deliver(
  backend: Backend,
  deviceId: string,
  edit: Edit,
  { writeId, record: typed }: Attempt,
): Promise<Delivery> {
  const { collection, id, base } = edit;
  const record = validated(edit, typed);
  const version = { id, rev: base.rev + 1, record };
  const readCurrent = () =>
    backend.database.read(collection, id).catch((cause) => {
      throw new AppError('unavailable', {}, { cause });
    });

  try {
    const reply = await callFor(backend, edit, { writeId, record });
    if (!reply) {
      await backend.database.write(collection, version, { deviceId, writeId });
      return { outcome: 'stored', version };
    }
    resultOf(reply);
    const change = reply.changes.find((other) => other.collection === collection && other.id === id);
    if (change) return { outcome: 'stored', version: { id, rev: change.rev, record: change.record } };
    // A repeated call changes nothing: the first one made this version.
    return { outcome: 'stored', version: { ...version, rev: Math.min(version.rev, (await readCurrent()).rev) } };
  } catch (error) {
    if (!STALE_BASE.includes(errorCodeOf(error))) throw error;
    const { lastWrites, ...current } = await readCurrent();
    if (lastWrites[deviceId] === writeId) return { outcome: 'stored', version };
    if (current.rev === base.rev) throw error;
    return { outcome: 'overtaken', version: current };
  }
}
