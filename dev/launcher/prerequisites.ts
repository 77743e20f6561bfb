import { spawnSync } from 'node:child_process';
import which from 'which';
import { Problem } from './script';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findProgram(names: string[], ifMissing: string): string {
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Problem(ifMissing);
  return found;
}

export const findChromium = (): string =>
  findProgram(
    process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_NAMES,
    'Chromium was not found: install it, or set CHROMIUM_PATH to its program.',
  );

export function checkEmulatorPrerequisites(): void {
  findProgram(
    ['firebase'],
    'The Firebase CLI was not found: install it with "npm install -g firebase-tools@14".',
  );
  // macOS has a `java` command even when it has no Java.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Problem('Java was not found: the Firestore emulator needs version 11 or later.');
  }
}
