import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { anExpense, aQuote } from '../../../dev/harness/records';
import { TestPhone } from './testing/phone';
import { MemoryServer } from './testing/server';

const RUNS = 1000;

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const scenario = fc.record({
  steps: fc.array(
    fc.record({
      action: weighted({ edit: 8, expense: 3, create: 2, remove: 1, network: 2, restart: 2, issue: 1 }),
      phone: fc.nat(1),
      pick: fc.nat(5),
      wait: fc.constantFrom(5, 5, 100, 710, 760, 900, 2000, 4000),
    }),
    { minLength: 15, maxLength: 30 },
  ),
  fates: fc.array(weighted({ delivered: 5, dropped: 1, replyLost: 3, arrivesLate: 1 }), { minLength: 40 }),
  delays: fc.array(fc.nat(400), { minLength: 13 }),
});

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Each edit adds a mark of its own to a quote. On the expense, each phone edits its own field. */
async function simulate({ steps, fates, delays }) {
  vi.clearAllTimers();
  const server = new MemoryServer();
  server.put('quotes', 'q', aQuote());
  server.put('expenses', 'e', anExpense());
  const phones = [new TestPhone(server), new TestPhone(server)];
  const nextFates = [...fates];
  let turn = 0;
  const delay = () => delays[turn++ % delays.length];
  server.stampLead = delay;
  for (const phone of phones)
    Object.assign(phone, { latency: delay, fate: () => nextFates.pop() ?? 'delivered' });
  await vi.advanceTimersByTimeAsync(10);

  const expectedMarks = new Set();
  const expectedExpense = {};
  for (const [index, { action, phone: which, pick, wait }] of steps.entries()) {
    const phone = phones[which];
    const { engine } = phone;
    const quotes = await engine.readAll('quotes');
    const quote = quotes[pick % quotes.length];
    const mark = `mark${index}`;

    if (action === 'create' || (action === 'edit' && quote)) {
      const edited = action === 'create' ? aQuote({ id: mark }) : quote;
      engine.save('quotes', { ...edited, assumptions: [...edited.assumptions, mark] });
      expectedMarks.add(mark);
    } else if (action === 'expense') {
      const change = which === 0 ? { merchant: mark } : { totalTtc: 20_000 + index };
      engine.save('expenses', { ...(await engine.read('expenses', 'e')), ...change });
      Object.assign(expectedExpense, change);
    } else if (action === 'remove' && quote?.number === null) {
      engine.remove('quotes', quote.id);
      quote.assumptions.forEach((seen) => expectedMarks.delete(seen));
    } else if (action === 'issue' && quote && server.get('quotes', quote.id)) {
      const progress = { number: `Q-${quote.id}`, status: 'viewed', viewedAt: index };
      server.put('quotes', quote.id, { ...server.get('quotes', quote.id), ...progress });
    } else if (action === 'network') phone.setOnline(pick % 2 === 0);
    else if (action === 'restart') phone.restart();
    await vi.advanceTimersByTimeAsync(wait);
  }

  phones.forEach((phone) => phone.setOnline(true));
  await vi.runAllTimersAsync();
  return { server, phones, expectedMarks, expectedExpense };
}

afterEach(() => vi.useRealTimers());

test(
  'two phones on a bad network lose no edit, double none, and converge',
  { timeout: 180_000 },
  async () => {
    vi.useFakeTimers({ now: 1_800_000_000_000 });
    let runsWithConflict = 0;

    const holds = fc.asyncProperty(scenario, async (events) => {
      const { server, phones, expectedMarks, expectedExpense } = await simulate(events);

      const survivors = new Set(server.list('quotes').flatMap(({ assumptions }) => assumptions));
      expect([...expectedMarks].filter((mark) => !survivors.has(mark))).toEqual([]);
      expect(server.get('expenses', 'e')).toMatchObject(expectedExpense);

      // A write or a conflict copy whose last mark the server already had is the same edit twice.
      const written = server.log.filter(({ collection, record }) => collection === 'quotes' && record);
      const lastMarks = written.map(({ record }) => record.assumptions.at(-1));
      expect(lastMarks).toEqual([...new Set(lastMarks)]);

      if (phones.some(({ engine }) => engine.unsent.status().conflicts > 0)) runsWithConflict += 1;
      for (const phone of phones) {
        // Only the deletion of a quote that was issued meanwhile may be left, as refused.
        const left = phone.engine.unsent.items().filter(({ refusal }) => refusal?.code !== 'wrongStatus');
        expect(left).toEqual([]);
        phone.setOnline(false);
        const reopened = phone.restart();
        expect(byId(await reopened.readAll('quotes'))).toEqual(byId(server.list('quotes')));
        expect(await reopened.readAll('expenses')).toEqual(server.list('expenses'));
      }
    });

    await fc.assert(holds, { seed: 8, numRuns: RUNS });
    expect(runsWithConflict).toBeGreaterThan(RUNS / 10);
  },
);
