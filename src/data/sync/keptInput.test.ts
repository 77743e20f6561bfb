import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { recordPayment } from '../../../core/api/invoices';
import { DAY_MS } from '../../../core/calendar/days';
import { TestPhone } from './testing/phone';
import { MemoryServer } from './testing/server';

const payment = { invoiceId: 'i', amount: 16_000, date: '2027-01-07', method: 'cash' };
const settle = () => vi.advanceTimersByTimeAsync(1000);
let phone: TestPhone;

async function pay(fate, input = payment, about?) {
  phone.fate = () => fate;
  await Promise.allSettled([phone.restart().callOnce(recordPayment, input, about), settle()]);
  return phone.requestIds.at(-1);
}

beforeEach(() => {
  vi.useFakeTimers();
  const server = new MemoryServer();
  server.call = () => ({ result: null, changes: [] });
  phone = new TestPhone(server);
});
afterEach(() => vi.useRealTimers());

test('input survives a restart for a week, for its own account and for what it was about', async () => {
  const slot = { key: 'payment/i', about: 0 };
  const afterRestart = async (uid?) => (await Promise.all([phone.restart(uid).kept, settle()]))[0];
  phone.engine.kept.set(slot, { amount: 160 });
  await settle();
  expect((await afterRestart('other')).get(slot)).toBeUndefined();
  expect((await afterRestart()).get(slot)).toEqual({ amount: 160 });
  expect(phone.engine.kept.get({ ...slot, about: 160 })).toBeUndefined();

  vi.setSystemTime(Date.now() + 7 * DAY_MS);
  expect((await afterRestart()).get(slot)).toBeUndefined();
  expect([...phone.rows.keys()].join()).not.toContain('payment/i');
});

test('a call keeps its id over restarts until it is answered, whatever is tried in between', async () => {
  const first = await pay('replyLost');
  expect(await pay('replyLost', { ...payment, amount: 100 })).not.toBe(first);
  expect(await pay('delivered')).toBe(first);
  expect(await pay('delivered')).not.toBe(first);
});

test('the same input is a new request a day later, or about something else', async () => {
  const first = await pay('replyLost', payment, 'revision 1');
  const second = await pay('replyLost', payment, 'revision 2');
  vi.setSystemTime(Date.now() + DAY_MS);
  expect(new Set([first, second, await pay('replyLost', payment, 'revision 2')]).size).toBe(3);
});
