import { describe, expect, test, vi } from 'vitest';
import { sentryCrashReports } from './crashReports';
import { storeBilling } from './storeBilling';

const sentry = vi.hoisted(() => ({ init: vi.fn(), captureException: vi.fn() }));
vi.mock('@sentry/react-native', () => sentry);

describe('crash reports', () => {
  test('are off without a DSN', () => {
    sentryCrashReports(undefined).report(new Error('crash'));
    expect(sentry.init).not.toHaveBeenCalled();
    expect(sentry.captureException).not.toHaveBeenCalled();
  });

  test('say where the crash was, and nothing of clients or transcripts', () => {
    sentryCrashReports('https://key@sentry.example.com/1');
    const [{ beforeSend, maxBreadcrumbs }] = sentry.init.mock.lastCall;
    const words = 'Repeindre chez Mme Durand';
    const sent = beforeSend({
      release: '1.0.0',
      message: words,
      user: { email: words },
      request: { data: words },
      extra: { words },
      breadcrumbs: [{ message: words }],
      contexts: { device: { name: words, model: 'Pixel 9' }, state: { words } },
      exception: {
        values: [
          { type: 'TypeError', value: words, stacktrace: { frames: [{ lineno: 7, vars: { words } }] } },
          { type: 'AppError', value: 'timeout' },
        ],
      },
    });
    expect(maxBreadcrumbs).toBe(0);
    expect(JSON.stringify(sent)).not.toContain('Durand');
    expect(sent).toMatchObject({
      release: '1.0.0',
      contexts: { device: { model: 'Pixel 9' } },
      exception: {
        values: [{ type: 'TypeError', stacktrace: { frames: [{ lineno: 7 }] } }, { value: 'timeout' }],
      },
    });
  });
});

describe('billing, over a scripted native module', () => {
  const pro = { productId: 'cordeau_pro_monthly', reference: 'held' };
  const billingOver = (native) => storeBilling({ owned: async () => [], ...native }, 'google');

  test('offers carry the store’s price and trial', async () => {
    const products = async () => [
      { id: 'cordeau_pro_monthly', displayPrice: 'CHF 31.00', trialPeriod: 'P2W' },
      { id: 'cordeau_business_monthly', displayPrice: 'CHF 60.00' },
    ];
    expect(await billingOver({ products }).offers()).toEqual([
      { plan: 'pro', price: 'CHF 31.00', trialDays: 14 },
      { plan: 'business', price: 'CHF 60.00', trialDays: 0 },
    ]);
  });

  test('a change of plan replaces the one held: an upgrade now, a downgrade later', async () => {
    const purchase = vi.fn(async () => ({ status: 'paid', reference: 'new' }));
    const billing = billingOver({
      purchase,
      owned: async () => [{ productId: 'other', reference: 'x' }, pro],
    });
    expect(await billing.purchase('business', 'token')).toEqual({
      status: 'paid',
      proof: { store: 'google', reference: 'new' },
    });
    await billing.purchase('essential', 'token');
    expect(await billing.purchase('pro', 'token')).toMatchObject({ proof: { reference: 'held' } });
    expect(purchase.mock.calls).toEqual([
      ['cordeau_business_monthly', 'token', { ...pro, immediate: true }],
      ['cordeau_essential_monthly', 'token', { ...pro, immediate: false }],
    ]);
  });

  test('cancelling, refusal and an unreachable store are told apart', async () => {
    const buy = (purchase) => billingOver({ purchase }).purchase('pro', 'token');
    expect(await buy(async () => ({ status: 'cancelled' }))).toEqual({ status: 'cancelled' });
    await expect(buy(async () => ({ status: 'refused' }))).rejects.toMatchObject({ code: 'purchaseRefused' });
    await expect(buy(() => Promise.reject(new Error('2')))).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });
});
