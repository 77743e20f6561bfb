import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { aQuote } from '../../../dev/harness/records';
import { Device } from './device';
import { nextId, TestPhone } from './testing/phone';
import { MemoryServer } from './testing/server';

const user = { uid: 'owner', email: 'owner@example.test' };
const settle = () => vi.advanceTimersByTimeAsync(1000);
let server: MemoryServer;
let phone: TestPhone;

async function launch() {
  let report;
  const sessions = {
    watch: (listener) => ((report = listener), () => undefined),
    end: async () => report(null),
  };
  const device = new Device({ ...phone.newProcess(), sessions }, nextId, { locale: 'fr', theme: 'system' });
  device.start();
  await settle();
  return { device, firebaseReports: (signedIn) => (report(signedIn), settle()) };
}

async function launchWithUnsentDraft() {
  phone.setOnline(false);
  const app = await launch();
  await app.firebaseReports(user);
  app.device.engine.save('quotes', aQuote());
  await settle();
  return app;
}

beforeEach(() => {
  vi.useFakeTimers();
  server = new MemoryServer();
  phone = new TestPhone(server);
});
afterEach(() => vi.useRealTimers());

test('the session is unknown until the device or Firebase says who it is', async () => {
  const { device, firebaseReports } = await launch();
  expect(device.session.status).toBe('unknown');
  await firebaseReports(null);
  expect(device.session.status).toBe('signedOut');
});

test('a cold start opens the last account without waiting for Firebase', async () => {
  await launchWithUnsentDraft();
  const { device } = await launch();
  expect(device.session).toEqual({ status: 'signedIn', ...user });
  expect(await device.engine.readAll('quotes')).toEqual([aQuote()]);
});

test('a lost session keeps unsent work for the next sign-in', async () => {
  const { device, firebaseReports } = await launchWithUnsentDraft();
  await firebaseReports(null);
  expect(device.engine).toBeNull();
  phone.setOnline(true);
  await settle();
  expect(server.log).toEqual([]);
  await firebaseReports(user);
  expect(server.list('quotes')).toEqual([aQuote()]);
});

test('wiping an account leaves no trace of it on the device', async () => {
  const { device } = await launchWithUnsentDraft();
  await Promise.all([
    device.engine.media.add('logo', { bytes: new Uint8Array(1), type: 'image/png' }),
    settle(),
  ]);
  await Promise.all([device.wipe(user.uid), settle()]);
  expect(JSON.stringify([...phone.rows, ...phone.files])).not.toContain('owner');
});

test('an account that was deleted elsewhere is wiped, long after its session ended', async () => {
  await (await launchWithUnsentDraft()).firebaseReports(null);
  await launch();
  expect(JSON.stringify([...phone.rows])).toContain('outbox');
  server.isDeleted = true;
  server.changed.emit();
  await settle();
  expect(JSON.stringify([...phone.rows])).not.toContain('owner');
});

test('a choice made signed out holds across a restart, then reaches the account and follows it', async () => {
  (await launch()).device.preferences.choose({ locale: 'en' });
  await settle();
  const { device, firebaseReports } = await launch();
  expect(device.preferences.current).toEqual({ locale: 'en', theme: 'system' });

  await firebaseReports(user);
  server.setPreferences({ locale: 'fr', theme: 'dark' });
  await settle();
  expect(server.preferences).toEqual({ locale: 'en', theme: 'dark' });
  expect(device.preferences.current).toEqual(server.preferences);
});
