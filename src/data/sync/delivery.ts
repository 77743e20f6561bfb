import { createClient, deleteClient } from '../../../core/api/clients';
import { resultOf, type Reply } from '../../../core/api/endpoint';
import { AppError, isRefusal } from '../../../core/api/errors';
import { reviseQuote } from '../../../core/api/reviseQuote';
import { UNISSUED } from '../../../core/quotes/drafts';
import { isDeletable } from '../../../core/quotes/states';
import type { Client } from '../../../core/records/client';
import { COLLECTIONS } from '../../../core/records/collections';
import type { AnyRecord, Backend, Version, WriteStamp } from '../../services/platform/types';
import { asQuote, contentOf, isNewClient, type Attempt, type Edit } from './edits';

export interface Delivery {
  /** The version that the attempt made, or `null` if another write came first. */
  stored: Version | null;
  current: Version;
}

function validated({ collection }: Edit, record: AnyRecord | null): AnyRecord | null {
  if (record === null) return null;
  const parsed = COLLECTIONS[collection].safeParse(
    collection === 'quotes' ? { ...record, ...UNISSUED } : record,
  );
  if (!parsed.success) throw new AppError('invalidInput', { field: parsed.error.issues[0]?.path.join('.') });
  return parsed.data;
}

/** The call that makes this change, if the rules keep it from the owner. */
function callFor(
  { call }: Backend,
  edit: Edit,
  record: AnyRecord | null,
  write: WriteStamp,
): Promise<Reply> | null {
  const { collection, id, base } = edit;
  const stamp = { ...write, baseRev: base.rev };
  const options = { requestId: write.writeId };
  if (collection === 'clients' && record === null)
    return call(deleteClient, { clientId: id, stamp }, options);
  if (isNewClient(edit)) return call(createClient, { client: record as Client, stamp }, options);

  const [stored, mine] = [asQuote(collection, base.record), asQuote(collection, record)];
  if (!stored || isDeletable(stored)) return null;
  if (!mine) throw new AppError('wrongStatus');
  return call(reviseQuote, { quoteId: id, content: contentOf(mine), stamp }, options);
}

/** Sends one attempt. Repeating it is safe: the server stores it at most once. */
export async function deliver(
  backend: Backend,
  deviceId: string,
  edit: Edit,
  attempt: Attempt,
): Promise<Delivery> {
  const { collection, id, base } = edit;
  const version = { id, rev: base.rev + 1, record: validated(edit, attempt.record) };
  const stamp = { deviceId, writeId: attempt.writeId };
  try {
    const reply = await callFor(backend, edit, version.record, stamp);
    if (reply) resultOf(reply);
    else
      await backend.database.write(
        collection,
        version,
        stamp,
        Number(!!version.record) - Number(!!base.record),
      );
    const change = reply?.changes.find((other) => other.collection === collection && other.id === id);
    const stored = change ? { ...version, record: change.record } : version;
    return { stored, current: stored };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // Any refusal may hide that an earlier try got through, or that the record has changed since.
    const { lastWrites, ...current } = await backend.database.read(collection, id).catch((cause) => {
      throw new AppError('unavailable', {}, { cause });
    });
    if (lastWrites[deviceId] === attempt.writeId) {
      return { stored: current.rev === version.rev ? current : version, current };
    }
    if (current.rev === base.rev) throw error;
    return { stored: null, current };
  }
}
