import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import type { Subscription } from '../../core/records/subscription';
import {
  SAMPLE_BUSINESS,
  sampleCatalogItem,
  sampleQuote,
  sampleSubscription,
} from '../../dev/accounts/samples';
import { aClient, anExpense } from '../../dev/harness/records';

/** A valid record of each collection that its owner may write. */
export const OWNER_RECORDS = {
  business: SAMPLE_BUSINESS,
  clients: aClient(),
  catalogItems: sampleCatalogItem('Paint labour', 25),
  quotes: sampleQuote({ client: aClient() }),
  expenses: anExpense(),
};

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: { rules },
  });
}, 60_000);
afterAll(() => environment.cleanup());

export const stored = (record: object, rev = 1) => ({
  deleted: false,
  rev,
  updatedAt: serverTimestamp(),
  lastWrites: {},
  ...record,
});

export const tombstone = (id: string, rev: number) => stored({ id, deleted: true }, rev);

/** A fresh account that holds `OWNER_RECORDS` at revision 1. */
export async function newAccount(plan: Partial<Subscription> | null = {}) {
  const uid = randomUUID();
  const actor = (context: { firestore(): unknown }) => {
    const db = context.firestore() as Firestore;
    const ref = (path = '') => doc(db, `users/${uid}/${path}`);
    return { db, ref, set: (path: string, data: object) => setDoc(ref(path), data) };
  };
  const seed = (documents: Record<string, object>) =>
    environment.withSecurityRulesDisabled((context) => {
      const server = actor(context);
      const batch = writeBatch(server.db);
      Object.entries(documents).forEach(([path, data]) => batch.set(server.ref(path), data));
      return batch.commit();
    });

  const records = Object.entries(OWNER_RECORDS).map(([name, record]) => [
    `${name}/${record.id}`,
    stored(record),
  ]);
  await seed({
    '': {
      id: uid,
      email: 'owner@example.com',
      providerSubject: uid,
      locale: 'fr',
      theme: 'system',
      createdAt: 1,
    },
    ...Object.fromEntries(records),
    ...(plan && { 'subscription/current': stored(sampleSubscription(plan)) }),
  });
  return {
    uid,
    seed,
    owner: actor(environment.authenticatedContext(uid)),
    signedOut: actor(environment.unauthenticatedContext()),
    as: (otherUid: string) => actor(environment.authenticatedContext(otherUid)),
  };
}
