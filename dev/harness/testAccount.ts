import { randomUUID } from 'node:crypto';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { resultOf, type Endpoint, type InputOf, type OutputOf, type Reply } from '../../core/api/endpoint';
import { DAY_MS } from '../../core/calendar/days';
import { SINGLETON_ID } from '../../core/records/business';
import type { CollectionName, RecordOf } from '../../core/records/collections';
import type { Plan } from '../../core/records/subscription';
import { firestoreMedia } from '../../functions/src/adapters/firestoreMedia';
import { HANDLERS } from '../../functions/src/handlers';
import { runCall } from '../../functions/src/http/runCall';
import type { ServerServices } from '../../functions/src/services';
import { Account } from '../../functions/src/store/account';

interface Options {
  uid?: string;
  plan?: Plan | null;
  /** The adapters that the handlers under test use. */
  services?: Partial<ServerServices>;
}

/** A fresh account in the Firestore emulator, whose calls run the real handlers in this process. */
export async function testAccount({ uid = randomUUID(), plan = 'pro', services: adapters }: Options = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('This needs the Firestore emulator: use npm run test:functions.');
  const app = getApps()[0] ?? initializeApp({ projectId: process.env.GCLOUD_PROJECT });
  const db = getFirestore(app);
  const clock = { now: Date.now() };
  const services = {
    db,
    auth: getAuth(app),
    now: () => clock.now,
    mediaOf: (owner: string) => firestoreMedia(db, owner),
    ...adapters,
  } as ServerServices;
  const account = new Account(db, uid);

  const put = <Name extends CollectionName>(collection: Name, ...records: RecordOf<Name>[]) =>
    account.transact((transaction) => records.forEach((record) => transaction.put(collection, record)));

  function reply<Called extends Endpoint>(
    endpoint: Called,
    input: InputOf<Called>,
    requestId: string = randomUUID(),
  ) {
    const handler = HANDLERS.find((candidate) => candidate.endpoint.name === endpoint.name);
    if (!handler) throw new Error(`No handler serves ${endpoint.name}.`);
    return runCall(handler, uid, { requestId, input }, services) as Promise<Reply<OutputOf<Called>>>;
  }

  /** Resolves to the result, or rejects with the `AppError` that the app would get. */
  async function call<Called extends Endpoint>(endpoint: Called, input: InputOf<Called>, requestId?: string) {
    return resultOf(await reply(endpoint, input, requestId));
  }

  if (plan) {
    await put('subscription', {
      id: SINGLETON_ID,
      plan,
      status: 'active',
      currentPeriodEnd: clock.now + 3650 * DAY_MS,
      renews: true,
      store: 'google',
      externalCustomerId: uid,
    });
  }
  return { uid, account, services, clock, media: services.mediaOf(uid), put, reply, call };
}
