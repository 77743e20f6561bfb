import { setTimeout as pause } from 'node:timers/promises';
import { AppError } from '../../../core/api/errors';
import { DAY_MS, type Instant } from '../../../core/calendar/days';
import type { RecordChange } from '../../../core/records/collections';
import type { Account } from '../store/account';
import { recordIn, wins } from '../store/documents';
import type { Call } from './handler';

/** Well above the 60 s that a generation may take, so that our deadline comes before the platform's. */
export const CALL_TIMEOUT_SECONDS = 120;
const POLL_MS = 200;
const MOST_POLLS = 300;
const KEPT_DAYS = 7;

/** When Firestore may drop what is kept of this call under `requests`. */
export const expiryOf = ({ now }: Call): Date => new Date(now + KEPT_DAYS * DAY_MS);

interface StoredRequest {
  startedAt: Instant;
  outcome?: { json: string; touched: Pick<RecordChange, 'collection' | 'id'>[] };
}

async function replay(
  { json, touched }: NonNullable<StoredRequest['outcome']>,
  account: Account,
): Promise<unknown> {
  for (const { collection, id } of touched) {
    const document = await account.ref(collection, id).get();
    const change = { collection, id, rev: document.get('rev'), record: recordIn(collection, document) };
    if (document.exists) account.changes.push(change as RecordChange);
  }
  return JSON.parse(json);
}

/** Runs `work` once per request id. A retry gets the first result, and waits for it if need be. Failures are not kept. */
export async function once(name: string, call: Call, work: () => Promise<unknown>): Promise<unknown> {
  const { account, services } = call;
  const ref = account.ref('requests', `${name}_${call.requestId}`);
  const claim = () => ({ startedAt: services.now(), expiresAt: expiryOf(call) });

  for (let poll = 0; !(await wins(ref.create(claim()))); poll++) {
    const document = await ref.get();
    const earlier = document.data() as StoredRequest | undefined;
    if (earlier?.outcome) return replay(earlier.outcome, account);
    const wasKilled = earlier && services.now() - earlier.startedAt > CALL_TIMEOUT_SECONDS * 1000;
    if (wasKilled && (await wins(ref.update(claim(), { lastUpdateTime: document.updateTime })))) break;
    if (poll >= MOST_POLLS) throw new AppError('timeout');
    await pause(POLL_MS);
  }

  const result = await work().catch(async (error: unknown) => {
    await ref.delete();
    throw error;
  });
  const touched = account.changes.map(({ collection, id }) => ({ collection, id }));
  await ref.update({ outcome: { json: JSON.stringify(result), touched } });
  return result;
}
