import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkSources } from './sources';

function checking(...sources) {
  const folder = mkdtempSync(path.join(tmpdir(), 'cordeau-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, 'map'), JSON.stringify({ sources }));
  return () => checkSources('sample', path.join(folder, 'map'));
}

test.each(['/dev/addresses.ts', '../../../dev/addresses.ts', 'dev/addresses.ts'])('refuses %s', (source) => {
  expect(checking('/core/limits.ts', source)).toThrow(`holds dev code: ${source}`);
});

test("allows a library's own dev folder", () => {
  expect(checking('/core/limits.ts', '/node_modules/library/dev/index.js')).not.toThrow();
});

test('refuses a map whose paths it cannot place', () => {
  expect(checking('/home/cordeau/core/limits.ts', '/home/cordeau/dev/addresses.ts')).toThrow(
    'cannot be checked',
  );
});
