import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';
import { beforeAll, expect, test, vi } from 'vitest';
import { readSettings } from './core/settings';
import { appSettingsSchema } from './src/services/settings';

vi.setConfig({ testTimeout: 60_000, hookTimeout: 60_000 });

const SETTINGS = {
  FIREBASE_PROJECT_ID: 'demo-cordeau',
  FIREBASE_API_KEY: 'key',
  FIREBASE_APP_ID: 'app',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

/** The config after every plugin has run. */
async function introspect(settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env,
  });
  return JSON.parse(stdout);
}

let config;
beforeAll(async () => {
  config = await introspect({ ...SETTINGS, EAS_BUILD: 'true', SENTRY_AUTH_TOKEN: 'private' });
});

test('every permission that iOS asks for has our own reason, in both languages', () => {
  // Only the development client uses the local network, and a release build strips its reason.
  const asked = Object.keys(config.ios.infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );
  expect(asked).toHaveLength(4);
  for (const key of asked) {
    expect(config.ios.infoPlist[key]).toBe(config.locales.fr.ios[key]);
    expect(config.locales.en.ios[key]).toMatch(/^Cordeau /);
    expect(config.locales.en.ios[key]).not.toBe(config.locales.fr.ios[key]);
  }
});

test('both sign-in providers are set up', () => {
  expect(config.ios.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  expect(config.ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'com.googleusercontent.apps.1-ios',
  );
});

test('Android may record, and Back stays with the navigator', () => {
  expect(config.android.permissions).toContain('android.permission.RECORD_AUDIO');
  expect(config.android.predictiveBackGestureEnabled).toBe(false);
});

test('every image exists', () => {
  const images = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));
  expect(images.size).toBe(3);
  expect([...images].filter((image) => !existsSync(image))).toEqual([]);
});

test('the app gets its settings, and nothing else of the environment', () => {
  expect(readSettings(appSettingsSchema, config.extra)).toEqual(SETTINGS);
  expect(JSON.stringify(config.extra)).not.toContain('private');
});

test('a build stops and names each setting that is missing or wrong', async () => {
  const settings = { ...SETTINGS, EAS_BUILD: 'true', FIREBASE_API_KEY: '', TERMS_URL: 'terms' };
  const { code, stdout, stderr } = await introspect(settings).catch((failure) => failure);
  expect(code).toBe(1);
  expect(stdout + stderr).toContain('FIREBASE_API_KEY is missing, TERMS_URL is not valid');
});

test('.env.example lists every setting', () => {
  expect(Object.keys(parseEnv(readFileSync('.env.example', 'utf8')))).toEqual(
    expect.arrayContaining(Object.keys(appSettingsSchema.shape)),
  );
});
