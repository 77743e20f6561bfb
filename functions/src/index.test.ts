import { expect, test, vi } from 'vitest';
import * as deployed from '.';
import { createFunctions } from './createFunctions';
import { SECRETS, serverSettingsSchema } from './settings';

test('every function is deployed, in Europe, with the secrets', () => {
  expect(Object.keys(deployed).sort()).toEqual(Object.keys(createFunctions(vi.fn())).sort());
  for (const { __endpoint: manifest } of Object.values(deployed)) {
    expect(manifest.region).toEqual(['europe-west1']);
    expect(manifest.secretEnvironmentVariables.map(({ key }) => key)).toEqual(Object.keys(SECRETS));
  }
});

test('nothing starts without its settings, and the error names them but not their values', () => {
  for (const name of Object.keys(serverSettingsSchema.shape)) vi.stubEnv(name, '');
  vi.stubEnv('SMTP_URL', 'user:password@host');
  const start = () => deployed.daily.run({});
  expect(start).toThrow(/SMTP_URL is not valid, APPLE_PURCHASE_KEY is missing.*MAIL_FROM is missing/);
  expect(start).not.toThrow(/password/);
});
