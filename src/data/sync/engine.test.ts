import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { BLANK_BUSINESS } from '../../../core/records/business';
import { recipientOf } from '../../../core/records/client';
import { aClient, anExpense, aQuote } from '../../../dev/harness/records';
import { TestPhone } from './testing/phone';
import { MemoryServer } from './testing/server';

let server: MemoryServer;
let phone: TestPhone;

const settle = () => vi.advanceTimersByTimeAsync(60_000);
const outcome = async (promise) =>
  (
    await Promise.all([
      promise.then(
        () => 'done',
        ({ code }) => code,
      ),
      settle(),
    ])
  )[0];
const onServer = (fields) => server.put('quotes', 'q', { ...server.get('quotes', 'q'), ...fields });
const type = async (title) =>
  phone.engine.save('quotes', { ...(await phone.engine.read('quotes', 'q')), title });

async function whileOffline(work) {
  phone.setOnline(false);
  await work();
  await settle();
  phone.setOnline(true);
  await settle();
}

beforeEach(async () => {
  vi.useFakeTimers();
  server = new MemoryServer();
  server.put('quotes', 'q', aQuote());
  server.put('expenses', 'e', anExpense());
  phone = new TestPhone(server);
  await settle();
});
afterEach(() => vi.useRealTimers());

describe('saving', () => {
  test('keystrokes show at once, redraw lists rarely and reach the server as one write', async () => {
    await phone.engine.readAll('quotes');
    const view = phone.engine.view('quotes');
    const redraw = vi.fn();
    view.listChanged.subscribe(redraw);
    for (let length = 1; length <= 30; length++) {
      phone.engine.save('quotes', aQuote({ title: 'x'.repeat(length) }));
      expect(view.get('q').title).toHaveLength(length);
      await vi.advanceTimersByTimeAsync(80);
    }
    expect(redraw).toHaveBeenCalledTimes(1);
    await settle();
    expect(server.log.map(({ record }) => record.title)).toEqual(['x'.repeat(30)]);
    expect(view.isPending('q')).toBe(false);
  });

  test('an edit made offline survives a restart, and is never seen or sent by another account', async () => {
    phone.setOnline(false);
    await type('Cave');
    await vi.advanceTimersByTimeAsync(5);
    expect(await phone.restart('other').readAll('quotes')).toEqual([]);
    phone.setOnline(true);
    await settle();
    expect(server.log).toEqual([]);

    expect(await phone.restart().read('quotes', 'q')).toMatchObject({ title: 'Cave' });
    await settle();
    expect(server.get('quotes', 'q').title).toBe('Cave');
  });

  test('a save made before the device has been read keeps its place and makes no conflict', async () => {
    const engine = phone.restart();
    engine.save('quotes', aQuote({ title: 'first' }));
    engine.save('quotes', aQuote({ title: 'second' }));
    await settle();
    expect(server.list('quotes')).toMatchObject([{ title: 'second' }]);
  });

  test('undo brings a record back, before or after its tombstone was written', async () => {
    phone.engine.remove('expenses', 'e');
    phone.engine.save('expenses', anExpense());
    await settle();
    expect(server.log).toEqual([]);

    phone.engine.remove('expenses', 'e');
    await settle();
    expect(server.list('expenses')).toEqual([]);
    phone.engine.save('expenses', anExpense());
    await settle();
    expect(server.read('expenses', 'e')).toMatchObject({ rev: 3, record: anExpense() });
  });

  test('a full device is reported, still sends, and catches up once it has room', async () => {
    phone.isFull = true;
    await type('Plein');
    await settle();
    expect(phone.engine.unsent.status().deviceFull).toBe(true);
    expect(server.get('quotes', 'q').title).toBe('Plein');

    phone.isFull = false;
    await settle();
    expect(phone.engine.unsent.status().deviceFull).toBe(false);
    phone.setOnline(false);
    expect(await phone.restart().read('quotes', 'q')).toMatchObject({ title: 'Plein' });
  });

  test('waiting for the server fails at once offline, and keeps the edit', async () => {
    phone.setOnline(false);
    await type('Toit');
    expect(await outcome(phone.engine.whenSynced('quotes', 'q'))).toBe('offline');
    phone.setOnline(true);
    expect(await outcome(phone.engine.whenSynced('quotes', 'q'))).toBe('done');
    expect(server.get('quotes', 'q').title).toBe('Toit');
  });
});

describe('when the server has moved on', () => {
  test('both versions of a draft survive, and the user is told', async () => {
    await whileOffline(async () => {
      await type('mine');
      onServer({ title: 'theirs' });
    });
    const [{ copyId }] = phone.engine.unsent.conflictCopies;
    expect(server.list('quotes')).toMatchObject([
      { id: 'q', title: 'theirs' },
      { id: copyId, title: 'mine' },
    ]);
  });

  test('a quote is not reported as synced when it holds the other version', async () => {
    await type('mine');
    onServer({ title: 'theirs' });
    expect(await outcome(phone.engine.whenSynced('quotes', 'q'))).toBe('conflict');
  });

  test('an edit follows a quote that was issued and viewed meanwhile, and leaves its progress alone', async () => {
    await whileOffline(async () => {
      await type('mine');
      onServer({ number: 'Q-2027-0001', status: 'viewed' });
    });
    expect(server.list('quotes')).toMatchObject([{ title: 'mine', number: 'Q-2027-0001', status: 'viewed' }]);
  });

  test('a phone that had no profile yet does not blank the one filled in elsewhere', async () => {
    await whileOffline(() => {
      phone.engine.save('business', { ...BLANK_BUSINESS, template: 'C' });
      server.put('business', 'current', { ...BLANK_BUSINESS, name: 'Atelier Bleu' });
    });
    expect(server.list('business')).toMatchObject([{ name: 'Atelier Bleu', template: 'C' }]);
  });

  test('an edit wins over a deletion, in either order', async () => {
    await whileOffline(async () => {
      await type('mine');
      server.put('quotes', 'q', null);
      phone.engine.remove('expenses', 'e');
      server.put('expenses', 'e', anExpense({ merchant: 'theirs' }));
    });
    expect(await phone.engine.readAll('quotes')).toMatchObject([{ title: 'mine' }]);
    expect(await phone.engine.readAll('expenses')).toMatchObject([{ merchant: 'theirs' }]);
    expect(phone.engine.unsent.items()).toEqual([]);
  });
});

describe('a refusal', () => {
  test('on a signed quote shows what was signed, blocks nothing, and can become a new draft', async () => {
    await whileOffline(async () => {
      await type('too late');
      phone.engine.save('expenses', anExpense({ id: 'behind' }));
      onServer({ number: 'Q-2027-0001', status: 'accepted' });
    });
    const { unsent } = phone.engine;
    expect(unsent.items()).toMatchObject([{ id: 'q', refusal: { code: 'quoteLocked' } }]);
    expect(await phone.engine.read('quotes', 'q')).toEqual(server.get('quotes', 'q'));
    expect(server.get('expenses', 'behind')).not.toBeNull();

    const draftId = unsent.keepAsDraft(unsent.items()[0]);
    await settle();
    expect(server.get('quotes', draftId)).toMatchObject({ title: 'too late', number: null, status: 'draft' });
    expect(unsent.items()).toEqual([]);
  });

  test('for a lapsed plan is named, and lifts itself at renewal', async () => {
    server.hasPlan = false;
    await type('lapsed');
    await settle();
    const { unsent } = phone.engine;
    expect(unsent.reasonFor(unsent.items()[0], unsent.items()[0].refusal)).toBe('planRequired');
    expect(await phone.engine.read('quotes', 'q')).toMatchObject({ title: 'lapsed' });

    server.hasPlan = true;
    server.put('subscription', 'current', {
      id: 'current',
      status: 'active',
      currentPeriodEnd: Date.now() * 2,
    });
    await settle();
    expect(server.get('quotes', 'q').title).toBe('lapsed');
  });

  test('of a new client leaves the quote its recipient', async () => {
    server.clientLimit = 0;
    phone.engine.save('clients', aClient());
    phone.engine.save('quotes', aQuote({ clientId: 'c', recipient: recipientOf(aClient()) }));
    expect(await outcome(phone.engine.whenSynced('quotes', 'q'))).toBe('done');
    expect(await outcome(phone.engine.whenSynced('clients', 'c'))).toBe('limitReached');
    expect(await phone.engine.readAll('clients')).toEqual([]);
    expect(server.get('quotes', 'q').recipient.name).toBe('Martin');
  });

  test('of an invalid record sends nothing, and discarding it restores the stored one', async () => {
    await type('x'.repeat(201));
    expect(await outcome(phone.engine.whenSynced('quotes', 'q'))).toBe('invalidInput');
    phone.engine.unsent.discard(phone.engine.unsent.items()[0]);
    expect(await phone.engine.read('quotes', 'q')).toEqual(aQuote());
    expect(server.log).toEqual([]);
  });
});

test('the shortlist of the last launch shows before the rest of its collection', async () => {
  server.put('quotes', 'recent', aQuote({ id: 'recent' }));
  phone.engine.view('quotes').cache.setShortlist(['recent']);
  await settle();
  phone.setOnline(false);
  const view = phone.restart().view('quotes');
  const lists = new Set();
  view.listChanged.subscribe(() =>
    lists.add(
      view
        .list()
        .map(({ id }) => id)
        .join(),
    ),
  );
  await view.cache.loadAll();
  expect([...lists].filter(Boolean)).toEqual(['recent', 'recent,q']);
});

test('a launch with nothing new costs one read per collection, whatever the account holds', async () => {
  phone.setOnline(false);
  for (let index = 0; index < 2000; index++)
    server.put('expenses', `e${index}`, anExpense({ id: `e${index}` }));
  phone.setOnline(true);
  await settle();
  server.reads = 0;
  phone.restart();
  await settle();
  expect(server.reads).toBeGreaterThan(0);
  expect(server.reads).toBeLessThan(20);
});
